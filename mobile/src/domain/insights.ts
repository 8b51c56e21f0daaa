import type { Insight, Slot } from "../api/generated";
import { getWallClock, type LocalTime, WEEKDAYS_FROM_MONDAY } from "./dates";

export const HISTORY_DAY_COUNT = 30;
export const MIN_COMPLETED_SESSIONS = 5;
export const MAX_REFRESHES_PER_DAY = 3;
const HIGH_SLOT_COUNT = 3;
const LOW_SLOT_ABANDON_RATE = 0.5;
const START_STEP_MINUTES = 5;
/** Outside these hours a session is suggested only to someone who has focused then before. */
const DAYTIME_HOUR_RANGE = { min: 7, max: 21 };

export interface SessionTotals {
  sessionCount: number;
  completedCount: number;
  /** Includes abandoned sessions. */
  minutes: number;
}

export type SlotTotals = Slot & SessionTotals;
export type LengthTotals = { plannedMinutes: number } & SessionTotals;
/** The sessions of an interval that starts at `start` and lies within one local hour. */
export type IntervalTotals = { start: number } & SessionTotals;

/** Only slots and lengths that have a session are listed. */
export interface SessionHistory {
  slots: SlotTotals[];
  lengths: LengthTotals[];
}

export type Findings = Pick<Insight, "bestSessionMinutes" | "highSlots" | "lowSlots">;
export type Suggestion = Insight["todaySuggestion"];

export function addUpSessionTotals(totals: SessionTotals[]): SessionTotals {
  return totals.reduce(
    (sum, { sessionCount, completedCount, minutes }) => ({
      sessionCount: sum.sessionCount + sessionCount,
      completedCount: sum.completedCount + completedCount,
      minutes: sum.minutes + minutes,
    }),
    { sessionCount: 0, completedCount: 0, minutes: 0 },
  );
}

export function countAbandoned({ sessionCount, completedCount }: SessionTotals): number {
  return sessionCount - completedCount;
}

export function findSlot<Entry extends Slot>(entries: Entry[], slot: Slot): Entry | undefined {
  return entries.find(({ weekday, hour }) => weekday === slot.weekday && hour === slot.hour);
}

function getHourOfWeek({ weekday, hour }: Slot): number {
  return WEEKDAYS_FROM_MONDAY.indexOf(weekday) * 24 + hour;
}

export function groupBySlot(intervals: IntervalTotals[], timeZone: string): SlotTotals[] {
  const slots = new Map<number, SlotTotals>();
  for (const interval of intervals) {
    const wallClock = getWallClock(interval.start, timeZone);
    const slot = { weekday: wallClock.getUTCDay(), hour: wallClock.getUTCHours() };
    const previous = slots.get(getHourOfWeek(slot));
    const totals = addUpSessionTotals(previous ? [previous, interval] : [interval]);
    slots.set(getHourOfWeek(slot), { ...slot, ...totals });
  }
  return [...slots.values()];
}

/** The highest `getScore` first. Ties go to more sessions, then to the earlier slot. */
function rankSlots(slots: SlotTotals[], getScore: (slot: SlotTotals) => number): Slot[] {
  return [...slots]
    .sort(
      (first, second) =>
        getScore(second) - getScore(first) ||
        second.sessionCount - first.sessionCount ||
        getHourOfWeek(first) - getHourOfWeek(second),
    )
    .map(({ weekday, hour }) => ({ weekday, hour }));
}

/** The calculation without the AI. Null below `MIN_COMPLETED_SESSIONS`. */
export function calculateFindings({ slots, lengths }: SessionHistory): Findings | null {
  const [bestLength] = [...lengths].sort(
    (first, second) =>
      second.completedCount / second.sessionCount - first.completedCount / first.sessionCount ||
      second.sessionCount - first.sessionCount ||
      first.plannedMinutes - second.plannedMinutes,
  );
  const { completedCount } = addUpSessionTotals(lengths);
  if (!bestLength || completedCount < MIN_COMPLETED_SESSIONS) return null;

  const lowSlots = slots.filter(
    slot => countAbandoned(slot) / slot.sessionCount >= LOW_SLOT_ABANDON_RATE,
  );
  return {
    bestSessionMinutes: bestLength.plannedMinutes,
    highSlots: rankSlots(slots, slot => slot.minutes).slice(0, HIGH_SLOT_COUNT),
    lowSlots: rankSlots(lowSlots, countAbandoned),
  };
}

export function toLocalTime(hour: number, minute: number = 0): LocalTime {
  return [hour, minute].map(part => String(part).padStart(2, "0")).join(":");
}

export function getHour(time: LocalTime): number {
  return Number(time.slice(0, 2));
}

function isDaytime(hour: number): boolean {
  return hour >= DAYTIME_HOUR_RANGE.min && hour <= DAYTIME_HOUR_RANGE.max;
}

/** The totals of `hour` over all weekdays. */
export function getHourTotals({ slots }: SessionHistory, hour: number): SessionTotals {
  return addUpSessionTotals(slots.filter(slot => slot.hour === hour));
}

/**
 * The best start after `time` on `weekday` outside the low slots, or null when the day has none.
 * Hours rank by that weekday's minutes, then by the minutes of all days, then by which is sooner.
 */
export function suggestSession(
  history: SessionHistory,
  findings: Findings,
  weekday: number,
  time: LocalTime,
): Suggestion | null {
  const nextMinute =
    (Math.floor(Number(time.slice(3)) / START_STEP_MINUTES) + 1) * START_STEP_MINUTES;
  const [best] = Array.from({ length: 24 }, (_, hour) => ({
    hour,
    minute: hour === getHour(time) ? nextMinute : 0,
    weekdayMinutes: findSlot(history.slots, { weekday, hour })?.minutes ?? 0,
    allDaysMinutes: getHourTotals(history, hour).minutes,
  }))
    .filter(({ hour, minute }) => hour >= getHour(time) && minute < 60)
    .filter(({ hour, allDaysMinutes }) => allDaysMinutes > 0 || isDaytime(hour))
    .filter(({ hour }) => !findSlot(findings.lowSlots, { weekday, hour }))
    .sort(
      (first, second) =>
        second.weekdayMinutes - first.weekdayMinutes ||
        second.allDaysMinutes - first.allDaysMinutes ||
        first.hour - second.hour,
    );
  if (!best) return null;
  return { start: toLocalTime(best.hour, best.minute), minutes: findings.bestSessionMinutes };
}
