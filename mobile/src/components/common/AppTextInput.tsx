import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { maxFontScales, typography, type TextVariant } from "../../theme";

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame, for inline editing. Forms use `TextField`. */
export function AppTextInput({
  variant = "body",
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // A line height would misalign the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];

  return (
    <TextInput
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? "dark" : "light"}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, outlineStyle: "solid", outlineWidth: 0 },
});
