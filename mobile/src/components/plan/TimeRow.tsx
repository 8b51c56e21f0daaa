import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { getLocalTime, HOUR_MS, type LocalTime } from "../../domain/dates";
import { formatTime } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { useCurrentMinute } from "../../hooks/useCurrentMinute";
import type { IconName } from "../common/Icon";
import { TimePickerSheet } from "../common/TimePickerSheet";
import { ValueRow } from "./ValueRow";

interface TimeRowProps {
  label: string;
  icon?: IconName;
  time: LocalTime | null;
  onChange(time: LocalTime | null): void;
}

/** An optional time of day, for a `RowGroup`. Without one, the picker opens at the next hour. */
export function TimeRow({ label, icon, time, onChange }: TimeRowProps): ReactNode {
  const { timeZone, uses24HourClock } = useCalendar();
  const nextHour = getLocalTime(useCurrentMinute() + HOUR_MS, timeZone).slice(0, 2);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      <ValueRow
        label={label}
        icon={icon}
        value={time && formatTime(time, uses24HourClock)}
        placeholder="Any time"
        onPress={openPicker}
      />
      <TimePickerSheet
        isVisible={isPickerVisible}
        time={time ?? `${nextHour}:00`}
        onSelect={onChange}
        onClear={() => onChange(null)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
