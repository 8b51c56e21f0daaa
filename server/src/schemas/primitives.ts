import { z } from "zod";

/** PostgreSQL stores neither NUL nor a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const NORMALIZED_INSTANT_LENGTH = "2027-01-11T09:00:00.000Z".length;
const UNSUPPORTED_YEAR_MESSAGE = "Must be in the years 1900 to 2999";

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

function isSupportedYear(isoText: string): boolean {
  return isoText >= "1900" && isoText < "3000";
}

/**
 * Gives every instant three fractional digits, so that instants compare as strings. Further digits
 * are dropped here, as PostgreSQL would round them.
 */
function normalizeInstant(instant: string): string {
  return instant.length === NORMALIZED_INSTANT_LENGTH ? instant : new Date(instant).toISOString();
}

/** Trimmed text. Zod counts its length in code points, as JSON Schema and PostgreSQL do. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, "Must not contain NUL or a lone surrogate");
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  return z.int().min(minimum).max(maximum);
}

export const uuidSchema = z.uuid().toLowerCase();

export const instantSchema = z.iso
  .datetime({ abort: true })
  .refine(isSupportedYear, UNSUPPORTED_YEAR_MESSAGE)
  .overwrite(normalizeInstant);

export const dateSchema = z.iso.date().refine(isSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Must be HH:mm");

/** 0 is Sunday. */
export const weekdaySchema = createIntegerSchema(0, 6);

export const weekdaysSchema = z
  .array(weekdaySchema)
  .max(7)
  .refine(weekdays => new Set(weekdays).size === weekdays.length, "Must not repeat a weekday");

function isTimeZone(name: string): boolean {
  // Newer runtimes also accept offsets such as "+01:00", which are not zone names.
  if (!/^[a-z]/i.test(name)) return false;
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = z.string().max(64).refine(isTimeZone, "Must be an IANA time zone");
