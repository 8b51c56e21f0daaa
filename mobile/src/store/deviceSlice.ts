import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import moment from "moment-timezone";

import { getLocalDate, type LocalDate } from "../domain/dates";
import type { TimeSettings } from "../domain/format";
import type { Device } from "../services/device";

export interface Calendar extends TimeSettings {
  today: LocalDate;
}

interface DeviceState {
  isOnline: boolean;
  isInForeground: boolean;
  calendar: Calendar;
}

/** A phone can report a name that the bundled data lacks: "GMT+04:00", or a newly created zone. */
function readTimeZone(device: Device): string {
  const timeZone = device.getTimeZone();
  return moment.tz.zone(timeZone) ? timeZone : moment.tz.guess(true);
}

export function readCalendar(device: Device, now: number): Calendar {
  const timeZone = readTimeZone(device);
  return {
    timeZone,
    uses24HourClock: device.uses24HourClock(),
    today: getLocalDate(now, timeZone),
  };
}

const initialState: DeviceState = {
  isOnline: true,
  isInForeground: false,
  calendar: { timeZone: "UTC", uses24HourClock: true, today: "1970-01-01" },
};

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
    calendarChanged(state, action: PayloadAction<Calendar>) {
      state.calendar = action.payload;
    },
  },
});

export const { connectivityChanged, foregroundChanged, calendarChanged } = deviceSlice.actions;
