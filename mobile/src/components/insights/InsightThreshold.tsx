import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { formatCount } from "../../domain/format";
import { HISTORY_DAY_COUNT, MIN_COMPLETED_SESSIONS } from "../../domain/insights";
import { radius, spacing } from "../../theme";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { UserMascot } from "../common/UserMascot";

interface InsightThresholdProps {
  completedCount: number;
  onStartFocus(): void;
}

export function InsightThreshold({
  completedCount,
  onStartFocus,
}: InsightThresholdProps): ReactNode {
  const { colors } = useTheme();
  const missingSessions = formatCount(MIN_COMPLETED_SESSIONS - completedCount, "more session");

  function renderMarker(index: number): ReactNode {
    const isCompleted = index < completedCount;
    const backgroundColor = isCompleted ? colors.insight : colors.insightContainer;
    return (
      <View key={index} style={[styles.marker, { backgroundColor }]}>
        {isCompleted && <Icon name="checkmark" size={20} color="onInsight" />}
      </View>
    );
  }

  return (
    <EmptyState
      title={`Need at least ${MIN_COMPLETED_SESSIONS} sessions for insights`}
      message={`${completedCount} of ${MIN_COMPLETED_SESSIONS} in the last ${HISTORY_DAY_COUNT} days. Just ${missingSessions} to go.`}
      picture={
        <View style={styles.picture}>
          <UserMascot mood="focus" size={140} />
          <View
            accessible
            role="progressbar"
            aria-label="Completed sessions"
            aria-valuemin={0}
            aria-valuemax={MIN_COMPLETED_SESSIONS}
            aria-valuenow={completedCount}
            style={styles.markers}>
            {Array.from({ length: MIN_COMPLETED_SESSIONS }, (_, index) => renderMarker(index))}
          </View>
        </View>
      }
      action={{ label: "Start a session", onPress: onStartFocus }}
    />
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: "center", gap: spacing.lg },
  markers: { flexDirection: "row", gap: spacing.sm },
  marker: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
