import { useSyncExternalStore } from "react";
import { useStore } from "react-redux";

import { getLocalTime, type LocalTime } from "../domain/dates";
import { useCalendar } from "./useCalendar";

/** The wall-clock time. The store's clock tick rereads it, so the caller renders once a minute. */
export function useLocalTime(): LocalTime {
  const { timeZone } = useCalendar();
  return useSyncExternalStore(useStore().subscribe, () => getLocalTime(Date.now(), timeZone));
}
