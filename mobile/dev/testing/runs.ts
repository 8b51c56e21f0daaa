import { type BlockDraft, createRun, type Run } from "../../src/domain/blocks";

export const RUN_START = Date.parse("2027-01-11T09:00+01:00");

/** Blocks named "Block A", "Block B" and so on. */
export function buildBlocks(minutesList: number[]): BlockDraft[] {
  return minutesList.map((minutes, index) => ({
    label: `Block ${String.fromCharCode(65 + index)}`,
    minutes,
  }));
}

/** A time-attack that started at `RUN_START`. */
export function buildRun(minutesList: number[] = [20, 20, 20]): Run {
  const ids = { id: "6f1c1a52-7a0e-4a53-9a43-0d5c4b7e2f10", taskId: null, goalId: null };
  const blocks = buildBlocks(minutesList);
  return createRun({ ...ids, kind: "attack", title: "Finish the slides", blocks }, RUN_START);
}
