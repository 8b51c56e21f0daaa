import { createSignedInPhone } from "../../dev/testing/testPhone";
import { createOfflinePair, reconnectPhones } from "../../dev/testing/twoPhones";
import { createGoal, deleteGoal, restoreGoal } from "./goals";
import { setTaskDone } from "./tasks";

const GOAL_ID = "5b0f1c1e-6d0a-4b0e-9a55-0c7d1f2a3b4c";
const DRAFT = {
  title: "Learn guitar",
  weeks: 2,
  startsNextWeek: false,
  tasks: [0, 0, 1, 1].map((weekIndex, index) => ({ weekIndex, title: `Task ${index}` })),
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

function countRows(source) {
  return { goals: source.listRows("goals").length, tasks: source.listRows("tasks").length };
}

test("a goal whose sync reply is lost is stored once on both sides", async () => {
  const phone = await createSignedInPhone();
  phone.api.interceptRequests((_request, forward) => {
    forward();
    return null;
  });
  phone.dispatch(createGoal(GOAL_ID, DRAFT));
  await phone.runSync();
  phone.api.interceptRequests(null);
  await phone.runSync();

  expect(countRows(phone)).toEqual({ goals: 1, tasks: 4 });
  expect(countRows(phone.api)).toEqual({ goals: 1, tasks: 4 });
});

test("saving a draft twice stores it once", async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(createGoal(GOAL_ID, DRAFT));
  phone.dispatch(createGoal(GOAL_ID, DRAFT));

  expect(countRows(phone)).toEqual({ goals: 1, tasks: 4 });
});

test("a write that fails on the last task stores no part of the goal", async () => {
  const phone = await createSignedInPhone();
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  phone.services.database.executeScript(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON tasks WHEN new.row_json ->> 'title' = 'Task 3'
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );

  expect(phone.dispatch(createGoal(GOAL_ID, DRAFT))).toBe(false);
  expect(countRows(phone)).toEqual({ goals: 0, tasks: 0 });
});

test("deleting a goal keeps only its done tasks", async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(createGoal(GOAL_ID, DRAFT));
  phone.dispatch(setTaskDone(phone.listRows("tasks")[0], true));
  phone.dispatch(deleteGoal(GOAL_ID));

  expect(phone.listRows("goals")).toEqual([]);
  expect(phone.listRows("tasks")).toMatchObject([{ done: true }]);
});

test("undoing the deletion restores the goal and its tasks", async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(createGoal(GOAL_ID, DRAFT));
  const [goal] = phone.listRows("goals");
  const deletedTasks = phone.dispatch(deleteGoal(GOAL_ID));
  await phone.runSync();
  phone.dispatch(restoreGoal(goal, deletedTasks));
  await phone.runSync();

  expect(countRows(phone.api)).toEqual({ goals: 1, tasks: 4 });
  expect(countRows(phone)).toEqual({ goals: 1, tasks: 4 });
});

describe("a task that another phone completed offline", () => {
  async function createPhonesWithCompletion() {
    const firstPhone = await createSignedInPhone();
    firstPhone.dispatch(createGoal(GOAL_ID, DRAFT));
    const phones = await createOfflinePair(firstPhone);
    jest.setSystemTime(new Date("2027-01-11T10:00+01:00"));
    phones[1].dispatch(setTaskDone(phones[1].listRows("tasks")[0], true));
    jest.setSystemTime(new Date("2027-01-11T11:00+01:00"));
    return phones;
  }

  test("survives a later deletion of its goal", async () => {
    const phones = await createPhonesWithCompletion();
    phones[0].dispatch(deleteGoal(GOAL_ID));
    await reconnectPhones(phones);

    expect(phones[0].listRows("tasks")).toMatchObject([{ done: true }]);
  });

  test("stays done when that deletion is undone", async () => {
    const phones = await createPhonesWithCompletion();
    const [goal] = phones[0].listRows("goals");
    const deletedTasks = phones[0].dispatch(deleteGoal(GOAL_ID));
    await reconnectPhones(phones);
    phones[0].dispatch(restoreGoal(goal, deletedTasks));

    expect(phones[0].listRows("tasks").filter(task => task.done)).toHaveLength(1);
  });
});
