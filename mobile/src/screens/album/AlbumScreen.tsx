import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyMonth } from "../../components/album/EmptyMonth";
import { EntryTile } from "../../components/album/EntryTile";
import { UploadNotice } from "../../components/album/UploadNotice";
import { YearGrid } from "../../components/album/YearGrid";
import { PeriodSwitcher } from "../../components/common/PeriodSwitcher";
import { Screen } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { SyncIndicator } from "../../components/common/SyncIndicator";
import { TabHeader } from "../../components/common/TabHeader";
import { LevelCard } from "../../components/level/LevelCard";
import { type AlbumUnit, getAdjacentMonth } from "../../domain/album";
import { getMonthStart, type LocalDate } from "../../domain/dates";
import { formatDate } from "../../domain/format";
import { useAlbumBounds, useAlbumEntries } from "../../hooks/useAlbum";
import { useCalendar } from "../../hooks/useCalendar";
import { useIdleSlice } from "../../hooks/useIdleSlice";
import type {
  AlbumFlowParamList,
  AlbumStackParamList,
  TabScreenProps,
} from "../../navigation/routes";
import { sizes, spacing } from "../../theme";

const UNITS = [
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
] as const;

const COLUMN_COUNT = 3;
const PAGE_SIZE = 20 * COLUMN_COUNT;
/** Half the gap between two tiles. */
const CELL_PADDING = 3;

export function AlbumScreen({
  navigation,
}: TabScreenProps<AlbumStackParamList, "Album">): ReactNode {
  const currentMonth = getMonthStart(useCalendar().today);
  const bounds = useAlbumBounds();
  const [unit, setUnit] = useState<AlbumUnit>("month");
  // Null follows the current month, also when it changes at midnight.
  const [chosenMonth, setChosenMonth] = useState<LocalDate | null>(null);
  const month = chosenMonth ?? currentMonth;
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  const entries = useIdleSlice(useAlbumEntries(month, entryLimit), COLUMN_COUNT);
  const isYear = unit === "year";

  const openViewer = useCallback(
    ({ id, takenAt }: AlbumFlowParamList["AlbumViewer"]) =>
      navigation.navigate("AlbumViewer", { id, takenAt }),
    [navigation],
  );

  function chooseMonth(nextMonth: LocalDate | null): void {
    setChosenMonth(nextMonth === currentMonth ? null : nextMonth);
    setEntryLimit(PAGE_SIZE);
  }

  function loadNextPage(): void {
    if (!isYear && entries.length === entryLimit) setEntryLimit(entryLimit + PAGE_SIZE);
  }

  function openMonth(openedMonth: LocalDate): void {
    chooseMonth(openedMonth);
    setUnit("month");
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <LevelCard />
      <UploadNotice onReview={openViewer} />
      <View style={styles.controls}>
        <SegmentedControl<AlbumUnit>
          label="Album view"
          options={UNITS}
          value={unit}
          onChange={setUnit}
        />
        <PeriodSwitcher
          title={formatDate(month, isYear ? "YYYY" : "MMMM YYYY")}
          unit={unit}
          hasPrevious={getAdjacentMonth(month, unit, -1, bounds) !== null}
          hasNext={getAdjacentMonth(month, unit, 1, bounds) !== null}
          onShift={offset => chooseMonth(getAdjacentMonth(month, unit, offset, bounds))}
        />
      </View>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.screenContent}
      header={
        <TabHeader title="Album">
          <SyncIndicator />
        </TabHeader>
      }>
      {/* One list serves both views, so that its header stays mounted when they switch. */}
      <FlashList
        data={isYear ? [] : entries}
        numColumns={COLUMN_COUNT}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <EntryTile entry={item} onOpen={openViewer} />
          </View>
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          isYear ? (
            <YearGrid date={month} lastMonth={bounds.lastMonth} onOpenMonth={openMonth} />
          ) : (
            <EmptyMonth month={month} />
          )
        }
        drawDistance={sizes.listDrawDistance}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen, so that the period switcher's touch targets are not clipped.
  screenContent: { paddingHorizontal: 0 },
  listContent: { paddingHorizontal: spacing.page - CELL_PADDING, paddingBottom: spacing.page },
  listHeader: { gap: spacing.md, paddingHorizontal: CELL_PADDING, paddingBottom: CELL_PADDING },
  controls: { gap: 6 },
  cell: { padding: CELL_PADDING },
});
