import fc from "fast-check";

import {
  calculateFindings,
  findSlot,
  getHour,
  groupBySlot,
  suggestSession,
  toLocalTime,
} from "./insights";
import { buildRoutineDraft, describeCompletionRate, describeRoutine } from "./insightTexts";

const MONDAY = 1;
const TUESDAY = 2;
const SUNDAY = 0;

const buildLength = (plannedMinutes, completedCount, sessionCount) => ({
  plannedMinutes,
  completedCount,
  sessionCount,
  minutes: 1,
});
const buildSlot = (weekday, hour, minutes, completedCount = 1, sessionCount = 1) => ({
  weekday,
  hour,
  minutes,
  completedCount,
  sessionCount,
});
const buildHistory = slots => ({ slots, lengths: [buildLength(25, 5, 5)] });

function getSuggestedStart(slots, time) {
  const history = buildHistory(slots);
  return suggestSession(history, calculateFindings(history), MONDAY, time)?.start ?? null;
}

test("abandoned sessions do not count toward the threshold of five", () => {
  expect(calculateFindings({ slots: [], lengths: [buildLength(25, 4, 30)] })).toBeNull();
});

test.each([
  ["the higher completion rate", [buildLength(25, 8, 10), buildLength(45, 3, 3)], 45],
  ["more sessions at an equal rate", [buildLength(25, 2, 4), buildLength(45, 4, 8)], 45],
  ["the shorter of two equals", [buildLength(45, 3, 3), buildLength(25, 3, 3)], 25],
])("the best length is the one with %s", (_name, lengths, expectedMinutes) => {
  expect(calculateFindings({ slots: [], lengths }).bestSessionMinutes).toBe(expectedMinutes);
});

test("high slots of equal minutes rank by more sessions, then from Monday on", () => {
  const slots = [
    buildSlot(SUNDAY, 8, 50),
    buildSlot(MONDAY, 11, 50),
    buildSlot(MONDAY, 9, 50),
    buildSlot(TUESDAY, 20, 50, 2, 2),
  ];

  expect(calculateFindings(buildHistory(slots)).highSlots).toEqual([
    { weekday: TUESDAY, hour: 20 },
    { weekday: MONDAY, hour: 9 },
    { weekday: MONDAY, hour: 11 },
  ]);
});

test("a slot is low from an abandon rate of one half", () => {
  const slots = [buildSlot(MONDAY, 9, 50, 2, 4), buildSlot(MONDAY, 10, 50, 3, 5)];

  expect(calculateFindings(buildHistory(slots)).lowSlots).toEqual([{ weekday: MONDAY, hour: 9 }]);
});

test.each([
  ["Europe/Berlin", "2027-03-28T00:45Z", { weekday: SUNDAY, hour: 1 }],
  ["Europe/Berlin", "2027-03-28T01:00Z", { weekday: SUNDAY, hour: 3 }],
  ["Asia/Kathmandu", "2027-01-11T18:15Z", { weekday: TUESDAY, hour: 0 }],
  ["America/Los_Angeles", "2027-01-11T23:00Z", { weekday: MONDAY, hour: 15 }],
])("in %s, %s falls in its local slot", (timeZone, instant, expectedSlot) => {
  const interval = { start: Date.parse(instant), sessionCount: 1, completedCount: 1, minutes: 25 };

  expect(groupBySlot([interval], timeZone)).toMatchObject([expectedSlot]);
});

test("the suggestion prefers today's weekday over a stronger hour of another day", () => {
  expect(getSuggestedStart([buildSlot(TUESDAY, 10, 200), buildSlot(MONDAY, 14, 25)], "08:00")).toBe(
    "14:00",
  );
});

test("the suggestion starts at the next five minutes when the best hour has begun", () => {
  expect(getSuggestedStart([buildSlot(MONDAY, 10, 50)], "10:12")).toBe("10:15");
});

test("there is no suggestion late at night for someone who never focuses then", () => {
  expect(getSuggestedStart([buildSlot(MONDAY, 10, 50)], "22:30")).toBeNull();
});

test("the suggestion is never in the past or in a low slot", () => {
  const slots = fc
    .uniqueArray(fc.tuple(fc.nat(23), fc.nat(2)), { selector: ([hour]) => hour })
    .map(entries =>
      entries.map(([hour, completedCount]) => buildSlot(MONDAY, hour, 30, completedCount, 2)),
    );
  fc.assert(
    fc.property(slots, fc.nat(23), fc.nat(59), (daySlots, hour, minute) => {
      const time = toLocalTime(hour, minute);
      const start = getSuggestedStart(daySlots, time);
      fc.pre(start !== null);

      expect(start > time).toBe(true);
      expect(
        findSlot(daySlots, { weekday: MONDAY, hour: getHour(start) })?.completedCount ?? 2,
      ).toBe(2);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  [3, 4, "you finished 3 of 4"],
  [18, 20, "you finish 9 in 10"],
  [99, 100, "you finish 9 in 10"],
  [12, 12, "you finished all 12"],
])("%i completed of %i reads “%s”", (completedCount, sessionCount, expectedText) => {
  const text = describeCompletionRate({ completedCount, sessionCount, minutes: 1 });

  expect(text.replace(/\s/g, " ")).toBe(expectedText);
});

describe("the recommended routine", () => {
  const findings = {
    bestSessionMinutes: 40,
    highSlots: [
      { weekday: TUESDAY, hour: 10 },
      { weekday: SUNDAY, hour: 18 },
      { weekday: MONDAY, hour: 9 },
    ],
    lowSlots: [
      { weekday: 4, hour: 15 },
      { weekday: SUNDAY, hour: 10 },
    ],
  };

  test("names the best length, the best time and the hardest time", () => {
    expect(describeRoutine(findings)).toBe(
      "Two 40-minute sessions on Tuesday mornings, with a break between them. Keep Thursday afternoons for easy tasks.",
    );
  });

  test("leaves out a best day on which its hour is low", () => {
    expect(buildRoutineDraft(findings, 5)).toMatchObject({
      weekdays: [TUESDAY, MONDAY],
      startTime: "10:00",
    });
  });
});
