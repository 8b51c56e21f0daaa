import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { AppText } from "./AppText";
import { AppTextInput } from "./AppTextInput";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { useIntegerInput } from "./useIntegerInput";

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** The buttons move to the next multiple of `step`. Any integer in range can be typed. */
  step?: number;
  unit?: string;
  onChange(value: number): void;
}

const DIGIT_WIDTH = 10;
const MIN_INPUT_PADDING = 10;
/** With less room than this, the controls move under the label. */
const MIN_LABEL_WIDTH = 76;

/** A row for a `RowGroup`. `onChange` only ever receives an integer from `min` to `max`. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  unit = "",
  onChange,
}: StepperProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { inputProps, error, setValue } = useIntegerInput({ value, min, max, onChange });
  const previousValue = Math.max(min, (Math.ceil(value / step) - 1) * step);
  const nextValue = Math.min(max, (Math.floor(value / step) + 1) * step);
  const digitsWidth = Math.max(1, inputProps.value.length) * DIGIT_WIDTH * fontScale;
  const padding = Math.max(MIN_INPUT_PADDING, (sizes.touchTarget - digitsWidth) / 2);
  // The negative margin widens the touch target without moving the digits away from the unit.
  const inputSize = { width: digitsWidth + 2 * padding, marginHorizontal: -padding };

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <AppText
          variant="rowTitle"
          style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {label}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            label={`Decrease ${label.toLowerCase()}`}
            variant="secondary"
            isCompact
            isDisabled={value <= min}
            onPress={() => setValue(previousValue)}
          />
          <View style={styles.value}>
            <AppTextInput
              {...inputProps}
              aria-label={label}
              accessibilityHint={`${min} to ${max} ${unit}`}
              variant="rowTitle"
              maxLength={String(max).length + 1}
              style={[styles.input, inputSize]}
            />
            {!!unit && (
              <AppText aria-hidden variant="rowTitle" style={styles.unit}>
                {unit}
              </AppText>
            )}
          </View>
          <IconButton
            icon="add"
            label={`Increase ${label.toLowerCase()}`}
            variant="secondary"
            isCompact
            isDisabled={value >= max}
            onPress={() => setValue(nextValue)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: 7 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  controls: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
  value: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: 72,
  },
  input: { minHeight: sizes.touchTarget, textAlign: "center" },
  unit: { pointerEvents: "none" },
});
