import { createProblem } from "../../dev/inMemoryApi/http";
import { buildSession, buildTask, storeSessions, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { readLifetimeTotals } from "../database/totals";
import { HOUR_MS } from "../domain/dates";
import { commitChanges } from "./commit";
import { updateProfile } from "./settings";
import { selectSyncStatus } from "./sync";

const buildTasks = (count, fields) => Array.from({ length: count }, () => buildTask(fields));
const getTitles = rows => rows.map(row => row.title);
const getOutboxSize = phone => phone.getState().outbox.entries.length;

async function createTwoPhones() {
  const phoneA = await createSignedInPhone();
  return [phoneA, await createSignedInPhone({ api: phoneA.api })];
}

async function synchronizeInTurn(...phones) {
  for (const phone of phones) await phone.runSync();
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T08:00Z") }));

test("a change made offline survives a relaunch and is sent on reconnect", async () => {
  const phone = await createSignedInPhone();
  phone.services.connectivity.setOnline(false);
  storeSessions(phone, [buildSession("2027-01-11T07:00Z")]);
  phone.relaunchApp();
  phone.services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.api.listRows("focusSessions")).toHaveLength(1);
  expect(selectSyncStatus(phone.getState())).toBe("synced");
});

test("a push message pulls the other phone's change", async () => {
  const [phoneA, phoneB] = await createTwoPhones();
  storeTasks(phoneA, [buildTask()]);
  await phoneA.runSync();
  phoneB.services.pushGateway.emitMessage();
  await jest.advanceTimersByTimeAsync(0);

  expect(phoneB.listRows("tasks")).toHaveLength(1);
});

test("completions on two offline phones add up on both", async () => {
  const [phoneA, phoneB] = await createTwoPhones();
  storeTasks(phoneA, buildTasks(8, { done: true }));
  await synchronizeInTurn(phoneA, phoneB);
  for (const phone of [phoneA, phoneB]) {
    phone.services.connectivity.setOnline(false);
    storeTasks(phone, [buildTask({ done: true })]);
  }
  for (const phone of [phoneA, phoneB]) phone.services.connectivity.setOnline(true);
  await synchronizeInTurn(phoneA, phoneB, phoneA);

  expect(readLifetimeTotals(phoneA.services.database).completionCount).toBe(10);
  expect(readLifetimeTotals(phoneB.services.database).completionCount).toBe(10);
});

test("an edit wins over the row it was made on, even on a slow clock", async () => {
  const [phoneA, phoneB] = await createTwoPhones();
  const task = buildTask();
  storeTasks(phoneA, [task]);
  await synchronizeInTurn(phoneA, phoneB);

  jest.setSystemTime(Date.now() - HOUR_MS);
  storeTasks(phoneB, [{ ...task, title: "Edited" }]);
  jest.setSystemTime(Date.now() + HOUR_MS);
  await synchronizeInTurn(phoneB, phoneA);

  expect(getTitles(phoneA.listRows("tasks"))).toEqual(["Edited"]);
});

test("edits are stamped with the server's clock", async () => {
  const phone = await createSignedInPhone();
  phone.api.interceptRequests((_request, forward) => ({
    ...forward(),
    headers: { date: "Mon, 11 Jan 2027 07:00:00 GMT" },
  }));
  await phone.runSync();
  storeTasks(phone, [buildTask()]);

  expect(phone.listRows("tasks")[0].updatedAt).toBe("2027-01-11T07:00:00.000Z");
});

test("a deletion reaches a phone that was offline", async () => {
  const [phoneA, phoneB] = await createTwoPhones();
  const task = buildTask();
  storeTasks(phoneA, [task]);
  await synchronizeInTurn(phoneA, phoneB);
  phoneB.services.connectivity.setOnline(false);
  phoneA.dispatch(commitChanges([{ collection: "tasks", deletedId: task.id }]));
  await phoneA.runSync();
  phoneB.services.connectivity.setOnline(true);
  await phoneB.runSync();

  expect(phoneB.listRows("tasks")).toEqual([]);
});

test("the older of two conflicting edits is replaced without a message", async () => {
  const [phoneA, phoneB] = await createTwoPhones();
  const task = buildTask();
  phoneB.services.connectivity.setOnline(false);
  storeTasks(phoneB, [{ ...task, title: "Older" }]);
  await jest.advanceTimersByTimeAsync(5000);
  storeTasks(phoneA, [{ ...task, title: "Newer" }]);
  await phoneA.runSync();
  phoneB.services.connectivity.setOnline(true);
  await phoneB.runSync();

  expect(getTitles(phoneB.listRows("tasks"))).toEqual(["Newer"]);
  expect(phoneB.getState().interface.message).toBeNull();
});

test.each([401, 408, 429, 500])("status %i keeps the changes for a retry", async status => {
  const phone = await createSignedInPhone();
  phone.api.interceptRequests(() => ({ status }));
  storeTasks(phone, buildTasks(4));
  await phone.runSync();
  expect(getOutboxSize(phone)).toBe(4);

  phone.api.interceptRequests(null);
  await jest.advanceTimersByTimeAsync(5000);

  expect(phone.api.listRows("tasks")).toHaveLength(4);
});

test("a login page from a captive portal acknowledges nothing", async () => {
  const phone = await createSignedInPhone();
  phone.api.interceptRequests(() => ({ status: 200, body: "<html>Sign in to Wi-Fi</html>" }));
  storeTasks(phone, buildTasks(4));
  await phone.runSync();

  expect(getOutboxSize(phone)).toBe(4);
});

test("one invalid change among 50 is dropped alone, and the user is told", async () => {
  const phone = await createSignedInPhone();
  storeTasks(phone, [...buildTasks(49), buildTask({ title: "" })]);
  await phone.runSync();

  expect(phone.api.listRows("tasks")).toHaveLength(49);
  expect(phone.listRows("tasks")).toHaveLength(49);
  expect(phone.getState().interface.message).toBe("1 change couldn't be saved to your account.");
});

test("a change that gets the whole request refused is found and replaced by the stored row", async () => {
  const phone = await createSignedInPhone();
  const task = buildTask({ title: "Stored" });
  storeTasks(phone, [task]);
  await phone.runSync();
  phone.api.interceptRequests(({ body }, forward) =>
    JSON.stringify(body).includes("Refused") ? createProblem(400, "invalid_request") : forward(),
  );
  storeTasks(phone, [...buildTasks(5), { ...task, title: "Refused" }, ...buildTasks(4)]);
  await phone.runSync();

  expect(phone.api.listRows("tasks")).toHaveLength(10);
  expect(getTitles(phone.listRows("tasks"))).toContain("Stored");
});

test("a proxy that refuses every request makes the app drop nothing", async () => {
  const phone = await createSignedInPhone();
  phone.api.interceptRequests(() => ({ status: 404 }));
  storeTasks(phone, buildTasks(4));
  await phone.runSync();

  expect(getOutboxSize(phone)).toBe(4);
});

test("a proxy that refuses one request makes the app drop nothing", async () => {
  const phone = await createSignedInPhone();
  phone.api.interceptRequests(() => {
    phone.api.interceptRequests(null);
    return { status: 404 };
  });
  storeTasks(phone, [buildTask()]);
  await phone.runSync();

  expect(phone.api.listRows("tasks")).toHaveLength(1);
});

test("a row edited while its request is in flight is sent again", async () => {
  const phone = await createSignedInPhone();
  const task = buildTask();
  phone.api.interceptRequests((_request, forward) => {
    phone.api.interceptRequests(null);
    storeTasks(phone, [{ ...task, title: "Edited in flight" }]);
    return forward();
  });
  storeTasks(phone, [task]);
  await phone.runSync();

  expect(getTitles(phone.api.listRows("tasks"))).toEqual(["Edited in flight"]);
});

test("more rows than fit one request or one reply all arrive", async () => {
  const phoneA = await createSignedInPhone();
  storeTasks(phoneA, buildTasks(2100));
  await phoneA.runSync();
  const phoneB = await createSignedInPhone({ api: phoneA.api });

  expect(phoneB.listRows("tasks")).toHaveLength(2100);
});

test("a zone change does not overwrite another phone's settings", async () => {
  const [phoneA, phoneB] = await createTwoPhones();
  phoneA.dispatch(updateProfile({ focusMinutes: 50 }));
  await phoneA.runSync();
  phoneB.services.device.setTimeZone("Asia/Seoul");
  await jest.advanceTimersByTimeAsync(2000);

  expect(phoneB.listRows("users")).toMatchObject([{ focusMinutes: 50, timezone: "Asia/Seoul" }]);
});
