import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";

import { authStatusValue } from "../database/account";
import { readOutbox } from "../database/outbox";
import type { Services } from "../services";
import { authSlice } from "./authSlice";
import { deviceSlice, readCalendar } from "./deviceSlice";
import { accountCleared } from "./events";
import { appearanceValue, interfaceSlice } from "./interfaceSlice";
import { mediaSlice } from "./mediaSlice";
import { notificationsSlice } from "./notificationsSlice";
import { outboxSlice } from "./outboxSlice";
import { runSlice, runValue } from "./runSlice";
import { timerSlice, timerValue } from "./timerSlice";

const reduceSlices = combineSlices(
  authSlice,
  deviceSlice,
  interfaceSlice,
  mediaSlice,
  notificationsSlice,
  outboxSlice,
  runSlice,
  timerSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Clearing the account resets every slice but the device's. */
export function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  return reduceSlices(accountCleared.match(action) ? { device: state?.device } : state, action);
}

export function readStoredState({ database, device }: Services): RootState {
  return {
    auth: { status: authStatusValue.read(database) },
    device: {
      ...deviceSlice.getInitialState(),
      isInForeground: device.isInForeground(),
      calendar: readCalendar(device, Date.now()),
    },
    interface: { ...interfaceSlice.getInitialState(), appearance: appearanceValue.read(database) },
    media: mediaSlice.getInitialState(),
    notifications: notificationsSlice.getInitialState(),
    outbox: { ...outboxSlice.getInitialState(), entries: readOutbox(database) },
    run: { ...runSlice.getInitialState(), current: runValue.read(database) },
    timer: timerValue.read(database),
  };
}
