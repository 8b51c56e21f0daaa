import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { defineLocalValue } from "../database/localValue";
import { INITIAL_TIMER, type Timer, type TimerTransition } from "../domain/timer";

export interface TimerState {
  current: Timer;
  /** The session that ended last, until the user dismisses it or starts another. */
  lastSession: NonNullable<TimerTransition["session"]> | null;
}

const initialState: TimerState = { current: INITIAL_TIMER, lastSession: null };

export const timerValue = defineLocalValue("timer", initialState);

export const timerSlice = createSlice({
  name: "timer",
  initialState,
  reducers: {
    timerChanged: (_state, action: PayloadAction<TimerState>) => action.payload,
  },
});

export const { timerChanged } = timerSlice.actions;
