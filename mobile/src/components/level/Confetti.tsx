import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { useTheme } from "../../contexts/ThemeContext";

interface ConfettiProps {
  /** 0 hides the pieces at the parent's center, and 1 is where they come to rest. */
  progress: SharedValue<number>;
  /** The distance of the farthest piece. */
  radius: number;
}

const PIECE_COUNT = 26;
/** Spreads any number of pieces around a circle with no visible pattern. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const INNER_RADIUS_RATIO = 0.74;
const COLOR_NAMES = ["accent", "break", "insight", "break"] as const;
const SHAPES = [
  { width: 7, height: 16 },
  { width: 9, height: 9 },
  { width: 5, height: 11 },
];

function Piece({ index, progress, radius }: ConfettiProps & { index: number }): ReactNode {
  const { colors } = useTheme();
  const angle = index * GOLDEN_ANGLE;
  const distance = radius * (INNER_RADIUS_RATIO + ((1 - INNER_RADIUS_RATIO) * index) / PIECE_COUNT);
  const backgroundColor = colors[COLOR_NAMES[index % COLOR_NAMES.length] ?? "accent"];
  const flightStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 4 * progress.get()),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + Math.PI * (2 * progress.get() + 0.5)}rad` },
    ],
  }));

  return (
    <Animated.View
      style={[styles.piece, SHAPES[index % SHAPES.length], { backgroundColor }, flightStyle]}
    />
  );
}

/** The parent must center its children. */
export function Confetti(props: ConfettiProps): ReactNode {
  return Array.from({ length: PIECE_COUNT }, (_, index) => (
    <Piece key={index} index={index} {...props} />
  ));
}

const styles = StyleSheet.create({
  piece: { position: "absolute", borderRadius: 5 },
});
