import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import type { Collection } from "../database/collections";
import { SECOND_MS } from "../domain/dates";
import { getNotificationSource, resolveFire } from "../domain/notifications/notificationIds";
import type { NotificationEvent } from "../services/notifications";
import { tickClock } from "./clock";
import { accountCleared, appLaunched, appStopped, clockTicked, dataChanged } from "./events";
import { pressedSourceChanged } from "./notificationsSlice";
import { permissionRequested } from "./permissions";
import { answerFire, type FireAnswer, recordFires } from "./reminderFires";
import type { RootState } from "./rootReducer";
import { requestSyncWithTimeout } from "./sync";
import { setSessionPaused } from "./timer";
import type { AppThunk, StartListening } from "./types";

const PLANNED_COLLECTIONS: Collection[] = ["reminders", "reminderFires", "routines", "tasks"];

/** iOS suspends the app 15 seconds after a notification action. */
const BACKGROUND_SYNC_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves when the system holds the notifications of the current state, or an attempt failed. */
export function requestReconcile(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { notificationLoop }) => notificationLoop.requestRun();
}

/** The system may suspend the app when this resolves, so it waits for the work of the listeners. */
function finishSystemEvent(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(requestReconcile());
    if (getState().device.isInForeground) return;
    // Sends an answer to the other phones, and stops the repeats that one of them has answered.
    await dispatch(requestSyncWithTimeout(BACKGROUND_SYNC_TIMEOUT_MS));
    await dispatch(requestReconcile());
  };
}

function answerNotification(notificationId: string, answer: FireAnswer): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // The app may not have run since the delivery, in which case the fire is not stored yet.
    const geofenceEvents = await services.geofence.getEvents();
    const now = Date.now();
    const { auth, device } = getState();
    if (auth.status === "signedOut") return;

    const { reachedFireIds } = dispatch(recordFires({ now, geofenceEvents, fireIds: [] }));
    const reference = resolveFire(notificationId, now, device.calendar.timeZone, reachedFireIds);
    if (reference) dispatch(answerFire(reference.fireId, answer));
  };
}

export function handleNotificationEvent(event: NotificationEvent): AppThunk<Promise<void>> {
  return async dispatch => {
    const { type, notificationId } = event;
    dispatch(tickClock());

    if (type === "press") {
      dispatch(pressedSourceChanged(getNotificationSource(notificationId) ?? null));
    } else if (type === "pause" || type === "resume") {
      dispatch(setSessionPaused(type === "pause"));
    } else if (type === "done" || type === "snooze") {
      await dispatch(answerNotification(notificationId, type));
    }
    await dispatch(finishSystemEvent());
  };
}

export function handleGeofenceEvent(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(tickClock());
    return dispatch(finishSystemEvent());
  };
}

function isPlanStale(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  if (clockTicked.match(action)) {
    const { planValidity } = state.notifications;
    const now = action.payload;
    return planValidity !== null && (now < planValidity.start || now >= planValidity.end);
  }
  if (dataChanged.match(action)) {
    return action.payload.some(collection => PLANNED_COLLECTIONS.includes(collection));
  }
  return (
    isAnyOf(appLaunched, permissionRequested)(action) ||
    state.auth.status !== previousState.auth.status ||
    state.device.isInForeground !== previousState.device.isInForeground ||
    state.device.calendar !== previousState.device.calendar ||
    state.timer.current !== previousState.timer.current ||
    state.run.current !== previousState.run.current
  );
}

export function addNotificationListeners(startListening: StartListening): void {
  // Registered first, so that sign-out aborts the running attempt and not the one that cleans up.
  startListening({
    matcher: isAnyOf(accountCleared, appStopped),
    effect: (_action, { extra }) => extra.notificationLoop.cancelRuns(),
  });

  startListening({
    predicate: isPlanStale,
    effect: (_action, { dispatch }) => dispatch(requestReconcile()),
  });
}
