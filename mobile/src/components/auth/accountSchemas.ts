import { z } from "zod";

import { zSignUpRequest } from "../../api/generated/zod.gen";

// The lengths come from the server's schema. These add the texts that the forms show.
const { displayName, email, password } = zSignUpRequest.shape;

const EMAIL_PATTERN = /^[^\s@,;:<>()"\\]+@[^\s@,;:.]+(\.[^\s@,;:.]+)+$/;
const RESET_CODE_PATTERN = /^\d{6}$/;

export const PASSWORD_HINT = `At least ${password.minLength} characters`;

function satisfiesSchema(schema: z.ZodString): (text: string) => boolean {
  return text => schema.safeParse(text).success;
}

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your email")
  .regex(EMAIL_PATTERN, "Enter an email like name@example.com")
  .refine(satisfiesSchema(email), "This email is too long");

const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter your name")
  .refine(satisfiesSchema(displayName), `Use up to ${displayName.maxLength} characters`);

const newPasswordSchema = z
  .string()
  .refine(
    satisfiesSchema(password),
    `Use ${password.minLength} to ${password.maxLength} characters`,
  );

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password"),
});

export const createAccountSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ""))
    .regex(RESET_CODE_PATTERN, "Enter the 6 digits from the email"),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, "Enter your current password"),
  newPassword: newPasswordSchema,
});

export const profileSchema = z.object({ displayName: nameSchema });
