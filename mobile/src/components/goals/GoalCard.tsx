import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { GoalSummary } from "../../database/goals";
import { formatCount } from "../../domain/format";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { ProgressBar } from "../common/ProgressBar";

interface GoalCardProps extends GoalSummary {
  onPress?(): void;
}

export function GoalCard({ goal, doneCount, totalCount, onPress }: GoalCardProps): ReactNode {
  const isReached = totalCount > 0 && doneCount === totalCount;
  const status = isReached
    ? "Goal reached"
    : `${doneCount} of ${formatCount(totalCount, "task")} done`;
  const caption = `${status} · ${formatCount(goal.weeks, "week")}`;

  return (
    <Card accessibilityLabel={`${goal.title}, ${caption}`} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={isReached ? "trophy" : "flag"} tone="insight" />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{goal.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" size={20} color="textSecondary" />}
      </View>
      <ProgressBar
        label="Goal progress"
        progress={doneCount / Math.max(1, totalCount)}
        color="insight"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
