import type { MediaKind, QueuedUpload } from "./albumMedia";
import { addMonths, getLocalDate, getMonthStart, type LocalDate } from "./dates";
import { getPeriod, getTimeRange, type TimeRange } from "./stats";

/** A photo or video as the album shows it, whether or not the server has it yet. */
export interface AlbumEntry {
  id: string;
  taskId: string;
  /** Null when the task was deleted. Its photos stay in the album. */
  taskTitle: string | null;
  kind: MediaKind;
  takenAt: string;
  durationSeconds: number | null;
  hasLocalThumbnail: boolean;
  /** Null once the server has the file. */
  upload: QueuedUpload | null;
}

export interface AlbumMonth {
  /** The first day of the month. */
  month: LocalDate;
  /** The month's latest entry. */
  cover: AlbumEntry | null;
  entryCount: number;
  focusMinutes: number;
}

export type AlbumUnit = "month" | "year";

/** The first days of the earliest and the latest month that can be browsed. */
export interface AlbumBounds {
  firstMonth: LocalDate;
  lastMonth: LocalDate;
}

export function getEntryDate(entry: AlbumEntry, timeZone: string): LocalDate {
  return getLocalDate(Date.parse(entry.takenAt), timeZone);
}

/** The range of the month that contains `date`. */
export function getMonthRange(date: LocalDate, timeZone: string): TimeRange {
  return getTimeRange(getPeriod("month", date, 0), timeZone);
}

export function getYearStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 4)}-01-01`;
}

/** The first day of each month in the year that contains `date`. */
export function listMonthsOfYear(date: LocalDate): LocalDate[] {
  return Array.from({ length: 12 }, (_, monthIndex) => addMonths(getYearStart(date), monthIndex));
}

/** The month one `unit` away, kept inside `bounds`. Null when the whole unit lies outside them. */
export function getAdjacentMonth(
  month: LocalDate,
  unit: AlbumUnit,
  offset: -1 | 1,
  { firstMonth, lastMonth }: AlbumBounds,
): LocalDate | null {
  const getUnitStart = unit === "year" ? getYearStart : getMonthStart;
  const adjacentMonth = addMonths(month, unit === "year" ? 12 * offset : offset);
  if (offset === -1 && adjacentMonth < firstMonth) {
    return getUnitStart(firstMonth) < getUnitStart(month) ? firstMonth : null;
  }
  if (offset === 1 && adjacentMonth > lastMonth) {
    return getUnitStart(lastMonth) > getUnitStart(month) ? lastMonth : null;
  }
  return adjacentMonth;
}

export function formatEntryCount(entryCount: number): string {
  return entryCount === 1 ? "1 memory" : `${entryCount} memories`;
}

/** "0:24" or "1:00". */
export function formatVideoLength(durationSeconds: number): string {
  const wholeSeconds = Math.max(1, Math.floor(durationSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
