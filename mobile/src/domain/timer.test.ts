import fc from "fast-check";

import { getRemainingMs } from "./countdown";
import { MINUTE_MS } from "./dates";
import { advanceTimer, INITIAL_TIMER, setTimerPaused, startFocus, stopTimer } from "./timer";

const START = Date.parse("2027-01-11T08:00:00Z");
const OPTIONS = { sessionId: "session", taskId: null, focusMinutes: 25, breakMinutes: 5 };
const atMinute = minute => START + minute * MINUTE_MS;
const startAt = (minute, timer = INITIAL_TIMER) => startFocus(timer, OPTIONS, atMinute(minute));

/** Runs sessions and their breaks back to back, 30 minutes each. */
function runSessions(sessionCount) {
  let timer = INITIAL_TIMER;
  for (let index = 0; index < sessionCount; index += 1) {
    timer = advanceTimer(startAt(index * 30, timer), atMinute((index + 1) * 30)).timer;
  }
  return timer;
}

test("a focus phase that reaches its length is completed and starts the break", () => {
  const { timer, session } = advanceTimer(startAt(0), atMinute(25));

  expect(timer.phase).toBe("break");
  expect(session).toMatchObject({ status: "completed", actualMinutes: 25 });
});

test("a completed break returns to idle", () => {
  expect(advanceTimer(startAt(0), atMinute(30)).timer.phase).toBe("idle");
});

test("stopping during focus gives an abandoned session of the whole minutes", () => {
  const { session } = stopTimer(startAt(0), atMinute(3.9));

  expect(session).toMatchObject({ status: "abandoned", actualMinutes: 3 });
});

test("stopping during a break returns to idle without a session", () => {
  const breakTimer = advanceTimer(startAt(0), atMinute(26)).timer;

  expect(stopTimer(breakTimer, atMinute(26))).toEqual({
    timer: expect.objectContaining({ phase: "idle", completedInCycle: 1 }),
  });
});

test("paused time does not count", () => {
  const paused = setTimerPaused(startAt(0), true, atMinute(10));
  const resumed = setTimerPaused(paused, false, atMinute(40));

  expect(stopTimer(resumed, atMinute(42)).session.actualMinutes).toBe(12);
});

describe("the cycle of four", () => {
  test("doubles the break after the fourth session", () => {
    const { timer } = advanceTimer(startAt(90, runSessions(3)), atMinute(115));

    expect(timer.countdown.durationMs).toBe(10 * MINUTE_MS);
  });

  test("restarts after the doubled break", () => {
    const { timer } = advanceTimer(startAt(90, runSessions(3)), atMinute(125));

    expect(timer).toMatchObject({ phase: "idle", completedInCycle: 0 });
  });

  test("restarts after an abandoned session", () => {
    const { timer } = stopTimer(startAt(60, runSessions(2)), atMinute(65));

    expect(timer.completedInCycle).toBe(0);
  });

  test("continues after a start that was discarded", () => {
    const { timer } = stopTimer(startAt(60, runSessions(2)), atMinute(60.1));

    expect(timer.completedInCycle).toBe(2);
  });

  test.each([
    [59, 2],
    [60, 0],
  ])("after %i idle minutes counts %i", (idleMinutes, expectedCount) => {
    const { timer } = advanceTimer(runSessions(2), atMinute(60 + idleMinutes));

    expect(timer.completedInCycle).toBe(expectedCount);
  });
});

test("the countdown keeps moving after the clock is set back", () => {
  const { timer } = advanceTimer(startAt(0), atMinute(-50));

  expect(getRemainingMs(timer.countdown, atMinute(-49))).toBe(24 * MINUTE_MS);
});

test("ticks in between never change the outcome", () => {
  const tickOffsets = fc.array(fc.integer({ min: 0, max: 120 * MINUTE_MS }), { minLength: 1 });
  const property = fc.property(tickOffsets, offsets => {
    const times = offsets.map(offset => START + offset).sort((a, b) => a - b);
    const ticked = times.reduce(
      (previous, now) => ({ ...previous, ...advanceTimer(previous.timer, now) }),
      { timer: startAt(0) },
    );
    expect(ticked).toEqual(advanceTimer(startAt(0), times.at(-1)));
  });
  fc.assert(property, { seed: 1 });
});

test("time left and sessions stay valid under any pauses and clock changes", () => {
  const step = fc.record({
    jumpMs: fc.integer({ min: -60 * MINUTE_MS, max: 20 * MINUTE_MS }),
    isPaused: fc.boolean(),
  });
  const property = fc.property(fc.array(step), steps => {
    let timer = startAt(0);
    let now = START;
    for (const { jumpMs, isPaused } of steps) {
      now += jumpMs;
      const advanced = advanceTimer(timer, now);
      const session = advanced.session ?? stopTimer(advanced.timer, now).session;
      if (session) {
        expect(session.endedAt >= session.startedAt).toBe(true);
        expect(session.actualMinutes).toBeLessThanOrEqual(25);
      }
      if (advanced.timer.phase !== "focus") return;
      timer = setTimerPaused(advanced.timer, isPaused, now);
      expect(getRemainingMs(timer.countdown, now)).toBeGreaterThan(0);
      expect(getRemainingMs(timer.countdown, now)).toBeLessThanOrEqual(25 * MINUTE_MS);
    }
  });
  fc.assert(property, { seed: 2 });
});
