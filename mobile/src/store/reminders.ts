import { getRow } from "../database/rows";
import { applyDraft, type ReminderDraft, setEnabled } from "../domain/reminders/draft";
import type { Reminder } from "../domain/reminders/types";
import { commitChanges } from "./commit";
import type { AppThunk } from "./types";

export function putReminder(row: Reminder): AppThunk<boolean> {
  return commitChanges([{ collection: "reminders", row }]);
}

interface SaveOptions {
  /** The reminder to edit. Without it, a new one is created. */
  reminderId?: string;
  /** Stores it switched off, for a place reminder whose permission was refused. */
  isDisabled?: boolean;
}

/** Returns the stored reminder, or null when it could not be stored. */
export function saveReminder(
  draft: ReminderDraft,
  options: SaveOptions,
): AppThunk<Reminder | null> {
  return (dispatch, _getState, { services: { database, device } }) => {
    const id = options.reminderId ?? device.generateId();
    const reminder = applyDraft(id, draft, getRow(database, "reminders", id), Date.now());
    const row = options.isDisabled ? { ...reminder, enabled: false } : reminder;
    return dispatch(putReminder(row)) ? row : null;
  };
}

export function setReminderEnabled(reminderId: string, isEnabled: boolean): AppThunk<boolean> {
  return (dispatch, _getState, { services }) => {
    const reminder = getRow(services.database, "reminders", reminderId);
    return !!reminder && dispatch(putReminder(setEnabled(reminder, isEnabled, Date.now())));
  };
}

/** Its fires stay, so that `putReminder` restores the reminder with its history. */
export function deleteReminder(reminderId: string): AppThunk<boolean> {
  return commitChanges([{ collection: "reminders", deletedId: reminderId }]);
}
