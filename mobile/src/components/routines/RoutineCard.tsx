import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { toRoutineDraft } from "../../domain/routines";
import { useCalendar } from "../../hooks/useCalendar";
import type { RoutineSummary } from "../../hooks/useRoutines";
import { radius, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { formatConsistency, formatSchedule } from "./routineTexts";

interface RoutineCardProps extends RoutineSummary {
  onPress(): void;
}

export function RoutineCard({ routine, consistency, onPress }: RoutineCardProps): ReactNode {
  const { colors } = useTheme();
  const schedule = formatSchedule(toRoutineDraft(routine), useCalendar().uses24HourClock);
  const consistencyText = formatConsistency(consistency);

  return (
    <Card
      accessibilityLabel={`${routine.title}, ${schedule}, ${consistencyText}`}
      onPress={onPress}
      style={styles.card}>
      <View style={styles.row}>
        <IconTile
          icon={routine.paused ? "pause" : "repeat"}
          tone={routine.paused ? "muted" : "primary"}
        />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{routine.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {schedule}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      </View>
      <View style={styles.consistency}>
        {/* The dots fill from the left, so that they show a count and never a broken streak. */}
        {consistency.doneCount > 0 && (
          <View style={styles.dots}>
            {Array.from({ length: consistency.totalCount }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  {
                    backgroundColor: index < consistency.doneCount ? colors.accent : colors.divider,
                  },
                ]}
              />
            ))}
          </View>
        )}
        <AppText
          variant="captionStrong"
          color={consistency.doneCount > 0 ? "primary" : "textSecondary"}>
          {consistencyText}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  consistency: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  dots: { flexDirection: "row", gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});
