import { useNavigation } from "@react-navigation/native";

import { useShowSnackbar } from "../contexts/SnackbarContext";
import type { LocalDate } from "../domain/dates";
import { formatCount, formatRelativeDate } from "../domain/format";
import type { PlanTask, TaskItem } from "../domain/tasks";
import {
  deleteTask,
  ensureTaskStored,
  restoreDueDates,
  restoreTask,
  setTaskDone,
  setTaskDoneDeferred,
  updateTasks,
} from "../store/tasks";
import type { AppThunk } from "../store/types";
import { useCalendar } from "./useCalendar";
import { usePlayRoutine } from "./useRun";
import { useAppDispatch, useAppStore } from "./useStore";

export interface TaskActions {
  /** Stores at once, and resolves when `dataChanged` has been dispatched. */
  checkTask(task: PlanTask, isDone: boolean): Promise<void>;
  /** For a task from an earlier day, which would otherwise leave the checklist. */
  completeTaskToday(task: PlanTask): void;
  moveTasks(tasks: PlanTask[], dueDate: LocalDate): void;
  /** A routine's day is skipped instead, since the routine would list a deleted day again. */
  removeTask(task: PlanTask): void;
  restoreSkippedTask(task: PlanTask): void;
  /** Plays a routine that has steps, and opens Focus with any other task linked. */
  playTask(item: TaskItem): void;
  openTimeAttack(task: PlanTask): void;
  editTask(task: PlanTask): void;
}

export function useTaskActions(): TaskActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const playRoutine = usePlayRoutine();
  const { today } = useCalendar();
  const store = useAppStore();

  function offerUndo(text: string, undo: AppThunk<boolean>): void {
    showSnackbar({ text, action: { label: "Undo", onPress: () => dispatch(undo) } });
  }

  function skipDay(task: PlanTask): void {
    if (!dispatch(updateTasks([task], { skipped: true }))) return;
    offerUndo("Skipped this time", updateTasks([task], { skipped: false }));
  }

  return {
    checkTask: (task, isDone) => dispatch(setTaskDoneDeferred(task, isDone)),
    completeTaskToday(task) {
      if (dispatch(setTaskDone(task, true, { dueDate: today }))) {
        const previousFields = { done: false, doneAt: null, dueDate: task.dueDate };
        offerUndo("Done. It counts for today.", updateTasks([task], previousFields));
      }
    },
    moveTasks(tasks, dueDate) {
      if (!dispatch(updateTasks(tasks, { dueDate }))) return;
      const subject = tasks.length === 1 ? "Moved" : `${formatCount(tasks.length, "task")} moved`;
      offerUndo(`${subject} to ${formatRelativeDate(dueDate, today)}`, restoreDueDates(tasks));
    },
    removeTask(task) {
      if (task.routineId) return skipDay(task);
      const deletedTask = dispatch(deleteTask(task.id));
      if (deletedTask) offerUndo("Task deleted", restoreTask(deletedTask));
    },
    restoreSkippedTask: task => dispatch(updateTasks([task], { skipped: false })),
    playTask({ task, stepCount }) {
      if (stepCount) return playRoutine(task);
      if (!dispatch(ensureTaskStored(task))) return;
      navigation.navigate("Tabs", {
        screen: "FocusTab",
        params: { screen: "Focus", params: { taskId: task.id }, pop: true },
      });
      const isTimerIdle = store.getState().timer.current.phase === "idle";
      if (!isTimerIdle) showSnackbar({ text: "It's up next, after this session." });
    },
    openTimeAttack(task) {
      if (dispatch(ensureTaskStored(task))) navigation.navigate("TimeAttack", { taskId: task.id });
    },
    editTask: task => navigation.navigate("TaskEditor", { task }),
  };
}
