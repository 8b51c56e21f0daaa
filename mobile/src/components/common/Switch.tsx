import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from "react-native-reanimated";

import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes, springConfig } from "../../theme";
import { CellPressable } from "./CellPressable";

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 20;

export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const progress = useDerivedValue(() => withSpring(isOn ? 1 : 0, springConfig));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.divider, colors.accent]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  function toggleSwitch(): void {
    haptics.playHaptic("selection");
    onChange(!isOn);
  }

  return (
    <CellPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
      style={styles.target}>
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.switchThumb, boxShadow: `0 1px 3px ${colors.shadow}` },
            thumbStyle,
          ]}
        />
      </Animated.View>
    </CellPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  track: { width: 50, padding: 3, borderRadius: radius.full },
  thumb: { width: 24, height: 24, borderRadius: radius.full },
});
