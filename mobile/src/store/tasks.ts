import type { Change } from "../database/changes";
import { getRow, getStoredRow } from "../database/rows";
import { toInstant } from "../domain/dates";
import { buildTask, type NewTask, type PlanTask } from "../domain/tasks";
import type { Database } from "../services/database";
import { commitChanges, publishChanges, storeChanges } from "./commit";
import { completionCelebrated } from "./interfaceSlice";
import type { AppThunk } from "./types";

/** The caller's copy may be older than a sync. It counts only for a row that is not stored. */
function readLatestTask(database: Database, task: PlanTask): PlanTask {
  return getRow(database, "tasks", task.id) ?? task;
}

function putTasks(tasks: PlanTask[]): AppThunk<boolean> {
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

/** Undoes a move. Whatever else has changed since, such as a completion, stays. */
export function restoreDueDates(previousTasks: PlanTask[]): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database } }) => {
    const tasks = previousTasks.flatMap(({ id, dueDate }) => {
      const task = getRow(database, "tasks", id);
      return task ? { ...task, dueDate } : [];
    });
    return dispatch(putTasks(tasks));
  };
}

/** A deleted routine's open days are not listed, so a day that reopens becomes a plain task. */
function getReopenedFields(database: Database, { routineId }: PlanTask): Partial<PlanTask> {
  const isRoutineDeleted = routineId && getStoredRow(database, "routines", routineId)?.deletedAt;
  return isRoutineDeleted ? { doneAt: null, routineId: null } : { doneAt: null };
}

/** Returns "unchanged" for a task that is already in that state. */
function storeTaskDone(
  task: PlanTask,
  isDone: boolean,
  fields: Partial<PlanTask> = {},
): AppThunk<"stored" | "unchanged" | "failed"> {
  return (dispatch, _getState, { services: { database, haptics } }) => {
    const latestTask = readLatestTask(database, task);
    if (latestTask.done === isDone) return "unchanged";
    const doneFields = isDone
      ? { doneAt: toInstant(Date.now()) }
      : getReopenedFields(database, task);
    const row = { ...latestTask, ...fields, ...doneFields, done: isDone, skipped: false };
    if (!dispatch(storeChanges([{ collection: "tasks", row }]))) return "failed";
    haptics.playHaptic(isDone ? "success" : "selection");
    return "stored";
  };
}

function publishTaskDone(isDone: boolean): AppThunk {
  return dispatch => {
    dispatch(publishChanges(["tasks"]));
    if (isDone) dispatch(completionCelebrated());
  };
}

/** Stores `fields` in the same write. Completing a task that is already done changes nothing. */
export function setTaskDone(
  task: PlanTask,
  isDone: boolean,
  fields?: Partial<PlanTask>,
): AppThunk<boolean> {
  return dispatch => {
    const result = dispatch(storeTaskDone(task, isDone, fields));
    if (result === "stored") dispatch(publishTaskDone(isDone));
    return result !== "failed";
  };
}

/** Stores at once but publishes in a later task, so that a checkbox is drawn before lists are read. */
export function setTaskDoneDeferred(task: PlanTask, isDone: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    if (dispatch(storeTaskDone(task, isDone)) !== "stored") return;
    await new Promise<void>(resolve => requestAnimationFrame(() => setTimeout(resolve)));
    dispatch(publishTaskDone(isDone));
  };
}

/** Returns the deleted row, for `restoreTask`, or null when nothing was deleted. */
export function deleteTask(id: string): AppThunk<PlanTask | null> {
  return (dispatch, _getState, { services: { database } }) => {
    const task = getRow(database, "tasks", id);
    return task && dispatch(commitChanges([{ collection: "tasks", deletedId: id }])) ? task : null;
  };
}

export function restoreTask(deletedTask: PlanTask): AppThunk<boolean> {
  return putTasks([deletedTask]);
}

/**
 * Stores a task whose id every phone derives, such as a routine's untouched day. The write is
 * backdated, so it never replaces a completion that another phone has yet to sync.
 */
export function ensureTaskStored(task: PlanTask): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database } }) => {
    if (getStoredRow(database, "tasks", task.id)) return true;
    return dispatch(commitChanges([{ collection: "tasks", row: task, isBackdated: true }]));
  };
}
