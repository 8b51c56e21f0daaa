import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { defineLocalValue } from "../database/localValue";

export type Appearance = "system" | "light" | "dark";

export const appearanceValue = defineLocalValue<Appearance>("appearance", "system");

interface InterfaceState {
  appearance: Appearance;
  /** Text for the snackbar that comes from outside a screen, such as a failed save. */
  message: string | null;
  /** Rises with every completion on this phone, which makes Pip celebrate. */
  celebrationCount: number;
  /** For `useDoubleTapGuard`, in epoch milliseconds. */
  lastGuardedPressAt: number;
}

const initialState: InterfaceState = {
  appearance: "system",
  message: null,
  celebrationCount: 0,
  lastGuardedPressAt: 0,
};

export const interfaceSlice = createSlice({
  name: "interface",
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    messageChanged(state, action: PayloadAction<string | null>) {
      state.message = action.payload;
    },
    completionCelebrated(state) {
      state.celebrationCount += 1;
    },
    guardedPressAccepted(state, action: PayloadAction<number>) {
      state.lastGuardedPressAt = action.payload;
    },
  },
});

export const { appearanceChanged, messageChanged, completionCelebrated, guardedPressAccepted } =
  interfaceSlice.actions;
