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

export function getLocalDate(timestamp: number, timeZone: string): LocalDate {
  return moment.tz(timestamp, timeZone).format(DATE_FORMAT);
}

export function getLocalTime(timestamp: number, timeZone: string): LocalTime {
  return moment.tz(timestamp, timeZone).format("HH:mm");
}

/** A time that a clock change skips moves forward; a repeated one means its first occurrence. */
export function getTimestamp(date: LocalDate, time: LocalTime, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not in the time zone data`);
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  return wallClockMs + Math.round(zone.parse(wallClockMs) * MINUTE_MS);
}

export function getDayStart(date: LocalDate, timeZone: string): number {
  return getTimestamp(date, "00:00", timeZone);
}

// Calendar arithmetic runs in UTC, where the device's zone cannot shift a date. The planner calls
// `addDays` and `getWeekday` for each day of each reminder, so they avoid moment's slow parser.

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
  return moment.utc(date).startOf("isoWeek").format(DATE_FORMAT);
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
