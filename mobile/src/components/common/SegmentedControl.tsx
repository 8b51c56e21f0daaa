import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes, spacing, springConfig } from "../../theme";
import { AppText } from "./AppText";
import { CellPressable } from "./CellPressable";

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const segmentPercent = 100 / options.length;
  const offsetPercent = segmentPercent * options.findIndex(option => option.value === value);
  const thumbStyle = useAnimatedStyle(() => ({
    left: withSpring(`${offsetPercent}%` as const, springConfig),
  }));

  function selectValue(selectedValue: Value): void {
    if (selectedValue === value) return;
    haptics.playHaptic("selection");
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.thumbTrack}>
        <Animated.View
          style={[
            styles.thumb,
            { width: `${segmentPercent}%`, backgroundColor: colors.surface },
            thumbStyle,
          ]}
        />
      </View>
      {options.map(option => (
        <CellPressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          style={styles.segment}>
          <AppText
            variant="rowTitle"
            color={option.value === value ? "text" : "textSecondary"}
            isCentered
            maxFontSizeMultiplier={1.4}>
            {option.label}
          </AppText>
        </CellPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", paddingHorizontal: spacing.xs, borderRadius: radius.card },
  thumbTrack: { position: "absolute", inset: spacing.xs },
  thumb: { height: "100%", borderRadius: radius.card - spacing.xs },
  segment: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
