import { addDays, getLocalDate, getTimestamp, getWeekday, type LocalTime } from "../dates";
import { getTimeFireId } from "../reminders/occurrences";

/** The first segment of the id of every planned notification. */
const SOURCES = ["timer", "run", "fire", "repeating", "task", "refill"] as const;

export type NotificationSource = (typeof SOURCES)[number];

const FIRE_ID_PATTERN = /^fire:([^:]+):(.+)$/;
const REPEATING_ID_PATTERN = /^repeating:([^:]+):(\d\d:\d\d):(daily|\d)$/;

/** Undefined for a notification that the planner does not manage, such as the test notification. */
export function getNotificationSource(notificationId: string): NotificationSource | undefined {
  return SOURCES.find(source => notificationId.startsWith(`${source}:`));
}

/** The geofence module builds the same ids, with the repeat's index as `promptKey`. */
export function getFireNotificationId(fireId: string, promptKey: string): string {
  return `fire:${fireId}:${promptKey}`;
}

export function getRepeatingNotificationId(
  reminderId: string,
  time: LocalTime,
  weekday: number | "daily",
): string {
  return `repeating:${reminderId}:${time}:${weekday}`;
}

export interface FireReference {
  fireId: string;
  /** Sorts the notifications of one fire by time. */
  promptKey: string;
}

/**
 * A repeating trigger cannot carry a date. Each delivery replaces the previous one in the tray, so
 * it stands for the trigger's latest occurrence. After a move west, that one can lie ahead again,
 * which `reachedFireIds` tells.
 */
export function resolveFire(
  notificationId: string,
  now: number,
  timeZone: string,
  reachedFireIds: string[] = [],
): FireReference | null {
  const [, fireId, promptKey] = FIRE_ID_PATTERN.exec(notificationId) ?? [];
  if (fireId && promptKey) return { fireId, promptKey };

  const [, reminderId, time, weekday] = REPEATING_ID_PATTERN.exec(notificationId) ?? [];
  if (!reminderId || !time) return null;

  let date = getLocalDate(now, timeZone);
  if (getTimestamp(date, time, timeZone) > now) date = addDays(date, -1);
  if (weekday !== "daily") date = addDays(date, -((getWeekday(date) - Number(weekday) + 7) % 7));

  const nextFireId = getTimeFireId(reminderId, addDays(date, weekday === "daily" ? 1 : 7), time);
  if (reachedFireIds.includes(nextFireId)) return { fireId: nextFireId, promptKey: "0" };
  return { fireId: getTimeFireId(reminderId, date, time), promptKey: "0" };
}
