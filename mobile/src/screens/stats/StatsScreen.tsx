import type { ReactNode } from "react";

import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { SyncIndicator } from "../../components/common/SyncIndicator";
import { InsightsLink } from "../../components/insights/InsightsLink";
import { PeriodStats } from "../../components/stats/PeriodStats";
import type { FocusStackParamList, TabScreenProps } from "../../navigation/routes";

export function StatsScreen({
  navigation,
  route,
}: TabScreenProps<FocusStackParamList, "Stats">): ReactNode {
  return (
    <Screen header={<StackHeader title="Stats" action={<SyncIndicator isCompact />} />}>
      <PeriodStats
        initialSegment={route.params?.segment ?? "week"}
        onStartFocus={() => navigation.popTo("Focus")}
      />
      <InsightsLink onPress={() => navigation.navigate("Insights")} />
    </Screen>
  );
}
