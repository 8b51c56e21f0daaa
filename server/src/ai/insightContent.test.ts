import assert from "node:assert/strict";
import { test } from "node:test";
import { generateInsightContent } from "./insightContent.js";
import { runPrompt } from "./prompt.js";

const NOW = { date: "2027-01-11", weekday: 1, hour: 8, minute: 0 };
const COMPLETED = { completedCount: 5, abandonedCount: 0, focusedMinutes: 125 };
const ABANDONED = { completedCount: 0, abandonedCount: 2, focusedMinutes: 10 };
const AGGREGATES = {
  slots: [
    { weekday: 1, hour: 9, ...COMPLETED },
    { weekday: 1, hour: 15, ...ABANDONED },
  ],
  lengths: [
    { plannedMinutes: 25, ...COMPLETED },
    { plannedMinutes: 50, ...ABANDONED },
  ],
};
const VALID_REPLY = {
  bestSessionMinutes: 25,
  highSlots: ["Monday 09:00"],
  lowSlots: ["Monday 15:00"],
  recommendedRoutine: "Two sessions each morning.",
  todaySuggestion: { startHour: 9, minutes: 25 },
};

function generateWithReply(replyOverrides, aggregates = AGGREGATES) {
  const model = {
    createCompletion: async () => JSON.stringify({ ...VALID_REPLY, ...replyOverrides }),
  };
  const options = { timeoutMs: 60_000, cancelSignal: new AbortController().signal };
  return generateInsightContent(prompt => runPrompt(model, prompt, options), aggregates, NOW);
}

test("converts slot names to weekdays and hours", async () => {
  assert.deepEqual(await generateWithReply(), {
    bestSessionMinutes: 25,
    highSlots: [{ weekday: 1, hour: 9 }],
    lowSlots: [{ weekday: 1, hour: 15 }],
    recommendedRoutine: "Two sessions each morning.",
    todaySuggestion: { start: "09:00", minutes: 25 },
  });
});

test("lists a repeated slot once", async () => {
  const { highSlots } = await generateWithReply({ highSlots: ["Monday 09:00", "Monday 09:00"] });
  assert.equal(highSlots.length, 1);
});

test("moves the suggestion out of a low slot", async () => {
  const { todaySuggestion } = await generateWithReply({
    todaySuggestion: { startHour: 15, minutes: 25 },
  });
  assert.equal(todaySuggestion.start, "14:30");
});

const invalidReplies = {
  "a best length absent from the data": { bestSessionMinutes: 30 },
  "a best length that was never completed": { bestSessionMinutes: 50 },
  "a suggested length absent from the data": { todaySuggestion: { startHour: 9, minutes: 30 } },
  "a high slot absent from the data": { highSlots: ["Tuesday 09:00"] },
  "a low slot absent from the data": { lowSlots: ["Tuesday 15:00"] },
  "a high slot whose sessions were abandoned": { highSlots: ["Monday 15:00"] },
  "a low slot whose sessions were completed": { lowSlots: ["Monday 09:00"] },
  "no high slot": { highSlots: [] },
  "a NUL in the routine": { recommendedRoutine: "Focus\0" },
};
for (const [description, overrides] of Object.entries(invalidReplies)) {
  test(`a reply with ${description} is invalid`, async () => {
    await assert.rejects(generateWithReply(overrides), { failure: "invalidReply" });
  });
}

test("any low slot is invalid when no session was abandoned", async () => {
  const aggregates = { ...AGGREGATES, slots: AGGREGATES.slots.slice(0, 1) };
  await assert.rejects(generateWithReply({}, aggregates), { failure: "invalidReply" });
});
