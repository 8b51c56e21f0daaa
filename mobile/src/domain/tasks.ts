import { z } from "zod";

import type { Task } from "../api/generated";
import { getWeekStart, type LocalDate, type LocalTime, toInstant } from "./dates";
import { createTitleSchema } from "./titles";

export const ESTIMATED_MINUTES_RANGE = { min: 1, max: 480 };

/** A stored task, or a routine's day that is not stored yet. Both are written the same way. */
export type PlanTask = Omit<Task, "updatedAt">;

/** A task with what its row shows of its goal and routine. Each is null without that row. */
export interface TaskItem {
  task: PlanTask;
  goalTitle: string | null;
  stepCount: number | null;
}

/** The fields that the task editor changes. */
export interface TaskDraft {
  title: string;
  dueDate: LocalDate;
  scheduledTime: LocalTime | null;
  estimatedMinutes: number | null;
  notifyAtTime: boolean;
}

export type NewTask = Pick<PlanTask, "id" | "title" | "dueDate"> & Partial<PlanTask>;

export const taskTitleSchema = createTitleSchema("Give the task a name");

export const taskDraftSchema = z.object({
  title: taskTitleSchema,
  dueDate: z.iso.date(),
  scheduledTime: z.string().nullable(),
  estimatedMinutes: z
    .int()
    .min(ESTIMATED_MINUTES_RANGE.min)
    .max(ESTIMATED_MINUTES_RANGE.max)
    .nullable(),
  notifyAtTime: z.boolean(),
});

/** Sets every field, because the server keeps its stored value for an absent one. */
export function buildTask(fields: NewTask, now: number): PlanTask {
  return {
    goalId: null,
    weekIndex: null,
    routineId: null,
    routineDate: null,
    scheduledTime: null,
    estimatedMinutes: null,
    notifyAtTime: false,
    done: false,
    doneAt: null,
    skipped: false,
    createdAt: toInstant(now),
    ...fields,
  };
}

export function toTaskDraft(task: Pick<PlanTask, keyof TaskDraft>): TaskDraft {
  return {
    title: task.title,
    dueDate: task.dueDate,
    scheduledTime: task.scheduledTime ?? null,
    estimatedMinutes: task.estimatedMinutes ?? null,
    notifyAtTime: task.notifyAtTime ?? false,
  };
}

/**
 * A goal's task belongs to its week, not to its Monday. One that the user gave another day, or a
 * time, is listed under that day until the day has passed.
 */
export function isWeekTask(task: PlanTask, today: LocalDate): boolean {
  const weekStart = getWeekStart(today);
  if (!task.goalId || task.dueDate < weekStart) return false;
  return task.dueDate < today || (task.dueDate === weekStart && !task.scheduledTime);
}

function getSortKey(task: PlanTask): string {
  return [task.dueDate, task.scheduledTime ?? "", task.createdAt ?? "", task.id].join(" ");
}

/** By date, untimed tasks first. `done` has no effect, so a row stays put when it is toggled. */
export function sortTasks(tasks: PlanTask[]): PlanTask[] {
  return [...tasks].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** The latest timed task that is due, else the first untimed one, else the next timed one. */
export function selectNextTask(todayTasks: PlanTask[], time: LocalTime): PlanTask | null {
  const openTasks = sortTasks(todayTasks.filter(task => !task.done));
  const dueTasks = openTasks.filter(task => task.scheduledTime && task.scheduledTime <= time);
  return dueTasks.at(-1) ?? openTasks[0] ?? null;
}
