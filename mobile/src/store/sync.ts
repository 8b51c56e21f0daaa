import { isAnyOf } from "@reduxjs/toolkit";

import { formatCount } from "../domain/format";
import type { SyncOutcome } from "../sync/syncReply";
import { synchronizeRows } from "../sync/synchronize";
import { reportTimeZone } from "../sync/timeZone";
import { publishChanges } from "./commit";
import { accountCleared, appLaunched, appStopped, mediaSyncRequested } from "./events";
import { messageChanged } from "./interfaceSlice";
import { syncActivityChanged } from "./outboxSlice";
import type { RootState } from "./rootReducer";
import type { AppThunk, StartListening } from "./types";

export type SyncStatus = "synced" | "syncing" | "offline" | "failed";

export function selectSyncStatus({ device, outbox }: RootState): SyncStatus {
  if (!device.isOnline) return "offline";
  if (outbox.activity === "failed") return "failed";
  return outbox.activity === "running" || outbox.entries.length > 0 ? "syncing" : "synced";
}

export function selectCanReachServer({ auth, device }: RootState): boolean {
  return auth.status === "signedIn" && device.isOnline;
}

/** True when the server has become reachable or the app has come to the foreground. */
export function hasReconnected(state: RootState, previousState: RootState): boolean {
  return (
    (selectCanReachServer(state) && !selectCanReachServer(previousState)) ||
    (state.device.isInForeground && !previousState.device.isInForeground)
  );
}

/** Resolves when a sync has ended. `selectSyncStatus` then tells how. */
export function requestSync(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncLoop }) => syncLoop.requestRun();
}

/** Like `requestSync`, but resolves after `timeoutMs` at the latest. The sync itself goes on. */
export function requestSyncWithTimeout(timeoutMs: number): AppThunk<Promise<void>> {
  return dispatch =>
    new Promise(resolve => {
      const timeout = setTimeout(resolve, timeoutMs);
      void dispatch(requestSync()).then(() => {
        clearTimeout(timeout);
        resolve();
      });
    });
}

function publishOutcome(outcome: SyncOutcome): AppThunk {
  const { changedCollections, refusedCount, hasQueuedMedia } = outcome;
  return dispatch => {
    dispatch(publishChanges(changedCollections));
    if (hasQueuedMedia) dispatch(mediaSyncRequested());
    if (refusedCount > 0) {
      const changes = formatCount(refusedCount, "change");
      dispatch(messageChanged(`${changes} couldn't be saved to your account.`));
    }
  };
}

/** One attempt of the sync loop. Rejects when it must be retried. */
export function attemptSync(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services: { database } }) => {
    if (!selectCanReachServer(getState())) return;

    const onStored = (outcome: SyncOutcome): void => dispatch(publishOutcome(outcome));
    const context = { api, database, signal, onStored };
    // A retry keeps showing the failure, so that the indicator does not flicker.
    if (getState().outbox.activity === "idle") dispatch(syncActivityChanged("running"));
    try {
      await reportTimeZone(context, getState().device.calendar.timeZone);
      await synchronizeRows(context);
      dispatch(syncActivityChanged("idle"));
    } catch (error) {
      if (!signal.aborted) dispatch(syncActivityChanged("failed"));
      throw error;
    }
  };
}

function selectLatestRevision(state: RootState): number {
  return state.outbox.entries.at(-1)?.revision ?? 0;
}

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appLaunched.match(action) ||
      hasReconnected(state, previousState) ||
      selectLatestRevision(state) > selectLatestRevision(previousState) ||
      state.device.calendar.timeZone !== previousState.device.calendar.timeZone,
    effect: (_action, { extra }) => extra.syncLoop.requestRun(),
  });

  startListening({
    matcher: isAnyOf(accountCleared, appStopped),
    effect: (_action, { extra }) => extra.syncLoop.cancelRuns(),
  });
}
