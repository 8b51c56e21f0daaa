import type { Change } from "../database/changes";
import { getRow, getStoredRow } from "../database/rows";
import { toInstant } from "../domain/dates";
import { buildTask, type NewTask, type PlanTask } from "../domain/tasks";
import type { Database } from "../services/database";
import { commitChanges } from "./commit";
import { completionCelebrated } from "./interfaceSlice";
import type { AppThunk } from "./types";

/** The caller's copy may be older than a sync. It counts only for a row that is not stored. */
function readLatestTask(database: Database, task: PlanTask): PlanTask {
  return getRow(database, "tasks", task.id) ?? task;
}

/** Writes whole rows. Undo passes the rows from before the action. */
export function putTasks(tasks: PlanTask[]): AppThunk<boolean> {
  return commitChanges(tasks.map((row): Change => ({ collection: "tasks", row })));
}

/** `dueDate` defaults to today. A task that already has the given `id` is left as it is. */
export function createTask(fields: Pick<NewTask, "title"> & Partial<NewTask>): AppThunk<boolean> {
  return (dispatch, getState, { services: { database, device } }) => {
    const { id = device.generateId(), dueDate = getState().device.calendar.today } = fields;
    if (getRow(database, "tasks", id)) return true;
    return dispatch(putTasks([buildTask({ ...fields, id, dueDate }, Date.now())]));
  };
}

export function updateTasks(tasks: PlanTask[], fields: Partial<PlanTask>): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database } }) =>
    dispatch(putTasks(tasks.map(task => ({ ...readLatestTask(database, task), ...fields }))));
}

/** Stores `fields` in the same write. Completing a task that is already done changes nothing. */
export function setTaskDone(
  task: PlanTask,
  isDone: boolean,
  fields: Partial<PlanTask> = {},
): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database, haptics } }) => {
    if (readLatestTask(database, task).done === isDone) return true;
    const doneAt = isDone ? toInstant(Date.now()) : null;
    if (!dispatch(updateTasks([task], { ...fields, done: isDone, doneAt, skipped: false }))) {
      return false;
    }
    haptics.playHaptic(isDone ? "success" : "selection");
    if (isDone) dispatch(completionCelebrated());
    return true;
  };
}

/** A routine's day is skipped instead, since the routine would draw a deleted day again. */
export function deleteTask(task: PlanTask): AppThunk<boolean> {
  if (task.routineId) return updateTasks([task], { skipped: true });
  return commitChanges([{ collection: "tasks", deletedId: task.id }]);
}

/**
 * Stores a routine's untouched day, so that a session or a run can refer to its id. The write is
 * backdated, so it never replaces a completion that another phone has yet to sync.
 */
export function ensureTaskStored(task: PlanTask): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database } }) => {
    if (getStoredRow(database, "tasks", task.id)) return true;
    const fixedUpdatedAt = task.createdAt ?? undefined;
    return dispatch(commitChanges([{ collection: "tasks", row: task, fixedUpdatedAt }]));
  };
}
