import type { LocalDate } from "../domain/dates";
import { type PlanTask, sortTasks } from "../domain/tasks";
import type { Database } from "../services/database";
import { readUntouchedRoutineDays } from "./routines";
import { selectRows } from "./rows";

/** A deleted routine leaves its completed days, and no others. */
export const IS_LISTED = `(routine_id IS NULL OR done
  OR routine_id IN (SELECT id FROM routines WHERE NOT is_deleted))`;

/**
 * The stored tasks and the routines' untouched days in [`startDate`, `endDate`), in display order.
 * Includes done and skipped ones.
 */
export function readTasksInRange(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): PlanTask[] {
  const condition = `due_date >= ? AND due_date < ? AND ${IS_LISTED}`;
  return sortTasks([
    ...selectRows(database, "tasks", condition, [startDate, endDate]),
    ...readUntouchedRoutineDays(database, startDate, endDate),
  ]);
}
