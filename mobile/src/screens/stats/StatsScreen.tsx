import { useState, type ReactNode } from "react";

import { ButtonRow } from "../../components/common/ButtonRow";
import { Screen } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { StackHeader } from "../../components/common/StackHeader";
import { StatTile } from "../../components/common/StatTile";
import { SyncIndicator } from "../../components/common/SyncIndicator";
import { InsightsLink } from "../../components/insights/InsightsLink";
import { PeriodCard } from "../../components/stats/PeriodCard";
import type { StatsSegment } from "../../domain/stats";
import { useStats } from "../../hooks/useStats";
import type { FocusStackParamList, TabScreenProps } from "../../navigation/routes";

const SEGMENTS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
] as const;

export function StatsScreen({
  navigation,
  route,
}: TabScreenProps<FocusStackParamList, "Stats">): ReactNode {
  const [segment, setSegment] = useState(route.params?.segment ?? "week");
  const [periodOffset, setPeriodOffset] = useState(0);
  const stats = useStats(segment, periodOffset);

  function selectSegment(nextSegment: StatsSegment): void {
    setSegment(nextSegment);
    setPeriodOffset(0);
  }

  return (
    <Screen header={<StackHeader title="Stats" action={<SyncIndicator isCompact />} />}>
      <SegmentedControl
        label="Period"
        options={SEGMENTS}
        value={segment}
        onChange={selectSegment}
      />
      <PeriodCard
        segment={segment}
        stats={stats}
        onShift={offset => setPeriodOffset(periodOffset + offset)}
        onStartFocus={() => navigation.popTo("Focus")}
      />
      <ButtonRow>
        <StatTile
          label="Completed"
          value={String(stats.completedCount)}
          unit={stats.completedCount === 1 ? "session" : "sessions"}
        />
        <StatTile
          label="Accumulated"
          value={stats.accumulatedMinutes.toLocaleString("en-US")}
          unit="min"
        />
      </ButtonRow>
      <InsightsLink onPress={() => navigation.navigate("Insights")} />
    </Screen>
  );
}
