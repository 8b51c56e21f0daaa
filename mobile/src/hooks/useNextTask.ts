import { useSyncExternalStore } from "react";

import { getLocalTime } from "../domain/dates";
import { type PlanTask, selectNextTask } from "../domain/tasks";
import { FOCUS_MINUTES_RANGE } from "../domain/timer";
import { useCalendar } from "./useCalendar";
import { useAppStore } from "./useStore";
import { useCurrentItems, useTask } from "./useTasks";

export interface NextTask {
  task: PlanTask | null;
  /** The estimate of a task that the user picked, when one session can hold it. */
  minutes: number | null;
}

/**
 * The task of the next session: `pickedId` while it is unfinished, none when that is null, and
 * otherwise today's next. A routine with steps has its own player, so it is not proposed.
 */
export function useNextTask(pickedId: string | null | undefined): NextTask {
  const pickedTask = useTask(pickedId);
  const { todayItems, weekItems } = useCurrentItems();
  const { timeZone } = useCalendar();
  const todayTasks = todayItems.filter(item => !item.stepCount).map(item => item.task);
  // The store's clock tick selects again, and the caller renders only when another task is due.
  const todayTask = useSyncExternalStore(useAppStore().subscribe, () =>
    selectNextTask(todayTasks, getLocalTime(Date.now(), timeZone)),
  );

  if (pickedId === null) return { task: null, minutes: null };
  if (pickedTask && !pickedTask.done && !pickedTask.skipped) {
    const minutes = pickedTask.estimatedMinutes ?? null;
    const fitsSession = minutes !== null && minutes <= FOCUS_MINUTES_RANGE.max;
    return { task: pickedTask, minutes: fitsSession ? minutes : null };
  }
  const weekTask = weekItems.find(item => !item.task.done)?.task;
  return { task: todayTask ?? weekTask ?? null, minutes: null };
}
