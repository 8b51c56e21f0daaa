import { v5 as createUuid } from "uuid";

import {
  addDays,
  getLocalDate,
  getTimestamp,
  getWeekday,
  HOUR_MS,
  listDates,
  type LocalDate,
  type LocalTime,
  toInstant,
} from "../dates";
import { type Fire, isTimeReminder, type Reminder, type TimeReminder } from "./types";

/** One day of a time reminder. */
export interface Occurrence {
  fireId: string;
  date: LocalDate;
  /** Epoch milliseconds. */
  dueAt: number;
}

/** Epoch milliseconds; excludes `after` and includes `until`. */
export interface Interval {
  after: number;
  until: number;
}

const FIRE_ID_NAMESPACE = "6c0f3f0e-5b0c-4d53-9a55-0d7f5a1be7c4";

/** Independent of the zone and the phone, so that one occurrence never becomes two fires. */
export function getTimeFireId(reminderId: string, date: LocalDate, time: LocalTime): string {
  return createUuid(`${reminderId}/${date}T${time}`, FIRE_ID_NAMESPACE);
}

/**
 * No fire dates from before the reminder was created, rescheduled or switched on. An API client may
 * omit the first two fields.
 */
export function getScheduleStart(reminder: Reminder): number {
  const instant = reminder.scheduleStartsAt ?? reminder.createdAt ?? reminder.updatedAt;
  return instant ? Date.parse(instant) : 0;
}

function listScheduledDates(
  { date, weekdays }: TimeReminder,
  { after, until }: Interval,
  timeZone: string,
): LocalDate[] {
  if (date) return [date];
  const dates = listDates(getLocalDate(after, timeZone), addDays(getLocalDate(until, timeZone), 1));
  return dates.filter(candidate => weekdays?.includes(getWeekday(candidate)));
}

export function listOccurrences(
  reminder: TimeReminder,
  interval: Interval,
  timeZone: string,
): Occurrence[] {
  const scheduleStart = getScheduleStart(reminder);
  return listScheduledDates(reminder, interval, timeZone).flatMap(date => {
    const dueAt = getTimestamp(date, reminder.time, timeZone);
    if (dueAt <= interval.after || dueAt > interval.until || dueAt < scheduleStart) return [];
    return [{ fireId: getTimeFireId(reminder.id, date, reminder.time), date, dueAt }];
  });
}

/** The occurrences of the next `durationMs`, or a single date however far away it is. */
export function listUpcomingOccurrences(
  reminder: TimeReminder,
  now: number,
  durationMs: number,
  timeZone: string,
): Occurrence[] {
  const until = reminder.date ? Infinity : now + durationMs;
  return listOccurrences(reminder, { after: now, until }, timeZone);
}

export function findNextOccurrence(
  reminder: Reminder,
  now: number,
  timeZone: string,
): Occurrence | null {
  if (!isTimeReminder(reminder)) return null;
  // A week, and a day for a clock change.
  return listUpcomingOccurrences(reminder, now, 8 * 24 * HOUR_MS, timeZone)[0] ?? null;
}

export function createFire(id: string, reminderId: string, firedAt: number): Fire {
  return {
    id,
    reminderId,
    firedAt: toInstant(firedAt),
    repeatsSent: 0,
    state: "pending",
    snoozedUntil: null,
    confirmedAt: null,
  };
}
