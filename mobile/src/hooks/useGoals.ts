import type { Goal } from "../api/generated";
import { type GoalSummary, readGoalSummaries, readGoalTasks } from "../database/goals";
import { getRow } from "../database/rows";
import { readTaskItems } from "../database/tasks";
import type { TaskItem } from "../domain/tasks";
import { useLocalQuery } from "./useLocalQuery";

export function useGoalSummaries(): GoalSummary[] {
  return useLocalQuery(["goalSummaries"], ["goals", "tasks"], readGoalSummaries);
}

export function useGoal(id: string): { goal: Goal | null; items: TaskItem[] } {
  return useLocalQuery(["goalWithItems", id], ["goals", "tasks"], database => ({
    goal: getRow(database, "goals", id),
    items: readTaskItems(database, readGoalTasks(database, id)),
  }));
}
