import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TaskItem } from "../../domain/tasks";
import { spacing, type ColorName } from "../../theme";
import { AppText } from "../common/AppText";
import { ProgressBar } from "../common/ProgressBar";
import { useScaledWindowWidth } from "../common/useScaledWindowWidth";

interface TaskProgressProps {
  /** The accessible name of the bar. */
  label: string;
  items: TaskItem[];
  color?: ColorName;
}

const MAX_BAR_WIDTH = 64;

/** "1 of 4" with a short bar, for the end of a section header. */
export function TaskProgress({ label, items, color }: TaskProgressProps): ReactNode {
  const barWidth = Math.min(MAX_BAR_WIDTH, useScaledWindowWidth() / 6);
  if (items.length === 0) return null;
  const doneCount = items.filter(item => item.task.done).length;

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {`${doneCount} of ${items.length}`}
      </AppText>
      <ProgressBar
        label={label}
        progress={doneCount / items.length}
        color={color}
        style={{ width: barWidth }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
