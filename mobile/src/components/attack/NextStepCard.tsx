import type { ReactNode } from "react";

import { listPendingBlocks, type Run } from "../../domain/blocks";
import { formatDuration } from "../../domain/format";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

/** A routine shows one step ahead and no further, so that the rest cannot distract. */
export function NextStepCard({ run }: { run: Run }): ReactNode {
  const [nextStep] = listPendingBlocks(run);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={nextStep ? "arrow-forward" : "flag"} />}
        overline="Next"
        title={nextStep?.label ?? "That's the whole routine"}
        value={nextStep && formatDuration(nextStep.minutes)}
      />
    </RowGroup>
  );
}
