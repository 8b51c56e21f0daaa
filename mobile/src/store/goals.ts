import type { Change } from "../database/changes";
import { readGoalTasks } from "../database/goals";
import { getRow } from "../database/rows";
import { buildGoal, type GoalDraft, type GoalRequest, type PlanGoal } from "../domain/goals";
import type { PlanTask } from "../domain/tasks";
import { commitChanges } from "./commit";
import type { AppThunk } from "./types";

/** Writes the goal and `tasks` in one transaction. */
export function putGoal(goal: PlanGoal, tasks: PlanTask[] = []): AppThunk<boolean> {
  return commitChanges([
    { collection: "goals", row: goal },
    ...tasks.map((row): Change => ({ collection: "tasks", row })),
  ]);
}

export function createGoal(id: string, draft: GoalRequest & GoalDraft): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { goal, tasks } = buildGoal(id, draft, getState().device.calendar.today, Date.now());
    return dispatch(putGoal(goal, tasks));
  };
}

/**
 * Deletes the goal and its unfinished tasks; the done ones stay as history, also one that
 * another phone has yet to sync. Returns the deleted tasks, or null when nothing was stored.
 */
export function deleteGoal(id: string): AppThunk<PlanTask[] | null> {
  return (dispatch, _getState, { services: { database } }) => {
    const openTasks = readGoalTasks(database, id).filter(task => !task.done);
    const changes: Change[] = [
      { collection: "goals", deletedId: id },
      ...openTasks.map((task): Change => ({
        collection: "tasks",
        deletedId: task.id,
        isBackdated: true,
      })),
    ];
    return dispatch(commitChanges(changes)) ? openTasks : null;
  };
}

/** Undoes `deleteGoal`. A task that another phone has edited meanwhile keeps that edit. */
export function restoreGoal(goal: PlanGoal, deletedTasks: PlanTask[]): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database } }) => {
    const taskChanges = deletedTasks
      .filter(task => !getRow(database, "tasks", task.id))
      .map((row): Change => ({ collection: "tasks", row, isBackdated: true }));
    return dispatch(commitChanges([{ collection: "goals", row: goal }, ...taskChanges]));
  };
}
