import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "../api/client";
import type { Services } from "../services";
import type { RetryLoop } from "../sync/retryLoop";
import type { RootState } from "./rootReducer";

/** The third argument of every thunk, and `extra` in every listener. */
export interface Dependencies {
  api: ApiClient;
  notificationLoop: RetryLoop;
  queryClient: QueryClient;
  services: Services;
  syncLoop: RetryLoop;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Dependencies>;
