import assert from "node:assert/strict";
import { test } from "node:test";
import { chooseSuggestedStart } from "./suggestedStart.js";

function getMondayAt(hour, minute) {
  return { date: "2027-01-11", weekday: 1, hour, minute };
}

test("keeps a proposed hour that is later today", () => {
  assert.equal(chooseSuggestedStart(16, [], getMondayAt(9, 0)), "16:00");
});

test("moves a past hour to the next 5-minute mark", () => {
  assert.equal(chooseSuggestedStart(9, [], getMondayAt(14, 12)), "14:15");
});

test("skips a low slot, and the half hour before it", () => {
  assert.equal(chooseSuggestedStart(9, [{ weekday: 1, hour: 15 }], getMondayAt(14, 40)), "16:00");
});

test("ignores the low slots of other weekdays", () => {
  assert.equal(chooseSuggestedStart(15, [{ weekday: 2, hour: 15 }], getMondayAt(9, 0)), "15:00");
});

test("stays on today just before midnight", () => {
  assert.equal(chooseSuggestedStart(9, [], getMondayAt(23, 58)), "23:58");
});
