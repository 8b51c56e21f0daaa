import { useContext, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { SnackbarHeightContext } from "../../contexts/SnackbarContext";
import { useTheme } from "../../contexts/ThemeContext";
import { sizes, spacing, springConfig } from "../../theme";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface FabProps {
  /** The accessible name. */
  label: string;
  onPress(): void;
}

/** The bottom padding that lets the end of a list scroll clear of the button. */
export const FAB_CLEARANCE = sizes.fab + 2 * spacing.page;

/** The "+" button of a tab. Pass it to the `fab` prop of `Screen`. */
export function Fab({ label, onPress }: FabProps): ReactNode {
  const { colors } = useTheme();
  const snackbarHeight = useContext(SnackbarHeightContext);
  const offset = snackbarHeight > 0 ? -(snackbarHeight + spacing.lg) : 0;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(offset, springConfig) }],
  }));

  return (
    <Animated.View style={[styles.anchor, offsetStyle]}>
      <SpringPressable
        aria-label={label}
        pressedScale={0.92}
        onPress={() => onPress()}
        style={[
          styles.button,
          { backgroundColor: colors.primary, boxShadow: `0 6px 16px ${colors.shadow}` },
        ]}>
        <Icon name="add" size={30} color="onPrimary" />
      </SpringPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", right: spacing.page, bottom: spacing.page },
  button: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 20,
  },
});
