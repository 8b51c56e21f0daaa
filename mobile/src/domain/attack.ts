import { v5 as generateNameBasedId } from "uuid";
import { z } from "zod";

import type { AttackBlock, AttackRun, ReplanRequest } from "../api/generated";
import {
  type Block,
  type BlockDraft,
  cancelRun,
  endRun,
  getCurrentLabel,
  isBlockEnded,
  listPendingBlocks,
  type Run,
  setActiveBlockState,
  startNextBlock,
  sumMinutes,
} from "./blocks";
import { getRemainingMs, setCountdownPaused } from "./countdown";
import { toInstant } from "./dates";
import { formatDuration } from "./format";
import { createTitleSchema } from "./titles";

export const TOTAL_MINUTES_RANGE = { min: 15, max: 480 };
export const BLOCK_COUNT_RANGE = { min: 2, max: 12 };
export const MIN_BLOCK_MINUTES = 5;
export const EXTRA_BLOCK_MINUTES = 10;
const DEFAULT_BLOCK_MINUTES = 20;
const DEFAULT_TOTAL_MINUTES = 60;

export const attackDraftSchema = z.object({
  title: createTitleSchema("Say what you want to get done"),
  totalMinutes: z.int().min(TOTAL_MINUTES_RANGE.min).max(TOTAL_MINUTES_RANGE.max),
  /** Null leaves the count to the AI. */
  blockCount: z.int().min(BLOCK_COUNT_RANGE.min).max(BLOCK_COUNT_RANGE.max).nullable(),
});

export type AttackDraft = z.infer<typeof attackDraftSchema>;

export const blockListSchema = z.object({
  blocks: z.array(
    z.object({
      label: createTitleSchema("Give this block a name"),
      minutes: z.int().min(MIN_BLOCK_MINUTES),
    }),
  ),
});

export type BlockList = z.infer<typeof blockListSchema>;

export function getInitialTotalMinutes(estimatedMinutes?: number | null): number {
  return Math.max(TOTAL_MINUTES_RANGE.min, estimatedMinutes ?? DEFAULT_TOTAL_MINUTES);
}

export function getMaxBlockCount(totalMinutes: number): number {
  return Math.min(BLOCK_COUNT_RANGE.max, Math.floor(totalMinutes / MIN_BLOCK_MINUTES));
}

export function getDefaultBlockCount(totalMinutes: number): number {
  const blockCount = Math.round(totalMinutes / DEFAULT_BLOCK_MINUTES);
  return Math.min(BLOCK_COUNT_RANGE.max, Math.max(BLOCK_COUNT_RANGE.min, blockCount));
}

/** The split without the AI. The first blocks take the remainder, one minute each. */
export function splitEqually({ totalMinutes, blockCount }: AttackDraft): BlockDraft[] {
  const count = blockCount ?? getDefaultBlockCount(totalMinutes);
  return Array.from({ length: count }, (_, index) => ({
    label: `Part ${index + 1}`,
    minutes: Math.floor(totalMinutes / count) + (index < totalMinutes % count ? 1 : 0),
  }));
}

export function buildSplitRequest({ title, totalMinutes, blockCount }: AttackDraft): ReplanRequest {
  return { title, totalMinutes, blockCount: blockCount ?? undefined, blocks: [] };
}

export function buildReplanRequest({ title, blocks }: Run): ReplanRequest {
  return { title, totalMinutes: sumMinutes(blocks), blocks };
}

/** Returns the blocks of `reply`. Throws when they break a rule for `request`. */
export function parseReplanReply(request: ReplanRequest, reply: unknown): BlockDraft[] {
  const { blocks } = blockListSchema.parse(reply);
  const endedBlocks = request.blocks.filter(isBlockEnded);

  const remainingMinutes = request.totalMinutes - sumMinutes(endedBlocks);
  if (sumMinutes(blocks) !== remainingMinutes) {
    throw new Error(`The blocks add up to ${sumMinutes(blocks)} minutes, not ${remainingMinutes}`);
  }

  const blockCount = endedBlocks.length + blocks.length;
  const minCount = request.blockCount ?? BLOCK_COUNT_RANGE.min;
  const maxCount = request.blockCount ?? BLOCK_COUNT_RANGE.max;
  if (blockCount < minCount || blockCount > maxCount) {
    throw new Error(`blockCount ${blockCount} is outside the range ${minCount} to ${maxCount}`);
  }
  return blocks;
}

/** The answer "Not yet". */
export function missBlock(run: Run): Run {
  if (run.phase !== "asking") return run;
  const hasTimeLeft = sumMinutes(listPendingBlocks(run)) >= MIN_BLOCK_MINUTES;
  return { ...setActiveBlockState(run, "missed"), phase: hasTimeLeft ? "replanning" : "outOfTime" };
}

