import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";

import { addDays } from "../../domain/dates";
import type { TaskItem } from "../../domain/tasks";
import { useCalendar } from "../../hooks/useCalendar";
import { useTaskActions } from "../../hooks/useTaskActions";
import { DatePickerSheet } from "../common/DatePickerSheet";
import { MenuSheet, type MenuOption } from "./MenuSheet";

interface TaskMenu {
  /** Render this once beside the list. */
  taskMenu: ReactNode;
  /** Has a stable identity, so that rows stay memoized. */
  openTaskMenu(item: TaskItem): void;
}

export function useTaskMenu(): TaskMenu {
  const navigation = useNavigation();
  const actions = useTaskActions();
  const { today } = useCalendar();
  // The item outlives the sheet, which shows it until its exit animation ends.
  const [item, setItem] = useState<TaskItem | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<"menu" | "date" | null>(null);

  const openTaskMenu = useCallback((openedItem: TaskItem) => {
    setItem(openedItem);
    setVisibleSheet("menu");
  }, []);

  if (!item) return { taskMenu: null, openTaskMenu };
  const { task } = item;
  const { routineId } = task;
  const isOpen = !task.done && !task.skipped;
  const isToday = task.dueDate === today;

  const options: (MenuOption | false)[] = [
    isOpen && {
      title: item.stepCount ? "Play routine" : "Focus on it",
      icon: "play-outline",
      onPress: () => actions.playTask(item),
    },
    isOpen &&
      !item.stepCount && {
        title: "Time-attack",
        icon: "flash-outline",
        onPress: () => actions.openTimeAttack(task),
      },
    {
      title: routineId ? "Edit this day" : "Edit",
      icon: "pencil-outline",
      onPress: () => actions.editTask(task),
    },
    !!routineId &&
      item.stepCount !== null && {
        title: "Edit routine",
        icon: "repeat",
        onPress: () => navigation.navigate("RoutineEditor", { routineId }),
      },
    isOpen &&
      !routineId && {
        title: isToday ? "Move to tomorrow" : "Move to today",
        icon: isToday ? "arrow-forward" : "sunny-outline",
        onPress: () => actions.moveTasks([task], isToday ? addDays(today, 1) : today),
      },
    isOpen && {
      title: "Move to another day",
      icon: "calendar-outline",
      onPress: () => setVisibleSheet("date"),
    },
    isOpen &&
      !!routineId && {
        title: "Skip this day",
        icon: "arrow-redo-outline",
        onPress: () => actions.removeTask(task),
      },
    !!task.skipped && {
      title: "Don't skip",
      icon: "arrow-undo-outline",
      onPress: () => actions.restoreSkippedTask(task),
    },
    !routineId && {
      title: "Delete",
      icon: "trash-outline",
      tone: "error",
      onPress: () => actions.removeTask(task),
    },
  ];

  return {
    openTaskMenu,
    taskMenu: (
      <>
        <MenuSheet
          isVisible={visibleSheet === "menu"}
          title={task.title}
          options={options}
          onClose={() => setVisibleSheet(null)}
        />
        <DatePickerSheet
          isVisible={visibleSheet === "date"}
          title="Move to"
          date={task.dueDate}
          onSelect={date => actions.moveTasks([task], date)}
          onClose={() => setVisibleSheet(null)}
        />
      </>
    ),
  };
}
