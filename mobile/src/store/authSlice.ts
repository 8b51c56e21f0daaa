import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AuthStatus } from "../database/account";

interface AuthState {
  status: AuthStatus;
}

const initialState: AuthState = { status: "signedOut" };

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    authStatusChanged: (_state, action: PayloadAction<AuthStatus>) => ({ status: action.payload }),
  },
});

export const { authStatusChanged } = authSlice.actions;
