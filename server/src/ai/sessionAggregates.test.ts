import assert from "node:assert/strict";
import { test } from "node:test";
import { aggregateSessions } from "./sessionAggregates.js";

function buildSession(startedAt, overrides) {
  const session = { plannedMinutes: 25, actualMinutes: 25, status: "completed", ...overrides };
  return { startedAt: new Date(startedAt), ...session };
}

function getSlots(instants, timeZone) {
  const sessions = instants.map(instant => buildSession(instant));
  return aggregateSessions(sessions, timeZone).slots.map(({ weekday, hour }) => [weekday, hour]);
}

test("a slot is the local weekday and hour of the start", () => {
  assert.deepEqual(getSlots(["2027-01-11T23:00Z"], "Asia/Seoul"), [[2, 8]]);
  assert.deepEqual(getSlots(["2027-01-11T23:00Z"], "America/Los_Angeles"), [[1, 15]]);
});

test("the hour after midnight is hour 0, and Sunday is weekday 0", () => {
  assert.deepEqual(getSlots(["2027-01-09T18:45Z"], "Asia/Kolkata"), [[0, 0]]);
});

test("the same wall-clock hour before and after a DST change is one slot", () => {
  const mondaysAtNine = ["2027-03-22T08:00Z", "2027-03-29T07:00Z"];
  assert.deepEqual(getSlots(mondaysAtNine, "Europe/Berlin"), [[1, 9]]);
});

test("totals each planned length, with the minutes of abandoned sessions", () => {
  const sessions = [
    buildSession("2027-01-11T09:00Z", { plannedMinutes: 15, actualMinutes: 15 }),
    buildSession("2027-01-11T10:00Z"),
    buildSession("2027-01-11T11:00Z", { status: "abandoned", actualMinutes: 3 }),
  ];
  assert.deepEqual(aggregateSessions(sessions, "UTC").lengths, [
    { plannedMinutes: 25, completedCount: 1, abandonedCount: 1, focusedMinutes: 28 },
    { plannedMinutes: 15, completedCount: 1, abandonedCount: 0, focusedMinutes: 15 },
  ]);
});
