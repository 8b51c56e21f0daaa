import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import type { LocalTime } from "../../domain/dates";
import { formatTime } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";
import { Sheet } from "./Sheet";
import { TimePicker } from "./TimePicker";

interface TimePickerSheetProps {
  isVisible: boolean;
  title?: string;
  time: LocalTime;
  onSelect(time: LocalTime): void;
  /** Adds a "No time" button. */
  onClear?(): void;
  /** Also called after `onSelect` and `onClear`. */
  onClose(): void;
}

const SHORTCUT_TIMES = ["09:00", "13:00", "18:00"];

/** To open it over another sheet, render it among that sheet's children. */
export function TimePickerSheet({
  isVisible,
  title = "Pick a time",
  time,
  onSelect,
  onClear,
  onClose,
}: TimePickerSheetProps): ReactNode {
  const { uses24HourClock } = useCalendar();
  const [draftTime, setDraftTime] = useState<LocalTime | null>(null);
  const shownTime = draftTime ?? time;

  function pickShortcut(shortcutTime: LocalTime): void {
    // A focused input would keep showing its typed digits.
    Keyboard.dismiss();
    setDraftTime(shortcutTime);
  }

  function confirmTime(): void {
    onSelect(shownTime);
    onClose();
  }

  function clearTime(): void {
    onClear?.();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onDismissed={() => setDraftTime(null)}
      footer={
        <ButtonRow>
          {onClear && <Button label="No time" variant="secondary" onPress={clearTime} />}
          <Button label="Set time" onPress={confirmTime} />
        </ButtonRow>
      }>
      <TimePicker time={shownTime} onChange={setDraftTime} />
      <ChipRow label="Shortcuts">
        {SHORTCUT_TIMES.map(shortcutTime => (
          <Chip
            key={shortcutTime}
            label={formatTime(shortcutTime, uses24HourClock)}
            tone="muted"
            isSelected={shortcutTime === shownTime}
            onPress={() => pickShortcut(shortcutTime)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
