import {
  addDays,
  addMonths,
  getDayStart,
  getMonthStart,
  getWeekStart,
  HOUR_MS,
  listDates,
  type LocalDate,
} from "./dates";

export type StatsSegment = "day" | "week" | "month";

export interface DateRange {
  startDate: LocalDate;
  /** Exclusive. */
  endDate: LocalDate;
}

/** Epoch milliseconds; `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

export interface FocusTotals {
  /** Includes abandoned sessions. */
  minutes: number;
  completedCount: number;
}

/** `offset` 0 is the period that contains `today`, -1 the one before it. */
export function getPeriod(segment: StatsSegment, today: LocalDate, offset: number): DateRange {
  if (segment === "month") {
    const startDate = addMonths(getMonthStart(today), offset);
    return { startDate, endDate: addMonths(startDate, 1) };
  }
  const dayCount = segment === "week" ? 7 : 1;
  const startDate = addDays(segment === "week" ? getWeekStart(today) : today, offset * dayCount);
  return { startDate, endDate: addDays(startDate, dayCount) };
}

export function getTimeRange({ startDate, endDate }: DateRange, timeZone: string): TimeRange {
  return { start: getDayStart(startDate, timeZone), end: getDayStart(endDate, timeZone) };
}

export function splitIntoDays(period: DateRange, timeZone: string): TimeRange[] {
  const { end } = getTimeRange(period, timeZone);
  const dates = listDates(period.startDate, period.endDate);
  const starts = dates.map(date => getDayStart(date, timeZone));
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? end }));
}

/** A day on which the clocks change has 23 or 25 hours. */
export function splitIntoHours(period: DateRange, timeZone: string): TimeRange[] {
  const { start, end } = getTimeRange(period, timeZone);
  return Array.from({ length: Math.ceil((end - start) / HOUR_MS) }, (_, index) => ({
    start: start + index * HOUR_MS,
    end: Math.min(end, start + (index + 1) * HOUR_MS),
  }));
}

export function addUpTotals(totals: FocusTotals[]): FocusTotals {
  return {
    minutes: totals.reduce((sum, { minutes }) => sum + minutes, 0),
    completedCount: totals.reduce((sum, { completedCount }) => sum + completedCount, 0),
  };
}
