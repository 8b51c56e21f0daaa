import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, spacing, tones, type Tone } from "../../theme";
import { SpringPressable } from "./SpringPressable";

interface CardProps {
  tone?: Tone;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
  /** Makes screen readers announce the card as one element with this name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone = "surface",
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors[tones[tone].container] }, style];

  if (onPress) {
    return (
      <SpringPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </SpringPressable>
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel === undefined ? undefined : "group"}
      aria-label={accessibilityLabel}
      style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});
