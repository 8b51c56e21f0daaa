import { addDays, type LocalDate } from "../domain/dates";
import { getUsualMinutes, shouldSuggestRest, USUAL_DAY_WINDOW_DAYS } from "../domain/rest";
import {
  addUpTotals,
  type DateRange,
  type FocusTotals,
  getPeriod,
  getTimeRange,
  splitIntoDays,
  splitIntoHours,
  type StatsSegment,
} from "../domain/stats";
import type { Database } from "../services/database";
import { readFirstSessionStart, readFocusTotals, readLifetimeTotals } from "./totals";

export interface StatsQuery {
  segment: StatsSegment;
  /** 0 is the current period, -1 the one before it. */
  offset: number;
  today: LocalDate;
  timeZone: string;
}

export interface StatsBar {
  /** The start of the bar's hour or day, in epoch milliseconds. */
  start: number;
  minutes: number;
}

export interface Stats extends FocusTotals {
  period: DateRange;
  bars: StatsBar[];
  previousMinutes: number;
  /** The lifetime sum. It is 0 only when there is no session at all. */
  accumulatedMinutes: number;
  hasEarlierSessions: boolean;
}

export function readStats(database: Database, query: StatsQuery): Stats {
  const { segment, offset, today, timeZone } = query;
  const period = getPeriod(segment, today, offset);
  const splitPeriod = segment === "day" ? splitIntoHours : splitIntoDays;
  const ranges = splitPeriod(period, timeZone);
  const barTotals = readFocusTotals(database, ranges);
  const previousRange = getTimeRange(getPeriod(segment, today, offset - 1), timeZone);

  return {
    ...addUpTotals(barTotals),
    period,
    bars: ranges.map(({ start }, index) => ({ start, minutes: barTotals[index]?.minutes ?? 0 })),
    previousMinutes: addUpTotals(readFocusTotals(database, [previousRange])).minutes,
    accumulatedMinutes: readLifetimeTotals(database).focusMinutes,
    hasEarlierSessions: (readFirstSessionStart(database) ?? Infinity) < previousRange.end,
  };
}

export interface TodayFocus {
  minutes: number;
  isRestSuggested: boolean;
}

export function readTodayFocus(database: Database, today: LocalDate, timeZone: string): TodayFocus {
  const period = { startDate: addDays(today, -USUAL_DAY_WINDOW_DAYS), endDate: addDays(today, 1) };
  const totals = readFocusTotals(database, splitIntoDays(period, timeZone));
  const dailyMinutes = totals.map(({ minutes }) => minutes);
  const minutes = dailyMinutes.pop() ?? 0;
  return { minutes, isRestSuggested: shouldSuggestRest(minutes, getUsualMinutes(dailyMinutes)) };
}
