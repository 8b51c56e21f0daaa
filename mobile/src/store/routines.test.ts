import { buildTask, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { createOfflinePair, reconnectPhones } from "../../dev/testing/twoPhones";
import { readConsistency } from "../database/routines";
import { readChecklist, readTasksInRange } from "../database/tasks";
import { readLifetimeTotals } from "../database/totals";
import { addDays } from "../domain/dates";
import { ROUTINE_TEMPLATES } from "../domain/routineTemplates";
import { tickClock } from "./clock";
import { deleteRoutine, putRoutine, saveRoutine } from "./routines";
import { ensureTaskStored, setTaskDone, updateTasks } from "./tasks";

const ROUTINE_ID = "5b0f1c1e-6d0a-4b0e-9a55-0c7d1f2a3b4c";
const DRAFT = ROUTINE_TEMPLATES.windDown;
const MONDAY = "2027-01-11";

const getToday = phone => phone.getState().device.calendar.today;
const listDay = (phone, date) => readTasksInRange(phone.services.database, date, addDays(date, 1));
const getTodayTask = phone => listDay(phone, getToday(phone))[0];
const getCompletionCount = phone => readLifetimeTotals(phone.services.database).completionCount;
const getChecklist = phone =>
  readChecklist(phone.services.database, getToday(phone), { earlierLimit: 30, upcomingLimit: 30 });

function setTime(phone, time) {
  jest.setSystemTime(new Date(time));
  phone.dispatch(tickClock());
}

async function createPhoneWithRoutine(fields = {}) {
  const phone = await createSignedInPhone();
  phone.dispatch(saveRoutine(ROUTINE_ID, { ...DRAFT, ...fields }));
  await phone.runSync();
  return phone;
}

const createOfflinePhones = async () => createOfflinePair(await createPhoneWithRoutine());

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

test("an untouched day is listed without being stored", async () => {
  const phone = await createPhoneWithRoutine();

  expect(getChecklist(phone).todayItems).toMatchObject([
    { task: { title: DRAFT.title }, stepCount: 3 },
  ]);
  expect(phone.listRows("tasks")).toEqual([]);
});

test("a routine that has no day today shows its next one", async () => {
  const phone = await createPhoneWithRoutine({ weekdays: [4, 5] });

  expect(getChecklist(phone).upcomingItems).toMatchObject([{ task: { dueDate: "2027-01-14" } }]);
});

test("two offline phones that complete the same day store one task", async () => {
  const phones = await createOfflinePhones();
  phones.forEach(phone => phone.dispatch(setTaskDone(getTodayTask(phone), true)));
  await reconnectPhones(phones);

  expect(phones[0].api.listRows("tasks")).toMatchObject([{ done: true }]);
  expect(phones.map(getCompletionCount)).toEqual([1, 1]);
});

test("starting a day on one offline phone keeps its completion on the other", async () => {
  const phones = await createOfflinePhones();
  setTime(phones[0], "2027-01-11T10:00+01:00");
  phones[0].dispatch(setTaskDone(getTodayTask(phones[0]), true));
  setTime(phones[1], "2027-01-11T11:00+01:00");
  phones[1].dispatch(ensureTaskStored(getTodayTask(phones[1])));
  await reconnectPhones(phones);

  expect(phones.map(getTodayTask)).toMatchObject([{ done: true }, { done: true }]);
});

test("starting a day keeps its completion when the routine was created on a fast clock", async () => {
  const firstPhone = await createPhoneWithRoutine();
  const [routine] = firstPhone.listRows("routines");
  firstPhone.dispatch(putRoutine({ ...routine, createdAt: "2027-01-11T09:00:00.000Z" }));
  const phones = await createOfflinePair(firstPhone);
  phones[0].dispatch(setTaskDone(getTodayTask(phones[0]), true));
  phones[1].dispatch(ensureTaskStored(getTodayTask(phones[1])));
  setTime(phones[0], "2027-01-11T09:10+01:00");
  await reconnectPhones(phones);

  expect(phones.map(getCompletionCount)).toEqual([1, 1]);
});

test("three missed days leave only today's task, even when one was started", async () => {
  const phone = await createPhoneWithRoutine();
  phone.dispatch(ensureTaskStored(getTodayTask(phone)));
  setTime(phone, "2027-01-14T09:00+01:00");

  expect(getChecklist(phone)).toMatchObject({
    todayItems: [{ task: { dueDate: "2027-01-14" } }],
    earlierCount: 0,
  });
});

test.each([
  ["2027-03-28T00:30+01:00", "2027-03-28T23:30+02:00", "2027-03-28"],
  ["2027-10-31T00:30+02:00", "2027-10-31T23:30+01:00", "2027-10-31"],
])("a DST day has one task from %s to %s", async (startTime, endTime, expectedDate) => {
  const phone = await createPhoneWithRoutine({ startTime: "02:30" });
  setTime(phone, startTime);
  phone.dispatch(setTaskDone(getTodayTask(phone), true));
  setTime(phone, endTime);

  expect(getChecklist(phone).todayItems).toMatchObject([
    { task: { dueDate: expectedDate, scheduledTime: "02:30", done: true } },
  ]);
});

test("an edit after completion changes tomorrow, and neither today nor yesterday", async () => {
  const phone = await createPhoneWithRoutine();
  setTime(phone, "2027-01-12T22:00+01:00");
  phone.dispatch(setTaskDone(getTodayTask(phone), true));
  phone.dispatch(saveRoutine(ROUTINE_ID, { ...DRAFT, title: "Bedtime", startTime: "22:15" }));

  expect(readTasksInRange(phone.services.database, MONDAY, "2027-01-14")).toMatchObject([
    { title: DRAFT.title, scheduledTime: "21:30", done: false },
    { title: DRAFT.title, scheduledTime: "21:30", done: true },
    { title: "Bedtime", scheduledTime: "22:15", done: false },
  ]);
});

test("a deleted routine leaves its completed days and their count, and nothing else", async () => {
  const phone = await createPhoneWithRoutine();
  phone.dispatch(setTaskDone(getTodayTask(phone), true));
  setTime(phone, "2027-01-12T09:00+01:00");
  phone.dispatch(ensureTaskStored(getTodayTask(phone)));
  phone.dispatch(deleteRoutine(ROUTINE_ID));

  expect(readTasksInRange(phone.services.database, MONDAY, "2027-02-01")).toMatchObject([
    { title: DRAFT.title, dueDate: MONDAY, done: true },
  ]);
  expect(getCompletionCount(phone)).toBe(1);
});

test("un-doing a day of a deleted routine keeps it listed", async () => {
  const phone = await createPhoneWithRoutine();
  phone.dispatch(setTaskDone(getTodayTask(phone), true));
  phone.dispatch(deleteRoutine(ROUTINE_ID));
  phone.dispatch(setTaskDone(getTodayTask(phone), false));

  expect(listDay(phone, MONDAY)).toMatchObject([{ title: DRAFT.title, done: false }]);
});

test("restoring a routine lists the day that was un-done meanwhile once", async () => {
  const phone = await createPhoneWithRoutine();
  const [routine] = phone.listRows("routines");
  phone.dispatch(setTaskDone(getTodayTask(phone), true));
  phone.dispatch(deleteRoutine(ROUTINE_ID));
  phone.dispatch(setTaskDone(getTodayTask(phone), false));
  phone.dispatch(putRoutine(routine));

  expect(listDay(phone, MONDAY)).toHaveLength(1);
});

test("skipping a day leaves the next one listed", async () => {
  const phone = await createPhoneWithRoutine();
  phone.dispatch(updateTasks([getTodayTask(phone)], { skipped: true }));

  expect(getChecklist(phone)).toMatchObject({
    todayItems: [],
    upcomingItems: [{ task: { dueDate: "2027-01-12" } }],
  });
});

test("a day that was moved is not listed again on its own date", async () => {
  const phone = await createPhoneWithRoutine();
  phone.dispatch(updateTasks([getTodayTask(phone)], { dueDate: "2027-01-12" }));

  expect(listDay(phone, MONDAY)).toEqual([]);
});

test("a day that another client stored under a random id is listed once", async () => {
  const phone = await createPhoneWithRoutine();
  storeTasks(phone, [buildTask({ routineId: ROUTINE_ID, routineDate: MONDAY, dueDate: MONDAY })]);

  expect(listDay(phone, MONDAY)).toHaveLength(1);
});

test("consistency keeps its count through missed days", async () => {
  const phone = await createPhoneWithRoutine();
  for (const day of [11, 12, 13, 14, 15]) {
    setTime(phone, `2027-01-${day}T22:00+01:00`);
    phone.dispatch(setTaskDone(getTodayTask(phone), true));
  }
  const [routine] = phone.listRows("routines");

  expect(readConsistency(phone.services.database, routine, "2027-01-18")).toEqual({
    doneCount: 5,
    totalCount: 7,
  });
});
