import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { allocateMinutes } from "./allocateMinutes.js";

function allocateBlockMinutes(proposedMinutes, totalMinutes) {
  const blocks = proposedMinutes.map(minutes => ({ minutes }));
  return allocateMinutes(blocks, totalMinutes).map(block => block.minutes);
}

test("keeps the proposed proportions", () => {
  assert.deepEqual(allocateBlockMinutes([10, 20, 30], 120), [20, 40, 60]);
});

test("gives a remainder to the earliest blocks", () => {
  assert.deepEqual(allocateBlockMinutes([1, 1, 1], 50), [17, 17, 16]);
});

test("raises a short block to 5 minutes at the expense of the others", () => {
  assert.deepEqual(allocateBlockMinutes([1, 20, 19], 40), [5, 18, 17]);
});

test("returns a proposal that already fits unchanged", () => {
  const proposals = fc.array(fc.integer({ min: 5, max: 40 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(proposals, proposedMinutes => {
      const totalMinutes = proposedMinutes.reduce((sum, minutes) => sum + minutes);
      assert.deepEqual(allocateBlockMinutes(proposedMinutes, totalMinutes), proposedMinutes);
    }),
    { seed: 1 },
  );
});
