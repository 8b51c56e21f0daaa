import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  buildPlaceReminder,
  buildRows,
  buildTask,
  buildTimeReminder,
  buildTombstone,
  getInstant,
} from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";

const ROWS_PER_USER = 30;
const server = await startTestServer({ limits: { rowsPerUser: ROWS_PER_USER } });
after(() => server.stop());

async function createClientWith(collection, count, buildRow) {
  const client = await server.signUp();
  const rows = buildRows(count, buildRow);
  assert.deepEqual(await getCodes(client, { [collection]: rows }), []);
  return { client, rows };
}

async function getCodes(client, changes) {
  return (await client.sync(changes)).rejectedChanges.map(({ code }) => code);
}

test("the 21st place reminder is refused", async () => {
  const client = await server.signUp();
  assert.deepEqual(await getCodes(client, { reminders: buildRows(21, buildPlaceReminder) }), [
    "limit_exceeded",
  ]);
});

test("concurrent requests cannot exceed 20 place reminders", async () => {
  const { client } = await createClientWith("reminders", 19, buildPlaceReminder);
  await Promise.all(buildRows(5, buildPlaceReminder).map(row => client.sync({ reminders: [row] })));
  assert.equal((await client.sync()).changes.reminders.length, 20);
});

test("at the limit, a place reminder can still be edited", async () => {
  const { client, rows } = await createClientWith("reminders", 20, buildPlaceReminder);
  assert.deepEqual(
    await getCodes(client, { reminders: [{ ...rows[0], updatedAt: getInstant(1) }] }),
    [],
  );
});

test("at the limit, a time reminder can be added but not turned into a place reminder", async () => {
  const { client } = await createClientWith("reminders", 20, buildPlaceReminder);
  const reminder = buildTimeReminder();
  assert.deepEqual(await getCodes(client, { reminders: [reminder] }), []);
  const edit = buildPlaceReminder({ id: reminder.id, updatedAt: getInstant(1) });
  assert.deepEqual(await getCodes(client, { reminders: [edit] }), ["limit_exceeded"]);
});

test("a deletion later in the batch frees a slot", async () => {
  const { client, rows } = await createClientWith("reminders", 20, buildPlaceReminder);
  assert.deepEqual(
    await getCodes(client, { reminders: [buildPlaceReminder(), buildTombstone(rows[0])] }),
    [],
  );
});

test("a stale deletion frees no slot", async () => {
  const { client, rows } = await createClientWith("reminders", 20, buildPlaceReminder);
  const reminders = [buildTombstone(rows[0], getInstant(-1)), buildPlaceReminder()];
  assert.deepEqual(await getCodes(client, { reminders }), ["stale", "limit_exceeded"]);
});

test("a full account refuses a new row", async () => {
  const { client } = await createClientWith("tasks", ROWS_PER_USER, buildTask);
  assert.deepEqual(await getCodes(client, { tasks: [buildTask()] }), ["limit_exceeded"]);
});

test("a full account accepts edits and deletions", async () => {
  const { client, rows } = await createClientWith("tasks", ROWS_PER_USER, buildTask);
  const tasks = [{ ...rows[0], updatedAt: getInstant(1) }, buildTombstone(rows[1])];
  assert.deepEqual(await getCodes(client, { tasks }), []);
});

test("edits do not count towards the row limit", async () => {
  const { client, rows } = await createClientWith("tasks", ROWS_PER_USER - 1, buildTask);
  await client.sync({ tasks: rows.map(row => ({ ...row, updatedAt: getInstant(1) })) });
  assert.deepEqual(await getCodes(client, { tasks: [buildTask()] }), []);
});

test("PUT answers 409 past a limit", async () => {
  const { client } = await createClientWith("reminders", 20, buildPlaceReminder);
  const reminder = buildPlaceReminder();
  const { body } = await client.api.put(`/v1/reminders/${reminder.id}`).send(reminder).expect(409);
  assert.equal(body.code, "limit_exceeded");
});
