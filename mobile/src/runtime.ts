import type { QueryClient } from "@tanstack/react-query";

import { type ApiClient, createApiClient } from "./api/client";
import { migrateDatabase } from "./database/schema";
import { SECOND_MS } from "./domain/dates";
import type { Services } from "./services";
import { clearDeviceData, handleTokenRefusal } from "./store/auth";
import { tickClock } from "./store/clock";
import { connectivityChanged, foregroundChanged } from "./store/deviceSlice";
import { appLaunched, appStopped } from "./store/events";
import { handleGeofenceEvent, handleNotificationEvent } from "./store/notifications";
import { createQueryClient } from "./store/queries";
import { reconcileNotifications } from "./store/reconcileNotifications";
import { type AppStore, createStore } from "./store/store";
import { attemptSync, requestSync } from "./store/sync";
import { createRetryLoop } from "./sync/retryLoop";

/** The app without its screens. It also runs alone, when the system starts a background task. */
export interface Runtime {
  api: ApiClient;
  queryClient: QueryClient;
  services: Services;
  store: AppStore;
  stopRuntime(): void;
}

export function createRuntime(services: Services): Runtime {
  migrateDatabase(services.database);

  const api = createApiClient(services, refusal => store.dispatch(handleTokenRefusal(refusal)));
  const queryClient = createQueryClient();
  const syncLoop = createRetryLoop(signal => store.dispatch(attemptSync(signal)));
  const notificationLoop = createRetryLoop(signal =>
    store.dispatch(reconcileNotifications(signal)),
  );
  const store: AppStore = createStore({ api, notificationLoop, queryClient, services, syncLoop });
  const { dispatch, getState } = store;

  const tickInterval = setInterval(() => {
    if (getState().device.isInForeground) dispatch(tickClock());
  }, SECOND_MS);

  const subscriptions = [
    services.connectivity.onChange(isOnline => dispatch(connectivityChanged(isOnline))),
    services.device.onForegroundChange(isInForeground => {
      // What ended before the change was announced by the previous state: the app or a notification.
      dispatch(tickClock());
      dispatch(foregroundChanged(isInForeground));
    }),
    services.notifications.onEvent(event => dispatch(handleNotificationEvent(event))),
    services.geofence.onEvent(() => void dispatch(handleGeofenceEvent())),
    services.pushGateway.onMessage(() => void dispatch(requestSync())),
  ];

  if (getState().auth.status === "signedOut") void dispatch(clearDeviceData());
  dispatch(tickClock());
  dispatch(appLaunched());

  function stopRuntime(): void {
    clearInterval(tickInterval);
    subscriptions.forEach(unsubscribe => unsubscribe());
    dispatch(appStopped());
  }

  return { api, queryClient, services, store, stopRuntime };
}
