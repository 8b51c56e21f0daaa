import { getPromptText } from "../notifications/reminderNotifications";
import { isPlaceReminder, type PlaceReminder, type Reminder } from "./types";

/** The number of regions that iOS monitors for one app. */
export const MAX_PLACE_REMINDER_COUNT = 20;

export interface GeofenceRegion extends Pick<
  PlaceReminder,
  "lat" | "lng" | "radiusM" | "direction"
> {
  reminderId: string;
  title: string;
  /** One notification per entry, the first at offset 0. */
  notifications: { offsetMinutes: number; body: string }[];
}

/** Two offline phones can exceed the limit until the server refuses the surplus. */
export function planRegions(reminders: Reminder[]): GeofenceRegion[] {
  return reminders
    .filter(isPlaceReminder)
    .filter(({ enabled }) => enabled)
    .slice(0, MAX_PLACE_REMINDER_COUNT)
    .map(reminder => ({
      reminderId: reminder.id,
      lat: reminder.lat,
      lng: reminder.lng,
      radiusM: reminder.radiusM,
      direction: reminder.direction,
      title: reminder.title,
      notifications: Array.from({ length: reminder.maxRepeats + 1 }, (_, repeatIndex) => ({
        offsetMinutes: repeatIndex * reminder.repeatEveryMin,
        body: getPromptText(reminder, repeatIndex),
      })),
    }));
}
