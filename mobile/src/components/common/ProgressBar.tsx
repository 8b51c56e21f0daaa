import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, springConfig, type ColorName } from "../../theme";

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  progress,
  color = "accent",
  trackColor = "surfaceMuted",
  style,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  const fillStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percent}%` as const, { ...springConfig, dampingRatio: 1 }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radius.full, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radius.full },
});
