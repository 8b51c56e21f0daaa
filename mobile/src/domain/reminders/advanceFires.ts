import type { ReminderFire } from "../../api/generated";
import { getTimestamp, HOUR_MS, SECOND_MS, toInstant } from "../dates";
import { expireFireIfDue, isAnswered } from "./fires";
import { createFire, getScheduleStart, type Interval, listOccurrences } from "./occurrences";
import { type Fire, isTimeReminder, type Reminder, type TimeReminder } from "./types";

/** The longest life of a fire without a snooze: 6 intervals of 60 minutes. */
export const MAX_FIRE_DURATION_MS = 6 * HOUR_MS;
const MAX_BACKFILL_MS = 90 * 24 * HOUR_MS;
/** UTC+14 minus UTC-12. */
export const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;
/** Leaves time to schedule the first notification of a fire that starts at once. */
const SCHEDULING_DELAY_MS = 5 * SECOND_MS;

/** When, and in which zone, this phone last advanced its fires. */
export interface FireCheckpoint {
  checkedAt: number;
  timeZone: string;
  /** The schedules that it knew. Their earlier fires are never created again. */
  scheduleKeys: string[];
  /**
   * When its wall clock reached each recent occurrence, by fire id. A stored fire does not tell,
   * since it may come from a phone in another zone, or from a time when the clock was ahead.
   */
  reachedTimes: Record<string, number>;
}

export interface FireState {
  reminders: Reminder[];
  /** Must hold the pending fires, and those of the geofence events and the backfill interval. */
  fires: ReminderFire[];
  geofenceEvents: { fireId: string; reminderId: string; firedAt: number }[];
  checkpoint: FireCheckpoint;
  platform: "ios" | "android";
  timeZone: string;
  now: number;
}

export interface FireAdvance {
  /** The fires that have started or expired. */
  changedFires: ReminderFire[];
  checkpoint: FireCheckpoint;
}

export function getScheduleKey(reminder: Reminder): string {
  return `${reminder.id}/${getScheduleStart(reminder)}`;
}

/** The earliest time for which `advanceFires` can create a fire. */
export function getBackfillStart(checkpoint: FireCheckpoint, now: number): number {
  const start = Math.min(checkpoint.checkedAt, now - MAX_FIRE_DURATION_MS);
  return Math.max(start, now - MAX_BACKFILL_MS);
}

/**
 * Reaches back past the checkpoint for a new schedule, which a sync can deliver in mid-fire, and
 * after the clock was set back, when the checkpoint does not tell what is due.
 */
function getUncheckedInterval(reminder: Reminder, { checkpoint, now }: FireState): Interval {
  const backfillStart = getBackfillStart(checkpoint, now);
  const isChecked =
    checkpoint.checkedAt <= now && checkpoint.scheduleKeys.includes(getScheduleKey(reminder));
  return {
    after: isChecked ? Math.max(backfillStart, checkpoint.checkedAt) : backfillStart,
    until: now,
  };
}

function listDueFires(reminder: TimeReminder, state: FireState, timeZone: string): Fire[] {
  return listOccurrences(reminder, getUncheckedInterval(reminder, state), timeZone).map(
    ({ fireId, dueAt }) => createFire(fireId, reminder.id, dueAt),
  );
}

/** A move east puts occurrences in the past. One that was still to come fires at once. */
function listSkippedFires(reminder: TimeReminder, state: FireState): Fire[] {
  const { checkpoint, now, timeZone } = state;
  const interval = {
    ...getUncheckedInterval(reminder, state),
    until: now + MAX_ZONE_DIFFERENCE_MS,
  };
  return listOccurrences(reminder, interval, checkpoint.timeZone)
    .filter(({ date }) => getTimestamp(date, reminder.time, timeZone) <= now)
    .map(({ fireId, dueAt }) =>
      createFire(fireId, reminder.id, dueAt > now ? now + SCHEDULING_DELAY_MS : dueAt),
    );
}

