import fc from "fast-check";

import { buildBlocks, buildRun, RUN_START } from "../../dev/testing/runs";
import {
  abortReplan,
  addExtraBlock,
  applyReplan,
  buildReplanRequest,
  buildSplitRequest,
  describeBlockChange,
  getMaxBlockCount,
  listDroppedLabels,
  missBlock,
  parseReplanReply,
  retryReplan,
  splitEqually,
  stopRun,
} from "./attack";
import { advanceRun, endBlock, getRunElapsedMs, isBlockEnded, sumMinutes } from "./blocks";
import { getEndsAt, getRemainingMs } from "./countdown";
import { MINUTE_MS } from "./dates";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const expireBlock = run => advanceRun(run, getEndsAt(run.countdown));
const missFirstBlock = () => missBlock(expireBlock(buildRun()));

function missLastBlock(minutesList) {
  const run = minutesList
    .slice(1)
    .reduce(current => endBlock(current, "done", RUN_START), buildRun(minutesList));
  return missBlock(expireBlock(run));
}

/** Answers as the app does: a reply that does not parse keeps the earlier blocks. */
function replanWith(run, reply) {
  try {
    return applyReplan(run, parseReplanReply(buildReplanRequest(run), reply), RUN_START);
  } catch {
    return abortReplan(run, "Failed", RUN_START);
  }
}

const drafts = fc.integer({ min: 15, max: 480 }).chain(totalMinutes =>
  fc.record({
    title: fc.constant("Finish the slides"),
    totalMinutes: fc.constant(totalMinutes),
    blockCount: fc.option(fc.integer({ min: 2, max: getMaxBlockCount(totalMinutes) })),
  }),
);

/** Any JSON, or blocks whose last one makes the total exact, so that the other rules decide. */
const replyBuilders = fc.oneof(
  fc.jsonValue().map(value => () => value),
  fc.array(fc.integer({ min: -5, max: 60 })).map(list => () => ({ blocks: buildBlocks(list) })),
  fc
    .array(fc.integer({ min: 4, max: 12 }), { maxLength: 13, size: "max" })
    .map(list => remainingMinutes => ({
      blocks: buildBlocks([...list, remainingMinutes - sumMinutes(buildBlocks(list))]),
    })),
);

test("an equal split is always a valid reply to the split request", () => {
  fc.assert(
    fc.property(drafts, draft => {
      const blocks = splitEqually(draft);
      expect(parseReplanReply(buildSplitRequest(draft), { blocks })).toEqual(blocks);
    }),
    PROPERTY_OPTIONS,
  );
});

test("any answers and any replies keep the total, the minimum, the cap and the ended blocks", () => {
  const answers = fc.array(fc.option(replyBuilders), { minLength: 12, maxLength: 12 });
  let appliedCount = 0;
  fc.assert(
    fc.property(drafts, answers, (draft, replyBuildersOrDone) => {
      let run = buildRun(splitEqually(draft).map(block => block.minutes));
      for (const buildReply of replyBuildersOrDone) {
        if (run.phase !== "running") break;
        run = buildReply ? missBlock(expireBlock(run)) : endBlock(run, "done", RUN_START);
        const endedBlocks = run.blocks.filter(isBlockEnded);
        const remainingMinutes = draft.totalMinutes - sumMinutes(endedBlocks);
        if (run.phase === "replanning") run = replanWith(run, buildReply(remainingMinutes));
        if (run.replanOutcome?.status === "applied") appliedCount += 1;

        expect(run.blocks.slice(0, endedBlocks.length)).toEqual(endedBlocks);
        expect(sumMinutes(run.blocks.slice(endedBlocks.length))).toBe(remainingMinutes);
        expect(run.blocks.every(block => block.minutes >= 5)).toBe(true);
        expect(run.blocks.length).toBeLessThanOrEqual(12);
      }
    }),
    PROPERTY_OPTIONS,
  );
  expect(appliedCount).toBeGreaterThan(50);
});

test.each([
  ["a wrong total", buildBlocks([20, 25])],
  ["a block under 5 minutes", buildBlocks([36, 4])],
  ["fractional minutes", buildBlocks([19.5, 20.5])],
  ["a blank label", [{ label: "  ", minutes: 40 }]],
  ["no blocks", []],
])("a reply with %s is refused", (_name, blocks) => {
  expect(() => parseReplanReply(buildReplanRequest(missFirstBlock()), { blocks })).toThrow();
});

test("the ended blocks count toward the cap of 12", () => {
  const request = buildReplanRequest(missBlock(expireBlock(buildRun([60, 60]))));
  const blocks = buildBlocks(Array(12).fill(5));

  expect(() => parseReplanReply(request, { blocks })).toThrow("blockCount 13");
});

test("a first split must have the requested block count", () => {
  const request = buildSplitRequest({ title: "Tidy", totalMinutes: 60, blockCount: 3 });

  expect(() => parseReplanReply(request, { blocks: buildBlocks([30, 30]) })).toThrow(
    "blockCount 2",
  );
});

test("a replan reports its new, resized and dropped blocks", () => {
  const blocks = [
    { label: "Finish A", minutes: 25 },
    { label: "Block C", minutes: 15 },
  ];
  const run = applyReplan(missFirstBlock(), blocks, RUN_START);

  expect(run.blocks.map(block => describeBlockChange(run, block))).toEqual([
    undefined,
    "New",
    "Was 20 min",
  ]);
  expect(listDroppedLabels(run)).toEqual(["Block B"]);
});

test("a reply that arrives after the user kept the plan changes nothing", () => {
  const run = abortReplan(missFirstBlock(), null, RUN_START);

  expect(applyReplan(run, buildBlocks([40]), RUN_START)).toBe(run);
});

test("a retried replan that fails again continues the block with its remaining time", () => {
  const run = abortReplan(missFirstBlock(), "Failed", RUN_START + 20 * MINUTE_MS);
  const now = RUN_START + 35 * MINUTE_MS;
  const continuedRun = abortReplan(retryReplan(run, now), "Failed", now);

  expect(getRemainingMs(continuedRun.countdown, now)).toBe(5 * MINUTE_MS);
  expect(getRunElapsedMs(continuedRun, now)).toBe(35 * MINUTE_MS);
});

test("missing the last block leaves nothing to replan", () => {
  expect(missLastBlock([10, 10]).phase).toBe("outOfTime");
});

test("an extra block continues the work of the missed one", () => {
  expect(addExtraBlock(missLastBlock([20, 20]), RUN_START).blocks.at(-1)).toEqual({
    label: "Block B",
    minutes: 10,
    state: "active",
  });
});

test.each([
  ["12 blocks", Array(12).fill(5)],
  ["480 minutes", [240, 240]],
])("a run of %s gets no extra block", (_name, minutesList) => {
  const run = missLastBlock(minutesList);

  expect(addExtraBlock(run, RUN_START)).toBe(run);
});

test.each([
  ["running", buildRun(), "cancelled"],
  ["asking", expireBlock(buildRun()), "cancelled"],
  ["replanning", missFirstBlock(), "cancelled"],
  ["out of time", missLastBlock([10, 10]), "finished"],
])("stopping a run that is %s ends it", (_name, run, expectedPhase) => {
  expect(stopRun(run, RUN_START + 20 * MINUTE_MS).phase).toBe(expectedPhase);
});
