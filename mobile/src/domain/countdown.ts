import { MINUTE_MS } from "./dates";

/** A pausable countdown that is a function of timestamps alone, so it needs no ticks. */
export interface Countdown {
  durationMs: number;
  /** Time counted before `changedAt`. */
  elapsedMs: number;
  /** When it was last started, paused or resumed, in epoch milliseconds. */
  changedAt: number;
  isPaused: boolean;
}

export function startCountdown(minutes: number, now: number): Countdown {
  return { durationMs: minutes * MINUTE_MS, elapsedMs: 0, changedAt: now, isPaused: false };
}

export function getElapsedMs(countdown: Countdown, now: number): number {
  const runningMs = countdown.isPaused ? 0 : Math.max(0, now - countdown.changedAt);
  return Math.min(countdown.durationMs, countdown.elapsedMs + runningMs);
}

export function getRemainingMs(countdown: Countdown, now: number): number {
  return countdown.durationMs - getElapsedMs(countdown, now);
}

/** Null while paused. */
export function getEndsAt(countdown: Countdown): number | null {
  if (countdown.isPaused) return null;
  return countdown.changedAt + countdown.durationMs - countdown.elapsedMs;
}

export function setCountdownPaused(
  countdown: Countdown,
  isPaused: boolean,
  now: number,
): Countdown {
  if (countdown.isPaused === isPaused) return countdown;
  return { ...countdown, elapsedMs: getElapsedMs(countdown, now), changedAt: now, isPaused };
}

/** Keeps a countdown moving after the device's clock was set back to before `changedAt`. */
export function rebaseCountdown(countdown: Countdown, now: number): Countdown {
  return now < countdown.changedAt ? { ...countdown, changedAt: now } : countdown;
}
