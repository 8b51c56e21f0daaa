import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TaskItem } from "../../domain/tasks";
import { useCalendar } from "../../hooks/useCalendar";
import { useTaskActions } from "../../hooks/useTaskActions";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { SwipeableRow, type SwipeAction } from "../common/SwipeableRow";
import { useIsCompactWidth } from "../common/useScaledWindowWidth";
import { formatTaskCaption, type TaskRowVariant } from "./taskCaption";
import { TaskCheckbox } from "./TaskCheckbox";

export interface TaskRowProps {
  item: TaskItem;
  variant: TaskRowVariant;
  onOpenMenu(item: TaskItem): void;
}

export function TaskRow({ item, variant, onOpenMenu }: TaskRowProps): ReactNode {
  const actions = useTaskActions();
  const calendar = useCalendar();
  // Without the play button, the menu starts the task.
  const hasSpaceForPlayButton = !useIsCompactWidth();
  const { task } = item;
  const isEarlier = variant === "earlier";
  const isPlayable = !task.done && !task.skipped && !isEarlier && task.dueDate <= calendar.today;

  const swipeActions: SwipeAction[] = [
    { label: "Edit", icon: "pencil", tone: "primary", onPress: () => actions.editTask(task) },
  ];
  const removeTask = (): void => actions.removeTask(task);
  if (!task.routineId) {
    swipeActions.push({
      label: "Delete",
      icon: "trash-outline",
      tone: "error",
      onPress: removeTask,
    });
  } else if (!task.done && !task.skipped) {
    swipeActions.push({ label: "Skip", icon: "arrow-redo", tone: "muted", onPress: removeTask });
  }

  return (
    <SwipeableRow actions={swipeActions}>
      <View style={styles.row}>
        <TaskCheckbox
          task={task}
          caption={formatTaskCaption(item, variant, calendar)}
          captionColor={item.goalTitle && variant !== "goal" ? "insight" : undefined}
          action={
            isEarlier && (
              <Chip
                label="Move to today"
                accessibilityLabel={`Move to today: ${task.title}`}
                onPress={() => actions.moveTasks([task], calendar.today)}
              />
            )
          }
          onChange={isDone =>
            isEarlier ? actions.completeTaskToday(task) : actions.checkTask(task, isDone)
          }
          onLongPress={() => onOpenMenu(item)}
        />
        {isPlayable && hasSpaceForPlayButton && (
          <View style={styles.playButton}>
            <IconButton
              icon="play"
              label={`Start ${task.title}`}
              variant="tonal"
              isCompact
              onPress={() => actions.playTask(item)}
            />
          </View>
        )}
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${task.title}`}
          variant="plain"
          isCompact
          onPress={() => onOpenMenu(item)}
        />
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.lg },
  playButton: { marginLeft: spacing.xs, marginRight: -spacing.sm, zIndex: 1 },
});
