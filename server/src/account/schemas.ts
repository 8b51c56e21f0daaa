import { z } from "zod";
import { newPasswordSchema, passwordAttemptSchema } from "../auth/schemas.js";
import { userSchema } from "../schemas/rows.js";

const { displayName, focusMinutes, breakMinutes, timezone, updatedAt } = userSchema.shape;

/** The fields of a users row that a client edits. Any other field is ignored. */
export const profileSchema = z
  .object({ displayName, focusMinutes, breakMinutes, updatedAt })
  .meta({ id: "Profile" });

export const profilePatchSchema = z
  .object({ displayName, focusMinutes, breakMinutes, timezone })
  .partial()
  .meta({ id: "ProfilePatch" });

export const passwordChangeSchema = z
  .object({ currentPassword: passwordAttemptSchema, newPassword: newPasswordSchema })
  .meta({ id: "PasswordChange" });

export type Profile = z.infer<typeof profileSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
