import moment from "moment-timezone";

import {
  addDays,
  getLocalTime,
  type LocalDate,
  type LocalTime,
  SECOND_MS,
  WEEKDAYS_FROM_MONDAY,
} from "./dates";

export interface TimeSettings {
  timeZone: string;
  uses24HourClock: boolean;
}

/** `pattern` uses moment's tokens, such as "dddd D MMMM". */
export function formatDate(date: LocalDate, pattern: string): string {
  // Date.parse is several times faster than moment's parser, and lists format a date per row.
  return moment.utc(Date.parse(date)).format(pattern);
}

/** "Today", "Tomorrow", "Yesterday" or "Monday 18 January", with the year when it is another. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return "Today";
  if (date === addDays(today, 1)) return "Tomorrow";
  if (date === addDays(today, -1)) return "Yesterday";
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? "dddd D MMMM" : "dddd D MMMM YYYY");
}

/** "Every day", "Weekdays", "Weekends" or "Mon, Wed, Sun". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter(weekday => weekdays.includes(weekday));
  if (orderedWeekdays.length === 7) return "Every day";
  if (orderedWeekdays.join() === "1,2,3,4,5") return "Weekdays";
  if (orderedWeekdays.join() === "6,0") return "Weekends";
  return orderedWeekdays.map(weekday => moment.weekdaysShort(weekday)).join(", ");
}

export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  return moment.utc(Date.parse(`1970-01-01T${time}Z`)).format(uses24HourClock ? "H:mm" : "h:mm A");
}

export function formatTimestamp(timestamp: number, settings: TimeSettings): string {
  return formatTime(getLocalTime(timestamp, settings.timeZone), settings.uses24HourClock);
}

/** "45 min", "2 h" or "9 h 35 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "mm:ss", rounded up so that "00:00" appears only at the end. Minutes may exceed 59. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  return parts.map(part => String(part).padStart(2, "0")).join(":");
}

/** "1 minute" or "12 minutes", for nouns whose plural ends in "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
