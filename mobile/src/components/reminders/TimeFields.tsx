import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatRelativeDate, formatTime } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DatePickerSheet } from "../common/DatePickerSheet";
import { FieldError } from "../common/FieldError";
import { Icon } from "../common/Icon";
import { SegmentedControl } from "../common/SegmentedControl";
import { SpringPressable } from "../common/SpringPressable";
import { TimePickerSheet } from "../common/TimePickerSheet";
import { WeekdayPicker } from "../common/WeekdayPicker";
import type { ReminderForm } from "./useReminderForm";

const RECURRENCES = [
  { value: "weekdays", label: "Repeating" },
  { value: "date", label: "Once" },
] as const;

export function TimeFields({ form }: { form: ReminderForm }): ReactNode {
  const { draft, changeDraft } = form;
  const { errors } = form.formState;
  const { today, uses24HourClock } = useCalendar();
  const [openPicker, setOpenPicker] = useState<"time" | "date" | null>(null);
  const timeText = formatTime(draft.time, uses24HourClock);
  const dateText = formatRelativeDate(draft.date, today);

  return (
    <Card style={styles.card}>
      <SpringPressable
        aria-label={`Time, ${timeText}`}
        onPress={() => setOpenPicker("time")}
        style={styles.timeButton}>
        <AppText variant={uses24HourClock ? "clock" : "display"}>{timeText}</AppText>
        <View style={styles.timeHint}>
          <Icon name="pencil" size={14} color="primary" />
          <AppText variant="captionStrong" color="primary">
            Change time
          </AppText>
        </View>
      </SpringPressable>
      <FieldError message={errors.weekdays?.message ?? errors.date?.message} />
      <SegmentedControl
        label="How often"
        options={RECURRENCES}
        value={draft.recurrence}
        onChange={recurrence => changeDraft({ recurrence })}
      />
      {draft.recurrence === "weekdays" ? (
        <WeekdayPicker weekdays={draft.weekdays} onChange={weekdays => changeDraft({ weekdays })} />
      ) : (
        <Button
          label={dateText}
          accessibilityLabel={`Day, ${dateText}`}
          icon="calendar-outline"
          variant="tonal"
          isCompact
          onPress={() => setOpenPicker("date")}
        />
      )}
      <TimePickerSheet
        isVisible={openPicker === "time"}
        time={draft.time}
        onSelect={time => changeDraft({ time })}
        onClose={() => setOpenPicker(null)}
      />
      <DatePickerSheet
        isVisible={openPicker === "date"}
        date={draft.date}
        minDate={today}
        onSelect={date => changeDraft({ date })}
        onClose={() => setOpenPicker(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  timeButton: { alignItems: "center", paddingBottom: spacing.xs },
  timeHint: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
