import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface ActiveUpload {
  id: string;
  /** From 0 to 1. */
  progress: number;
}

interface MediaState {
  activeUpload: ActiveUpload | null;
  /** The latest pass over the media queue left entries that need a retry. */
  hasFailed: boolean;
}

const initialState: MediaState = { activeUpload: null, hasFailed: false };

export const mediaSlice = createSlice({
  name: "media",
  initialState,
  reducers: {
    activeUploadChanged(state, action: PayloadAction<ActiveUpload | null>) {
      state.activeUpload = action.payload;
    },
    mediaPassEnded(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasFailed = action.payload.hasFailed;
    },
  },
});

export const { activeUploadChanged, mediaPassEnded } = mediaSlice.actions;
