import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import {
  addMonths,
  getWeekday,
  listDates,
  WEEKDAYS_FROM_MONDAY,
  type LocalDate,
} from "../../domain/dates";
import { formatDate } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { radius, sizes, spacing, type ColorName } from "../../theme";
import { AppText } from "./AppText";
import { buttonVariants } from "./Button";
import { CellPressable } from "./CellPressable";
import { PeriodSwitcher } from "./PeriodSwitcher";
import { getWeekdayName } from "./weekdayNames";

export interface DayMarks {
  /** Up to three dots under the day's number. */
  dotColors: ColorName[];
  /** Ends the day's accessible name, such as "2 tasks". */
  description: string;
}

interface MonthCalendarProps {
  /** The first day of the visible month. */
  month: LocalDate;
  onMonthChange(month: LocalDate): void;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
  /** Earlier days are disabled. */
  minDate?: LocalDate;
  marksByDate?: Record<LocalDate, DayMarks>;
}

interface DayCellProps {
  date: LocalDate;
  marks: DayMarks | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(date: LocalDate): void;
}

const UNMARKED_DAY = { container: "transparent", content: "text" } as const;

const DayCell = memo(function DayCell({
  date,
  marks,
  isSelected,
  isDisabled,
  onSelect,
}: DayCellProps): ReactNode {
  const { colors } = useTheme();
  const isToday = useCalendar().today === date;
  const unselectedColors = isToday ? buttonVariants.tonal : UNMARKED_DAY;
  const { container, content } = isSelected ? buttonVariants.primary : unselectedColors;
  const nameParts = [formatDate(date, "dddd D MMMM"), isToday && "today", marks?.description];

  return (
    <CellPressable
      role="radio"
      aria-label={nameParts.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.column, styles.day]}>
      <View style={[styles.circle, { backgroundColor: colors[container] }]}>
        <AppText variant="rowTitle" color={content} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(-2))}
        </AppText>
      </View>
      <View style={styles.dots}>
        {marks?.dotColors.slice(0, 3).map((color, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors[color] }]} />
        ))}
      </View>
    </CellPressable>
  );
});

export function MonthCalendar({
  month,
  onMonthChange,
  selectedDate,
  onSelect,
  minDate,
  marksByDate,
}: MonthCalendarProps): ReactNode {
  const leadingCellCount = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(month));

  return (
    <View>
      <PeriodSwitcher
        title={formatDate(month, "MMMM YYYY")}
        unit="month"
        hasPrevious={minDate === undefined || minDate < month}
        onShift={offset => onMonthChange(addMonths(month, offset))}
      />
      <View aria-hidden style={styles.grid}>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={[styles.column, styles.weekday]}>
            {getWeekdayName(weekday).charAt(0)}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Days" style={styles.grid}>
        {Array.from({ length: leadingCellCount }, (_, index) => (
          <View key={index} style={styles.column} />
        ))}
        {listDates(month, addMonths(month, 1)).map((date, index) => (
          <DayCell
            // Another month reuses the mounted cells.
            key={index}
            date={date}
            marks={marksByDate?.[date]}
            isSelected={date === selectedDate}
            isDisabled={minDate !== undefined && date < minDate}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // Just under a seventh, so that rounding never wraps the last column.
  column: { width: "14.28%" },
  weekday: { paddingBottom: spacing.sm },
  day: { alignItems: "center", gap: 2, height: sizes.touchTarget },
  circle: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  dots: { flexDirection: "row", gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radius.full },
});
