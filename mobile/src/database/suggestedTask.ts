import { v5 as generateNameBasedId } from "uuid";

import type { LocalDate, LocalTime } from "../domain/dates";
import { getHour } from "../domain/insights";
import type { Database } from "../services/database";
import { readUser } from "./account";
import { getStoredRow } from "./rows";

/**
 * The same on every tap and every phone. It derives from the hour of `start`, because the phone's
 * suggestion moves through its hour. A deleted task's id is not reused: its tombstone may hold a
 * completion. Null without a user.
 */
export function readSuggestedTaskId(
  database: Database,
  today: LocalDate,
  start: LocalTime,
): string | null {
  const user = readUser(database);
  if (!user) return null;
  for (let sequence = 0; ; sequence += 1) {
    const id = generateNameBasedId(`${today} ${getHour(start)} ${sequence}`, user.id);
    if (!getStoredRow(database, "tasks", id)?.deletedAt) return id;
  }
}
