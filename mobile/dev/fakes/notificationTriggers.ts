import moment from "moment-timezone";

import { addDays, getLocalDate, getTimestamp, getWeekday } from "../../src/domain/dates";
import type { PlannedNotification } from "../../src/domain/notifications/types";
import type { PendingNotification } from "./systemState";

const WALL_CLOCK_FORMAT = "YYYY-MM-DD HH:mm:ss";

export function createRecurrence(
  notification: PlannedNotification,
  timeZone: string,
): PendingNotification["recurrence"] {
  if (!notification.recurrence) return undefined;
  const wallClock = moment.tz(notification.fireAt, timeZone).format(WALL_CLOCK_FORMAT);
  return { wallClock, lastCheckedAt: Date.now() };
}

/** As on iOS, a recurring trigger ignores its date and follows the device's current time zone. */
export function getNextFireTime(pending: PendingNotification, timeZone: string): number {
  const { notification, recurrence } = pending;
  if (!recurrence) return notification.fireAt;

  const [firstDate = "", time = ""] = recurrence.wallClock.split(" ");
  for (let date = getLocalDate(recurrence.lastCheckedAt, timeZone); ; date = addDays(date, 1)) {
    if (notification.recurrence === "weekly" && getWeekday(date) !== getWeekday(firstDate))
      continue;
    const fireTime = getTimestamp(date, time, timeZone);
    if (fireTime > recurrence.lastCheckedAt) return fireTime;
  }
}

export function sortByNextFireTime(
  entries: PendingNotification[],
  timeZone: string,
): PendingNotification[] {
  return entries
    .map(entry => ({ entry, fireTime: getNextFireTime(entry, timeZone) }))
    .sort((first, second) => first.fireTime - second.fireTime)
    .map(({ entry }) => entry);
}
