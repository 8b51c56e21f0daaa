import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type AlbumEntry, getEntryDate } from "../../domain/album";
import { formatDate, formatTimestamp } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";

interface ViewerCaptionProps {
  entry: AlbumEntry;
  hasPrevious: boolean;
  hasNext: boolean;
  onShift(offset: -1 | 1): void;
}

/** The task and the date, between the buttons that replace a swipe. */
export function ViewerCaption({
  entry,
  hasPrevious,
  hasNext,
  onShift,
}: ViewerCaptionProps): ReactNode {
  const calendar = useCalendar();
  const date = formatDate(getEntryDate(entry, calendar.timeZone), "D MMM YYYY");

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous"
        isDisabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="rowTitle" isCentered numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {entry.taskTitle ?? "Something you finished"}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
          {`${date} · ${formatTimestamp(Date.parse(entry.takenAt), calendar)}`}
        </AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next"
        isDisabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two lines of title, so that most swipes do not resize the photo.
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 64 },
  texts: { flex: 1 },
});
