import type { ReminderFire } from "../api/generated";
import { type Change, clockOffsetValue } from "../database/changes";
import { defineLocalValue } from "../database/localValue";
import { readRelevantFires, readReminders } from "../database/reminders";
import { getRow } from "../database/rows";
import {
  advanceFires,
  type FireCheckpoint,
  getBackfillStart,
  MAX_ZONE_DIFFERENCE_MS,
} from "../domain/reminders/advanceFires";
import { confirmFire, snoozeFire } from "../domain/reminders/fires";
import { correctFutureStart } from "../domain/reminders/scheduleStart";
import type { Reminder } from "../domain/reminders/types";
import type { GeofenceEvent } from "../services/geofence";
import { commitChanges } from "./commit";
import type { AppThunk } from "./types";

const checkpointValue = defineLocalValue<FireCheckpoint | null>("fireCheckpoint", null);

interface RecordOptions {
  now: number;
  geofenceEvents: GeofenceEvent[];
  /** Fires to include in the result, however old they are. */
  fireIds: string[];
}

interface RecordedFires {
  reminders: Reminder[];
  /** Up to date even when `isStored` is false, so that a full disk silences no reminder. */
  fires: ReminderFire[];
  /** The recent occurrences that this phone's wall clock has reached. */
  reachedFireIds: string[];
  hasClockMovedBack: boolean;
  isStored: boolean;
}

/** Returns every reminder, with a valid start even when the correction cannot be stored. */
function correctScheduleStarts(now: number): AppThunk<Reminder[]> {
  return (dispatch, getState, { services: { database } }) => {
    // A start that is ahead of a slow phone's clock, but not of the server's, is valid.
    const latestClockTime = now + Math.max(0, clockOffsetValue.read(database));
    const storedReminders = readReminders(database);
    const queuedIds = new Set(getState().outbox.entries.map(entry => entry.id));
    const reminders = storedReminders.map(reminder =>
      correctFutureStart(reminder, latestClockTime, !queuedIds.has(reminder.id)),
    );
    const changes = reminders
      .filter(reminder => !storedReminders.includes(reminder))
      .map<Change>(row => ({ collection: "reminders", row, isBackdated: true }));
    if (changes.length > 0) dispatch(commitChanges(changes));
    return reminders;
  };
}

/** Stores the fires that have started or expired since the previous call. */
export function recordFires(options: RecordOptions): AppThunk<RecordedFires> {
  return (dispatch, getState, { services: { database, device } }) => {
    const { now, geofenceEvents } = options;
    const { timeZone } = getState().device.calendar;
    const reminders = dispatch(correctScheduleStarts(now));
    const checkpoint = checkpointValue.read(database) ?? {
      checkedAt: now,
      timeZone,
      scheduleKeys: [],
      reachedTimes: {},
    };

    const fires = readRelevantFires(
      database,
      getBackfillStart(checkpoint, now) - MAX_ZONE_DIFFERENCE_MS,
      [...options.fireIds, ...geofenceEvents.map(event => event.fireId)],
    );
    const { changedFires, checkpoint: nextCheckpoint } = advanceFires({
      reminders,
      fires,
      geofenceEvents,
      checkpoint,
      platform: device.platform,
      timeZone,
      now,
    });

    const changes = changedFires.map<Change>(row => ({
      collection: "reminderFires",
      row,
      fixedUpdatedAt: row.updatedAt,
    }));
    const isStored = dispatch(
      commitChanges(changes, () => checkpointValue.write(database, nextCheckpoint)),
    );
    const firesById = new Map([...fires, ...changedFires].map(fire => [fire.id, fire]));
    return {
      reminders,
      fires: [...firesById.values()],
      reachedFireIds: Object.keys(nextCheckpoint.reachedTimes),
      hasClockMovedBack: now < checkpoint.checkedAt,
      isStored,
    };
  };
}

export type FireAnswer = "done" | "snooze";

/** Repeating an answer changes nothing. Returns whether the fire changed. */
export function answerFire(fireId: string, answer: FireAnswer): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database } }) => {
    const fire = getRow(database, "reminderFires", fireId);
    const reminder = fire && getRow(database, "reminders", fire.reminderId);
    if (!fire || !reminder) return false;

    const applyAnswer = answer === "done" ? confirmFire : snoozeFire;
    const row = applyAnswer(fire, reminder, Date.now());
    return row !== fire && dispatch(commitChanges([{ collection: "reminderFires", row }]));
  };
}
