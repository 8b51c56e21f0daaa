import type { ReactNode } from "react";

import { listDroppedLabels, retryReplan } from "../../domain/attack";
import { isBlockEnded, type Run, sumMinutes } from "../../domain/blocks";
import { formatCount, formatDuration } from "../../domain/format";
import { useAppDispatch } from "../../hooks/useStore";
import { updateRun } from "../../store/run";
import { Notice } from "../common/Notice";

/** Says how the replan before the active block went. */
export function ReplanNotice({ run }: { run: Run }): ReactNode {
  const dispatch = useAppDispatch();
  const { replanOutcome } = run;
  if (!replanOutcome) return null;

  const dismissNotice = (): void => {
    dispatch(updateRun(current => ({ ...current, replanOutcome: null })));
  };

  if (replanOutcome.status === "failed") {
    return (
      <Notice
        icon="alert-circle"
        title={replanOutcome.message}
        message="Your blocks stay as they were."
        action={{ label: "Try again", onPress: () => dispatch(updateRun(retryReplan)) }}
        onDismiss={dismissNotice}
      />
    );
  }

  const blocks = run.blocks.filter(block => !isBlockEnded(block));
  const droppedLabels = listDroppedLabels(run);
  const summary = `${formatCount(blocks.length, "block")} in ${formatDuration(sumMinutes(blocks))}.`;
  return (
    <Notice
      icon="sparkles"
      tone="insight"
      title="Pip reworked the rest"
      message={
        droppedLabels.length > 0 ? `${summary} Replaced: ${droppedLabels.join(", ")}.` : summary
      }
      onDismiss={dismissNotice}
    />
  );
}
