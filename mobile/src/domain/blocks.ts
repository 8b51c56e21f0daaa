import type { AttackBlock } from "../api/generated";
import {
  type Countdown,
  getElapsedMs,
  getEndsAt,
  rebaseCountdown,
  setCountdownPaused,
  startCountdown,
} from "./countdown";
import { MINUTE_MS, SECOND_MS } from "./dates";
import type { PlannedNotification } from "./notifications/types";

export const ALARM_TIMEOUT_MS = 30 * SECOND_MS;

export type Block = Pick<AttackBlock, "label" | "minutes" | "state">;
export type BlockDraft = Omit<Block, "state">;

/**
 * Only "running" counts time.
 * - asking: the active block's time is up, and the user has yet to answer
 * - replanning: a block was missed, and the remaining ones are being requested
 * - outOfTime: the last block was missed, so there is nothing to replan
 */
export type RunPhase = "running" | "asking" | "replanning" | "outOfTime" | "finished" | "cancelled";

export type ReplanOutcome =
  { status: "applied"; replacedBlocks: BlockDraft[] } | { status: "failed"; message: string };

export interface RunOptions {
  id: string;
  kind: "attack" | "routine";
  title: string;
  taskId: string | null;
  goalId: string | null;
  blocks: BlockDraft[];
}

/** A sequence of timed blocks: a time-attack, or the steps of a routine. */
export interface Run extends RunOptions {
  phase: RunPhase;
  blocks: Block[];
  /** Belongs to the block that was started last. */
  countdown: Countdown;
  /** Time counted by the blocks before that one. */
  earlierElapsedMs: number;
  /** The paused countdown of the previous block, if that one was ended early. Undo restores it. */
  previousCountdown: Countdown | null;
  /** The replan that preceded the active block. */
  replanOutcome: ReplanOutcome | null;
  startedAt: number;
  endedAt: number | null;
}

export function isRunActive({ phase }: Run): boolean {
  return phase !== "finished" && phase !== "cancelled";
}

export function isBlockEnded({ state }: Block): boolean {
  return state === "done" || state === "missed";
}

export function sumMinutes(blocks: BlockDraft[]): number {
  return blocks.reduce((total, block) => total + block.minutes, 0);
}

export function listPendingBlocks(run: Run): Block[] {
  return run.blocks.filter(block => block.state === "pending");
}

/** The index of the block that `run.countdown` belongs to. */
export function getCurrentIndex(run: Run): number {
  return run.blocks.length - listPendingBlocks(run).length - 1;
}

export function getCurrentLabel(run: Run): string {
  return run.blocks[getCurrentIndex(run)]?.label ?? run.title;
}

/** Null while the clock waits. */
export function getRunEndsAt(run: Run): number | null {
  const blockEndsAt = run.phase === "running" ? getEndsAt(run.countdown) : null;
  return blockEndsAt && blockEndsAt + sumMinutes(listPendingBlocks(run)) * MINUTE_MS;
}

export function getRunElapsedMs(run: Run, now: number): number {
  return run.earlierElapsedMs + getElapsedMs(run.countdown, now);
}

function setBlockState(blocks: Block[], blockIndex: number, state: Block["state"]): Block[] {
  return blocks.map((block, index) => (index === blockIndex ? { ...block, state } : block));
}

export function endRun(run: Run, phase: "finished" | "cancelled", now: number): Run {
  const countdown = setCountdownPaused(run.countdown, true, now);
  return { ...run, phase, countdown, endedAt: Math.max(run.startedAt, now) };
}

/** Finishes the run when no block is pending. */
export function startNextBlock(run: Run, now: number): Run {
  const nextIndex = getCurrentIndex(run) + 1;
  const nextBlock = run.blocks[nextIndex];
  if (!nextBlock) return endRun(run, "finished", now);
  return {
    ...run,
    phase: "running",
    blocks: setBlockState(run.blocks, nextIndex, "active"),
    countdown: startCountdown(nextBlock.minutes, now),
    earlierElapsedMs: getRunElapsedMs(run, now),
  };
}

