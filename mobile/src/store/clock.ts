import { shallowEqual } from "react-redux";

import { calendarChanged, readCalendar } from "./deviceSlice";
import { clockTicked } from "./events";
import type { AppThunk } from "./types";

/** Catches up with the device's clock, however long ago the previous tick was. */
export function tickClock(): AppThunk {
  return (dispatch, getState, { services }) => {
    const now = Date.now();
    const calendar = readCalendar(services.device, now);
    if (!shallowEqual(calendar, getState().device.calendar)) dispatch(calendarChanged(calendar));
    dispatch(clockTicked(now));
  };
}
