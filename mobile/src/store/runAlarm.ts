import { isAnyOf } from "@reduxjs/toolkit";

import { isAlarmDue } from "../domain/blocks";
import { accountCleared, appStopped, clockTicked } from "./events";
import { alarmChanged, runChanged } from "./runSlice";
import type { AppThunk, StartListening } from "./types";

/** The background has no ticks to end the sound, so there the notification is the alarm. */
function updateAlarm(): AppThunk {
  return (dispatch, getState, { services: { haptics, sounds } }) => {
    const { device, run } = getState();
    const shouldPlay = device.isInForeground && isAlarmDue(run.current, Date.now());
    if (shouldPlay === run.isAlarmPlaying) return;

    dispatch(alarmChanged(shouldPlay));
    if (shouldPlay) {
      sounds.playSound("alarm");
      haptics.playHaptic("warning");
    } else {
      sounds.stopSound();
    }
  };
}

export function addRunAlarmListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(clockTicked, runChanged)(action) ||
      state.device.isInForeground !== previousState.device.isInForeground,
    effect: (_action, { dispatch }) => dispatch(updateAlarm()),
  });

  startListening({
    matcher: isAnyOf(accountCleared, appStopped),
    effect: (_action, { extra }) => extra.services.sounds.stopSound(),
  });
}
