import type { FocusSession } from "../api/generated";
import {
  type Countdown,
  getElapsedMs,
  getEndsAt,
  rebaseCountdown,
  setCountdownPaused,
  startCountdown,
} from "./countdown";
import { MINUTE_MS, toInstant } from "./dates";

export const FOCUS_MINUTES_RANGE = { min: 1, max: 120 };
export const BREAK_MINUTES_RANGE = { min: 1, max: 60 };
export const SESSIONS_PER_CYCLE = 4;
const CYCLE_IDLE_TIMEOUT_MS = 60 * MINUTE_MS;

export interface SessionOptions {
  sessionId: string;
  taskId: string | null;
  focusMinutes: number;
  breakMinutes: number;
}

interface TimerCycle {
  /** Completed sessions in a row. The break that follows the fourth is doubled. */
  completedInCycle: number;
}

export interface IdleTimer extends TimerCycle {
  phase: "idle";
  idleSince: number;
}

export interface ActiveTimer extends TimerCycle, SessionOptions {
  phase: "focus" | "break";
  /** When the focus phase started. */
  startedAt: number;
  countdown: Countdown;
}

export type Timer = IdleTimer | ActiveTimer;

export interface TimerTransition {
  timer: Timer;
  /** The session to store together with `timer`. */
  session?: Omit<FocusSession, "updatedAt">;
}

export const INITIAL_TIMER: Timer = { phase: "idle", completedInCycle: 0, idleSince: 0 };

export function isDoubleBreak(timer: Timer): boolean {
  return timer.phase === "break" && timer.completedInCycle === SESSIONS_PER_CYCLE;
}

export function startFocus(timer: IdleTimer, options: SessionOptions, now: number): ActiveTimer {
  return {
    ...options,
    phase: "focus",
    completedInCycle: timer.completedInCycle,
    startedAt: now,
    countdown: startCountdown(options.focusMinutes, now),
  };
}

export function startBreak(timer: ActiveTimer, focusEndedAt: number): ActiveTimer {
  const completedInCycle = timer.completedInCycle + 1;
  const minutes = timer.breakMinutes * (completedInCycle === SESSIONS_PER_CYCLE ? 2 : 1);
  const countdown = startCountdown(minutes, focusEndedAt);
  return { ...timer, phase: "break", completedInCycle, countdown };
}

function endBreak(timer: ActiveTimer, endedAt: number): IdleTimer {
  const completedInCycle = isDoubleBreak(timer) ? 0 : timer.completedInCycle;
  return { phase: "idle", completedInCycle, idleSince: endedAt };
}

function createSession(timer: ActiveTimer, endedAt: number): Omit<FocusSession, "updatedAt"> {
  const actualMinutes = Math.floor(getElapsedMs(timer.countdown, endedAt) / MINUTE_MS);
  return {
    id: timer.sessionId,
    taskId: timer.taskId,
    startedAt: toInstant(timer.startedAt),
    endedAt: toInstant(Math.max(timer.startedAt, endedAt)),
    plannedMinutes: timer.focusMinutes,
    actualMinutes,
    status: actualMinutes === timer.focusMinutes ? "completed" : "abandoned",
  };
}

/** Applies everything that is due by `now`. Returns the same `timer` object when nothing is. */
export function advanceTimer(timer: Timer, now: number): TimerTransition {
  if (timer.phase === "idle") {
    const hasCycleExpired =
      timer.completedInCycle > 0 && now - timer.idleSince >= CYCLE_IDLE_TIMEOUT_MS;
    return { timer: hasCycleExpired ? { ...timer, completedInCycle: 0 } : timer };
  }

  const endsAt = getEndsAt(timer.countdown);
  if (endsAt === null || now < endsAt) {
    const countdown = rebaseCountdown(timer.countdown, now);
    return { timer: countdown === timer.countdown ? timer : { ...timer, countdown } };
  }

  if (timer.phase === "break") return advanceTimer(endBreak(timer, endsAt), now);
  return {
    timer: advanceTimer(startBreak(timer, endsAt), now).timer,
    session: createSession(timer, endsAt),
  };
}

export function setTimerPaused(timer: ActiveTimer, isPaused: boolean, now: number): ActiveTimer {
  return { ...timer, countdown: setCountdownPaused(timer.countdown, isPaused, now) };
}

/** Expects a timer that was advanced to `now`. A session under one minute is discarded. */
export function stopTimer(timer: ActiveTimer, now: number): TimerTransition {
  if (timer.phase === "break") return { timer: endBreak(timer, now) };

  const session = createSession(timer, now);
  if (session.actualMinutes === 0) {
    return { timer: { phase: "idle", completedInCycle: timer.completedInCycle, idleSince: now } };
  }
  return { timer: { phase: "idle", completedInCycle: 0, idleSince: now }, session };
}
