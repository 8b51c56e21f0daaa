import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { WEEKDAYS_FROM_MONDAY } from "../../domain/dates";
import { radius, sizes } from "../../theme";
import { AppText } from "./AppText";
import { SpringPressable } from "./SpringPressable";
import { getWeekdayName } from "./weekdayNames";

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  /** Receives the weekdays in ascending order. */
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function toggleWeekday(weekday: number): void {
    const nextWeekdays = weekdays.includes(weekday)
      ? weekdays.filter(other => other !== weekday)
      : [...weekdays, weekday];
    haptics.playHaptic("selection");
    onChange(nextWeekdays.sort((a, b) => a - b));
  }

  return (
    <View role="group" aria-label="Days of the week" style={styles.row}>
      {WEEKDAYS_FROM_MONDAY.map(weekday => {
        const isChecked = weekdays.includes(weekday);
        const backgroundColor = isChecked ? colors.primary : colors.surfaceMuted;
        return (
          <SpringPressable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isChecked}
            pressedScale={0.9}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}>
            <View style={[styles.circle, { backgroundColor }]}>
              <AppText
                variant="rowTitle"
                color={isChecked ? "onPrimary" : "textSecondary"}
                maxFontSizeMultiplier={1.3}>
                {getWeekdayName(weekday).charAt(0)}
              </AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -3 },
  target: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: sizes.touchTarget },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: "88%",
    maxWidth: 44,
    aspectRatio: 1,
    borderRadius: radius.full,
  },
});
