import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { NotificationSource } from "../domain/notifications/notificationIds";

interface NotificationsState {
  /** The epoch milliseconds for which the latest plan holds. A tick outside them plans again. */
  planValidity: { start: number; end: number } | null;
  /** What the tapped notification was about, until navigation has opened its screen. */
  pressedSource: NotificationSource | null;
  /** The system refuses to monitor regions, typically because location is switched off. */
  isGeofenceRefused: boolean;
  /** The latest attempt failed, so the system may lack planned notifications. */
  hasReconcileFailed: boolean;
}

const initialState: NotificationsState = {
  planValidity: null,
  pressedSource: null,
  isGeofenceRefused: false,
  hasReconcileFailed: false,
};

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    planValidityChanged(state, action: PayloadAction<NotificationsState["planValidity"]>) {
      state.planValidity = action.payload;
    },
    pressedSourceChanged(state, action: PayloadAction<NotificationSource | null>) {
      state.pressedSource = action.payload;
    },
    geofenceRefusalChanged(state, action: PayloadAction<boolean>) {
      state.isGeofenceRefused = action.payload;
    },
    reconcileEnded(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasReconcileFailed = action.payload.hasFailed;
    },
  },
});

export const { planValidityChanged, pressedSourceChanged, geofenceRefusalChanged, reconcileEnded } =
  notificationsSlice.actions;
