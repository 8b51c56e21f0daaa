import { getLocalTime, getWeekday, WEEKDAYS_FROM_MONDAY } from "../dates";
import { isAnswerable, listPrompts } from "../reminders/fires";
import type { Occurrence } from "../reminders/occurrences";
import type { Fire, Reminder, TimeReminder } from "../reminders/types";
import { getFireNotificationId, getRepeatingNotificationId } from "./notificationIds";
import type { PlannedNotification } from "./types";

export function getPromptText(reminder: Reminder, repeatIndex: number): string {
  if (repeatIndex > 0) {
    return repeatIndex < reminder.maxRepeats ? "Asking again. Done yet?" : "Last nudge. Done yet?";
  }
  if (reminder.trigger === "time") return "It's time.";
  return reminder.direction === "enter" ? "You've arrived." : "You're heading out.";
}

/** The first notification, or the one that ends a snooze, followed by its repeats. */
export function planFireNotifications(fire: Fire, reminder: Reminder): PlannedNotification[] {
  if (!isAnswerable(fire, reminder)) return [];

  // An expired fire keeps its first prompt, which a late alarm or a slow clock may not have shown.
  const prompts = listPrompts(fire, reminder).slice(0, fire.state === "expired" ? 1 : undefined);
  return prompts.map(({ repeatIndex, dueAt }, position) => {
    const endsSnooze = position === 0 && !!fire.snoozedUntil;
    const promptKey = endsSnooze ? `${repeatIndex}:${dueAt}` : String(repeatIndex);
    return {
      id: getFireNotificationId(fire.id, promptKey),
      kind: "reminder",
      title: reminder.title,
      body: endsSnooze ? "Snooze is over. Ready now?" : getPromptText(reminder, repeatIndex),
      fireAt: dueAt,
      data: { reminderId: reminder.id, fireId: fire.id },
    };
  });
}

export interface RepeatingPlan {
  triggers: PlannedNotification[];
  /** The weekdays whose first notification comes from `triggers`. */
  weekdays: number[];
}

/**
 * iOS ignores a repeating trigger's start date, so it cannot leave one occurrence out. A weekday
 * whose next occurrence has already fired, in another zone, gets no trigger until that has passed.
 */
export function planRepeatingTriggers(
  reminder: TimeReminder,
  occurrences: Occurrence[],
  settledFireIds: Set<string>,
  timeZone: string,
): RepeatingPlan {
  const firedWeekdays = occurrences
    .filter(({ fireId }) => settledFireIds.has(fireId))
    .map(({ date }) => getWeekday(date));
  const weekdays = (reminder.weekdays ?? []).filter(weekday => !firedWeekdays.includes(weekday));
  const keys = weekdays.length === WEEKDAYS_FROM_MONDAY.length ? ["daily" as const] : weekdays;

  const triggers = keys.flatMap<PlannedNotification>(key => {
    // The trigger copies the wall-clock time of `fireAt`, which a clock change can shift.
    const occurrence = occurrences.find(
      ({ date, dueAt }) =>
        (key === "daily" || key === getWeekday(date)) &&
        getLocalTime(dueAt, timeZone) === reminder.time,
    );
    if (!occurrence) return [];
    return {
      id: getRepeatingNotificationId(reminder.id, reminder.time, key),
      kind: "reminder",
      title: reminder.title,
      body: getPromptText(reminder, 0),
      fireAt: occurrence.dueAt,
      recurrence: key === "daily" ? "daily" : "weekly",
      data: { reminderId: reminder.id },
    };
  });
  return { triggers, weekdays };
}
