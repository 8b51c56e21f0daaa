import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { maxFontScales, typography, type ColorName, type TextVariant } from "../../theme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[styles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: "center" } });
