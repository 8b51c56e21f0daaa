import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { findNextOccurrence } from "../../domain/reminders/occurrences";
import type { Reminder } from "../../domain/reminders/types";
import { useCalendar } from "../../hooks/useCalendar";
import { useAppDispatch } from "../../hooks/useStore";
import { setReminderEnabled } from "../../store/reminders";
import { useLocationAccess } from "./useLocationAccess";

interface ReminderToggle {
  /** Has a stable identity, so that rows stay memoized. */
  toggleReminder(reminder: Reminder, isOn: boolean): Promise<void>;
  /** Render this once beside the list. */
  accessSheet: ReactNode;
}

/** Switches a reminder on only if it can fire, and otherwise leads to what it lacks. */
export function useReminderToggle(): ReminderToggle {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const { permissions } = useServices();
  const { timeZone } = useCalendar();
  const { requestAccess, accessSheet } = useLocationAccess();

  const toggleReminder = useCallback(
    async (reminder: Reminder, isOn: boolean) => {
      // A reminder that is off stores no fire, so its row's next occurrence may be out of date.
      const hasPassed =
        reminder.trigger === "time" && !findNextOccurrence(reminder, Date.now(), timeZone);
      if (isOn && hasPassed) {
        showSnackbar({ text: "Its time has passed. Pick a new one." });
        navigation.navigate("ReminderEditor", { reminderId: reminder.id });
      } else if (isOn && reminder.trigger === "place" && !(await requestAccess())) {
        const onPress = (): void => void permissions.openSettings("locationAlways");
        const action = { label: "Open settings", onPress };
        showSnackbar({ text: "Set location to “Always” to switch this on.", action });
      } else {
        dispatch(setReminderEnabled(reminder.id, isOn));
      }
    },
    [dispatch, navigation, permissions, requestAccess, showSnackbar, timeZone],
  );

  return { toggleReminder, accessSheet };
}
