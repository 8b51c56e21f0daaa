import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import type { Fire, Reminder } from "../domain/reminders/types";
import { answerFire } from "../store/reminderFires";
import { deleteReminder, putReminder } from "../store/reminders";
import { useAppDispatch } from "./useStore";

interface ReminderActions {
  confirmFire(fire: Fire): void;
  snoozeFire(fire: Fire): void;
  /** Offers Undo. Returns whether the reminder was deleted. */
  removeReminder(reminder: Reminder): boolean;
}

export function useReminderActions(): ReminderActions {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { haptics } = useServices();

  return {
    confirmFire(fire) {
      if (dispatch(answerFire(fire.id, "done"))) haptics.playHaptic("success");
    },
    snoozeFire(fire) {
      if (dispatch(answerFire(fire.id, "snooze"))) haptics.playHaptic("selection");
    },
    removeReminder(reminder) {
      if (!dispatch(deleteReminder(reminder.id))) return false;
      const undo = { label: "Undo", onPress: () => dispatch(putReminder(reminder)) };
      showSnackbar({ text: "Reminder deleted", action: undo });
      return true;
    },
  };
}
