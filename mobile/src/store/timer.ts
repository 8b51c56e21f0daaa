import { readUser } from "../database/account";
import type { Change } from "../database/changes";
import { getEndsAt } from "../domain/countdown";
import {
  advanceTimer,
  setTimerPaused,
  startFocus,
  stopTimer,
  type TimerTransition,
} from "../domain/timer";
import { commitChanges } from "./commit";
import { clockTicked } from "./events";
import { completionCelebrated } from "./interfaceSlice";
import { selectActiveRun } from "./runSlice";
import { timerChanged, type TimerState, timerValue } from "./timerSlice";
import type { AppThunk, StartListening } from "./types";

/** A phase that ended longer ago than this was announced by its notification. */
const CHIME_WINDOW_MS = 5000;

function commitTimerState(state: TimerState, changes: Change[] = []): AppThunk<boolean> {
  return dispatch => {
    const isStored = dispatch(
      commitChanges(changes, database => timerValue.write(database, state)),
    );
    if (isStored) dispatch(timerChanged(state));
    return isStored;
  };
}

function commitTransition({ timer, session }: TimerTransition): AppThunk<boolean> {
  return (dispatch, getState) => {
    const lastSession = session ?? getState().timer.lastSession;
    const changes: Change[] = session ? [{ collection: "focusSessions", row: session }] : [];
    return dispatch(commitTimerState({ current: timer, lastSession }, changes));
  };
}

function catchUpTimer(now: number): AppThunk {
  return (dispatch, getState, { services }) => {
    const previousTimer = getState().timer.current;
    const transition = advanceTimer(previousTimer, now);
    if (transition.timer === previousTimer || !dispatch(commitTransition(transition))) return;

    if (transition.session) dispatch(completionCelebrated());
    const endedAt = previousTimer.phase === "idle" ? null : getEndsAt(previousTimer.countdown);
    const hasJustEnded = endedAt !== null && endedAt <= now && now - endedAt < CHIME_WINDOW_MS;
    if (hasJustEnded && getState().device.isInForeground) {
      services.sounds.playSound("chime");
      services.haptics.playHaptic("success");
    }
  };
}

export interface StartOptions {
  taskId?: string | null;
  /** This session's length, in place of the user's default. */
  focusMinutes?: number;
}

export function startSession(options: StartOptions = {}): AppThunk {
  return (dispatch, getState, { services }) => {
    const now = Date.now();
    dispatch(catchUpTimer(now));
    const timer = getState().timer.current;
    const user = readUser(services.database);
    if (timer.phase !== "idle" || !user || selectActiveRun(getState())) return;

    const session = {
      sessionId: services.device.generateId(),
      taskId: options.taskId ?? null,
      focusMinutes: options.focusMinutes ?? user.focusMinutes,
      breakMinutes: user.breakMinutes,
    };
    dispatch(commitTimerState({ current: startFocus(timer, session, now), lastSession: null }));
  };
}

export function setSessionPaused(isPaused: boolean): AppThunk {
  return (dispatch, getState) => {
    const now = Date.now();
    dispatch(catchUpTimer(now));
    const timer = getState().timer.current;
    if (timer.phase === "idle") return;
    dispatch(commitTransition({ timer: setTimerPaused(timer, isPaused, now) }));
  };
}

export function stopSession(): AppThunk {
  return (dispatch, getState) => {
    const now = Date.now();
    dispatch(catchUpTimer(now));
    const timer = getState().timer.current;
    if (timer.phase !== "idle") dispatch(commitTransition(stopTimer(timer, now)));
  };
}

export function dismissLastSession(): AppThunk {
  return (dispatch, getState) => {
    dispatch(commitTimerState({ ...getState().timer, lastSession: null }));
  };
}

export function addTimerListeners(startListening: StartListening): void {
  startListening({
    actionCreator: clockTicked,
    effect: ({ payload: now }, { dispatch }) => dispatch(catchUpTimer(now)),
  });
}