/** Replaces the pending blocks with `blocks`, which come from `parseReplanReply`. */
export function applyReplan(run: Run, blocks: BlockDraft[], now: number): Run {
  if (run.phase !== "replanning") return run;
  const replannedRun: Run = {
    ...run,
    blocks: [
      ...run.blocks.filter(isBlockEnded),
      ...blocks.map(block => ({ ...block, state: "pending" as const })),
    ],
    replanOutcome: { status: "applied", replacedBlocks: listPendingBlocks(run) },
  };
  return startNextBlock(replannedRun, now);
}

/** Continues with the pending blocks. `failureMessage` is null when the user chose to. */
export function abortReplan(run: Run, failureMessage: string | null, now: number): Run {
  if (run.phase !== "replanning") return run;
  const replanOutcome: Run["replanOutcome"] =
    failureMessage === null ? null : { status: "failed", message: failureMessage };
  const nextRun = startNextBlock({ ...run, replanOutcome }, now);
  if (getRemainingMs(run.countdown, now) === 0) return nextRun;

  // `retryReplan` interrupted this block, so it continues with the time that it had left.
  const countdown = setCountdownPaused(run.countdown, false, now);
  return { ...nextRun, countdown, earlierElapsedMs: run.earlierElapsedMs };
}

/** The block that started after the failure is replanned too. */
export function retryReplan(run: Run, now: number): Run {
  if (run.phase !== "running" || run.replanOutcome?.status !== "failed") return run;
  const countdown = setCountdownPaused(run.countdown, true, now);
  return { ...setActiveBlockState(run, "pending"), phase: "replanning", countdown };
}

/** What the latest replan did to `block`: "New", "Was 20 min", or undefined for nothing. */
export function describeBlockChange({ replanOutcome }: Run, block: Block): string | undefined {
  if (replanOutcome?.status !== "applied" || isBlockEnded(block)) return undefined;
  const replacedBlock = replanOutcome.replacedBlocks.find(({ label }) => label === block.label);
  if (!replacedBlock) return "New";
  if (replacedBlock.minutes === block.minutes) return undefined;
  return `Was ${formatDuration(replacedBlock.minutes)}`;
}

/** The labels that the latest replan left out. */
export function listDroppedLabels({ blocks, replanOutcome }: Run): string[] {
  if (replanOutcome?.status !== "applied") return [];
  return replanOutcome.replacedBlocks
    .map(block => block.label)
    .filter(label => !blocks.some(block => block.label === label));
}

export function canAddExtraBlock({ blocks }: Run): boolean {
  return (
    blocks.length < BLOCK_COUNT_RANGE.max &&
    sumMinutes(blocks) + EXTRA_BLOCK_MINUTES <= TOTAL_MINUTES_RANGE.max
  );
}

/** Lengthens a run that is out of time by one block, for the work of its last one. */
export function addExtraBlock(run: Run, now: number): Run {
  if (run.phase !== "outOfTime" || !canAddExtraBlock(run)) return run;
  const block = { label: getCurrentLabel(run), minutes: EXTRA_BLOCK_MINUTES };
  return startNextBlock({ ...run, blocks: [...run.blocks, { ...block, state: "pending" }] }, now);
}

export function finishOutOfTime(run: Run, now: number): Run {
  return run.phase === "outOfTime" ? endRun(run, "finished", now) : run;
}

/** Ends a run in any phase. One that is out of time has no block left to cancel, so it finishes. */
export function stopRun(run: Run, now: number): Run {
  if (run.phase === "outOfTime") return finishOutOfTime(run, now);
  return cancelRun(abortReplan(run, null, now), now);
}

export function buildRunRow(run: Run): Omit<AttackRun, "updatedAt"> {
  const { id, title, taskId, goalId, phase } = run;
  return {
    id,
    title,
    taskId,
    goalId,
    totalMinutes: sumMinutes(run.blocks),
    status: phase === "finished" || phase === "cancelled" ? phase : "running",
    startedAt: toInstant(run.startedAt),
    endedAt: run.endedAt === null ? null : toInstant(run.endedAt),
  };
}

/** A row's id derives from its index, so a replan rewrites rows in place. */
export function buildBlockRows(run: Run): Omit<AttackBlock, "updatedAt">[] {
  return run.blocks.map(({ label, minutes, state }, index) => ({
    id: generateNameBasedId(String(index), run.id),
    runId: run.id,
    index,
    label,
    minutes,
    state: state === "active" && run.phase === "cancelled" ? "pending" : state,
  }));
}