/** In order of precedence, since one id can appear once per zone. */
function listTimeFires(reminder: TimeReminder, state: FireState): Fire[] {
  const { checkpoint, platform, timeZone } = state;
  const dueFires = listDueFires(reminder, state, timeZone);
  if (checkpoint.timeZone === timeZone) return dueFires;

  // Android's alarms kept the instants of the previous zone. iOS's followed the wall clock.
  const deliveredFires =
    platform === "android" ? listDueFires(reminder, state, checkpoint.timeZone) : [];
  return [...deliveredFires, ...listSkippedFires(reminder, state), ...dueFires];
}

/** The occurrences that this phone's wall clock has reached since the checkpoint. */
function listReachedFires(state: FireState): Fire[] {
  return state.reminders
    .filter(isTimeReminder)
    .filter(({ enabled }) => enabled)
    .flatMap(reminder => listTimeFires(reminder, state));
}

/** Drops the entries that no zone change can reach again, and those of a clock that was ahead. */
function getRecentReachedTimes({ checkpoint, now }: FireState): Record<string, number> {
  return Object.fromEntries(
    Object.entries(checkpoint.reachedTimes).filter(
      ([, reachedAt]) => reachedAt <= now && reachedAt > now - MAX_ZONE_DIFFERENCE_MS,
    ),
  );
}

/** The earliest `updatedAt` that outranks `fire`, so that Done or Snooze on any phone wins over it. */
function getNextUpdatedAt(fire: ReminderFire): string {
  return toInstant(Date.parse(fire.updatedAt) + 1);
}

function expireIfDue(fire: ReminderFire, { reminders, now }: FireState): ReminderFire {
  if (fire.state !== "pending") return fire;
  const updatedAt = getNextUpdatedAt(fire);
  const reminder = reminders.find(({ id }) => id === fire.reminderId);
  if (reminder) {
    const nextFire = expireFireIfDue(fire, reminder, now);
    return nextFire === fire ? fire : { ...nextFire, updatedAt };
  }
  // The reminder may yet arrive with the next page of a sync, or be restored by Undo.
  const isOrphaned = now - Date.parse(fire.firedAt) > MAX_FIRE_DURATION_MS;
  return isOrphaned ? { ...fire, state: "expired", updatedAt } : fire;
}

/** Starts an unanswered fire again when it ran at another time: in another zone, or on a fast clock. */
function restartIfUnanswered(storedFire: ReminderFire, newFire: ReminderFire): ReminderFire {
  const isSameRun = storedFire.state === "pending" && storedFire.firedAt === newFire.firedAt;
  if (isSameRun || isAnswered(storedFire) || newFire.state !== "pending") return storedFire;
  return { ...newFire, updatedAt: getNextUpdatedAt(storedFire) };
}

export function advanceFires(state: FireState): FireAdvance {
  const { now, reminders, timeZone } = state;
  const reachedTimes = getRecentReachedTimes(state);
  const firesById = new Map(state.fires.map(fire => [fire.id, expireIfDue(fire, state)]));
  const startFire = (fire: Fire): ReminderFire =>
    expireIfDue({ ...fire, updatedAt: fire.firedAt }, state);

  for (const fire of listReachedFires(state)) {
    if (fire.id in reachedTimes) continue;
    reachedTimes[fire.id] = now;
    const storedFire = firesById.get(fire.id);
    const newFire = startFire(fire);
    firesById.set(fire.id, storedFire ? restartIfUnanswered(storedFire, newFire) : newFire);
  }
  for (const { fireId, reminderId, firedAt } of state.geofenceEvents) {
    if (!firesById.has(fireId))
      firesById.set(fireId, startFire(createFire(fireId, reminderId, firedAt)));
  }

  const storedFires = new Set(state.fires);
  const scheduleKeys = reminders.map(getScheduleKey);
  return {
    changedFires: [...firesById.values()].filter(fire => !storedFires.has(fire)),
    checkpoint: { checkedAt: now, timeZone, scheduleKeys, reachedTimes },
  };
}
