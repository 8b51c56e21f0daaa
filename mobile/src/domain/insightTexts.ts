import moment from "moment-timezone";

import type { Slot } from "../api/generated";
import { formatCount } from "./format";
import {
  countAbandoned,
  type Findings,
  findSlot,
  getHour,
  getHourTotals,
  type SessionHistory,
  type SessionTotals,
  type Suggestion,
  toLocalTime,
} from "./insights";
import type { RoutineDraft } from "./routines";

function getDayPart(hour: number): string {
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** "Tue 10:00". */
export function formatSlot({ weekday, hour }: Slot, uses24HourClock: boolean): string {
  const time = moment.utc({ hour }).format(uses24HourClock ? "H:mm" : "h A");
  return `${moment.weekdaysShort(weekday)} ${time}`;
}

/** "Tuesday mornings". */
export function formatSlotPeriod({ weekday, hour }: Slot): string {
  return `${moment.weekdays(weekday)} ${getDayPart(hour)}s`;
}

/** Exact up to ten sessions. Above that it never rounds up to "10 in 10". */
export function describeCompletionRate({ sessionCount, completedCount }: SessionTotals): string {
  if (sessionCount < 10) return `you finished ${completedCount}\u00a0of\u00a0${sessionCount}`;
  if (completedCount === sessionCount) return `you finished all ${sessionCount}`;
  return `you finish ${Math.min(9, Math.round((10 * completedCount) / sessionCount))}\u00a0in\u00a010`;
}

export function describeLowSlot(
  history: SessionHistory,
  slot: Slot,
  uses24HourClock: boolean,
): string {
  const warning = `${formatSlot(slot, uses24HourClock)} is hard`;
  const totals = findSlot(history.slots, slot);
  if (!totals) return warning;
  return `${warning}: ${countAbandoned(totals)} of ${totals.sessionCount} stopped early`;
}

/** The evidence for starting at `start` on `weekday`. */
export function describeSuggestion(
  history: SessionHistory,
  { start }: Suggestion,
  weekday: number,
): string {
  const hour = getHour(start);
  const slot = findSlot(history.slots, { weekday, hour });
  const daySlots = history.slots.filter(other => other.weekday === weekday);
  if (slot && daySlots.every(other => other.minutes <= slot.minutes)) {
    return `Your strongest ${moment.weekdays(weekday)} hour`;
  }
  const { completedCount } = getHourTotals(history, hour);
  if (completedCount === 0) return "A free moment to get started";
  return `${formatCount(completedCount, "session")} done at this hour`;
}

function findRoutineSlots({ highSlots, lowSlots }: Findings): Slot[] {
  return highSlots.filter(slot => !findSlot(lowSlots, slot));
}

/** The recommended routine of the calculation without the AI. */
export function describeRoutine(findings: Findings): string {
  const [bestSlot] = findRoutineSlots(findings);
  const [worstSlot] = findings.lowSlots;
  const period = bestSlot ? ` on ${formatSlotPeriod(bestSlot)}` : "";
  const routine = `Two ${findings.bestSessionMinutes}-minute sessions${period}, with a break between them.`;
  if (!worstSlot || period.endsWith(formatSlotPeriod(worstSlot))) return routine;
  return `${routine} Keep ${formatSlotPeriod(worstSlot)} for easy tasks.`;
}

/** Two sessions of the best length, at the best hour, on the best days for which it is not low. */
export function buildRoutineDraft(findings: Findings, breakMinutes: number): Partial<RoutineDraft> {
  const steps = [
    { label: "First focus session", minutes: findings.bestSessionMinutes },
    { label: "Break", minutes: breakMinutes },
    { label: "Second focus session", minutes: findings.bestSessionMinutes },
  ];
  const slots = findRoutineSlots(findings);
  const hour = slots[0]?.hour;
  if (hour === undefined) return { title: "Focus time", steps };

  const weekdays = [...new Set(slots.map(slot => slot.weekday))].filter(
    weekday => !findSlot(findings.lowSlots, { weekday, hour }),
  );
  return { title: `My ${getDayPart(hour)} focus`, weekdays, startTime: toLocalTime(hour), steps };
}
