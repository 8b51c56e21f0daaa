import { isAnyOf } from "@reduxjs/toolkit";

import { getAuthHeaders, type TokenRefusal } from "../api/client";
import { type AuthSession, deleteMe, getMe, signOut as revokeToken } from "../api/generated";
import { authStatusValue, readUser } from "../database/account";
import { countUnsyncedMedia } from "../database/mediaQueue";
import { putRows } from "../database/rows";
import { clearDatabase, compactDatabase } from "../database/schema";
import { stopRun } from "../domain/attack";
import { SECOND_MS } from "../domain/dates";
import { reportedTimeZoneValue } from "../sync/timeZone";
import { authStatusChanged } from "./authSlice";
import { connectivityChanged, foregroundChanged } from "./deviceSlice";
import { accountCleared, appLaunched } from "./events";
import { messageChanged } from "./interfaceSlice";
import type { RootState } from "./rootReducer";
import { updateRun } from "./run";
import { selectActiveRun } from "./runSlice";
import { requestSync, requestSyncWithTimeout } from "./sync";
import { stopSession } from "./timer";
import type { AppThunk, StartListening } from "./types";

const SIGN_OUT_SYNC_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Removes what an account leaves besides its rows. It also runs on every signed-out launch,
 * which finishes an interrupted clearing and drops a keychain item that outlived a reinstall.
 */
export function clearDeviceData(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    const { database, files, geofence, notifications, secureStorage } = services;
    const clearGeofences = async (): Promise<void> => {
      await geofence.setRegions([]);
      await geofence.acknowledgeEvents((await geofence.getEvents()).map(event => event.fireId));
    };
    await Promise.allSettled([
      secureStorage.deleteToken(),
      notifications.cancelAll(),
      clearGeofences(),
      // VACUUM needs free space, which deleting the files provides.
      files.deleteAll().finally(() => compactDatabase(database)),
    ]);
  };
}

/** Rejects, with the phone untouched, when the rows cannot be deleted. */
function clearAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    clearDatabase(services.database);
    dispatch(accountCleared());
    await dispatch(clearDeviceData());
  };
}

/** Stores a sign-in. Data that waits on the phone is kept for the same user only. */
export function completeSignIn({ token, user }: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { queryClient, services: { database, secureStorage } }) => {
    const isReturningUser = readUser(database)?.id === user.id;
    // Also without a stored user: a picker or a prompt that outlives a sign-out writes its row late.
    if (!isReturningUser) await dispatch(clearAccount());

    await secureStorage.setToken(token);
    database.runTransaction(() => {
      // The stored row of a returning user may hold an edit that is still queued.
      if (!isReturningUser) putRows(database, "users", [user]);
      reportedTimeZoneValue.write(database, user.timezone);
      authStatusValue.write(database, "signedIn");
    });
    queryClient.removeQueries();
    dispatch(authStatusChanged("signedIn"));
  };
}

/** True during a focus session or a run, whose result is stored only when it ends. */
export function selectHasActiveClock(state: RootState): boolean {
  return state.timer.current.phase === "focus" || selectActiveRun(state) !== null;
}

/** Ends the session or the run, and syncs. Resolves to whether `signOut` would now lose nothing. */
export function prepareSignOut(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    dispatch(stopSession());
    dispatch(updateRun(stopRun));
    await dispatch(requestSyncWithTimeout(SIGN_OUT_SYNC_TIMEOUT_MS));
    const unsyncedCount = getState().outbox.entries.length + countUnsyncedMedia(services.database);
    return unsyncedCount === 0 && !selectHasActiveClock(getState());
  };
}

/** Clears the phone at once, offline too. A token that cannot be revoked expires from disuse. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services }) => {
    const headers = await getAuthHeaders(services).catch(() => ({}));
    try {
      await dispatch(clearAccount());
    } catch {
      dispatch(messageChanged("Couldn't sign out. Free up some storage and try again."));
      return;
    }
    void services.pushGateway
      .unregister()
      .finally(() => revokeToken({ client: api, headers, auth: undefined }))
      .catch(() => undefined);
  };
}

export function handleTokenRefusal(refusal: TokenRefusal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { status } = getState().auth;
    if (status === "signedOut" || (status === "expired" && refusal === "unauthorized")) return;
    void services.pushGateway.unregister().catch(() => undefined);
    if (refusal === "account_deleted") return dispatch(clearAccount());

    authStatusValue.write(services.database, "expired");
    dispatch(authStatusChanged("expired"));
  };
}

/** Rejects, with the phone untouched, unless the server confirms the deletion. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await deleteMe({ client: api });
    } catch (error) {
      // If only the reply was lost, this sync is answered with account_deleted.
      void dispatch(requestSync());
      throw error;
    }
    await dispatch(handleTokenRefusal("account_deleted"));
  };
}

export function addAuthListeners(startListening: StartListening): void {
  // The server answers even an expired token with account_deleted, which clears the phone.
  startListening({
    matcher: isAnyOf(appLaunched, connectivityChanged, foregroundChanged),
    effect: (_action, { getState, extra: { api } }) => {
      const { auth, device } = getState();
      if (auth.status !== "expired" || !device.isOnline) return;
      void getMe({ client: api }).catch(() => undefined);
    },
  });
}
