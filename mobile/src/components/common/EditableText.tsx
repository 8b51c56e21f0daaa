import type { ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextStyle,
} from "react-native";

import { sizes, spacing, typography } from "../../theme";
import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";

interface EditableTextProps extends AppTextInputProps {
  /** Only padding. */
  style?: StyleProp<TextStyle>;
}

/** In a wrapping row, the controls move to the next line before the text gets narrower. */
const MIN_WIDTH = 100;

/** An input for one paragraph, which wraps onto as many lines as it needs. Return submits it. */
export function EditableText({
  variant = "rowTitle",
  value,
  onChangeText,
  style = styles.rowPadding,
  ...inputProps
}: EditableTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.container, { flexBasis: MIN_WIDTH * fontScale }]}>
      {/* This copy gives the row its height in the same frame as each keystroke. */}
      <AppText aria-hidden variant={variant} style={[style, styles.sizer]}>
        {value || inputProps.placeholder || " "}
      </AppText>
      <AppTextInput
        returnKeyType="done"
        {...inputProps}
        value={value}
        onChangeText={text => onChangeText?.(text.replace(/\s*\n\s*/g, " "))}
        variant={variant}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        // react-native-web knows only this earlier name of `submitBehavior`.
        blurOnSubmit
        style={[style, styles.input, { lineHeight: typography[variant].lineHeight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
  rowPadding: { paddingVertical: spacing.lg },
  sizer: { opacity: 0 },
  input: { position: "absolute", inset: 0, overflow: "hidden", textAlignVertical: "top" },
});
