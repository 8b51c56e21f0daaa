import { isAnswerable, isSnoozed } from "../reminders/fires";
import type { Fire, Reminder } from "../reminders/types";
import { getNotificationSource, resolveFire } from "./notificationIds";
import type { NotificationPlan } from "./planNotifications";
import { isCountdownId } from "./timerNotifications";
import type { PlannedNotification } from "./types";

export interface TrayState {
  displayedIds: string[];
  reminders: Reminder[];
  /** Must hold the fires that `displayedIds` refer to. */
  fires: Fire[];
  reachedFireIds: string[];
  now: number;
  timeZone: string;
  isInForeground: boolean;
}

export interface TrayDiff {
  idsToDismiss: string[];
  notificationsToDisplay: PlannedNotification[];
}

/**
 * Keeps only the latest unanswered notification of each reminder, because Android silently drops
 * new notifications once an app has 50 in the tray.
 */
function listObsoleteFireNotificationIds(state: TrayState): string[] {
  const entries = state.displayedIds.flatMap(id => {
    const reference = resolveFire(id, state.now, state.timeZone, state.reachedFireIds);
    const fire = state.fires.find(candidate => candidate.id === reference?.fireId);
    if (!reference || !fire) return [];

    const reminder = state.reminders.find(candidate => candidate.id === fire.reminderId);
    const isOpen = !!reminder && isAnswerable(fire, reminder) && !isSnoozed(fire, state.now);
    return { id, isOpen, reminderId: fire.reminderId, sortKey: fire.firedAt + reference.promptKey };
  });

  return entries
    .filter(
      ({ isOpen, reminderId, sortKey }) =>
        !isOpen ||
        entries.some(other => other.reminderId === reminderId && other.sortKey > sortKey),
    )
    .map(({ id }) => id);
}

function isObsoleteWhenUnplanned(notificationId: string, isInForeground: boolean): boolean {
  switch (getNotificationSource(notificationId)) {
    case "task":
      return true;
    case "timer":
    case "run":
    case "refill":
      // These leave the plan as they are delivered, so they stay until the user is in the app.
      return isInForeground || isCountdownId(notificationId);
    default:
      return false;
  }
}

export function diffDisplayed(plan: NotificationPlan, state: TrayState): TrayDiff {
  const dueIds = new Set(plan.due.map(({ id }) => id));
  return {
    idsToDismiss: [
      ...listObsoleteFireNotificationIds(state),
      ...state.displayedIds.filter(
        id => !dueIds.has(id) && isObsoleteWhenUnplanned(id, state.isInForeground),
      ),
    ],
    notificationsToDisplay: plan.due.filter(
      ({ id, kind }) => kind === "countdown" && !state.displayedIds.includes(id),
    ),
  };
}
