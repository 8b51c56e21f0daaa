import { RoundedRect } from "@shopify/react-native-skia";
import { useEffect, type ReactNode } from "react";
import { useDerivedValue, useSharedValue, withSpring } from "react-native-reanimated";

import { springConfig } from "../../theme";

interface AnimatedBarProps {
  x: number;
  baselineY: number;
  width: number;
  height: number;
  color: string;
}

const MAX_CORNER_RADIUS = 10;

/** A Skia bar that grows from the baseline to `height`. */
export function AnimatedBar({ x, baselineY, width, height, color }: AnimatedBarProps): ReactNode {
  const animatedHeight = useSharedValue(0);
  const y = useDerivedValue(() => baselineY - animatedHeight.get());

  useEffect(() => {
    animatedHeight.set(withSpring(height, { ...springConfig, dampingRatio: 1 }));
  }, [animatedHeight, height]);

  return (
    <RoundedRect
      x={x}
      y={y}
      width={width}
      height={animatedHeight}
      r={Math.min(MAX_CORNER_RADIUS, width / 2, height / 2)}
      color={color}
    />
  );
}
