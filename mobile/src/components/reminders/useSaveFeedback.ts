import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { formatDayAndTime } from "../../domain/reminders/labels";
import { findNextOccurrence } from "../../domain/reminders/occurrences";
import type { Reminder } from "../../domain/reminders/types";
import { useCalendar } from "../../hooks/useCalendar";
import { usePermission } from "../../hooks/usePermission";

/** Says when a saved reminder will go off, which catches a wrong day or AM for PM. */
export function useSaveFeedback(): (reminder: Reminder) => void {
  const calendar = useCalendar();
  const showSnackbar = useShowSnackbar();
  const notifications = usePermission("notifications");

  function describeReminder(reminder: Reminder): string {
    if (!reminder.enabled) return "Saved, but switched off";
    if (notifications.status !== "granted") return "Saved. It needs notifications on.";
    if (reminder.trigger === "place") {
      return `Set for when you ${reminder.direction === "enter" ? "arrive" : "leave"}`;
    }
    const occurrence = findNextOccurrence(reminder, Date.now(), calendar.timeZone);
    return occurrence ? `Pip will ask ${formatDayAndTime(occurrence.dueAt, calendar)}` : "Saved";
  }

  return reminder => showSnackbar({ text: describeReminder(reminder) });
}
