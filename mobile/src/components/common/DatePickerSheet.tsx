import { useState, type ReactNode } from "react";

import { addDays, getMonthStart, getWeekStart, type LocalDate } from "../../domain/dates";
import { useCalendar } from "../../hooks/useCalendar";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";
import { MonthCalendar } from "./MonthCalendar";
import { Sheet } from "./Sheet";

interface DatePickerProps {
  date: LocalDate;
  /** Today at the latest. */
  minDate?: LocalDate;
  onSelect(date: LocalDate): void;
}

interface DatePickerSheetProps extends DatePickerProps {
  isVisible: boolean;
  title?: string;
  /** Also called after `onSelect`. */
  onClose(): void;
}

function DatePicker({ date, minDate, onSelect }: DatePickerProps): ReactNode {
  const { today } = useCalendar();
  const [month, setMonth] = useState(getMonthStart(date));
  const tomorrow = addDays(today, 1);
  const shortcuts = [
    { label: "Today", date: today },
    { label: "Tomorrow", date: tomorrow },
    { label: "Next Monday", date: addDays(getWeekStart(tomorrow), 7) },
  ];

  return (
    <>
      <ChipRow label="Shortcuts">
        {shortcuts.map(shortcut => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            tone="muted"
            isSelected={shortcut.date === date}
            onPress={() => onSelect(shortcut.date)}
          />
        ))}
      </ChipRow>
      <MonthCalendar
        month={month}
        selectedDate={date}
        minDate={minDate}
        onMonthChange={setMonth}
        onSelect={onSelect}
      />
    </>
  );
}

/** To open it over another sheet, render it among that sheet's children. */
export function DatePickerSheet({
  isVisible,
  title = "Pick a day",
  onSelect,
  onClose,
  ...pickerProps
}: DatePickerSheetProps): ReactNode {
  function selectDate(date: LocalDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <DatePicker {...pickerProps} onSelect={selectDate} />
    </Sheet>
  );
}
