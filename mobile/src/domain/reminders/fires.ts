import { MINUTE_MS, toInstant } from "../dates";
import { getScheduleStart } from "./occurrences";
import type { Fire, Reminder } from "./types";

export const SNOOZE_MINUTES = 10;

/** One notification of a fire. */
export interface Prompt {
  /** The number of repeats that have been sent once this prompt has. */
  repeatIndex: number;
  /** Epoch milliseconds. */
  dueAt: number;
}

/** The first notification, or the end of the latest snooze, and then the repeats that are left. */
export function listPrompts(fire: Fire, reminder: Reminder): Prompt[] {
  const startsAt = Date.parse(fire.snoozedUntil ?? fire.firedAt);
  const firstIndex = fire.snoozedUntil ? fire.repeatsSent : 0;
  const length = Math.max(0, reminder.maxRepeats - firstIndex) + 1;
  return Array.from({ length }, (_, offset) => ({
    repeatIndex: firstIndex + offset,
    dueAt: startsAt + offset * reminder.repeatEveryMin * MINUTE_MS,
  }));
}

/** One interval after the last prompt. */
export function getExpiryTime(fire: Fire, reminder: Reminder): number {
  const lastDueAt = Math.max(...listPrompts(fire, reminder).map(prompt => prompt.dueAt));
  return lastDueAt + reminder.repeatEveryMin * MINUTE_MS;
}

/** False once the fire is confirmed, or its reminder is switched off or rescheduled. */
export function isAnswerable(fire: Fire, reminder: Reminder): boolean {
  return (
    fire.state !== "confirmed" &&
    reminder.enabled &&
    Date.parse(fire.firedAt) >= getScheduleStart(reminder)
  );
}

/** True once the user has pressed Done or Snooze, on any phone. */
export function isAnswered(fire: Fire): boolean {
  return fire.state === "confirmed" || !!fire.snoozedUntil;
}

export function isSnoozed(fire: Fire, now: number): boolean {
  return fire.state === "pending" && !!fire.snoozedUntil && Date.parse(fire.snoozedUntil) > now;
}

/** Derived from the clock, because iOS does not report deliveries in the background. */
function countSentRepeats(fire: Fire, reminder: Reminder, now: number): number {
  if (fire.state !== "pending") return fire.repeatsSent;
  const sentPrompts = listPrompts(fire, reminder).filter(prompt => prompt.dueAt <= now);
  return sentPrompts.at(-1)?.repeatIndex ?? fire.repeatsSent;
}

// Each transition returns the same `fire` object when it does not apply.

export function confirmFire(fire: Fire, reminder: Reminder, now: number): Fire {
  if (fire.state === "confirmed") return fire;
  const repeatsSent = countSentRepeats(fire, reminder, now);
  return { ...fire, state: "confirmed", repeatsSent, confirmedAt: toInstant(now) };
}

export function snoozeFire(fire: Fire, reminder: Reminder, now: number): Fire {
  if (!isAnswerable(fire, reminder) || isSnoozed(fire, now)) return fire;
  return {
    ...fire,
    state: "pending",
    repeatsSent: countSentRepeats(fire, reminder, now),
    snoozedUntil: toInstant(now + SNOOZE_MINUTES * MINUTE_MS),
  };
}

export function expireFireIfDue(fire: Fire, reminder: Reminder, now: number): Fire {
  if (fire.state !== "pending") return fire;
  if (isAnswerable(fire, reminder) && now < getExpiryTime(fire, reminder)) return fire;
  return { ...fire, state: "expired", repeatsSent: countSentRepeats(fire, reminder, now) };
}
