import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, springConfig } from "../../theme";
import { Icon } from "./Icon";

const SIZE = 28;

/** The drawing of a checkbox, for a row that is itself the control. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isChecked ? 1 : 0, springConfig),
    transform: [
      { scale: withSpring(isChecked ? 1 : 0.4, { ...springConfig, dampingRatio: 0.55 }) },
    ],
  }));

  return (
    <View style={styles.circle}>
      <View style={[styles.layer, styles.outline, { borderColor: colors.textSecondary }]} />
      <Animated.View style={[styles.layer, { backgroundColor: colors.primary }, fillStyle]}>
        {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: SIZE, height: SIZE },
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  outline: { borderWidth: 2 },
});
