import { v5 as generateNameBasedId } from "uuid";
import { z } from "zod";

import type { Goal, GoalBreakdown } from "../api/generated";
import { addDays, getLocalDate, getWeekStart, type LocalDate, toInstant } from "./dates";
import { buildTask, type PlanTask, taskTitleSchema } from "./tasks";
import { createTitleSchema } from "./titles";

export const GOAL_WEEKS_RANGE = { min: 1, max: 12 };
const MIN_GOAL_TITLE_LENGTH = 3;

export type PlanGoal = Omit<Goal, "updatedAt">;

export const goalTitleSchema = createTitleSchema(
  `Describe the goal in at least ${MIN_GOAL_TITLE_LENGTH} characters`,
  MIN_GOAL_TITLE_LENGTH,
);

export const goalRequestSchema = z.object({
  title: goalTitleSchema,
  weeks: z.int().min(GOAL_WEEKS_RANGE.min).max(GOAL_WEEKS_RANGE.max),
});

export const goalDraftSchema = z.object({
  startsNextWeek: z.boolean(),
  /** A row may be blank. Saving leaves it out. */
  tasks: z.array(z.object({ weekIndex: z.int(), title: createTitleSchema("", 0) })),
});

export type GoalRequest = z.infer<typeof goalRequestSchema>;
export type GoalDraft = z.infer<typeof goalDraftSchema>;

/** Throws when the reply has another number of weeks than `weekCount`, or a blank title. */
export function parseBreakdown(breakdown: GoalBreakdown, weekCount: number): GoalDraft["tasks"] {
  if (breakdown.weeks.length !== weekCount) {
    throw new Error(`Expected ${weekCount} weeks, received ${breakdown.weeks.length}`);
  }
  return breakdown.weeks.flatMap((week, weekIndex) =>
    week.tasks.map(task => ({ weekIndex, title: taskTitleSchema.parse(task.title) })),
  );
}

/** Moves the tasks past `weekCount` into the last week, and gives each empty week a blank row. */
export function resizeDraftTasks(tasks: GoalDraft["tasks"], weekCount: number): GoalDraft["tasks"] {
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const titles = tasks
      .filter(task => task.title !== "" && Math.min(task.weekIndex, weekCount - 1) === weekIndex)
      .map(task => task.title);
    return (titles.length > 0 ? titles : [""]).map(title => ({ weekIndex, title }));
  }).flat();
}

export function getGoalMonday(
  today: LocalDate,
  startsNextWeek: boolean,
  weekIndex: number,
): LocalDate {
  return addDays(getWeekStart(today), 7 * (weekIndex + (startsNextWeek ? 1 : 0)));
}

/** A task that the API wrote can lack `weekIndex`, or have one past the goal's last week. */
export function getTaskWeekIndex(goal: PlanGoal, task: PlanTask): number {
  return Math.min(task.weekIndex ?? 0, goal.weeks - 1);
}

/** A goal does not store whether it started a week after its creation, so most of `tasks` decide. */
export function inferGoalMonday(
  goal: PlanGoal,
  tasks: PlanTask[],
  weekIndex: number,
  timeZone: string,
): LocalDate {
  const createdDate = getLocalDate(Date.parse(goal.createdAt), timeZone);
  const countMatches = (startsNextWeek: boolean): number =>
    tasks.filter(
      task =>
        getWeekStart(task.dueDate) ===
        getGoalMonday(createdDate, startsNextWeek, getTaskWeekIndex(goal, task)),
    ).length;
  return getGoalMonday(createdDate, countMatches(true) > countMatches(false), weekIndex);
}

/** The task ids derive from `id`, so saving a draft twice stores each task once. */
export function buildGoal(
  id: string,
  draft: GoalRequest & GoalDraft,
  today: LocalDate,
  now: number,
): { goal: PlanGoal; tasks: PlanTask[] } {
  const tasks = draft.tasks
    .filter(task => task.title !== "")
    .map(({ title, weekIndex }, index) => {
      const dueDate = getGoalMonday(today, draft.startsNextWeek, weekIndex);
      const taskId = generateNameBasedId(String(index), id);
      // Tasks sort by createdAt, so each gets its own millisecond to keep the draft's order.
      return buildTask({ id: taskId, title, dueDate, goalId: id, weekIndex }, now + index);
    });
  return { goal: { id, title: draft.title, weeks: draft.weeks, createdAt: toInstant(now) }, tasks };
}
