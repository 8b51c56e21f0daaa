import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { NotificationSource } from "../domain/notifications/notificationIds";

interface NotificationsState {
  /** The epoch milliseconds for which the latest plan holds. A tick outside them plans again. */
  planValidity: { start: number; end: number } | null;
  /** What the tapped notification was about, until navigation has opened its screen. */
  pressedSource: NotificationSource | null;
  /** The system refuses to monitor regions, typically because location is switched off. */
  isGeofenceRefused: boolean;
}

const initialState: NotificationsState = {
  planValidity: null,
  pressedSource: null,
  isGeofenceRefused: false,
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
  },
});

export const { planValidityChanged, pressedSourceChanged, geofenceRefusalChanged } =
  notificationsSlice.actions;
