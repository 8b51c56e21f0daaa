import fc from "fast-check";

import { buildTask, isWeekTask, selectNextTask, sortTasks } from "./tasks";

const MONDAY = "2027-01-11";
const WEDNESDAY = "2027-01-13";

const createTask = (id, fields = {}) => buildTask({ id, title: id, dueDate: MONDAY, ...fields }, 0);

describe("sortTasks", () => {
  test("orders by date, then untimed before timed", () => {
    const tasks = [
      createTask("later day", { dueDate: WEDNESDAY }),
      createTask("afternoon", { scheduledTime: "14:30" }),
      createTask("morning", { scheduledTime: "09:00" }),
      createTask("untimed"),
    ];

    expect(sortTasks(tasks).map(task => task.id)).toEqual([
      "untimed",
      "morning",
      "afternoon",
      "later day",
    ]);
  });

  test("gives the same order whatever the input order and done states", () => {
    const fieldsArbitrary = fc.record({
      dueDate: fc.constantFrom(MONDAY, WEDNESDAY),
      scheduledTime: fc.constantFrom(null, "09:00"),
      done: fc.boolean(),
    });
    const listIds = tasks => sortTasks(tasks).map(task => task.id);

    fc.assert(
      fc.property(fc.array(fieldsArbitrary), fieldsList => {
        const tasks = fieldsList.map((fields, index) => createTask(String(index), fields));
        const toggledTasks = tasks.map(task => ({ ...task, done: !task.done })).reverse();
        expect(listIds(toggledTasks)).toEqual(listIds(tasks));
      }),
      { seed: 3, numRuns: 50 },
    );
  });
});

test.each([
  [{ dueDate: MONDAY }, MONDAY, true],
  [{ dueDate: MONDAY }, "2027-01-17", true],
  [{ dueDate: MONDAY }, "2027-01-18", false],
  [{ dueDate: MONDAY, scheduledTime: "09:00" }, MONDAY, false],
  [{ dueDate: WEDNESDAY }, WEDNESDAY, false],
  [{ dueDate: WEDNESDAY }, "2027-01-14", true],
  [{ dueDate: MONDAY, goalId: null }, WEDNESDAY, false],
])("isWeekTask of a goal task with %j on %s is %s", (fields, today, expected) => {
  expect(isWeekTask(createTask("task", { goalId: "goal", ...fields }), today)).toBe(expected);
});

describe("selectNextTask", () => {
  const untimed = createTask("untimed");
  const morning = createTask("morning", { scheduledTime: "09:00" });
  const afternoon = createTask("afternoon", { scheduledTime: "14:30" });

  test("prefers the latest task whose time has come", () => {
    expect(selectNextTask([untimed, morning, afternoon], "14:30")).toBe(afternoon);
  });

  test("prefers an untimed task to one that is due later", () => {
    expect(selectNextTask([morning, untimed], "08:00")).toBe(untimed);
  });

  test("is null when every task is done", () => {
    expect(selectNextTask([{ ...morning, done: true }], "10:00")).toBeNull();
  });
});
