import { useSyncExternalStore } from "react";

import { MINUTE_MS, SECOND_MS } from "../domain/dates";

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, SECOND_MS);
  return () => clearInterval(interval);
}

function getMinuteStart(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute, in epoch milliseconds. It re-renders once a minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getMinuteStart);
}
