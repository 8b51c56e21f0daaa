import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLevel } from "../../hooks/useLevel";
import { useAppSelector } from "../../hooks/useStore";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { SyncIndicator } from "../common/SyncIndicator";
import { TabHeader } from "../common/TabHeader";
import { useScaledWindowWidth } from "../common/useScaledWindowWidth";
import { Mascot } from "../mascot/Mascot";

interface PlanHeaderProps {
  onOpenRoutines(): void;
  onOpenGoals(): void;
}

const MIN_WIDTH_FOR_LABELS = 385;

/** Pip stays in view above the list, and celebrates each completed task. */
export function PlanHeader({ onOpenRoutines, onOpenGoals }: PlanHeaderProps): ReactNode {
  const { level } = useLevel();
  const celebrationCount = useAppSelector(state => state.interface.celebrationCount);
  const hasLabels = useScaledWindowWidth() >= MIN_WIDTH_FOR_LABELS;

  return (
    <TabHeader title="Plan">
      <SyncIndicator isCompact />
      {hasLabels ? (
        <>
          <Chip label="Routines" onPress={onOpenRoutines} />
          <Chip label="Goals" tone="insight" onPress={onOpenGoals} />
        </>
      ) : (
        <View style={styles.iconButtons}>
          <IconButton icon="repeat" label="Routines" isCompact onPress={onOpenRoutines} />
          <IconButton icon="flag-outline" label="Goals" isCompact onPress={onOpenGoals} />
        </View>
      )}
      <Mascot level={level} mood="idle" size={48} celebrationCount={celebrationCount} />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  iconButtons: { flexDirection: "row", marginHorizontal: -spacing.xs },
});
