import { defineLocalValue } from "../database/localValue";
import { readNotifiableTasks } from "../database/notifiableTasks";
import { planRunNotifications } from "../domain/blocks";
import { diffDisplayed } from "../domain/notifications/diffDisplayed";
import { diffScheduled } from "../domain/notifications/diffScheduled";
import { resolveFire } from "../domain/notifications/notificationIds";
import { planNotifications } from "../domain/notifications/planNotifications";
import { planTimerNotifications } from "../domain/notifications/timerNotifications";
import type { PlannedNotification } from "../domain/notifications/types";
import { type GeofenceRegion, planRegions } from "../domain/reminders/regions";
import type { Services } from "../services";
import type { GeofenceEvent } from "../services/geofence";
import type { Notifications } from "../services/notifications";
import type { PermissionStatus } from "../services/permissions";
import { throwIfAborted } from "../sync/throwIfAborted";
import { geofenceRefusalChanged, planValidityChanged, reconcileEnded } from "./notificationsSlice";
import { recordFires } from "./reminderFires";
import type { RootState } from "./rootReducer";
import type { AppThunk } from "./types";

/** The zone and the permissions under which the scheduled triggers were created. */
const triggerBasisValue = defineLocalValue<string | null>("notificationTriggerBasis", null);

interface SystemState {
  scheduled: PlannedNotification[];
  displayedIds: string[];
  geofenceEvents: GeofenceEvent[];
  deliveryStatuses: PermissionStatus[];
  canMonitorRegions: boolean;
}

async function readSystemState(services: Services): Promise<SystemState> {
  const { geofence, notifications, permissions } = services;
  const [scheduled, displayedIds, locationStatus, ...deliveryStatuses] = await Promise.all([
    notifications.getScheduled(),
    notifications.getDisplayedIds(),
    permissions.getStatus("locationAlways"),
    permissions.getStatus("notifications"),
    permissions.getStatus("exactAlarms"),
  ]);
  // Read last: the module logs an event before it schedules, so no repeat is seen without its fire.
  const geofenceEvents = await geofence.getEvents();
  const canMonitorRegions = locationStatus === "granted";
  return { scheduled, displayedIds, geofenceEvents, deliveryStatuses, canMonitorRegions };
}

function planClockNotifications(state: RootState): PlannedNotification[] {
  return [
    ...planTimerNotifications(state.timer.current),
    ...planRunNotifications(state.run.current),
  ];
}

/** Shows a new notification at once when its time passes while it is being scheduled. */
async function scheduleOrDisplay(
  notifications: Notifications,
  planned: PlannedNotification,
  scheduled: PlannedNotification[],
): Promise<void> {
  try {
    await notifications.scheduleNotification(planned);
  } catch (error) {
    const wasScheduled = scheduled.some(({ id }) => id === planned.id);
    if (wasScheduled || planned.fireAt > Date.now()) throw error;
    await notifications.displayNotification(planned);
  }
}

/** Waits for every call, so that one failure holds up no other. Returns the failures. */
async function collectFailures(calls: Promise<void>[]): Promise<unknown[]> {
  const results = await Promise.allSettled(calls);
  return results.flatMap(result => (result.status === "rejected" ? [result.reason] : []));
}

/** The module retries a refusal itself, so a refusal is shown instead of being retried here. */
function monitorRegions(regions: GeofenceRegion[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const failures = await collectFailures([services.geofence.setRegions(regions)]);
    dispatch(geofenceRefusalChanged(regions.length > 0 && failures.length > 0));
  };
}

/** Records the fires that are due, plans, and applies the difference to the system. */
function applyPlan(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { database, device, geofence, notifications } = services;
    if (getState().auth.status === "signedOut") {
      // Also removes what an attempt that was running at sign-out went on to schedule.
      await Promise.all([notifications.cancelAll(), dispatch(monitorRegions([]))]);
      return;
    }

    // Until this attempt has planned, ticks request no other: a failure is retried with backoff.
    dispatch(planValidityChanged(null));
    const system = await readSystemState(services);
    throwIfAborted(signal);

    const now = Date.now();
    const { isInForeground, calendar } = getState().device;
    const { timeZone } = calendar;
    const { scheduled, displayedIds, geofenceEvents } = system;
    const fireIds = displayedIds.flatMap(id => resolveFire(id, now, timeZone)?.fireId ?? []);
    const { reminders, fires, reachedFireIds, hasClockMovedBack, isStored } = dispatch(
      recordFires({ now, geofenceEvents, fireIds }),
    );

    const context = { reminders, fires, reachedFireIds, now, timeZone, isInForeground };
    const plan = planNotifications({
      ...context,
      platform: device.platform,
      clockNotifications: planClockNotifications(getState()),
      tasks: readNotifiableTasks(database, calendar.today),
    });
    dispatch(planValidityChanged({ start: now, end: plan.validUntil }));

    const triggerBasis = [timeZone, ...system.deliveryStatuses].join();
    const areTriggersStale = hasClockMovedBack || triggerBasis !== triggerBasisValue.read(database);
    const schedule = diffScheduled(plan, { scheduled, now, isInForeground, areTriggersStale });
    const tray = diffDisplayed(plan, { ...context, displayedIds });

    // Removals come first, since iOS drops whatever exceeds its limit.
    const removalFailures = await collectFailures([
      ...schedule.idsToCancel.map(id => notifications.cancelScheduled(id)),
      ...tray.idsToDismiss.map(id => notifications.dismissDisplayed(id)),
    ]);
    throwIfAborted(signal);
    const importedFireIds = isStored ? geofenceEvents.map(event => event.fireId) : [];
    const additionFailures = await collectFailures([
      ...schedule.notificationsToSchedule.map(planned =>
        scheduleOrDisplay(notifications, planned, scheduled),
      ),
      ...tray.notificationsToDisplay.map(planned => notifications.displayNotification(planned)),
      geofence.acknowledgeEvents(importedFireIds),
      dispatch(monitorRegions(system.canMonitorRegions ? planRegions(reminders) : [])),
    ]);
    throwIfAborted(signal);

    const failures = [...removalFailures, ...additionFailures];
    if (failures.length > 0) {
      throw new Error(`${failures.length} notification calls failed`, { cause: failures[0] });
    }
    if (areTriggersStale) triggerBasisValue.write(database, triggerBasis);
  };
}

/** One attempt of the notification loop. Rejects when it must be retried. */
export function reconcileNotifications(signal: AbortSignal): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(applyPlan(signal));
      dispatch(reconcileEnded({ hasFailed: false }));
    } catch (error) {
      if (!signal.aborted) dispatch(reconcileEnded({ hasFailed: true }));
      throw error;
    }
  };
}
