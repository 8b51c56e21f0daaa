import type { ReactNode } from "react";

import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { SyncIndicator } from "../../components/common/SyncIndicator";
import { TabHeader } from "../../components/common/TabHeader";
import type { PlanStackParamList, TabScreenProps } from "../../navigation/routes";

export function PlanScreen({ navigation }: TabScreenProps<PlanStackParamList, "Plan">): ReactNode {
  return (
    <Screen
      header={
        <TabHeader title="Plan">
          <SyncIndicator />
        </TabHeader>
      }>
      <EmptyState
        title="Nothing planned yet"
        message="One small step is enough for today."
        action={{ label: "Go to the timer", onPress: () => navigation.navigate("FocusTab") }}
      />
    </Screen>
  );
}
