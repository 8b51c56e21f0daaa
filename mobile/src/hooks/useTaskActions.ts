import { useNavigation } from "@react-navigation/native";

import { useShowSnackbar } from "../contexts/SnackbarContext";
import type { LocalDate } from "../domain/dates";
import { formatCount, formatRelativeDate } from "../domain/format";
import type { PlanTask, TaskItem } from "../domain/tasks";
import { deleteTask, ensureTaskStored, putTasks, setTaskDone, updateTasks } from "../store/tasks";
import { useCalendar } from "./useCalendar";
import { usePlayRoutine } from "./useRun";
import { useAppDispatch, useAppSelector } from "./useStore";

export interface TaskActions {
  toggleTask(task: PlanTask): void;
  /** For a task from an earlier day, which would otherwise leave the checklist. */
  completeTaskToday(task: PlanTask): void;
  moveTasks(tasks: PlanTask[], dueDate: LocalDate): void;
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
  const isTimerIdle = useAppSelector(state => state.timer.current.phase === "idle");

  function offerUndo(text: string, previousTasks: PlanTask[]): void {
    // A pulled row can lack these fields, and the server keeps its value for an absent one.
    const rows = previousTasks.map(task => ({ doneAt: null, skipped: false, ...task }));
    showSnackbar({ text, action: { label: "Undo", onPress: () => dispatch(putTasks(rows)) } });
  }

  return {
    toggleTask: task => dispatch(setTaskDone(task, !task.done)),
    completeTaskToday(task) {
      if (dispatch(setTaskDone(task, true, { dueDate: today }))) {
        offerUndo("Done. It counts for today.", [task]);
      }
    },
    moveTasks(tasks, dueDate) {
      if (!dispatch(updateTasks(tasks, { dueDate }))) return;
      const subject = tasks.length === 1 ? "Moved" : `${formatCount(tasks.length, "task")} moved`;
      offerUndo(`${subject} to ${formatRelativeDate(dueDate, today)}`, tasks);
    },
    removeTask(task) {
      if (dispatch(deleteTask(task))) {
        offerUndo(task.routineId ? "Skipped this time" : "Task deleted", [task]);
      }
    },
    restoreSkippedTask: task => dispatch(updateTasks([task], { skipped: false })),
    playTask({ task, stepCount }) {
      if (stepCount) return playRoutine(task);
      if (!dispatch(ensureTaskStored(task))) return;
      navigation.navigate("Tabs", {
        screen: "FocusTab",
        params: { screen: "Focus", params: { taskId: task.id }, pop: true },
      });
      if (!isTimerIdle) showSnackbar({ text: "It's up next, after this session." });
    },
    openTimeAttack(task) {
      if (dispatch(ensureTaskStored(task))) navigation.navigate("TimeAttack", { taskId: task.id });
    },
    editTask: task => navigation.navigate("TaskEditor", { task }),
  };
}
