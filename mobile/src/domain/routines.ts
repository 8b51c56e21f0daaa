import { v5 as generateNameBasedId } from "uuid";
import { z } from "zod";

import type { Routine, RoutineStep, RoutineVersion } from "../api/generated";
import { sumMinutes } from "./blocks";
import {
  addDays,
  getLocalTime,
  getTimestamp,
  getWeekday,
  listDates,
  type LocalDate,
  type LocalTime,
  MINUTE_MS,
  toInstant,
} from "./dates";
import { buildTask, type PlanTask } from "./tasks";
import { createTitleSchema } from "./titles";

export const MAX_STEP_COUNT = 12;
export const STEP_MINUTES_RANGE = { min: 1, max: 120 };
const MAX_EARLIER_VERSION_COUNT = 60;
const CONSISTENCY_WINDOW = 7;

export type PlanRoutine = Omit<Routine, "updatedAt">;

export const routineDraftSchema = z.object({
  title: createTitleSchema("Give the routine a name"),
  weekdays: z.array(z.int().min(0).max(6)).min(1, "Pick at least one day"),
  startTime: z.string().nullable(),
  steps: z
    .array(
      z.object({
        label: createTitleSchema("Name this step, or remove it"),
        minutes: z.int().min(STEP_MINUTES_RANGE.min).max(STEP_MINUTES_RANGE.max),
      }),
    )
    .max(MAX_STEP_COUNT),
  remind: z.boolean(),
  paused: z.boolean(),
});

export type RoutineDraft = z.infer<typeof routineDraftSchema>;

export interface Consistency {
  doneCount: number;
  totalCount: number;
}

export function toRoutineDraft(routine: PlanRoutine): RoutineDraft {
  const { title, weekdays, startTime = null, steps, remind, paused } = routine;
  return { title, weekdays, startTime, steps, remind, paused };
}

export function buildRoutine(
  id: string,
  draft: RoutineDraft,
  today: LocalDate,
  now: number,
): PlanRoutine {
  return { ...draft, id, createdAt: toInstant(now), effectiveFrom: today, earlierVersions: [] };
}

/** The current schedule as a version that ends on `endDate`. A paused period has none. */
function getCurrentVersion(routine: PlanRoutine, endDate: LocalDate): RoutineVersion | null {
  if (routine.paused || routine.effectiveFrom >= endDate) return null;
  const { title, weekdays, startTime = null, effectiveFrom } = routine;
  return { startDate: effectiveFrom, endDate, title, weekdays, startTime };
}

/** The versions before `endDate`, oldest first. The last one ends there at the latest. */
function listVersions(routine: PlanRoutine, endDate: LocalDate): RoutineVersion[] {
  const earlierVersions = routine.earlierVersions
    .filter(version => version.startDate < endDate)
    .map(version => (version.endDate > endDate ? { ...version, endDate } : version));
  const currentVersion = getCurrentVersion(routine, endDate);
  return currentVersion ? [...earlierVersions, currentVersion] : earlierVersions;
}

function getScheduleKey({ title, weekdays, startTime, paused }: RoutineDraft): string {
  return JSON.stringify([title, [...weekdays].sort(), startTime, paused]);
}

/** Applies `draft` from `today` on. The days before it keep the version that they had. */
export function reviseRoutine(
  routine: PlanRoutine,
  draft: RoutineDraft,
  today: LocalDate,
): PlanRoutine {
  const isScheduleUnchanged = getScheduleKey(toRoutineDraft(routine)) === getScheduleKey(draft);
  if (isScheduleUnchanged) return { ...routine, ...draft };
  const earlierVersions = listVersions(routine, today).slice(-MAX_EARLIER_VERSION_COUNT);
  return { ...routine, ...draft, effectiveFrom: today, earlierVersions };
}

/** The same on every phone, so that two of them store one task for the day. */
export function getRoutineDayId(routineId: string, date: LocalDate): string {
  return generateNameBasedId(date, routineId);
}

/** The routine's days from `startDate` up to, and excluding, `endDate`, as unsaved tasks. */
export function listRoutineDays(
  routine: PlanRoutine,
  startDate: LocalDate,
  endDate: LocalDate,
): PlanTask[] {
  return listVersions(routine, endDate).flatMap(version =>
    listDates(version.startDate > startDate ? version.startDate : startDate, version.endDate)
      .filter(date => version.weekdays.includes(getWeekday(date)))
      .map(date =>
        buildTask(
          {
            id: getRoutineDayId(routine.id, date),
            title: version.title,
            dueDate: date,
            scheduledTime: version.startTime,
            notifyAtTime: routine.remind && version.startTime !== null,
            routineId: routine.id,
            routineDate: date,
          },
          Date.parse(routine.createdAt),
        ),
      ),
  );
}

/** The latest `maxCount` scheduled dates before `today`, newest first, across any pauses. */
export function listPastDates(
  routine: PlanRoutine,
  today: LocalDate,
  maxCount: number,
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const version of [...listVersions(routine, today)].reverse()) {
    let date = addDays(version.endDate, -1);
    for (; date >= version.startDate && dates.length < maxCount; date = addDays(date, -1)) {
      if (version.weekdays.includes(getWeekday(date))) dates.push(date);
    }
  }
  return dates;
}

/** Counts the last seven times. A skipped day is no time, and today is one only once it is done. */
export function getConsistency(pastDates: LocalDate[], storedDays: PlanTask[]): Consistency {
  const getDates = (days: PlanTask[]): LocalDate[] => days.flatMap(day => day.routineDate ?? []);
  const doneDates = getDates(storedDays.filter(day => day.done));
  const skippedDates = getDates(storedDays.filter(day => day.skipped));
  const expectedDates = pastDates.filter(date => !skippedDates.includes(date));
  const dates = [...new Set([...expectedDates, ...doneDates])].sort().slice(-CONSISTENCY_WINDOW);
  return {
    doneCount: dates.filter(date => doneDates.includes(date)).length,
    totalCount: dates.length,
  };
}

/** Wall-clock arithmetic on a date without a clock change. It wraps past midnight. */
export function getFinishTime(startTime: LocalTime, steps: RoutineStep[]): LocalTime {
  const start = getTimestamp("2000-01-01", startTime, "UTC");
  return getLocalTime(start + sumMinutes(steps) * MINUTE_MS, "UTC");
}
