import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../domain/format";
import type { StatsSegment } from "../../domain/stats";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Chip } from "../common/Chip";

interface FocusTimeTotalProps {
  segment: StatsSegment;
  minutes: number;
  previousMinutes: number;
}

/** Shows a gain over the previous period, and never a drop: a quiet week is no failure. */
export function FocusTimeTotal({
  segment,
  minutes,
  previousMinutes,
}: FocusTimeTotalProps): ReactNode {
  const hasGain = previousMinutes > 0 && minutes > previousMinutes;
  const gainText = hasGain ? formatDuration(minutes - previousMinutes) : null;

  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={`Focus time: ${formatDuration(minutes)}`}>
        <AppText variant="caption" color="textSecondary">
          Focus time
        </AppText>
        <AppText variant="display">{formatDuration(minutes)}</AppText>
      </View>
      {gainText !== null && (
        <View style={styles.gain}>
          <Chip
            icon="arrow-up"
            label={gainText}
            accessibilityLabel={`${gainText} more than the ${segment} before`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  gain: { paddingBottom: 6 },
});
