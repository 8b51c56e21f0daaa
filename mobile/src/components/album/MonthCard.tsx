import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { type AlbumMonth, formatEntryCount } from "../../domain/album";
import { formatDate, formatDuration } from "../../domain/format";
import { radius, sizes, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { CellPressable } from "../common/CellPressable";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { Thumbnail } from "./Thumbnail";
import { TileBadge } from "./TileBadge";

interface MonthCardProps {
  summary: AlbumMonth;
  /** The highest focus time of the year, which fills the bar. */
  maxFocusMinutes: number;
  /** Shows only the name, so that a row without activity takes little height. */
  isCollapsed: boolean;
  isUpcoming: boolean;
  onPress(): void;
}

export function hasActivity({ entryCount, focusMinutes }: AlbumMonth): boolean {
  return entryCount > 0 || focusMinutes > 0;
}

export function MonthCard({
  summary,
  maxFocusMinutes,
  isCollapsed,
  isUpcoming,
  onPress,
}: MonthCardProps): ReactNode {
  const { colors } = useTheme();
  const { month, cover, entryCount, focusMinutes } = summary;
  const isActive = hasActivity(summary);
  const shortName = formatDate(month, "MMM");
  const focusTime = formatDuration(focusMinutes);
  const buttonProps = {
    "aria-label": `${formatDate(month, "MMMM")}, ${formatEntryCount(entryCount)}, ${focusTime} of focus`,
    disabled: isUpcoming,
    onPress,
  };

  if (isCollapsed) {
    return (
      <CellPressable
        {...buttonProps}
        style={[styles.card, styles.collapsedCard, { backgroundColor: colors.surfaceMuted }]}>
        <AppText variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {shortName}
        </AppText>
      </CellPressable>
    );
  }
  return (
    <CellPressable {...buttonProps} style={[styles.card, { backgroundColor: colors.surface }]}>
      <View
        style={[
          styles.cover,
          { backgroundColor: isActive ? colors.primaryContainer : colors.surfaceMuted },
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
            name={isActive ? "leaf" : "leaf-outline"}
            size={26}
            color={isActive ? "accent" : "textSecondary"}
          />
        )}
      </View>
      <View aria-hidden style={styles.details}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.5}>
          {shortName}
        </AppText>
        <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {isActive ? focusTime : "–"}
        </AppText>
        <ProgressBar
          label="Focus time"
          progress={focusMinutes / maxFocusMinutes}
          style={styles.bar}
        />
      </View>
    </CellPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.xs, borderRadius: radius.field + spacing.xs },
  collapsedCard: { alignItems: "center", justifyContent: "center", minHeight: sizes.touchTarget },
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
