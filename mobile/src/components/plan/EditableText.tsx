import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing, typography } from "../../theme";
import { AppText } from "../common/AppText";
import { AppTextInput, type AppTextInputProps } from "../common/AppTextInput";

interface EditableTextProps extends AppTextInputProps {
  value: string;
  onChangeText(text: string): void;
}

/** In a wrapping row, the controls move to the next line before the text gets narrower. */
const MIN_WIDTH = 100;

/** A row title that is typed in place, and wraps onto as many lines as it needs. */
export function EditableText({ value, onChangeText, ...inputProps }: EditableTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.container, { flexBasis: MIN_WIDTH * fontScale }]}>
      {/* This copy gives the row its height in the same frame as each keystroke. */}
      <AppText aria-hidden variant="rowTitle" style={[styles.text, styles.sizer]}>
        {value || inputProps.placeholder}
      </AppText>
      <AppTextInput
        {...inputProps}
        value={value}
        onChangeText={text => onChangeText(text.replace(/\n/g, " "))}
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
  container: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
  text: { paddingVertical: spacing.lg, lineHeight: typography.rowTitle.lineHeight },
  sizer: { opacity: 0 },
  input: { position: "absolute", inset: 0, overflow: "hidden", textAlignVertical: "top" },
});
