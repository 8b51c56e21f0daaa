import { Canvas, Circle, Path } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue, withTiming } from "react-native-reanimated";

import { useTheme } from "../../contexts/ThemeContext";
import type { Countdown } from "../../domain/countdown";
import { springConfig } from "../../theme";
import { useCountdownTick } from "./useCountdownTick";

interface ProgressRingProps {
  countdown: Countdown;
  size: number;
  tone?: keyof typeof RING_COLORS;
  /** Centered inside the ring. */
  children: ReactNode;
}

const RING_COLORS = {
  focus: { arc: "accent", track: "primaryContainer" },
  break: { arc: "break", track: "breakContainer" },
} as const;

const STROKE_RATIO = 0.06;
/** A shorter step is drawn as one frame, which spares the battery during a long countdown. */
const MIN_ANIMATED_STEP_DP = 2;

/** An arc that shrinks with the remaining time. It is driven by a shared value, not by renders. */
export function ProgressRing({
  countdown,
  size,
  tone = "focus",
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const arcColor = colors[RING_COLORS[tone].arc];
  const strokeWidth = Math.round(size * STROKE_RATIO);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const halfCircle = `A ${radius} ${radius} 0 0 1 ${center}`;
  const circleFromTop = `M ${center} ${center - radius} ${halfCircle} ${center + radius} ${halfCircle} ${center - radius}`;
  const remainingFraction = useSharedValue(1);

  useCountdownTick(countdown, remainingMs => {
    const fraction = remainingMs / countdown.durationMs;
    const stepDp = Math.abs(fraction - remainingFraction.get()) * 2 * Math.PI * radius;
    remainingFraction.set(
      stepDp < MIN_ANIMATED_STEP_DP
        ? fraction
        : withTiming(fraction, { duration: springConfig.duration }),
    );
  });

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Canvas style={{ width: size, height: size }}>
          <Circle cx={center} cy={center} r={center} color={colors[RING_COLORS[tone].track]} />
          <Circle cx={center} cy={center} r={center - strokeWidth} color={colors.surface} />
          <Circle cx={center} cy={center - radius} r={strokeWidth / 2} color={arcColor} />
          <Path
            path={circleFromTop}
            end={remainingFraction}
            color={arcColor}
            style="stroke"
            strokeCap="round"
            strokeWidth={strokeWidth}
          />
        </Canvas>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
});
