import moment from "moment-timezone";

import { getLocalTime, type LocalDate, type LocalTime, SECOND_MS } from "./dates";

export interface TimeSettings {
  timeZone: string;
  uses24HourClock: boolean;
}

/** `pattern` uses moment's tokens, such as "dddd D MMMM". */
export function formatDate(date: LocalDate, pattern: string): string {
  return moment.utc(date).format(pattern);
}

export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  return moment.utc(time, "HH:mm").format(uses24HourClock ? "H:mm" : "h:mm A");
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
