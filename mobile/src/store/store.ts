import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import { addListeners } from "./listeners";
import { readStoredState, reduceRootState, type RootState } from "./rootReducer";
import type { AppDispatch, Dependencies } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: Dependencies): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Dependencies>({
    extra: dependencies,
  });
  addListeners(listeners.startListening);

  return configureStore({
    reducer: reduceRootState,
    preloadedState: readStoredState(dependencies.services),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both walk the whole state, outbox included, on each clock tick. Immer freezes it anyway.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
