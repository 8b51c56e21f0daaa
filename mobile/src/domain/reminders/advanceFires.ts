import type { ReminderFire } from "../../api/generated";
import { getTimestamp, HOUR_MS, SECOND_MS, toInstant } from "../dates";
import { expireFireIfDue } from "./fires";
import { createFire, getScheduleStart, type Interval, listOccurrences } from "./occurrences";
import { type Fire, isTimeReminder, type Reminder, type TimeReminder } from "./types";

/** The longest life of a fire without a snooze: 6 intervals of 60 minutes. */
const MAX_FIRE_DURATION_MS = 6 * HOUR_MS;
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

export function getScheduleKey(reminder: Reminder): string {
  return `${reminder.id}/${getScheduleStart(reminder)}`;
}

/** The earliest time for which `advanceFires` can create a fire. */
export function getBackfillStart(checkpoint: FireCheckpoint, now: number): number {
  const start = Math.min(checkpoint.checkedAt, now - MAX_FIRE_DURATION_MS);
  return Math.max(start, now - MAX_BACKFILL_MS);
}

/** Reaches back past the checkpoint for a new schedule, which a sync can deliver in mid-fire. */
function getUncheckedInterval(reminder: Reminder, { checkpoint, now }: FireState): Interval {
  const backfillStart = getBackfillStart(checkpoint, now);
  const isKnown = checkpoint.scheduleKeys.includes(getScheduleKey(reminder));
  return {
    after: isKnown ? Math.max(backfillStart, checkpoint.checkedAt) : backfillStart,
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

function listNewFires(state: FireState): ReminderFire[] {
  const timeReminders = state.reminders.filter(isTimeReminder).filter(({ enabled }) => enabled);
  const candidates = [
    ...timeReminders.flatMap(reminder => listTimeFires(reminder, state)),
    ...state.geofenceEvents.map(event => createFire(event.fireId, event.reminderId, event.firedAt)),
  ];

  const knownIds = new Set(state.fires.map(fire => fire.id));
  return candidates.flatMap(fire => {
    if (knownIds.has(fire.id)) return [];
    knownIds.add(fire.id);
    return [{ ...fire, updatedAt: fire.firedAt }];
  });
}

/**
 * Returns the fires that have started or expired by `state.now`. Their `updatedAt` is the earliest
 * that outranks the version they replace, so that Done or Snooze on any phone wins over them.
 */
export function advanceFires(state: FireState): ReminderFire[] {
  const remindersById = new Map(state.reminders.map(reminder => [reminder.id, reminder]));

  function expireIfDue(fire: ReminderFire): ReminderFire {
    const updatedAt = toInstant(Date.parse(fire.updatedAt) + 1);
    const reminder = remindersById.get(fire.reminderId);
    if (reminder) {
      const nextFire = expireFireIfDue(fire, reminder, state.now);
      return nextFire === fire ? fire : { ...nextFire, updatedAt };
    }
    // The reminder may yet arrive with the next page of a sync, or be restored by Undo.
    const ageMs = state.now - Date.parse(fire.firedAt);
    const isOrphaned = fire.state === "pending" && ageMs > MAX_FIRE_DURATION_MS;
    return isOrphaned ? { ...fire, state: "expired", updatedAt } : fire;
  }

  const expiredFires = state.fires.flatMap(fire => {
    const nextFire = expireIfDue(fire);
    return nextFire === fire ? [] : [nextFire];
  });
  return [...listNewFires(state).map(expireIfDue), ...expiredFires];
}
