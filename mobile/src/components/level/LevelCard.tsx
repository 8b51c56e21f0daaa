import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useLevelProgress } from "../../hooks/useLevel";
import { useAppSelector } from "../../hooks/useStore";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";
import { Mascot } from "../mascot/Mascot";

const NARROW_WIDTH = 360;

export function LevelCard(): ReactNode {
  const { level, completionCount, completionsToNextLevel, fraction } = useLevelProgress();
  const celebrationCount = useAppSelector(state => state.interface.celebrationCount);
  const mascotSize = useWindowDimensions().width < NARROW_WIDTH ? 80 : 104;

  return (
    <Card tone="primary" style={styles.card}>
      <Mascot level={level} mood="idle" size={mascotSize} celebrationCount={celebrationCount} />
      <View style={styles.details}>
        <AppText variant="heading">{`Pip · Lv. ${level}`}</AppText>
        <ProgressBar label="Progress to the next level" progress={fraction} trackColor="surface" />
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {completionsToNextLevel === null
            ? `Fully grown · ${completionCount} done`
            : `${completionsToNextLevel} more to reach Lv. ${level + 1}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  details: { flex: 1, gap: 6, paddingVertical: spacing.xs },
});
