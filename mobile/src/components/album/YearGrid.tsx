import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import type { AlbumMonth } from "../../domain/album";
import type { LocalDate } from "../../domain/dates";
import { formatDate, formatDuration } from "../../domain/format";
import { useAlbumYear } from "../../hooks/useAlbum";
import { radius, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { SpringPressable } from "../common/SpringPressable";
import { Thumbnail } from "./Thumbnail";
import { TileBadge } from "./TileBadge";

interface YearGridProps {
  /** Any date in the year. */
  date: LocalDate;
  /** Later months cannot be opened. */
  lastMonth: LocalDate;
  onOpenMonth(month: LocalDate): void;
}

interface MonthCardProps {
  summary: AlbumMonth;
  /** The highest focus time of the year, which fills the bar. */
  maxFocusMinutes: number;
  isUpcoming: boolean;
  onPress(): void;
}

const MIN_WIDTH_FOR_THREE_COLUMNS = 300;
const CELL_PADDING = 4;

function formatEntryCount(entryCount: number): string {
  return entryCount === 1 ? "1 memory" : `${entryCount} memories`;
}

function MonthCard({ summary, maxFocusMinutes, isUpcoming, onPress }: MonthCardProps): ReactNode {
  const { colors } = useTheme();
  const { month, cover, entryCount, focusMinutes } = summary;
  const focusTime = formatDuration(focusMinutes);
  const hasFocused = focusMinutes > 0;

  return (
    <SpringPressable
      aria-label={`${formatDate(month, "MMMM")}, ${formatEntryCount(entryCount)}, ${focusTime} of focus`}
      disabled={isUpcoming}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }]}>
      <View
        style={[
          styles.cover,
          { backgroundColor: hasFocused ? colors.primaryContainer : colors.surfaceMuted },
        ]}>
        {cover ? (
          <>
            <Thumbnail entry={cover} />
            <View style={styles.count}>
              <TileBadge label={String(entryCount)} icon="images" />
            </View>
          </>
        ) : (
          <Icon
            name={hasFocused ? "leaf" : "leaf-outline"}
            size={24}
            color={hasFocused ? "accent" : "textSecondary"}
          />
        )}
      </View>
      <View aria-hidden style={styles.details}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.5}>
          {formatDate(month, "MMM")}
        </AppText>
        <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {hasFocused ? focusTime : "–"}
        </AppText>
        <ProgressBar
          label="Focus time"
          progress={focusMinutes / maxFocusMinutes}
          style={styles.bar}
        />
      </View>
    </SpringPressable>
  );
}

export function YearGrid({ date, lastMonth, onOpenMonth }: YearGridProps): ReactNode {
  const months = useAlbumYear(date);
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? "50%" : "33.33%";
  const maxFocusMinutes = Math.max(1, ...months.map(({ focusMinutes }) => focusMinutes));
  const totalEntryCount = months.reduce((sum, { entryCount }) => sum + entryCount, 0);
  const totalMinutes = months.reduce((sum, { focusMinutes }) => sum + focusMinutes, 0);

  return (
    <>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.totals}>
        {totalEntryCount + totalMinutes === 0
          ? "Your year fills up here, month by month"
          : `${formatEntryCount(totalEntryCount)} · ${formatDuration(totalMinutes)} of focus`}
      </AppText>
      <View style={styles.grid}>
        {months.map(summary => (
          <View key={summary.month} style={[styles.cell, { width: cellWidth }]}>
            <MonthCard
              summary={summary}
              maxFocusMinutes={maxFocusMinutes}
              isUpcoming={summary.month > lastMonth}
              onPress={() => onOpenMonth(summary.month)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { marginTop: -spacing.md, marginBottom: spacing.md },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -1 },
  cell: { padding: CELL_PADDING },
  card: { flexGrow: 1, padding: spacing.xs, borderRadius: radius.field + spacing.xs },
  cover: {
    alignItems: "center",
    justifyContent: "center",
    aspectRatio: 1.2,
    borderRadius: radius.field,
    overflow: "hidden",
  },
  count: { position: "absolute", left: 6, bottom: 6 },
  details: { padding: 6 },
  bar: { height: 5, marginTop: spacing.xs, marginBottom: 2 },
});
