import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { OutboxEntry } from "../database/outbox";

export type SyncActivity = "idle" | "running" | "failed";

interface OutboxState {
  entries: OutboxEntry[];
  activity: SyncActivity;
}

const initialState: OutboxState = { entries: [], activity: "idle" };

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    outboxLoaded(state, action: PayloadAction<OutboxEntry[]>) {
      state.entries = action.payload;
    },
    syncActivityChanged(state, action: PayloadAction<SyncActivity>) {
      state.activity = action.payload;
    },
  },
});

export const { outboxLoaded, syncActivityChanged } = outboxSlice.actions;
