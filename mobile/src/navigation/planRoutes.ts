import type { RoutineDraft } from "../domain/routines";
import type { PlanTask } from "../domain/tasks";

export type PlanStackParamList = {
  Plan: undefined;
  Routines: undefined;
  Goals: undefined;
  Goal: { goalId: string };
};

/** The full-screen flows, which cover the tab bar. */
export type PlanFlowParamList = {
  /** Edits `task`, or creates one with `defaults`. */
  TaskEditor:
    | { task?: PlanTask; defaults?: Partial<Pick<PlanTask, "dueDate" | "goalId" | "weekIndex">> }
    | undefined;
  GoalBreakdown: undefined;
  /** Edits the routine `routineId`, or creates one that starts from `draft`. */
  RoutineEditor: { routineId?: string; draft?: Partial<RoutineDraft> } | undefined;
};
