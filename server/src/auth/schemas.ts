import { z } from "zod";
import { isStorableText, timezoneSchema } from "../schemas/primitives.js";
import { userSchema } from "../schemas/rows.js";

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 128;

/** Any text that can be looked up: a malformed address is refused like an unknown one. */
const emailLookupSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .refine(isStorableText, "Must not contain NUL or a lone surrogate");

/** Excludes the characters that separate or quote addresses in a mail header. */
const EMAIL_PATTERN = /^[^\s\p{C}@,;:<>()"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

const emailSchema = emailLookupSchema.refine(
  email => EMAIL_PATTERN.test(email),
  "Must be an email address",
);

export const passwordAttemptSchema = z.string().max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);

export const signUpSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: userSchema.shape.displayName,
    timezone: timezoneSchema,
  })
  .meta({ id: "SignUpRequest" });

export const signInSchema = z
  .object({ email: emailLookupSchema, password: passwordAttemptSchema })
  .meta({ id: "SignInRequest" });

export const resetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: "PasswordResetRequest" });

export const resetConfirmationSchema = z
  .object({ email: emailSchema, code: z.string().max(32), password: newPasswordSchema })
  .meta({ id: "PasswordResetConfirmation" });

export const authSessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "AuthSession" });

export const authOptionsSchema = z
  .object({ passwordResetAvailable: z.boolean() })
  .meta({ id: "AuthOptions" });

export type SignUpRequest = z.infer<typeof signUpSchema>;
export type Credentials = z.infer<typeof signInSchema>;
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;
export type AuthSession = z.infer<typeof authSessionSchema>;
