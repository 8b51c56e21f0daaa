import { z } from "zod";

const MAX_TITLE_LENGTH = 120;
const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** A paste can cut an emoji in half, and the API refuses a row with such a lone surrogate. */
function removeLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, "$1");
}

/** Trims the text and turns pasted line breaks and control characters into one space. */
export function createTitleSchema(tooShortMessage: string, minLength: number = 1): z.ZodString {
  return z
    .string()
    .overwrite(removeLoneSurrogates)
    .overwrite(text => text.replace(/[\s\u0000-\u001f]+/g, " ").trim())
    .min(minLength, tooShortMessage)
    .max(MAX_TITLE_LENGTH, `Keep it to ${MAX_TITLE_LENGTH} characters`);
}
