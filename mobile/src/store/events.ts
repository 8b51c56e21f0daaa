import { createAction } from "@reduxjs/toolkit";

import type { Collection } from "../database/collections";

/** The runtime has started, on screen or for a background task. */
export const appLaunched = createAction("app/launched");

/** Rows of these collections were committed, by the user or by a sync. */
export const dataChanged = createAction<Collection[]>("app/dataChanged");

/** Starts a pass over the media queue without waiting for the backoff. */
export const mediaSyncRequested = createAction("media/syncRequested");

/** Dispatched every second in the foreground, with the time in epoch milliseconds. */
export const clockTicked = createAction<number>("app/clockTicked");

/** The database was emptied. Work for the previous account must stop. */
export const accountCleared = createAction("app/accountCleared");

/** The runtime is being disposed. Listeners cancel their timers. */
export const appStopped = createAction("app/stopped");
