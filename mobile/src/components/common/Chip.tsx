import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes, spacing, tones, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { buttonVariants } from "./Button";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** 40 dp high in place of 32. */
  isLarge?: boolean;
  onPress?(): void;
  /** When set, the chip is one radio button of a choice, and is filled while selected. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  tone = "primary",
  isLarge = false,
  onPress,
  isSelected,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = isSelected ? buttonVariants.primary : tones[tone];
  const chip = (
    <View style={[styles.chip, isLarge && styles.large, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <AppText
        variant={isLarge ? "rowTitle" : "captionStrong"}
        color={content}
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={1.5}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );

  if (!onPress) return chip;
  return (
    <SpringPressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      pressedScale={0.94}
      onPress={() => onPress()}
      style={styles.target}>
      {chip}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: 32,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  large: { minHeight: 40, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
