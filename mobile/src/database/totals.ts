import { toInstant } from "../domain/dates";
import type { FocusTotals, TimeRange } from "../domain/stats";
import type { Database } from "../services/database";

export interface LifetimeTotals {
  completionCount: number;
  focusMinutes: number;
}

export function readLifetimeTotals(database: Database): LifetimeTotals {
  const [totals] = database.selectAll<LifetimeTotals>(
    "SELECT completion_count AS completionCount, focus_minutes AS focusMinutes FROM lifetime_totals",
  );
  if (!totals) throw new Error("Table lifetime_totals has no row");
  return totals;
}

/** One result per range, in order. A session counts in the range in which it started. */
export function readFocusTotals(database: Database, ranges: TimeRange[]): FocusTotals[] {
  const bounds = ranges.map(({ start, end }) => [toInstant(start), toInstant(end)]);
  return database.selectAll<FocusTotals>(
    `SELECT ifnull(sum(actual_minutes), 0) AS minutes, ifnull(sum(is_completed), 0) AS completedCount
     FROM json_each(?) AS bounds
     LEFT JOIN focus_sessions ON started_at >= bounds.value ->> 0 AND started_at < bounds.value ->> 1
     GROUP BY bounds.key ORDER BY bounds.key`,
    [JSON.stringify(bounds)],
  );
}

export function readFirstSessionStart(database: Database): number | null {
  const [result] = database.selectAll<{ startedAt: string | null }>(
    "SELECT min(started_at) AS startedAt FROM focus_sessions",
  );
  return result?.startedAt ? Date.parse(result.startedAt) : null;
}
