import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { AppTextInput, type AppTextInputProps } from "../common/AppTextInput";

interface EditableTextProps extends AppTextInputProps {
  value: string;
}

/** A row title that is typed in place, and wraps onto as many lines as it needs. */
export function EditableText({ value, ...inputProps }: EditableTextProps): ReactNode {
  return (
    <View style={styles.container}>
      {/* This copy gives the row its height in the same frame as each keystroke. */}
      <AppText aria-hidden variant="rowTitle" style={[styles.text, styles.sizer]}>
        {value || inputProps.placeholder}
      </AppText>
      <AppTextInput
        {...inputProps}
        value={value}
        variant="rowTitle"
        multiline
        scrollEnabled={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: sizes.touchTarget },
  text: { paddingVertical: spacing.lg, lineHeight: 22 },
  sizer: { opacity: 0 },
  input: { position: "absolute", inset: 0, overflow: "hidden", textAlignVertical: "top" },
});
