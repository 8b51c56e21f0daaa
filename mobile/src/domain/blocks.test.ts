import { buildRun, RUN_START } from "../../dev/testing/runs";
import {
  advanceRun,
  cancelRun,
  endBlock,
  extendBlock,
  getRunElapsedMs,
  getRunEndsAt,
  planRunNotifications,
  reopenCancelledRun,
  reopenPreviousBlock,
  setRunPaused,
} from "./blocks";
import { getRemainingMs } from "./countdown";
import { MINUTE_MS } from "./dates";

const getTime = minutes => RUN_START + minutes * MINUTE_MS;
const listStates = run => run.blocks.map(block => block.state);
const getMinutesLeft = (run, minutes) =>
  getRemainingMs(run.countdown, getTime(minutes)) / MINUTE_MS;

test("a run starts with its first block and ends after the sum of its blocks", () => {
  const run = buildRun();

  expect(listStates(run)).toEqual(["active", "pending", "pending"]);
  expect(getRunEndsAt(run)).toBe(getTime(60));
});

test("three minutes after a block's end the question is open and no time is negative", () => {
  const run = advanceRun(buildRun(), getTime(23));

  expect(run.phase).toBe("asking");
  expect(getMinutesLeft(run, 23)).toBe(0);
});

test("the alarm stays planned at the block's end until it is answered", () => {
  const notifications = planRunNotifications(buildRun());

  expect(notifications).toMatchObject([{ kind: "alarm", fireAt: getTime(20) }]);
  expect(planRunNotifications(advanceRun(buildRun(), getTime(23)))).toEqual(notifications);
});

test("the clock waits for the answer", () => {
  const run = endBlock(advanceRun(buildRun(), getTime(90)), "done", getTime(90));

  expect(listStates(run)).toEqual(["done", "active", "pending"]);
  expect(getRunEndsAt(run)).toBe(getTime(130));
  expect(getRunElapsedMs(run, getTime(90))).toBe(20 * MINUTE_MS);
});

test("ending a block early brings the finish time forward", () => {
  expect(getRunEndsAt(endBlock(buildRun(), "done", getTime(5)))).toBe(getTime(45));
});

test("ending the last block finishes the run", () => {
  const run = endBlock(endBlock(buildRun([10, 10]), "done", getTime(4)), "done", getTime(9));

  expect(run).toMatchObject({ phase: "finished", endedAt: getTime(9) });
  expect(getRunElapsedMs(run, getTime(500))).toBe(9 * MINUTE_MS);
});

test("reopening a block that was ended early restores its remaining time", () => {
  const run = reopenPreviousBlock(endBlock(buildRun(), "done", getTime(5)), getTime(6));

  expect(listStates(run)).toEqual(["active", "pending", "pending"]);
  expect(getMinutesLeft(run, 6)).toBe(15);
  expect(getRunElapsedMs(run, getTime(6))).toBe(6 * MINUTE_MS);
});

test("extending a running block adds a minute", () => {
  expect(getMinutesLeft(extendBlock(buildRun(), getTime(5)), 5)).toBe(16);
});

test("extending a block whose time is up gives one minute from now", () => {
  const run = extendBlock(advanceRun(buildRun(), getTime(30)), getTime(30));

  expect(planRunNotifications(run)).toMatchObject([{ fireAt: getTime(31) }]);
});

test("a paused run neither ends nor plans an alarm", () => {
  const run = setRunPaused(buildRun(), true, getTime(5));

  expect(advanceRun(run, getTime(500))).toBe(run);
  expect(planRunNotifications(run)).toEqual([]);
});

test("a cancelled run plans no alarm", () => {
  expect(planRunNotifications(cancelRun(buildRun(), getTime(5)))).toEqual([]);
});

test("a reopened run continues from where it was cancelled", () => {
  const run = reopenCancelledRun(cancelRun(buildRun(), getTime(5)), getTime(8));

  expect(run).toMatchObject({ phase: "running", endedAt: null });
  expect(getMinutesLeft(run, 9)).toBe(14);
});

test("a block keeps counting after the clock is set back an hour", () => {
  expect(getMinutesLeft(advanceRun(buildRun(), getTime(-60)), -59)).toBe(19);
});

test("a run never ends before it started", () => {
  expect(cancelRun(buildRun(), getTime(-60)).endedAt).toBe(RUN_START);
});
