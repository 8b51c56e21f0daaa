import type { ReactNode } from "react";

import { useLevel } from "../../hooks/useLevel";
import { useAppSelector } from "../../hooks/useStore";
import { Chip } from "../common/Chip";
import { SyncIndicator } from "../common/SyncIndicator";
import { TabHeader } from "../common/TabHeader";
import { Mascot } from "../mascot/Mascot";

interface PlanHeaderProps {
  onOpenRoutines(): void;
  onOpenGoals(): void;
}

/** Pip stays in view above the list, and celebrates each completed task. */
export function PlanHeader({ onOpenRoutines, onOpenGoals }: PlanHeaderProps): ReactNode {
  const { level } = useLevel();
  const celebrationCount = useAppSelector(state => state.interface.celebrationCount);

  return (
    <TabHeader title="Plan">
      <SyncIndicator isCompact />
      <Chip label="Routines" onPress={onOpenRoutines} />
      <Chip label="Goals" tone="insight" onPress={onOpenGoals} />
      <Mascot level={level} mood="idle" size={48} celebrationCount={celebrationCount} />
    </TabHeader>
  );
}