export function createRun(options: RunOptions, now: number): Run {
  const run: Run = {
    ...options,
    phase: "running",
    blocks: options.blocks.map(({ label, minutes }) => ({ label, minutes, state: "pending" })),
    countdown: startCountdown(0, now),
    earlierElapsedMs: 0,
    previousCountdown: null,
    replanOutcome: null,
    startedAt: now,
    endedAt: null,
  };
  return startNextBlock(run, now);
}

/** Applies what is due by `now`. Returns the same `run` object when nothing is. */
export function advanceRun(run: Run, now: number): Run {
  const endsAt = run.phase === "running" ? getEndsAt(run.countdown) : null;
  if (endsAt === null) return run;
  if (now >= endsAt) {
    return { ...run, phase: "asking", countdown: setCountdownPaused(run.countdown, true, endsAt) };
  }
  const countdown = rebaseCountdown(run.countdown, now);
  return countdown === run.countdown ? run : { ...run, countdown };
}

export function setActiveBlockState(run: Run, state: Block["state"]): Run {
  const blocks = setBlockState(run.blocks, getCurrentIndex(run), state);
  return { ...run, blocks, previousCountdown: null, replanOutcome: null };
}

/** Ends the active block and starts the next. A skipped routine step is "missed". */
export function endBlock(run: Run, state: "done" | "missed", now: number): Run {
  if (run.phase !== "running" && run.phase !== "asking") return run;
  const previousCountdown =
    run.phase === "running" ? setCountdownPaused(run.countdown, true, now) : null;
  return startNextBlock({ ...setActiveBlockState(run, state), previousCountdown }, now);
}

/** Undoes an early `endBlock`. The block continues with the time that it had left. */
export function reopenPreviousBlock(run: Run, now: number): Run {
  const { previousCountdown } = run;
  if (run.phase !== "running" || !previousCountdown) return run;
  return {
    ...setActiveBlockState(setActiveBlockState(run, "pending"), "active"),
    countdown: setCountdownPaused(previousCountdown, false, now),
    earlierElapsedMs: getRunElapsedMs(run, now) - previousCountdown.elapsedMs,
  };
}

/** Gives the active block one more minute, also after its time is up. */
export function extendBlock(run: Run, now: number): Run {
  if (run.phase !== "running" && run.phase !== "asking") return run;
  const countdown =
    run.phase === "asking" ? setCountdownPaused(run.countdown, false, now) : run.countdown;
  return {
    ...run,
    phase: "running",
    countdown: { ...countdown, durationMs: countdown.durationMs + MINUTE_MS },
  };
}

export function setRunPaused(run: Run, isPaused: boolean, now: number): Run {
  if (run.phase !== "running") return run;
  return { ...run, countdown: setCountdownPaused(run.countdown, isPaused, now) };
}

export function cancelRun(run: Run, now: number): Run {
  return run.phase === "running" || run.phase === "asking" ? endRun(run, "cancelled", now) : run;
}

export function reopenCancelledRun(run: Run, now: number): Run {
  if (run.phase !== "cancelled") return run;
  return setRunPaused({ ...run, phase: "running", endedAt: null }, false, now);
}

export function isAlarmDue(run: Run | null, now: number): boolean {
  if (run?.phase !== "asking") return false;
  const overdueMs = now - run.countdown.changedAt;
  return overdueMs >= 0 && overdueMs < ALARM_TIMEOUT_MS;
}

/** The alarm of the active block. It stays planned until it is answered. */
export function planRunNotifications(run: Run | null): PlannedNotification[] {
  if (run?.phase !== "running" && run?.phase !== "asking") return [];
  const fireAt = run.phase === "asking" ? run.countdown.changedAt : getEndsAt(run.countdown);
  if (fireAt === null) return [];
  return [
    {
      id: `run:${run.id}:${fireAt}`,
      kind: "alarm",
      title: `Time's up: ${getCurrentLabel(run)}`,
      body: run.kind === "attack" ? "Done, or not yet?" : "Ready to move on?",
      fireAt,
      data: {},
    },
  ];
}
