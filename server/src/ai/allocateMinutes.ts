export const MIN_BLOCK_MINUTES = 5;

/**
 * Scales the blocks' proposed `minutes` to integers that add up to `totalMinutes`, none under
 * `MIN_BLOCK_MINUTES`. A proposal that already meets both conditions is returned unchanged.
 * Requires at least one block, and `totalMinutes >= blocks.length * MIN_BLOCK_MINUTES`.
 */
export function allocateMinutes<Block extends { minutes: number }>(
  blocks: Block[],
  totalMinutes: number,
): Block[] {
  const proposedTotal = blocks.reduce((sum, block) => sum + block.minutes, 0);
  const allocations = blocks.map(block => ({
    block,
    minutes: MIN_BLOCK_MINUTES,
    deficit: (block.minutes * totalMinutes) / proposedTotal - MIN_BLOCK_MINUTES,
  }));

  // Each spare minute goes to the block that is furthest below its proportional share.
  const spareMinutes = totalMinutes - blocks.length * MIN_BLOCK_MINUTES;
  for (let minuteIndex = 0; minuteIndex < spareMinutes; minuteIndex++) {
    const recipient = allocations.reduce((best, next) =>
      next.deficit > best.deficit ? next : best,
    );
    recipient.minutes += 1;
    recipient.deficit -= 1;
  }
  return allocations.map(({ block, minutes }) => ({ ...block, minutes }));
}
