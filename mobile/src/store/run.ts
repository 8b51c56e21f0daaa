import { shallowEqual } from "react-redux";

import type { Change } from "../database/changes";
import { getRow } from "../database/rows";
import { buildBlockRows, buildRunRow } from "../domain/attack";
import {
  advanceRun,
  type BlockDraft,
  createRun,
  endBlock,
  reopenCancelledRun,
  type Run,
  type RunOptions,
} from "../domain/blocks";
import type { PlanTask } from "../domain/tasks";
import { commitChanges } from "./commit";
import { clockTicked } from "./events";
import { guardedPressAccepted, messageChanged } from "./interfaceSlice";
import { runChanged, runValue, selectActiveRun } from "./runSlice";
import { ensureTaskStored, setTaskDone } from "./tasks";
import { stopSession } from "./timer";
import type { AppThunk, StartListening } from "./types";

/** A rule of `domain/blocks.ts` or `domain/attack.ts`. It returns `run` when it does not apply. */
export type RunTransition = (run: Run, now: number) => Run;

/** The rows that differ from those of `previousRun`. A routine has none. */
function listRowChanges(run: Run, previousRun: Run | null): Change[] {
  if (run.kind !== "attack") return [];
  const isSameRun = previousRun?.id === run.id;
  const runRow = buildRunRow(run);
  const blockRows = buildBlockRows(run);
  const previousBlockRows = isSameRun ? buildBlockRows(previousRun) : [];

  const changes: Change[] = [];
  if (!isSameRun || !shallowEqual(runRow, buildRunRow(previousRun))) {
    changes.push({ collection: "attackRuns", row: runRow });
  }
  for (const row of blockRows) {
    if (shallowEqual(row, previousBlockRows[row.index])) continue;
    changes.push({ collection: "attackBlocks", row });
  }
  for (const { id } of previousBlockRows.slice(blockRows.length)) {
    changes.push({ collection: "attackBlocks", deletedId: id });
  }
  return changes;
}

function commitRun(run: Run): AppThunk<boolean> {
  return (dispatch, getState) => {
    const changes = listRowChanges(run, getState().run.current);
    const isStored = dispatch(commitChanges(changes, database => runValue.write(database, run)));
    if (isStored) dispatch(runChanged(run));
    return isStored;
  };
}

/** Catches up with the clock, applies `transition`, and returns whether a change was stored. */
export function updateRun(transition: RunTransition): AppThunk<boolean> {
  return (dispatch, getState) => {
    const run = getState().run.current;
    if (!run) return false;
    const now = Date.now();
    const nextRun = transition(advanceRun(run, now), now);
    return nextRun !== run && dispatch(commitRun(nextRun));
  };
}

/** One clock runs at a time. A break gives way, since stopping it loses nothing. */
function acquireClock(): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (getState().timer.current.phase === "break") dispatch(stopSession());
    const activeRun = selectActiveRun(getState());
    if (!activeRun && getState().timer.current.phase === "idle") return true;
    const name = activeRun ? `“${activeRun.title}”` : "your focus session";
    dispatch(messageChanged(`One timer at a time. Finish or stop ${name} first.`));
    return false;
  };
}

function startRun(options: Omit<RunOptions, "id" | "taskId">, task?: PlanTask): AppThunk<boolean> {
  return (dispatch, _getState, { services }) => {
    if (!dispatch(acquireClock()) || (task && !dispatch(ensureTaskStored(task)))) return false;
    const ids = { id: services.device.generateId(), taskId: task?.id ?? null };
    const now = Date.now();
    // The second tap of a double tap on Start would land on Done.
    dispatch(guardedPressAccepted(now));
    return dispatch(commitRun(createRun({ ...options, ...ids }, now)));
  };
}

/** What a time-attack is for: a task, a goal, or only a title. */
export interface AttackSubject {
  title: string;
  task?: PlanTask;
  goalId?: string;
}

export function startAttack(subject: AttackSubject, blocks: BlockDraft[]): AppThunk<boolean> {
  const { title, task, goalId = task?.goalId ?? null } = subject;
  return startRun({ kind: "attack", title, blocks, goalId }, task);
}

/** Returns whether the steps of the routine's day `task` are now playing. */
export function startRoutine(task: PlanTask): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    if (selectActiveRun(getState())?.taskId === task.id) return true;
    const routine = task.routineId ? getRow(services.database, "routines", task.routineId) : null;
    if (!routine || routine.steps.length === 0) return false;
    return dispatch(
      startRun({ kind: "routine", title: task.title, blocks: routine.steps, goalId: null }, task),
    );
  };
}

/** The end of a routine completes its day, unless every step was skipped. */
export function endActiveBlock(state: "done" | "missed"): AppThunk {
  return (dispatch, getState, { services: { database, haptics } }) => {
    const run = selectActiveRun(getState());
    if (!run) return;
    const now = Date.now();
    const nextRun = endBlock(advanceRun(run, now), state, now);

    const isRoutineDone =
      run.kind === "routine" &&
      nextRun.phase === "finished" &&
      nextRun.blocks.some(block => block.state === "done");
    const task = isRoutineDone && run.taskId ? getRow(database, "tasks", run.taskId) : null;
    // The task is written first, so a kill in between repeats the last step and loses nothing.
    if (task && !dispatch(setTaskDone(task, true))) return;
    if (dispatch(commitRun(nextRun)) && !task) haptics.playHaptic("selection");
  };
}

export function undoRunCancellation(): AppThunk {
  return dispatch => {
    if (dispatch(acquireClock())) dispatch(updateRun(reopenCancelledRun));
  };
}

export function addRunListeners(startListening: StartListening): void {
  startListening({
    actionCreator: clockTicked,
    effect: (_action, { dispatch }) => void dispatch(updateRun(run => run)),
  });
}
