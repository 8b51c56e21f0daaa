import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Divider } from "react-native-paper";
import Animated, { type SharedValue, useAnimatedStyle, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useTheme } from "../../contexts/ThemeContext";
import { formatCount } from "../../domain/format";
import type { RoutineDraft } from "../../domain/routines";
import { spacing, springConfig } from "../../theme";
import { Chip } from "../common/Chip";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { EditableText } from "../common/EditableText";
import { getDropIndex } from "./dropIndex";

export interface StepDrag {
  index: number;
  offset: number;
}

interface StepRowProps {
  control: Control<RoutineDraft>;
  index: number;
  /** Shared by the rows, so that the others make room for the dragged one. */
  drag: SharedValue<StepDrag | null>;
  rowHeights: number[];
  onHeightChange(height: number): void;
  onMove(toIndex: number): void;
  onOpenOptions(): void;
}

export function StepRow({
  control,
  index,
  drag,
  rowHeights,
  onHeightChange,
  onMove,
  onOpenOptions,
}: StepRowProps): ReactNode {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `steps.${index}.label` });
  const minutes = useWatch({ control, name: `steps.${index}.minutes` });
  const name = `Step ${index + 1}`;

  const dragStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current) return { zIndex: 0, transform: [{ translateY: 0 }] };
    if (current.index === index) return { zIndex: 1, transform: [{ translateY: current.offset }] };
    const dropIndex = getDropIndex(rowHeights, current.index, current.offset);
    const isPassed =
      Math.min(current.index, dropIndex) <= index && index <= Math.max(current.index, dropIndex);
    const shift = isPassed
      ? Math.sign(current.index - index) * (rowHeights[current.index] ?? 0)
      : 0;
    return { zIndex: 0, transform: [{ translateY: withSpring(shift, springConfig) }] };
  });

  const dragGesture = Gesture.Pan()
    .activeOffsetY([-spacing.xs, spacing.xs])
    .onUpdate(event => drag.set({ index, offset: event.translationY }))
    .onEnd(event => scheduleOnRN(onMove, getDropIndex(rowHeights, index, event.translationY)));

  return (
    <Animated.View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[{ backgroundColor: colors.surface }, dragStyle]}>
      <View style={styles.row}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <IconButton
              icon="reorder-two-outline"
              label={`Move or remove ${name.toLowerCase()}`}
              variant="plain"
              onPress={onOpenOptions}
            />
          </View>
        </GestureDetector>
        <EditableText
          ref={ref}
          aria-label={name}
          placeholder="Type a step…"
          value={value}
          onChangeText={onChange}
        />
        <View style={styles.minutes}>
          <Chip
            label={`${minutes} min`}
            accessibilityLabel={`${name} length, ${formatCount(minutes, "minute")}`}
            onPress={onOpenOptions}
          />
        </View>
      </View>
      {error && (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      )}
      <Divider bold style={styles.divider} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingRight: spacing.lg },
  minutes: { marginLeft: "auto", paddingLeft: spacing.sm },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  divider: { marginHorizontal: spacing.lg },
});
