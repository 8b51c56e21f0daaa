import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Slot } from "../../api/generated";
import { useTheme } from "../../contexts/ThemeContext";
import { WEEKDAYS_FROM_MONDAY } from "../../domain/dates";
import { formatDuration, formatTime } from "../../domain/format";
import {
  addUpSessionTotals,
  findSlot,
  HISTORY_DAY_COUNT,
  type SlotTotals,
  toLocalTime,
} from "../../domain/insights";
import { useCalendar } from "../../hooks/useCalendar";
import { radius } from "../../theme";
import { AppText } from "../common/AppText";
import { getWeekdayName } from "../common/weekdayNames";

interface HeatMapProps {
  slots: SlotTotals[];
  /** Drawn in amber, with a dot for those who cannot tell the colors apart. */
  lowSlots: Slot[];
}

/** These hours always show. Sessions outside them add columns. */
const DEFAULT_HOUR_RANGE = { min: 8, max: 20 };
const HOURS_PER_LABEL = 3;
const SHADE_COUNT = 4;

function listHours(slots: Slot[]): number[] {
  const hours = slots.map(slot => slot.hour);
  const firstHour = Math.min(DEFAULT_HOUR_RANGE.min, ...hours);
  const lastHour = Math.max(DEFAULT_HOUR_RANGE.max, ...hours);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
}

function formatHourLabel(hour: number, uses24HourClock: boolean): string {
  return uses24HourClock ? String(hour) : `${hour % 12 || 12}${hour < 12 ? "a" : "p"}`;
}

function summarizeSlots(slots: SlotTotals[], uses24HourClock: boolean): string {
  const days = WEEKDAYS_FROM_MONDAY.map(weekday => {
    const daySlots = slots.filter(slot => slot.weekday === weekday);
    const [peak] = daySlots.sort((first, second) => second.minutes - first.minutes);
    if (!peak) return `${getWeekdayName(weekday)}: none.`;
    const duration = formatDuration(addUpSessionTotals(daySlots).minutes);
    const peakTime = formatTime(toLocalTime(peak.hour), uses24HourClock);
    return `${getWeekdayName(weekday)}: ${duration}, most at ${peakTime}.`;
  });
  return [`Focus time in the last ${HISTORY_DAY_COUNT} days.`, ...days].join(" ");
}

/** Focus minutes by weekday and hour. A screen reader gets one summary in place of the cells. */
export function HeatMap({ slots, lowSlots }: HeatMapProps): ReactNode {
  const { colors } = useTheme();
  const { uses24HourClock } = useCalendar();
  const hours = listHours([...slots, ...lowSlots]);
  const maxMinutes = Math.max(...slots.map(slot => slot.minutes));
  const rowStyle = [styles.row, hours.length > 16 && styles.denseRow];

  function renderCell(slot: Slot): ReactNode {
    if (findSlot(lowSlots, slot)) {
      return (
        <View key={slot.hour} style={[styles.cell, { backgroundColor: colors.break }]}>
          <View style={[styles.dot, { backgroundColor: colors.onBreak }]} />
        </View>
      );
    }
    const minutes = findSlot(slots, slot)?.minutes ?? 0;
    const opacity = Math.ceil((SHADE_COUNT * minutes) / maxMinutes) / SHADE_COUNT;
    const fill =
      minutes > 0
        ? { backgroundColor: colors.accent, opacity }
        : { backgroundColor: colors.surfaceMuted };
    return <View key={slot.hour} style={[styles.cell, fill]} />;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summarizeSlots(slots, uses24HourClock)}
      style={styles.map}>
      {WEEKDAYS_FROM_MONDAY.map(weekday => (
        <View key={weekday} style={rowStyle}>
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}>
            {getWeekdayName(weekday).charAt(0)}
          </AppText>
          {hours.map(hour => renderCell({ weekday, hour }))}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.weekday} />
        {hours.map((hour, index) => (
          <View key={hour} style={styles.axisCell}>
            {index % HOURS_PER_LABEL === 0 && (
              <AppText
                variant="label"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={1.2}
                style={styles.hour}>
                {formatHourLabel(hour, uses24HourClock)}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: 3 },
  row: { flexDirection: "row", alignItems: "center", gap: 3 },
  denseRow: { gap: 2 },
  weekday: { width: 18 },
  cell: { flex: 1, height: 16, alignItems: "center", justifyContent: "center", borderRadius: 5 },
  dot: { width: 4, height: 4, borderRadius: radius.full },
  axisCell: { flex: 1, height: 20, alignItems: "center" },
  hour: { position: "absolute", top: 2, width: 36 },
});
