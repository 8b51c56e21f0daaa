import type { Reminder as ReminderRow, ReminderFire } from "../../api/generated";

/** A reminder before or after it is stored; `commitChanges` stamps `updatedAt`. */
export type Reminder = Omit<ReminderRow, "updatedAt"> & { updatedAt?: string };

export type Fire = Omit<ReminderFire, "updatedAt">;

export type TimeReminder = Reminder & { trigger: "time"; time: string };

export type PlaceReminder = Reminder & {
  trigger: "place";
  lat: number;
  lng: number;
  radiusM: number;
  direction: "enter" | "leave";
};

// The API accepts no reminder that lacks the fields of its trigger.

export function isTimeReminder(reminder: Reminder): reminder is TimeReminder {
  return reminder.trigger === "time";
}

export function isPlaceReminder(reminder: Reminder): reminder is PlaceReminder {
  return reminder.trigger === "place";
}
