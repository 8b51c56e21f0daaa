import { useState, type ReactNode } from "react";

import type { StatsSegment } from "../../domain/stats";
import { useStats } from "../../hooks/useStats";
import { ButtonRow } from "../common/ButtonRow";
import { SegmentedControl } from "../common/SegmentedControl";
import { StatTile } from "../common/StatTile";
import { PeriodCard } from "./PeriodCard";

interface PeriodStatsProps {
  initialSegment: StatsSegment;
  onStartFocus(): void;
}

const SEGMENTS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
] as const;

/** The choice of a period, with its chart and totals. */
export function PeriodStats({ initialSegment, onStartFocus }: PeriodStatsProps): ReactNode {
  const [segment, setSegment] = useState(initialSegment);
  const [periodOffset, setPeriodOffset] = useState(0);
  const stats = useStats(segment, periodOffset);

  function selectSegment(nextSegment: StatsSegment): void {
    setSegment(nextSegment);
    setPeriodOffset(0);
  }

  return (
    <>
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
        onStartFocus={onStartFocus}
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
    </>
  );
}
