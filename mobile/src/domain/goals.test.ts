import fc from "fast-check";

import { addDays, getWeekday } from "./dates";
import { buildGoal, getGoalMonday, parseBreakdown, resizeDraftTasks } from "./goals";

const GOAL_ID = "5b0f1c1e-6d0a-4b0e-9a55-0c7d1f2a3b4c";
const DRAFT = {
  title: "Learn guitar",
  weeks: 2,
  startsNextWeek: false,
  tasks: [
    { weekIndex: 0, title: "Tune it" },
    { weekIndex: 0, title: "" },
    { weekIndex: 1, title: "Play a song" },
  ],
};

const listDueDates = (draft, today) =>
  buildGoal(GOAL_ID, draft, today, 0).tasks.map(task => task.dueDate);

test("week 1 is the current week, even on its Sunday", () => {
  expect(listDueDates(DRAFT, "2027-01-17")).toEqual(["2027-01-11", "2027-01-18"]);
});

test("a goal can start next week", () => {
  expect(listDueDates({ ...DRAFT, startsNextWeek: true }, "2027-01-11")).toEqual([
    "2027-01-18",
    "2027-01-25",
  ]);
});

test("a blank row becomes no task", () => {
  const { tasks } = buildGoal(GOAL_ID, DRAFT, "2027-01-11", 0);

  expect(tasks.map(task => task.title)).toEqual(["Tune it", "Play a song"]);
});

test("every week starts on a Monday", () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.boolean(), fc.nat(11), (dayCount, startsNextWeek, weekIndex) => {
      const today = addDays("2027-01-01", dayCount);
      expect(getWeekday(getGoalMonday(today, startsNextWeek, weekIndex))).toBe(1);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test("a reply with the wrong number of weeks is refused", () => {
  expect(() => parseBreakdown({ weeks: [{ tasks: [{ title: "Tune it" }] }] }, 2)).toThrow(
    "Expected 2 weeks, received 1",
  );
});

test("a reply with a blank title is refused", () => {
  expect(() => parseBreakdown({ weeks: [{ tasks: [{ title: " " }] }] }, 1)).toThrow();
});

test("shortening a draft moves the later tasks into its last week", () => {
  expect(resizeDraftTasks(DRAFT.tasks, 1)).toEqual([
    { weekIndex: 0, title: "Tune it" },
    { weekIndex: 0, title: "Play a song" },
  ]);
});

test("lengthening a draft adds a blank row to each new week", () => {
  expect(resizeDraftTasks(DRAFT.tasks, 3).at(-1)).toEqual({ weekIndex: 2, title: "" });
});
