import moment from "moment-timezone";

/** A calendar date, "YYYY-MM-DD". Dates compare correctly as strings. */
export type LocalDate = string;
/** A wall-clock time, "HH:mm". */
export type LocalTime = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
const UTC_DAY_MS = 24 * HOUR_MS;

/** Weekday numbers in display order; 0 is Sunday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DATE_FORMAT = "YYYY-MM-DD";

export function toInstant(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not in the time zone data`);
  return zone;
}

/** A Date whose UTC fields are the zone's wall clock. It is many times faster than a moment. */
export function getWallClock(timestamp: number, timeZone: string): Date {
  return new Date(timestamp - Math.round(getZone(timeZone).utcOffset(timestamp) * MINUTE_MS));
}

export function getLocalDate(timestamp: number, timeZone: string): LocalDate {
  return getWallClock(timestamp, timeZone).toISOString().slice(0, DATE_FORMAT.length);
}

export function getLocalTime(timestamp: number, timeZone: string): LocalTime {
  return getWallClock(timestamp, timeZone).toISOString().slice(11, 16);
}

/** A time that a clock change skips moves forward; a repeated one means its first occurrence. */
export function getTimestamp(date: LocalDate, time: LocalTime, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  return wallClockMs + Math.round(getZone(timeZone).parse(wallClockMs) * MINUTE_MS);
}

export function getDayStart(date: LocalDate, timeZone: string): number {
  return getTimestamp(date, "00:00", timeZone);
}

// Calendar arithmetic runs in UTC, where the device's zone cannot shift a date. Most of it runs
// for each day of a list or of a reminder, and so avoids moment's slow parser.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toInstant(Date.parse(date) + dayCount * UTC_DAY_MS).slice(0, DATE_FORMAT.length);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, "months").format(DATE_FORMAT);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(date)));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** The dates from `startDate` up to, and excluding, `endDate`. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = startDate; date < endDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}
