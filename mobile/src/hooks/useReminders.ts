import { readLatestFires, readPendingFires, readReminders } from "../database/reminders";
import { getRow } from "../database/rows";
import { isAnswerable } from "../domain/reminders/fires";
import { findNextOccurrence, type Occurrence } from "../domain/reminders/occurrences";
import { MAX_PLACE_REMINDER_COUNT } from "../domain/reminders/regions";
import { type Fire, isPlaceReminder, type Reminder } from "../domain/reminders/types";
import { useCalendar } from "./useCalendar";
import { useLocalQuery } from "./useLocalQuery";

const HISTORY_LENGTH = 7;

export interface ReminderItem {
  reminder: Reminder;
  latestFire: Fire | null;
  /** Null for a place reminder, and for a single date that has passed. */
  nextOccurrence: Occurrence | null;
}

export interface PendingFire {
  fire: Fire;
  reminder: Reminder;
}

/** By time of day; place reminders keep the order of their creation. */
export function useReminderItems(): ReminderItem[] {
  const { today, timeZone } = useCalendar();
  // An occurrence that passes stores a fire, which reads the next one.
  return useLocalQuery(["reminders", today, timeZone], ["reminders", "reminderFires"], database =>
    readReminders(database)
      .sort((a, b) => (a.time ?? "").localeCompare(b.time ?? ""))
      .map(reminder => ({
        reminder,
        latestFire: readLatestFires(database, reminder.id, Date.now(), 1)[0] ?? null,
        nextOccurrence: findNextOccurrence(reminder, Date.now(), timeZone),
      })),
  );
}

export function useReminder(reminderId: string | undefined): Reminder | null {
  return useLocalQuery(["reminder", reminderId], ["reminders"], database =>
    reminderId ? getRow(database, "reminders", reminderId) : null,
  );
}

/** Whether the place reminders other than `reminderId` leave no room for it. */
export function useIsPlaceLimitReached(reminderId: string | undefined): boolean {
  return useLocalQuery(["isPlaceLimitReached", reminderId], ["reminders"], database => {
    const others = readReminders(database).filter(({ id }) => id !== reminderId);
    return others.filter(isPlaceReminder).length >= MAX_PLACE_REMINDER_COUNT;
  });
}

/** The fires that wait for Done or Snooze, oldest first. */
export function usePendingFires(): PendingFire[] {
  return useLocalQuery(["pendingFires"], ["reminders", "reminderFires"], database =>
    readPendingFires(database).flatMap(fire => {
      const reminder = getRow(database, "reminders", fire.reminderId);
      return reminder && isAnswerable(fire, reminder) ? { fire, reminder } : [];
    }),
  );
}

/** Newest first. */
export function useFireHistory(reminderId: string): Fire[] {
  return useLocalQuery(["fireHistory", reminderId], ["reminderFires"], database =>
    readLatestFires(database, reminderId, Date.now(), HISTORY_LENGTH),
  );
}
