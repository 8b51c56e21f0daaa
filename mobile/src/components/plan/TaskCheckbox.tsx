import { startTransition, useOptimistic, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PlanTask } from "../../domain/tasks";
import { sizes, spacing, type ColorName } from "../../theme";
import { AddMediaButton } from "../album/AddMediaButton";
import { AppText } from "../common/AppText";
import { CellPressable } from "../common/CellPressable";
import { CheckCircle } from "../common/CheckCircle";

interface TaskCheckboxProps {
  task: PlanTask;
  /** Shown until the task is done. */
  caption: string;
  captionColor?: ColorName;
  titleLineCount?: number;
  /** A control under the caption. A done task shows "Add photo/video" there. */
  action?: ReactNode;
  /** The checkbox shows `isDone` until this has ended, and then follows `task` again. */
  onChange(isDone: boolean): Promise<void> | void;
  onLongPress?(): void;
}

/** The check circle and its gap. */
const TEXT_INSET = 28 + spacing.md;

export function TaskCheckbox({
  task,
  caption,
  captionColor = "textSecondary",
  titleLineCount,
  action,
  onChange,
  onLongPress,
}: TaskCheckboxProps): ReactNode {
  const [isDone, setOptimisticIsDone] = useOptimistic(task.done);
  const shownCaption = isDone ? "" : caption;

  function toggleDone(): void {
    startTransition(async () => {
      setOptimisticIsDone(!isDone);
      await onChange(!isDone);
    });
  }

  return (
    <View style={styles.container}>
      <CellPressable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isDone}
        accessibilityHint={shownCaption}
        onPress={toggleDone}
        onLongPress={onLongPress}
        style={[styles.checkbox, isDone && styles.doneCheckbox]}>
        <View style={isDone && styles.doneCircle}>
          <CheckCircle isChecked={isDone} />
        </View>
        <View style={styles.texts}>
          <AppText
            variant="rowTitle"
            color={isDone || task.skipped ? "textSecondary" : "text"}
            numberOfLines={titleLineCount}
            style={isDone && styles.doneTitle}>
            {task.title}
          </AppText>
          {!!shownCaption && (
            <AppText variant="caption" color={captionColor} numberOfLines={2}>
              {shownCaption}
            </AppText>
          )}
        </View>
      </CellPressable>
      {isDone ? (
        <View style={styles.mediaButton}>
          <AddMediaButton taskId={task.id} taskTitle={task.title} />
        </View>
      ) : (
        !!action && <View style={styles.action}>{action}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  checkbox: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 66,
    paddingVertical: spacing.md,
  },
  // The link takes the caption's line, and the circle stays centered on both lines.
  doneCheckbox: { minHeight: sizes.touchTarget, paddingTop: 14 },
  doneCircle: { top: 11, marginVertical: -3 },
  mediaButton: { alignItems: "flex-start", marginLeft: TEXT_INSET, marginTop: -22 },
  texts: { flex: 1 },
  doneTitle: { textDecorationLine: "line-through" },
  action: {
    alignItems: "flex-start",
    marginLeft: TEXT_INSET,
    marginTop: -14,
    marginBottom: spacing.xs,
  },
});
