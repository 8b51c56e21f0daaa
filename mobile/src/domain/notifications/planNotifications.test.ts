import fc from "fast-check";

import { HOUR_MS, MINUTE_MS } from "../dates";
import { MAX_PENDING_COUNT } from "./budget";
import { planNotifications } from "./planNotifications";

const NOW = Date.parse("2027-01-11T05:00Z");
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const ALARM = {
  id: "run:1",
  kind: "alarm",
  title: "",
  body: "",
  fireAt: NOW + 8 * HOUR_MS,
  data: {},
};

function buildReminders(schedules) {
  return schedules.map((schedule, index) => ({
    id: `reminder-${index}`,
    title: "Take medication",
    trigger: "time",
    time: "09:00",
    weekdays: EVERY_DAY,
    repeatEveryMin: 5,
    maxRepeats: 0,
    enabled: true,
    ...schedule,
  }));
}

function planUpcoming(platform, schedules, clockNotifications = []) {
  const reminders = buildReminders(schedules);
  const state = { reminders, clockNotifications, fires: [], tasks: [], isInForeground: false };
  return planNotifications({
    ...state,
    platform,
    reachedFireIds: [],
    now: NOW,
    timeZone: "Europe/Berlin",
  }).upcoming;
}

const isFirst = ({ id }) => id.endsWith(":0") && id.startsWith("fire:");

test("any reminders fit the budget, with distinct future notifications and the alarm", () => {
  const schedule = fc.record({
    time: fc.constantFrom("00:00", "06:00", "06:01", "12:30", "23:59"),
    weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
    repeatEveryMin: fc.integer({ min: 1, max: 60 }),
    maxRepeats: fc.integer({ min: 0, max: 5 }),
  });
  const schedules = fc.array(schedule, { maxLength: 60, size: "max" });

  fc.assert(
    fc.property(fc.constantFrom("ios", "android"), schedules, (platform, drafts) => {
      const upcoming = planUpcoming(platform, drafts, [ALARM]);
      expect(upcoming.length).toBeLessThanOrEqual(MAX_PENDING_COUNT);
      expect(new Set(upcoming.map(({ id }) => id)).size).toBe(upcoming.length);
      expect(upcoming.filter(({ fireAt }) => fireAt <= NOW)).toEqual([]);
      expect(upcoming).toContain(ALARM);
    }),
    { seed: 6, numRuns: 30 },
  );
});

test("the evening's first notification outranks the morning's repeats", () => {
  const mornings = Array(20).fill({ maxRepeats: 5 });

  const upcoming = planUpcoming("android", [...mornings, { time: "22:00" }]);

  expect(upcoming.filter(isFirst)).toHaveLength(21);
});

test("today's repeats outrank the first notifications of later days", () => {
  const upcoming = planUpcoming("android", Array(5).fill({ maxRepeats: 5 }));

  expect(upcoming.filter(({ fireAt }) => fireAt < NOW + 24 * HOUR_MS)).toHaveLength(30);
});

test("Android gets no repeating trigger", () => {
  expect(planUpcoming("android", [{}]).filter(({ recurrence }) => recurrence)).toEqual([]);
});

test("iOS gets one daily trigger for every day, and one weekly trigger per day otherwise", () => {
  const upcoming = planUpcoming("ios", [{}, { weekdays: [1, 4] }]);

  expect(upcoming.map(({ recurrence }) => recurrence)).toEqual(["daily", "weekly", "weekly"]);
});

test("iOS triggers that do not fit become one-shots, which end with a request to open the app", () => {
  const upcoming = planUpcoming("ios", Array(9).fill({ weekdays: [1, 2, 3, 4, 5] }));

  const firsts = upcoming.filter(isFirst);
  expect(firsts).toHaveLength(MAX_PENDING_COUNT - 1);
  // The sixth day is only partly covered, so the request follows the fifth.
  expect(upcoming.at(-1)).toMatchObject({
    id: "refill:request",
    fireAt: Date.parse("2027-01-15T08:00Z") + MINUTE_MS,
  });
});
