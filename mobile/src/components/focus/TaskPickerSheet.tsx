import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { type PlanTask, taskTitleSchema } from "../../domain/tasks";
import { useCalendar } from "../../hooks/useCalendar";
import { useAppDispatch } from "../../hooks/useStore";
import { useCurrentItems } from "../../hooks/useTasks";
import { createTask, ensureTaskStored } from "../../store/tasks";
import { sizes, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { CellPressable } from "../common/CellPressable";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { formatTaskCaption } from "../plan/taskCaption";
import { TitleSheet } from "../plan/TitleSheet";

interface TaskOptionProps {
  title: string;
  caption?: string;
  isSelected: boolean;
  onPress(): void;
}

function TaskOption({ title, caption, isSelected, onPress }: TaskOptionProps): ReactNode {
  return (
    <CellPressable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.option}>
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={24}
        color={isSelected ? "primary" : "textSecondary"}
      />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {!!caption && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
    </CellPressable>
  );
}

interface TaskPickerSheetProps {
  isVisible: boolean;
  selectedId: string | null;
  onPick(taskId: string | null): void;
  onClose(): void;
}

export function TaskPickerSheet({
  isVisible,
  selectedId,
  onPick,
  onClose,
}: TaskPickerSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const calendar = useCalendar();
  const { todayItems, weekItems } = useCurrentItems();
  const [isAddingTask, setIsAddingTask] = useState(false);
  const openItems = [...todayItems, ...weekItems].filter(item => !item.task.done);

  function pickTask(task: PlanTask | null): void {
    if (task && !dispatch(ensureTaskStored(task))) return;
    onPick(task?.id ?? null);
    onClose();
  }

  function openNewTaskSheet(): void {
    onClose();
    setIsAddingTask(true);
  }

  function addTask(title: string): boolean {
    const id = device.generateId();
    const isStored = dispatch(createTask({ id, title }));
    if (isStored) onPick(id);
    return isStored;
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title="What will you work on?"
        message={openItems.length === 0 ? "Nothing is waiting today." : undefined}
        onClose={onClose}
        footer={<Button label="New task" icon="add" variant="tonal" onPress={openNewTaskSheet} />}>
        <View role="radiogroup" aria-label="Tasks">
          {openItems.map(item => (
            <TaskOption
              key={item.task.id}
              title={item.task.title}
              caption={formatTaskCaption(item, "day", calendar)}
              isSelected={item.task.id === selectedId}
              onPress={() => pickTask(item.task)}
            />
          ))}
          <TaskOption
            title="No task, just focus"
            isSelected={selectedId === null}
            onPress={() => pickTask(null)}
          />
        </View>
      </Sheet>
      <TitleSheet
        isVisible={isAddingTask}
        title="New task for today"
        label="Task"
        schema={taskTitleSchema}
        submitLabel="Add task"
        onSubmit={addTask}
        onClose={() => setIsAddingTask(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
