import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes, spacing, typography } from "../../theme";
import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { EditableText } from "./EditableText";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";

export interface TextFieldProps extends Omit<AppTextInputProps, "style" | "secureTextEntry"> {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** Masks the text, and adds a button that reveals it. */
  isPassword?: boolean;
}

/** With `multiline`, a long text wraps and the field grows. It never holds a line break. */
export function TextField({
  label,
  error,
  hint,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const activeColor = error ? "error" : isFocused ? "primary" : undefined;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: colors[activeColor ?? "divider"],
  };
  // The input fills the frame, under the label, so that a tap anywhere in the frame focuses it.
  const paddingTop = spacing.sm + typography.footnote.lineHeight * fontScale;

  const Input = inputProps.multiline ? EditableText : AppTextInput;

  return (
    <View style={styles.field}>
      <View style={[styles.frame, frameColors]}>
        <AppText
          aria-hidden
          variant="footnote"
          color={activeColor ?? "textSecondary"}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        <Input
          variant="body"
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: "none", autoCorrect: false })}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.padding, { paddingTop }, !inputProps.multiline && styles.singleLineInput]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={isRevealed ? "Hide password" : "Show password"}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.field,
  },
  label: {
    position: "absolute",
    top: 7,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: "none",
  },
  padding: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingBottom: 7 },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: sizes.button - 3 },
  hint: { paddingHorizontal: spacing.xs },
});
