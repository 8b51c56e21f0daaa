import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { formatDayAndTime } from "../../domain/reminders/labels";
import { findNextOccurrence } from "../../domain/reminders/occurrences";
import type { Reminder } from "../../domain/reminders/types";
import { useCalendar } from "../../hooks/useCalendar";

/** Says when a saved reminder will go off, which catches a wrong day or AM for PM. */
export function useSaveFeedback(): (reminder: Reminder) => void {
  const calendar = useCalendar();
  const showSnackbar = useShowSnackbar();

  function describeNextFire(reminder: Reminder): string {
    if (!reminder.enabled) return "It's switched off for now.";
    if (reminder.trigger === "place") {
      return `Pip will remind you when you ${reminder.direction === "enter" ? "arrive" : "leave"}.`;
    }
    const occurrence = findNextOccurrence(reminder, Date.now(), calendar.timeZone);
    return occurrence
      ? `Pip will remind you ${formatDayAndTime(occurrence.dueAt, calendar)}.`
      : "Its day has passed.";
  }

  return reminder => showSnackbar({ text: `Saved. ${describeNextFire(reminder)}` });
}
