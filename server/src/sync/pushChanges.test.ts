import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import {
  buildFocusSession,
  buildPlaceReminder,
  buildReminderFire,
  buildRows,
  buildTask,
  buildTimeReminder,
  buildTombstone,
  getInstant,
  rowBuilders,
} from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";

const server = await startTestServer();
after(() => server.stop());

/** Pushes each change in a request of its own to a new account, and returns the last response. */
async function pushInOrder(collection, ...changes) {
  const client = await server.signUp();
  let response;
  for (const change of changes) response = await client.sync({ [collection]: [change] });
  const codes = response.rejectedChanges.map(({ code }) => code);
  return { ...response, codes, storedRow: response.changes[collection]?.[0] };
}

test("the later updatedAt wins", async () => {
  const task = buildTask();
  const { storedRow } = await pushInOrder("tasks", task, {
    ...task,
    title: "Later",
    updatedAt: getInstant(1),
  });
  assert.equal(storedRow.title, "Later");
});

for (const [description, offsetMinutes] of [
  ["an earlier", -1],
  ["an equal", 0],
]) {
  test(`a change with ${description} updatedAt is stale, and gets the stored row`, async () => {
    const task = buildTask({ title: "Stored" });
    const edit = { ...task, title: "Edit", updatedAt: getInstant(offsetMinutes) };
    const { rejectedChanges, storedRow } = await pushInOrder("tasks", task, edit);
    assert.equal(storedRow.title, "Stored");
    assert.deepEqual(rejectedChanges, [
      { collection: "tasks", id: task.id, code: "stale", storedRow },
    ]);
  });
}

test("a batch of a stale and a new row rejects only the stale one", async () => {
  const client = await server.signUp();
  const storedTask = buildTask();
  await client.sync({ tasks: [storedTask] });
  const { rejectedChanges } = await client.sync({ tasks: [buildTask(), storedTask] });
  assert.deepEqual(
    rejectedChanges.map(({ id, code }) => [id, code]),
    [[storedTask.id, "stale"]],
  );
});

test("an absent optional field keeps its value, and null clears it", async () => {
  const task = buildTask();
  const original = { ...task, estimatedMinutes: 30, scheduledTime: "09:00" };
  const { storedRow } = await pushInOrder("tasks", original, {
    ...task,
    scheduledTime: null,
    updatedAt: getInstant(1),
  });
  assert.deepEqual([storedRow.estimatedMinutes, storedRow.scheduledTime], [30, null]);
});

test("each row of a batch is merged with its own stored row", async () => {
  const client = await server.signUp();
  const tasks = buildRows(3, buildTask);
  await client.sync({ tasks: tasks.map((task, index) => ({ ...task, weekIndex: index })) });
  const edits = tasks.map((task, index) => ({
    ...task,
    title: `T${index}`,
    updatedAt: getInstant(1),
  }));
  const { changes } = await client.sync({
    tasks: [buildTask({ title: "New" }), ...edits.toReversed()],
  });
  assert.deepEqual(changes.tasks.map(task => `${task.title} ${task.weekIndex}`).sort(), [
    "New null",
    "T0 0",
    "T1 1",
    "T2 2",
  ]);
});

test("an updatedAt far in the future is clamped and sent back", async () => {
  const client = await server.signUp();
  const { syncCursor } = await client.sync();
  const { changes } = await client.sync(
    { tasks: [buildTask({ updatedAt: "2999-01-01T00:00:00Z" })] },
    syncCursor,
  );
  assert.ok(Date.parse(changes.tasks[0].updatedAt) <= Date.now());
});

test("an updatedAt under a minute ahead is kept", async () => {
  const updatedAt = new Date(Date.now() + 50_000).toISOString();
  assert.equal(
    (await pushInOrder("tasks", buildTask({ updatedAt }))).storedRow.updatedAt,
    updatedAt,
  );
});

test("an instant is truncated to the millisecond, never rounded up", async () => {
  const task = buildTask({ doneAt: "2999-12-31T23:59:59.999999999Z" });
  assert.equal((await pushInOrder("tasks", task)).storedRow.doneAt, "2999-12-31T23:59:59.999Z");
});

test("instants with and without a fraction compare by their time", async () => {
  const [startedAt, endedAt] = ["2025-01-13T09:00:00Z", "2025-01-13T09:00:00.5Z"];
  const { codes } = await pushInOrder("focusSessions", buildFocusSession({ startedAt, endedAt }));
  assert.deepEqual(codes, []);
});

test("one id twice in a batch stores the later edit, in either order", async () => {
  const client = await server.signUp();
  const [first, second] = buildRows(2, buildTask);
  const buildEdit = task => ({ ...task, title: "Later", updatedAt: getInstant(1) });
  const { changes } = await client.sync({
    tasks: [first, buildEdit(first), buildEdit(second), second],
  });
  assert.deepEqual(
    changes.tasks.map(({ title }) => title),
    ["Later", "Later"],
  );
});

test("an id in upper case names the same row", async () => {
  const task = buildTask();
  assert.deepEqual(
    (await pushInOrder("tasks", task, { ...task, id: task.id.toUpperCase() })).codes,
    ["stale"],
  );
});

