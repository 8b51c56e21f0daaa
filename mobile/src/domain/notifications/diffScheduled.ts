import { HOUR_MS } from "../dates";
import { getNotificationSource } from "./notificationIds";
import { isPhaseEnd, type NotificationPlan } from "./planNotifications";
import type { PlannedNotification } from "./types";

/** Android delivers an inexact alarm within an hour. One that is later will never arrive. */
const MAX_LATENESS_MS = HOUR_MS;

export interface ScheduleState {
  scheduled: PlannedNotification[];
  now: number;
  isInForeground: boolean;
  /** The clock, the zone or a permission changed, so equal notifications need new triggers. */
  areTriggersStale: boolean;
}

export interface ScheduleDiff {
  idsToCancel: string[];
  notificationsToSchedule: PlannedNotification[];
}

function isEquivalent(planned: PlannedNotification, scheduled: PlannedNotification): boolean {
  return (
    planned.title === scheduled.title &&
    planned.body === scheduled.body &&
    planned.countdownEndsAt === scheduled.countdownEndsAt &&
    // A repeating trigger's time is part of its id, and its `fireAt` is just one occurrence.
    (planned.recurrence !== undefined || planned.fireAt === scheduled.fireAt)
  );
}

/** A notification that is due, that the system has yet to deliver, and that still matters. */
function isAwaited(
  notification: PlannedNotification,
  plan: NotificationPlan,
  { now, isInForeground }: ScheduleState,
): boolean {
  const latenessMs = now - notification.fireAt;
  if (latenessMs < 0 || latenessMs > MAX_LATENESS_MS) return false;
  // A due countdown is displayed directly.
  if (notification.kind === "countdown") return false;
  // The state has moved on past a phase end, but in the background nothing else announces it.
  if (isPhaseEnd(notification)) return !isInForeground;
  return plan.due.some(({ id }) => id === notification.id);
}

export function diffScheduled(plan: NotificationPlan, state: ScheduleState): ScheduleDiff {
  const scheduledById = new Map(state.scheduled.map(entry => [entry.id, entry]));
  const upcomingIds = new Set(plan.upcoming.map(({ id }) => id));
  return {
    idsToCancel: state.scheduled
      .filter(({ id }) => getNotificationSource(id) !== undefined && !upcomingIds.has(id))
      .filter(notification => !isAwaited(notification, plan, state))
      .map(({ id }) => id),
    notificationsToSchedule: plan.upcoming.filter(planned => {
      const scheduled = scheduledById.get(planned.id);
      return state.areTriggersStale || !scheduled || !isEquivalent(planned, scheduled);
    }),
  };
}
