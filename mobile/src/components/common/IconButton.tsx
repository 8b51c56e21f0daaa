import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes } from "../../theme";
import { buttonVariants, type ButtonVariant } from "./Button";
import { CellPressable } from "./CellPressable";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** For rows: draws a 40 dp circle. The touch target stays 48 dp. */
  isCompact?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  isCompact = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = buttonVariants[variant];
  const pressableProps = { "aria-label": label, disabled: isDisabled, onPress: () => onPress() };
  const circle = (
    <View style={[styles.circle, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={isCompact ? 18 : 20} color={content} />
    </View>
  );

  return isCompact ? (
    <CellPressable {...pressableProps} style={[styles.target, styles.compactTarget]}>
      {circle}
    </CellPressable>
  ) : (
    <SpringPressable {...pressableProps} pressedScale={0.9} style={styles.target}>
      {circle}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  compactTarget: { padding: 4 },
  circle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
