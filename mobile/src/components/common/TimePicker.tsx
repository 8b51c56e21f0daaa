import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import type { LocalTime } from "../../domain/dates";
import { useCalendar } from "../../hooks/useCalendar";
import { radius, spacing } from "../../theme";
import { AppText } from "./AppText";
import { AppTextInput } from "./AppTextInput";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { SegmentedControl } from "./SegmentedControl";
import { useIntegerInput, type IntegerInput } from "./useIntegerInput";

interface TimePickerProps {
  time: LocalTime;
  onChange(time: LocalTime): void;
}

interface TimeColumnProps {
  label: string;
  input: IntegerInput;
  previousValue: number;
  nextValue: number;
}

const MINUTE_STEP = 5;
const DAY_PERIODS = [
  { value: "am", label: "AM" },
  { value: "pm", label: "PM" },
] as const;

function TimeColumn({ label, input, previousValue, nextValue }: TimeColumnProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.column}>
      <IconButton
        icon="chevron-up"
        label={`Increase ${label.toLowerCase()}`}
        variant="plain"
        onPress={() => input.setValue(nextValue)}
      />
      <AppTextInput
        {...input.inputProps}
        aria-label={label}
        variant="display"
        maxLength={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.input, { backgroundColor: colors.surfaceMuted }]}
      />
      <IconButton
        icon="chevron-down"
        label={`Decrease ${label.toLowerCase()}`}
        variant="plain"
        onPress={() => input.setValue(previousValue)}
      />
    </View>
  );
}

/** Typed or stepped, in the phone's 12- or 24-hour format. `time` is always 24-hour. */
export function TimePicker({ time, onChange }: TimePickerProps): ReactNode {
  const { uses24HourClock } = useCalendar();
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  const hourCount = uses24HourClock ? 24 : 12;
  const periodStartHour = hour - (hour % hourCount);

  function changeTime(nextHour: number, nextMinute: number): void {
    onChange([nextHour, nextMinute].map(part => String(part).padStart(2, "0")).join(":"));
  }

  const hourInput = useIntegerInput({
    ...(uses24HourClock
      ? { value: hour, min: 0, max: 23, minDigitCount: 2 }
      : { value: hour % 12 || 12, min: 1, max: 12 }),
    onChange: value => changeTime(periodStartHour + (value % hourCount), minute),
  });
  const minuteInput = useIntegerInput({
    value: minute,
    min: 0,
    max: 59,
    minDigitCount: 2,
    onChange: value => changeTime(hour, value),
  });

  return (
    <View style={styles.picker}>
      <View style={styles.columns}>
        <TimeColumn
          label="Hour"
          input={hourInput}
          previousValue={hour + hourCount - 1}
          nextValue={hour + 1}
        />
        <AppText aria-hidden variant="display">
          :
        </AppText>
        <TimeColumn
          label="Minute"
          input={minuteInput}
          previousValue={((Math.ceil(minute / MINUTE_STEP) - 1) * MINUTE_STEP + 60) % 60}
          nextValue={((Math.floor(minute / MINUTE_STEP) + 1) * MINUTE_STEP) % 60}
        />
      </View>
      <FieldError message={hourInput.error ?? minuteInput.error} />
      {!uses24HourClock && (
        <SegmentedControl
          label="AM or PM"
          options={DAY_PERIODS}
          value={hour < 12 ? "am" : "pm"}
          onChange={() => changeTime((hour + 12) % 24, minute)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center", gap: spacing.sm, width: 230 },
  columns: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  column: { alignItems: "center" },
  input: { width: 100, height: 72, borderRadius: radius.field, textAlign: "center" },
});