test("one invalid change among 50 leaves 49 stored", async () => {
  const client = await server.signUp();
  const invalidTask = buildTask({ title: "" });
  const response = await client.sync({ tasks: [invalidTask, ...buildRows(49, buildTask)] });
  assert.equal(response.changes.tasks.length, 49);
  assert.deepEqual(response.rejectedChanges, [
    { collection: "tasks", id: invalidTask.id, code: "invalid", storedRow: null },
  ]);
});

test("an invalid edit gets the stored row", async () => {
  const task = buildTask();
  const { rejectedChanges } = await pushInOrder("tasks", task, { ...task, title: "" });
  assert.equal(rejectedChanges[0].storedRow.title, task.title);
});

test("a title is trimmed, and its length counts code points", async () => {
  const title = "🍅".repeat(120);
  assert.equal(
    (await pushInOrder("tasks", buildTask({ title: ` ${title} ` }))).storedRow.title,
    title,
  );
});

for (const [description, collection, change] of [
  ["a title of 121 characters", "tasks", buildTask({ title: "x".repeat(121) })],
  ["a NUL byte", "tasks", buildTask({ title: "a\0b" })],
  ["a lone surrogate", "tasks", buildTask({ title: "a\ud83c" })],
  ["30 February", "tasks", buildTask({ dueDate: "2027-02-30" })],
  ["the year 0", "tasks", buildTask({ doneAt: "0000-01-01T00:00:00Z" })],
  ["24:00", "tasks", buildTask({ scheduledTime: "24:00" })],
  ["a huge number", "tasks", buildTask({ estimatedMinutes: 1e300 })],
  ["a change that is not an object", "tasks", null],
  ["an end before the start", "focusSessions", buildFocusSession({ endedAt: getInstant(-26) })],
  ["more minutes than planned", "focusSessions", buildFocusSession({ actualMinutes: 26 })],
  ["both weekdays and a date", "reminders", buildTimeReminder({ date: "2027-01-11" })],
  ["neither weekdays nor a date", "reminders", buildTimeReminder({ weekdays: [] })],
  ["a repeated weekday", "reminders", buildTimeReminder({ weekdays: [1, 1] })],
  ["a place without a radius", "reminders", buildPlaceReminder({ radiusM: null })],
  ["a change to a pull-only collection", "albumItems", buildTombstone({ id: randomUUID() })],
]) {
  test(`${description} is invalid`, async () => {
    const { codes, storedRow } = await pushInOrder(collection, change);
    assert.deepEqual([codes, storedRow], [["invalid"], undefined]);
  });
}

test("a reminder that changes to one date loses its weekdays", async () => {
  const reminder = buildTimeReminder();
  const edit = { ...reminder, weekdays: undefined, date: "2027-01-11", updatedAt: getInstant(1) };
  assert.equal((await pushInOrder("reminders", reminder, edit)).storedRow.weekdays, null);
});

test("a deleted row keeps none of its text or coordinates", async () => {
  const reminder = buildPlaceReminder();
  await pushInOrder("reminders", reminder, { ...reminder, ...buildTombstone(reminder) });
  const { rows } = await server.pool.query("SELECT title, lat, lng FROM reminders WHERE id = $1", [
    reminder.id,
  ]);
  assert.deepEqual(rows, [{ title: null, lat: null, lng: null }]);
});

for (const [name, buildRow] of Object.entries(rowBuilders)) {
  test(`a whole row of ${name} with deletedAt is pulled as a tombstone`, async () => {
    const row = buildRow();
    const tombstone = buildTombstone(row);
    const keptFields = { tasks: { done: row.done }, focusSessions: { status: row.status } }[name];
    const { storedRow } = await pushInOrder(name, row, { ...row, ...tombstone });
    assert.deepEqual(storedRow, { ...tombstone, ...keptFields });
  });
}

test("an offline phone's earlier edit does not restore a deleted row", async () => {
  const reminder = buildTimeReminder();
  const edit = { ...reminder, updatedAt: getInstant(1) };
  const { rejectedChanges } = await pushInOrder(
    "reminders",
    reminder,
    buildTombstone(reminder),
    edit,
  );
  assert.deepEqual(rejectedChanges[0].storedRow, buildTombstone(reminder));
});

test("undo restores a deleted row", async () => {
  const task = buildTask();
  const { storedRow } = await pushInOrder("tasks", task, buildTombstone(task), {
    ...task,
    updatedAt: getInstant(61),
  });
  assert.deepEqual([storedRow.title, storedRow.deletedAt], [task.title, null]);
});

test("a later unconfirmed fire does not replace a confirmed one", async () => {
  const fire = buildReminderFire({ state: "confirmed" });
  const { storedRow, codes } = await pushInOrder("reminderFires", fire, {
    ...fire,
    state: "expired",
    updatedAt: getInstant(1),
  });
  assert.deepEqual([storedRow.state, codes], ["confirmed", ["stale"]]);
});

test("an earlier confirmed fire replaces an unconfirmed one", async () => {
  const fire = buildReminderFire({ state: "expired" });
  const { storedRow } = await pushInOrder("reminderFires", fire, {
    ...fire,
    state: "confirmed",
    updatedAt: getInstant(-1),
  });
  assert.equal(storedRow.state, "confirmed");
});
