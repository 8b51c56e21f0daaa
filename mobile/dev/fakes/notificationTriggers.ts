import moment from "moment-timezone";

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

  const wallClock = moment.utc(recurrence.wallClock, WALL_CLOCK_FORMAT);
  const date = moment.utc(moment.tz(recurrence.lastCheckedAt, timeZone).format("YYYY-MM-DD"));
  for (; ; date.add(1, "day")) {
    if (notification.recurrence === "weekly" && date.day() !== wallClock.day()) continue;
    const localTime = `${date.format("YYYY-MM-DD")} ${wallClock.format("HH:mm:ss")}`;
    const fireTime = moment.tz(localTime, WALL_CLOCK_FORMAT, timeZone).valueOf();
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
