import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createFakeLanguageModel } from "../../dev/fakeLanguageModel.js";
import { LanguageModelError } from "./languageModel.js";
import { runPrompt } from "./prompt.js";
import { replanBlocks } from "./replan.js";

function runReplan(request, languageModel = createFakeLanguageModel()) {
  const options = { timeoutMs: 60_000, cancelSignal: new AbortController().signal };
  return replanBlocks(prompt => runPrompt(languageModel, prompt, options), {
    title: "Write the report",
    totalMinutes: 60,
    blocks: [],
    ...request,
  });
}

function createFixedModel(reply) {
  return { createCompletion: async () => JSON.stringify(reply) };
}

function buildBlocks(minutes, states) {
  return states.map((state, index) => ({ label: `Step ${index + 1}`, minutes, state }));
}

function sumMinutes(blocks) {
  return blocks.reduce((sum, block) => sum + block.minutes, 0);
}

function getFinishedBlocks(run) {
  return run.blocks.filter(block => block.state === "done" || block.state === "missed");
}

function assertValidPlan(run, newBlocks) {
  const plan = [...getFinishedBlocks(run), ...newBlocks];
  assert.equal(sumMinutes(plan), run.totalMinutes);
  assert.ok(plan.length <= 12);
  assert.ok(newBlocks.every(block => Number.isInteger(block.minutes) && block.minutes >= 5));
}

const runs = fc
  .record({
    totalMinutes: fc.integer({ min: 15, max: 480 }),
    blocks: fc.array(
      fc.record({
        label: fc.constantFrom("Outline", "🍅".repeat(120)),
        minutes: fc.integer({ min: 1, max: 60 }),
        state: fc.constantFrom("pending", "active", "done", "missed"),
      }),
      { maxLength: 12, size: "max" },
    ),
  })
  .filter(run => getFinishedBlocks(run).length < 12)
  .filter(run => run.totalMinutes - sumMinutes(getFinishedBlocks(run)) >= 5);

const replies = fc.oneof(
  { weight: 1, arbitrary: fc.jsonValue() },
  {
    weight: 9,
    arbitrary: fc.record({
      blocks: fc.array(
        fc.record({ label: fc.constant("Draft"), minutes: fc.integer({ min: -2, max: 482 }) }),
        { maxLength: 14, size: "max" },
      ),
    }),
  },
);

test("any reply to any run is refused as invalid or yields a valid plan", async () => {
  let acceptedCount = 0;
  await fc.assert(
    fc.asyncProperty(runs, replies, async (run, reply) => {
      const result = await runReplan(run, createFixedModel(reply)).catch(error => error);
      if (result instanceof LanguageModelError) return assert.equal(result.failure, "invalidReply");
      assertValidPlan(run, result.blocks);
      acceptedCount += 1;
    }),
    { seed: 1, numRuns: 1000 },
  );
  assert.ok(acceptedCount > 200, `Only ${acceptedCount} replies were accepted.`);
});

test("no reply changes the blocks of the run", async () => {
  await fc.assert(
    fc.asyncProperty(runs, replies, async (run, reply) => {
      const blocksBefore = JSON.stringify(run.blocks);
      await Promise.allSettled([runReplan(run, createFixedModel(reply))]);
      assert.equal(JSON.stringify(run.blocks), blocksBefore);
    }),
    { seed: 1 },
  );
});

test("the fake model has a valid plan for any run", async () => {
  await fc.assert(
    fc.asyncProperty(runs, async run => assertValidPlan(run, (await runReplan(run)).blocks)),
    { seed: 1, numRuns: 300 },
  );
});

test("minutes that miss the remaining total are scaled to it", async () => {
  const reply = {
    blocks: [
      { label: "Draft", minutes: 45 },
      { label: "Review", minutes: 15 },
    ],
  };
  const run = { blocks: buildBlocks(20, ["missed", "pending", "pending"]) };
  assert.deepEqual((await runReplan(run, createFixedModel(reply))).blocks, [
    { label: "Draft", minutes: 30 },
    { label: "Review", minutes: 10 },
  ]);
});

test("a first split has the requested blockCount", async () => {
  assert.equal((await runReplan({ blockCount: 12 })).blocks.length, 12);
});

test("a reply that ignores blockCount is invalid", async () => {
  const reply = { blocks: buildBlocks(30, ["pending", "pending"]) };
  await assert.rejects(runReplan({ blockCount: 3 }, createFixedModel(reply)), {
    failure: "invalidReply",
  });
});

test("a first split into one block is invalid", async () => {
  const reply = { blocks: buildBlocks(60, ["pending"]) };
  await assert.rejects(runReplan({}, createFixedModel(reply)), { failure: "invalidReply" });
});

test("refuses a blockCount above totalMinutes / 5", async () => {
  await assert.rejects(runReplan({ totalMinutes: 19, blockCount: 4 }), { code: "invalid_request" });
});

test("refuses a run with under 5 minutes left", async () => {
  const blocks = buildBlocks(28, ["done", "missed"]);
  await assert.rejects(runReplan({ blocks }), { code: "invalid_request" });
});

test("refuses a run with 12 finished blocks", async () => {
  const blocks = buildBlocks(5, Array(12).fill("done"));
  await assert.rejects(runReplan({ totalMinutes: 120, blocks }), { code: "invalid_request" });
});
