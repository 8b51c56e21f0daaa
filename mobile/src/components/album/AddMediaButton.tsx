import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { useTaskEntryCount } from "../../hooks/useAlbum";
import { radius, sizes } from "../../theme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { CellPressable } from "../common/CellPressable";
import { Icon } from "../common/Icon";
import { type MediaTask, useAddMediaFlow } from "./AddMediaContext";

interface AddMediaButtonProps extends MediaTask {
  /** "link" sits under a task's title. "button" stands alone. */
  variant?: "link" | "button";
}

const LABEL = "Add photo/video";
const MAX_FONT_SCALE = 1.5;

/** Holds no sheet of its own, so every row of a list can render one. */
export function AddMediaButton({ variant = "link", ...task }: AddMediaButtonProps): ReactNode {
  const { colors } = useTheme();
  const flow = useAddMediaFlow();
  const entryCount = useTaskEntryCount(task.taskId);
  const isImporting = flow.importingTaskId === task.taskId;
  const countText = entryCount > 0 ? ` · ${entryCount} added` : "";
  const accessibilityLabel = `${LABEL}: ${task.taskTitle}${countText}`;

  if (variant === "button") {
    return (
      <Button
        label={LABEL + countText}
        accessibilityLabel={accessibilityLabel}
        icon="camera-outline"
        variant="tonal"
        isLoading={isImporting}
        onPress={() => flow.start(task)}
      />
    );
  }
  return (
    <CellPressable
      aria-label={accessibilityLabel}
      aria-busy={isImporting}
      onPress={() => flow.start(task)}
      style={styles.link}>
      {isImporting ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="camera-outline" size={17} color="primary" />
      )}
      <AppText
        variant="captionStrong"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}>
        {LABEL}
      </AppText>
      {entryCount > 0 && (
        <View style={[styles.count, { backgroundColor: colors.primaryContainer }]}>
          <AppText
            variant="label"
            color="primary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {entryCount}
          </AppText>
        </View>
      )}
    </CellPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    paddingVertical: 14,
  },
  label: { flexShrink: 1 },
  count: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.full },
});
