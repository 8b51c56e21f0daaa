import type { TextFieldProps } from "../common/TextField";
import { PASSWORD_HINT } from "./accountSchemas";

type FieldProps = Partial<TextFieldProps>;

/** Keeps the keyboard open, for a field whose return key moves to the next one. */
export const NEXT_FIELD = { returnKeyType: "next", submitBehavior: "submit" } satisfies FieldProps;

export const NAME_FIELD = {
  label: "Name",
  autoCapitalize: "words",
  autoComplete: "name",
  autoCorrect: false,
} satisfies FieldProps;

/** Password managers pair a password with the "username" field, whatever it holds. */
export const EMAIL_FIELD = {
  label: "Email",
  autoCapitalize: "none",
  autoComplete: "username",
  autoCorrect: false,
  inputMode: "email",
} satisfies FieldProps;

export const CURRENT_PASSWORD_FIELD = {
  autoComplete: "current-password",
  isPassword: true,
} satisfies FieldProps;

export const NEW_PASSWORD_FIELD = {
  autoComplete: "new-password",
  hint: PASSWORD_HINT,
  isPassword: true,
  returnKeyType: "go",
} satisfies FieldProps;
