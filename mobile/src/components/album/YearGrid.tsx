import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatEntryCount } from "../../domain/album";
import type { LocalDate } from "../../domain/dates";
import { formatDuration } from "../../domain/format";
import { useAlbumYear } from "../../hooks/useAlbum";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { useScaledWindowWidth } from "../common/useScaledWindowWidth";
import { hasActivity, MonthCard } from "./MonthCard";

interface YearGridProps {
  /** Any date in the year. */
  date: LocalDate;
  /** Later months cannot be opened. */
  lastMonth: LocalDate;
  onOpenMonth(month: LocalDate): void;
}

const MIN_WIDTH_FOR_THREE_COLUMNS = 300;

export function YearGrid({ date, lastMonth, onOpenMonth }: YearGridProps): ReactNode {
  const months = useAlbumYear(date);
  const columnCount = useScaledWindowWidth() < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3;
  const rows = Array.from({ length: months.length / columnCount }, (_, index) =>
    months.slice(index * columnCount, (index + 1) * columnCount),
  );
  const maxFocusMinutes = Math.max(1, ...months.map(({ focusMinutes }) => focusMinutes));
  const totalEntryCount = months.reduce((sum, { entryCount }) => sum + entryCount, 0);
  const totalMinutes = months.reduce((sum, { focusMinutes }) => sum + focusMinutes, 0);

  return (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.totals}>
        {totalEntryCount + totalMinutes === 0
          ? "Your year fills up here, month by month"
          : `${formatEntryCount(totalEntryCount)} · ${formatDuration(totalMinutes)} of focus`}
      </AppText>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(summary => (
            <View key={summary.month} style={styles.cell}>
              <MonthCard
                summary={summary}
                maxFocusMinutes={maxFocusMinutes}
                isCollapsed={!row.some(hasActivity)}
                isUpcoming={summary.month > lastMonth}
                onPress={() => onOpenMonth(summary.month)}
              />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // It tucks under the year's title, and must not take the touches of the arrows beside that.
  totals: { marginTop: -spacing.md, marginBottom: spacing.sm, pointerEvents: "none" },
  row: { flexDirection: "row" },
  cell: { flex: 1, padding: 3 },
});
