import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { defineLocalValue } from "../database/localValue";
import { isRunActive, type Run } from "../domain/blocks";

interface RunState {
  /** The latest run of this phone. An ended one stays for its summary. */
  current: Run | null;
  isAlarmPlaying: boolean;
}

/** Not synced: only the phone that started a run counts its time and sounds its alarm. */
export const runValue = defineLocalValue<Run | null>("run", null);

const initialState: RunState = { current: null, isAlarmPlaying: false };

export const runSlice = createSlice({
  name: "run",
  initialState,
  reducers: {
    runChanged(state, action: PayloadAction<Run>) {
      state.current = action.payload;
    },
    alarmChanged(state, action: PayloadAction<boolean>) {
      state.isAlarmPlaying = action.payload;
    },
  },
  selectors: {
    selectActiveRun: ({ current }): Run | null =>
      current && isRunActive(current) ? current : null,
  },
});

export const { runChanged, alarmChanged } = runSlice.actions;
export const { selectActiveRun } = runSlice.selectors;
