import type { Reminder, ReminderFire } from "../api/generated";
import { toInstant } from "../domain/dates";
import type { Database } from "../services/database";
import { selectRows } from "./rows";

/** Oldest first. */
export function readReminders(database: Database): Reminder[] {
  return selectRows(database, "reminders", "TRUE ORDER BY row_json ->> 'createdAt', id");
}

/** Oldest first. */
export function readPendingFires(database: Database): ReminderFire[] {
  return selectRows(database, "reminderFires", "state = 'pending' ORDER BY fired_at");
}

/** The pending fires, those fired since `startTime`, and those in `fireIds`. */
export function readRelevantFires(
  database: Database,
  startTime: number,
  fireIds: string[],
): ReminderFire[] {
  // Naming the states lets every branch use an index.
  const condition = `state = 'pending'
    OR (state IN ('confirmed', 'expired') AND fired_at >= ?)
    OR id IN (SELECT value FROM json_each(?))`;
  const parameters = [toInstant(startTime), JSON.stringify(fireIds)];
  return selectRows(database, "reminderFires", condition, parameters);
}

/** Newest first. Leaves out a fire after `now` that expired while the clock was ahead. */
export function readLatestFires(
  database: Database,
  reminderId: string,
  now: number,
  limit: number,
): ReminderFire[] {
  const condition = `reminder_id = ? AND (state <> 'expired' OR fired_at <= ?)
    ORDER BY fired_at DESC LIMIT ?`;
  return selectRows(database, "reminderFires", condition, [reminderId, toInstant(now), limit]);
}
