import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLevel } from "../../hooks/useLevel";
import { useAppSelector } from "../../hooks/useStore";
import type { PlanStackParamList, TabScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { SyncIndicator } from "../common/SyncIndicator";
import { TabHeader } from "../common/TabHeader";
import { useScaledWindowWidth } from "../common/useScaledWindowWidth";
import { Mascot } from "../mascot/Mascot";

const MIN_WIDTH_FOR_LABELS = 385;

/** Pip stays in view above the list, and celebrates each completed task. */
export const PlanHeader = memo(function PlanHeader(): ReactNode {
  const navigation = useNavigation<TabScreenProps<PlanStackParamList, "Plan">["navigation"]>();
  const level = useLevel();
  const celebrationCount = useAppSelector(state => state.interface.celebrationCount);
  const hasLabels = useScaledWindowWidth() >= MIN_WIDTH_FOR_LABELS;
  const openRoutines = (): void => navigation.navigate("Routines");
  const openGoals = (): void => navigation.navigate("Goals");

  return (
    <TabHeader title="Plan">
      <SyncIndicator isCompact />
      {hasLabels ? (
        <>
          <Chip label="Routines" onPress={openRoutines} />
          <Chip label="Goals" tone="insight" onPress={openGoals} />
        </>
      ) : (
        <View style={styles.iconButtons}>
          <IconButton icon="repeat" label="Routines" isCompact onPress={openRoutines} />
          <IconButton icon="flag-outline" label="Goals" isCompact onPress={openGoals} />
        </View>
      )}
      <Mascot level={level} mood="idle" size={48} celebrationCount={celebrationCount} />
    </TabHeader>
  );
});

const styles = StyleSheet.create({
  iconButtons: { flexDirection: "row", marginHorizontal: -spacing.xs },
});
