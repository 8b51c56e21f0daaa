import type { Routine } from "../api/generated";
import type { LocalDate } from "../domain/dates";
import {
  type Consistency,
  getConsistency,
  listPastDates,
  listRoutineDays,
} from "../domain/routines";
import type { PlanTask } from "../domain/tasks";
import type { Database } from "../services/database";
import { selectRows } from "./rows";

/** Leaves seven days to count after several weeks of skipped ones. */
const CONSISTENCY_LOOKBACK_COUNT = 42;

export function readRoutines(database: Database): Routine[] {
  const order = "row_json ->> 'startTime' NULLS LAST, row_json ->> 'createdAt'";
  return selectRows(database, "routines", `TRUE ORDER BY ${order}`);
}

function getDayKey(day: Pick<PlanTask, "routineId" | "routineDate">): string {
  return `${day.routineId} ${day.routineDate}`;
}

/** The routines' days in [`startDate`, `endDate`) that no stored task has replaced. */
export function readUntouchedRoutineDays(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): PlanTask[] {
  const storedDays = database.selectAll<Pick<PlanTask, "id" | "routineId" | "routineDate">>(
    `SELECT id, routine_id AS routineId, routine_date AS routineDate
     FROM tasks WHERE routine_date >= ? AND routine_date < ?`,
    [startDate, endDate],
  );
  // Another client's day has a random id, and a deleted routine's reopened day has no routineId.
  const storedKeys = new Set(storedDays.flatMap(day => [day.id, getDayKey(day)]));
  return readRoutines(database)
    .flatMap(routine => listRoutineDays(routine, startDate, endDate))
    .filter(day => !storedKeys.has(day.id) && !storedKeys.has(getDayKey(day)));
}

export function readConsistency(
  database: Database,
  routine: Routine,
  today: LocalDate,
): Consistency {
  const pastDates = listPastDates(routine, today, CONSISTENCY_LOOKBACK_COUNT);
  const storedDays = selectRows(
    database,
    "tasks",
    "routine_date BETWEEN ? AND ? AND routine_id = ?",
    [pastDates.at(-1) ?? today, today, routine.id],
  );
  return getConsistency(pastDates, storedDays);
}
