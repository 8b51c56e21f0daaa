import { z } from "zod";
import { ProblemError } from "../http/problem.js";
import { attackBlockSchema, MAX_BLOCK_COUNT } from "../schemas/rows.js";
import { allocateMinutes, MIN_BLOCK_MINUTES } from "./allocateMinutes.js";
import type { PromptRunner } from "./prompt.js";
import type { Replan, ReplanRequest } from "./schemas.js";

const INSTRUCTIONS = `You coach people with ADHD through one timed work session on "title". Split "remainingMinutes" into at least "minBlockCount" and at most "maxBlockCount" blocks.

- If "blocks" is empty, this is the first plan: begin with an easy step and end with wrapping up. Blocks of 10 to 25 minutes work best.
- Otherwise "blocks" is the plan so far. Return only what is still to do. Leave out "done" blocks. The work of the latest "missed" block is unfinished: carry it into your first block. Then keep, merge, shorten or drop the "pending" and "active" blocks, so that the plan is realistic.
- A label is one concrete action that starts with a verb, under 60 characters, in the language of "title". It never blames or mentions being late.
- Each block has at least ${MIN_BLOCK_MINUTES} minutes, and the minutes add up to "remainingMinutes".

Reply format: {"blocks":[{"label":"...","minutes":20}]}`;

interface BlockConstraints {
  remainingMinutes: number;
  minBlockCount: number;
  maxBlockCount: number;
}

export type ReplanInput = BlockConstraints & Pick<ReplanRequest, "title" | "blocks">;

const proposedBlockSchema = attackBlockSchema.pick({ label: true, minutes: true });

/** The model proposes labels and proportions; `allocateMinutes` makes the minutes exact. */
export async function replanBlocks(
  runPrompt: PromptRunner,
  request: ReplanRequest,
): Promise<Replan> {
  const constraints = getBlockConstraints(request);
  const input: ReplanInput = { title: request.title, blocks: request.blocks, ...constraints };
  const proposal = await runPrompt({
    schemaName: "replan",
    instructions: INSTRUCTIONS,
    input,
    replySchema: z.object({
      blocks: z
        .array(proposedBlockSchema)
        .min(constraints.minBlockCount)
        .max(constraints.maxBlockCount),
    }),
  });
  return { blocks: allocateMinutes(proposal.blocks, constraints.remainingMinutes) };
}

function getBlockConstraints({
  totalMinutes,
  blockCount,
  blocks,
}: ReplanRequest): BlockConstraints {
  const finishedBlocks = blocks.filter(({ state }) => state === "done" || state === "missed");
  const remainingMinutes = finishedBlocks.reduce(
    (rest, block) => rest - block.minutes,
    totalMinutes,
  );
  const maxBlockCount = Math.min(
    MAX_BLOCK_COUNT - finishedBlocks.length,
    Math.floor(remainingMinutes / MIN_BLOCK_MINUTES),
  );

  if (maxBlockCount < 1) {
    throw new ProblemError(
      "invalid_request",
      `A replan requires ${MIN_BLOCK_MINUTES} remaining minutes and fewer than ${MAX_BLOCK_COUNT} finished blocks.`,
    );
  }
  if (blocks.length > 0) return { remainingMinutes, minBlockCount: 1, maxBlockCount };
  if (!blockCount) return { remainingMinutes, minBlockCount: 2, maxBlockCount };
  if (blockCount > maxBlockCount) {
    throw new ProblemError(
      "invalid_request",
      `blockCount must be at most ${maxBlockCount} when totalMinutes is ${totalMinutes}.`,
    );
  }
  return { remainingMinutes, minBlockCount: blockCount, maxBlockCount: blockCount };
}
