import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { typography, type ColorName, type TextVariant } from "../../theme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Large type is already legible, so it scales less and its words still fit a narrow phone. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1,
  display: 1.2,
  title: 1.3,
  figure: 1.5,
  heading: 1.6,
  button: 1.7,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
