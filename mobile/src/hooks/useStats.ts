import { readStats, readTodayFocus, type Stats, type TodayFocus } from "../database/stats";
import type { StatsSegment } from "../domain/stats";
import { useCalendar } from "./useCalendar";
import { useLocalQuery } from "./useLocalQuery";

/** `offset` 0 is the current period, -1 the one before it. */
export function useStats(segment: StatsSegment, offset: number): Stats {
  const { today, timeZone } = useCalendar();
  const query = { segment, offset, today, timeZone };
  return useLocalQuery(["stats", query], ["focusSessions"], database => readStats(database, query));
}

export function useTodayFocus(): TodayFocus {
  const { today, timeZone } = useCalendar();
  return useLocalQuery(["todayFocus", today, timeZone], ["focusSessions"], database =>
    readTodayFocus(database, today, timeZone),
  );
}
