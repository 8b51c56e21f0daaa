import type { Reminder } from "../../api/generated";
import { MINUTE_MS, toInstant } from "../dates";
import { MAX_FIRE_DURATION_MS } from "./advanceFires";
import { getScheduleStart } from "./occurrences";

/** Two correct clocks differ by less. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/**
 * A schedule starts when it is saved, so a start after `now` comes from a clock that was ahead, and
 * would silence the reminder until then. Returns the same `reminder` object when its start is valid.
 *
 * The new start is `updatedAt`, which the server keeps out of the future. Before the server has seen
 * the row, the time of the save is unknown, and the start is early enough to keep a fire under way.
 */
export function correctFutureStart(reminder: Reminder, now: number, isSynced: boolean): Reminder {
  const isInFuture = (time: number): boolean => time > now + MAX_CLOCK_SKEW_MS;
  if (!isInFuture(getScheduleStart(reminder))) return reminder;

  const updatedAt = Date.parse(reminder.updatedAt);
  // The server has accepted this updatedAt, so it is this phone's clock that is behind.
  if (isSynced && isInFuture(updatedAt)) return reminder;
  const start = isInFuture(updatedAt) ? now - MAX_FIRE_DURATION_MS : updatedAt;
  return { ...reminder, scheduleStartsAt: toInstant(start) };
}
