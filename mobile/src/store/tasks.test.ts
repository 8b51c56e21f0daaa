import { buildTask, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { readOutbox } from "../database/outbox";
import { readLifetimeTotals } from "../database/totals";
import {
  createTask,
  deleteTask,
  restoreTask,
  setTaskDone,
  setTaskDoneDeferred,
  updateTasks,
} from "./tasks";

const getCompletionCount = phone => readLifetimeTotals(phone.services.database).completionCount;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

async function createPhoneWithTask(fields?) {
  const phone = await createSignedInPhone();
  const task = buildTask(fields);
  storeTasks(phone, [task]);
  return { phone, task };
}

test("a task with only a title is due today in the phone's zone", async () => {
  jest.setSystemTime(new Date("2027-01-11T23:00Z"));
  const phone = await createSignedInPhone({ timeZone: "Asia/Seoul" });
  phone.dispatch(createTask({ title: "Buy stamps" }));

  expect(phone.listRows("tasks")).toMatchObject([{ title: "Buy stamps", dueDate: "2027-01-12" }]);
});

test("creating a task with a stored id leaves that task as it is", async () => {
  const { phone, task } = await createPhoneWithTask({ done: true });
  phone.dispatch(createTask({ id: task.id, title: "Again" }));

  expect(phone.listRows("tasks")).toMatchObject([{ title: task.title, done: true }]);
});

test("a due date is the same on a phone in another zone", async () => {
  const seoulPhone = await createSignedInPhone({ timeZone: "Asia/Seoul" });
  seoulPhone.dispatch(createTask({ title: "Buy stamps", dueDate: "2027-03-14" }));
  await seoulPhone.runSync();
  const otherPhone = await createSignedInPhone({
    api: seoulPhone.api,
    timeZone: "America/Los_Angeles",
  });

  expect(otherPhone.listRows("tasks")).toMatchObject([{ dueDate: "2027-03-14" }]);
});

test("completing a task twice celebrates once", async () => {
  const { phone, task } = await createPhoneWithTask();
  phone.dispatch(setTaskDone(task, true));
  phone.dispatch(setTaskDone(task, true));

  expect(phone.getState().interface.celebrationCount).toBe(1);
  expect(phone.services.haptics.playedHaptics).toEqual(["success"]);
});

test("a deferred completion is stored and queued before it is published", async () => {
  const { phone, task } = await createPhoneWithTask();
  await phone.runSync();
  void phone.dispatch(setTaskDoneDeferred(task, true));

  expect(phone.listRows("tasks")).toMatchObject([{ done: true }]);
  expect(readOutbox(phone.services.database)).toMatchObject([{ id: task.id }]);
  expect(phone.getState().interface.celebrationCount).toBe(0);
});

test("a deferred completion is published after the next frame", async () => {
  const { phone, task } = await createPhoneWithTask();
  void phone.dispatch(setTaskDoneDeferred(task, true));
  await jest.advanceTimersByTimeAsync(20);

  expect(phone.getState().interface.celebrationCount).toBe(1);
});

test("un-doing a task lowers the completion count and clears doneAt", async () => {
  const { phone, task } = await createPhoneWithTask();
  phone.dispatch(setTaskDone(task, true));
  phone.dispatch(setTaskDone(task, false));

  expect(getCompletionCount(phone)).toBe(0);
  expect(phone.listRows("tasks")).toMatchObject([{ done: false, doneAt: null }]);
});

test("deleting a done task keeps the completion count", async () => {
  const { phone, task } = await createPhoneWithTask({ done: true });
  phone.dispatch(deleteTask(task.id));

  expect(phone.listRows("tasks")).toEqual([]);
  expect(getCompletionCount(phone)).toBe(1);
});

test("an edit made on an older copy keeps a later completion", async () => {
  const { phone, task } = await createPhoneWithTask();
  phone.dispatch(setTaskDone(task, true));
  phone.dispatch(updateTasks([task], { title: "Renamed" }));

  expect(phone.listRows("tasks")).toMatchObject([{ title: "Renamed", done: true }]);
});

test("undoing a synced deletion restores the task on the server", async () => {
  const { phone, task } = await createPhoneWithTask();
  const deletedTask = phone.dispatch(deleteTask(task.id));
  await phone.runSync();
  phone.dispatch(restoreTask(deletedTask));
  await phone.runSync();

  expect(phone.api.listRows("tasks")).toMatchObject([{ title: task.title, deletedAt: null }]);
});
