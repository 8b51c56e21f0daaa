import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes, spacing, type ColorName } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { useIsCompactWidth } from "./useScaledWindowWidth";

export const buttonVariants = {
  primary: { container: "primary", content: "onPrimary" },
  secondary: { container: "surfaceMuted", content: "text" },
  surface: { container: "surface", content: "text" },
  tonal: { container: "primaryContainer", content: "primary" },
  text: { container: "transparent", content: "primary" },
  plain: { container: "transparent", content: "textSecondary" },
  insight: { container: "insight", content: "onInsight" },
  break: { container: "break", content: "onBreak" },
  danger: { container: "error", content: "onError" },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof buttonVariants;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 48 dp high in place of 56. The default for the "text" and "plain" variants. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = variant === "text" || variant === "plain",
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = buttonVariants[variant];
  const isCompactWidth = useIsCompactWidth();

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[container] },
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && !isCompactWidth && icon && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={content} />
      )}
      <AppText
        variant={isCompact ? "rowTitle" : "button"}
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
