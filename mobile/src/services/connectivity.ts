import type { Unsubscribe } from "./subscription";

export interface Connectivity {
  /** Calls `handler` with the current state and on every change. Unknown counts as online. */
  onChange(handler: (isOnline: boolean) => void): Unsubscribe;
}
