import type { Insight } from "../api/generated";
import { addDays, getDayStart, type LocalDate, toInstant } from "../domain/dates";
import {
  groupBySlot,
  HISTORY_DAY_COUNT,
  type IntervalTotals,
  type LengthTotals,
  type SessionHistory,
} from "../domain/insights";
import type { Database } from "../services/database";
import { selectRows } from "./rows";

/** Every zone's offset is a multiple of 15 minutes, so such an interval lies in one local hour. */
const INTERVAL_SECONDS = 15 * 60;

/** An older insight describes a history that has moved on, so the phone's calculation replaces it. */
const MAX_INSIGHT_AGE_DAYS = 7;

// A tombstone has no started_at, so the range excludes it.
const TOTALS_SQL = `count(*) AS sessionCount, sum(is_completed) AS completedCount,
  sum(actual_minutes) AS minutes FROM focus_sessions WHERE started_at >= ?`;

/** The sessions of the last 30 local days, today included. */
export function readSessionHistory(
  database: Database,
  today: LocalDate,
  timeZone: string,
): SessionHistory {
  const start = toInstant(getDayStart(addDays(today, 1 - HISTORY_DAY_COUNT), timeZone));
  const intervals = database.selectAll<IntervalTotals>(
    `SELECT unixepoch(started_at) / ${INTERVAL_SECONDS} * ${INTERVAL_SECONDS} * 1000 AS start,
     ${TOTALS_SQL} GROUP BY start`,
    [start],
  );
  const lengths = database.selectAll<LengthTotals>(
    `SELECT planned_minutes AS plannedMinutes, ${TOTALS_SQL} GROUP BY planned_minutes`,
    [start],
  );
  return { slots: groupBySlot(intervals, timeZone), lengths };
}

export function readRecentInsight(
  database: Database,
  today: LocalDate,
  timeZone: string,
): Insight | null {
  const start = toInstant(getDayStart(addDays(today, -MAX_INSIGHT_AGE_DAYS), timeZone));
  const condition = "created_at >= ? ORDER BY created_at DESC LIMIT 1";
  return selectRows(database, "insights", condition, [start])[0] ?? null;
}
