import type { Calendar } from "../store/deviceSlice";
import { useAppSelector } from "./useStore";

/** Today's date, the phone's zone and its 12- or 24-hour setting. Updates when any changes. */
export function useCalendar(): Calendar {
  return useAppSelector(state => state.device.calendar);
}
