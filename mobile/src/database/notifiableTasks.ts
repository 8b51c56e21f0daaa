import { addDays, type LocalDate } from "../domain/dates";
import { HORIZON_DAY_COUNT } from "../domain/notifications/planNotifications";
import type { NotifiableTask } from "../domain/notifications/taskNotifications";
import type { Database } from "../services/database";
import { readUntouchedRoutineDays } from "./routines";
import { selectRows } from "./rows";
import { IS_LISTED } from "./tasks";

/** Several times the notification budget, since the first of them can already be past. */
const MAX_TASK_COUNT = 200;

/** Starts yesterday, so that a notification from just before midnight stays in the tray. */
export function readNotifiableTasks(database: Database, today: LocalDate): NotifiableTask[] {
  const startDate = addDays(today, -1);
  const condition = `done = 0 AND due_date >= ? AND row_json ->> 'notifyAtTime' AND ${IS_LISTED}
    ORDER BY due_date, row_json ->> 'scheduledTime' LIMIT ?`;
  return [
    ...selectRows(database, "tasks", condition, [startDate, MAX_TASK_COUNT]),
    ...readUntouchedRoutineDays(database, startDate, addDays(today, HORIZON_DAY_COUNT)),
  ];
}
