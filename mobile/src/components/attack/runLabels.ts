import { getCurrentIndex, type Run } from "../../domain/blocks";

export const RUN_LABELS: Record<Run["kind"], { name: string; block: string; missed: string }> = {
  attack: { name: "Time-attack", block: "Block", missed: "Needed more time" },
  routine: { name: "Routine", block: "Step", missed: "Skipped" },
};

/** "Block 2 of 4". */
export function formatPosition(run: Run): string {
  return `${RUN_LABELS[run.kind].block} ${getCurrentIndex(run) + 1} of ${run.blocks.length}`;
}
