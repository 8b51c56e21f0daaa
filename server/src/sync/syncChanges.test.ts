import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  buildFocusSession,
  buildRows,
  buildTask,
  buildTombstone,
  getInstant,
  rowBuilders,
} from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";
import { waitUntil } from "../../test/waitUntil.js";
import { runTransaction } from "../db/pool.js";
import { ownedCollections } from "./collections.js";
import { writeRows } from "./writeRows.js";

const server = await startTestServer();
after(() => server.stop());

async function createSyncedClient() {
  const client = await server.signUp();
  return { client, syncCursor: (await client.sync()).syncCursor };
}

async function isQueryWaitingForLock() {
  const { rowCount } = await server.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

test("every collection that a client pushes has a row builder", () => {
  const names = ownedCollections.filter(({ isPullOnly }) => !isPullOnly).map(({ name }) => name);
  assert.deepEqual(Object.keys(rowBuilders), names);
});

for (const [name, buildRow] of Object.entries(rowBuilders)) {
  test(`a second phone pulls a row of ${name} as it was pushed`, async () => {
    const phoneA = await server.signUp();
    const row = buildRow();
    await phoneA.sync({ [name]: [row] });
    const [pulledRow] = (await (await server.signIn(phoneA)).sync()).changes[name];
    assert.deepEqual(pulledRow, { ...pulledRow, ...row, userId: phoneA.userId, deletedAt: null });
  });
}

test("a new account's first sync holds only its user", async () => {
  const client = await server.signUp();
  assert.deepEqual((await client.sync()).changes, { users: [client.user] });
});

test("a sync with nothing to send or receive costs one query", async context => {
  const { client, syncCursor } = await createSyncedClient();
  const query = context.mock.method(server.pool, "query");
  const response = await client.sync({}, syncCursor);
  assert.deepEqual(response, { syncCursor, hasMore: false, changes: {}, rejectedChanges: [] });
  assert.equal(query.mock.callCount(), 1);
});

test("a phone's own push is not sent back to it", async () => {
  const { client, syncCursor } = await createSyncedClient();
  const push = await client.sync(
    { tasks: [buildTask()], focusSessions: [buildFocusSession()] },
    syncCursor,
  );
  assert.deepEqual(push.changes, {});
  assert.deepEqual((await client.sync({}, push.syncCursor)).changes, {});
});

test("a push also pulls what another phone wrote before it", async () => {
  const { client, syncCursor } = await createSyncedClient();
  const otherTask = buildTask();
  await client.sync({ tasks: [otherTask] }, syncCursor);
  const { changes } = await client.sync({ focusSessions: [buildFocusSession()] }, syncCursor);
  assert.equal(changes.tasks[0].id, otherTask.id);
});

test("a late upload of an old edit is pulled", async () => {
  const client = await server.signUp();
  const { syncCursor } = await client.sync({ tasks: [buildTask({ updatedAt: getInstant(60) })] });
  const oldTask = buildTask({ updatedAt: getInstant(-10_000) });
  await client.sync({ tasks: [oldTask] });
  assert.deepEqual(
    (await client.sync({}, syncCursor)).changes.tasks.map(({ id }) => id),
    [oldTask.id],
  );
});

test("pages hold 2,000 rows, and together each row once", async () => {
  const { client, syncCursor: startCursor } = await createSyncedClient();
  let syncCursor = startCursor;
  for (let index = 0; index < 5; index++) {
    const changes = { tasks: buildRows(250, buildTask), goals: buildRows(250, rowBuilders.goals) };
    ({ syncCursor } = await client.sync(changes, syncCursor));
  }
  const firstPage = await client.sync({}, startCursor);
  const secondPage = await client.sync({}, firstPage.syncCursor);

  const [firstRows, secondRows] = [firstPage, secondPage].map(page =>
    Object.values(page.changes).flat(),
  );
  assert.deepEqual([firstRows.length, firstPage.hasMore], [2000, true]);
  assert.deepEqual([secondRows.length, secondPage.hasMore], [500, false]);
  assert.equal(new Set([...firstRows, ...secondRows].map(({ id }) => id)).size, 2500);
});

test("a phone that polls during concurrent writes misses no row", async () => {
  const { client, syncCursor: startCursor } = await createSyncedClient();
  const tasks = buildRows(40, buildTask);
  let isWriting = true;
  const writes = Promise.all(tasks.map(task => client.sync({ tasks: [task] }))).finally(
    () => (isWriting = false),
  );

  const pulledIds = [];
  let syncCursor = startCursor;
  let isLastPoll;
  do {
    isLastPoll = !isWriting;
    const response = await client.sync({}, syncCursor);
    pulledIds.push(...(response.changes.tasks ?? []).map(({ id }) => id));
    syncCursor = response.syncCursor;
  } while (!isLastPoll);
  await writes;
  assert.deepEqual(pulledIds.sort(), tasks.map(({ id }) => id).sort());
});

test("a write that commits late is pulled, although a later one started before its commit", async () => {
  const { client, syncCursor: startCursor } = await createSyncedClient();
  const [slowTask, laterTask] = buildRows(2, buildTask);
  const tasksCollection = ownedCollections.find(({ name }) => name === "tasks");

  const { laterPush, syncCursor } = await runTransaction(server.pool, async transaction => {
    await writeRows(transaction, client, tasksCollection, [slowTask]);
    const laterPush = client.sync({ tasks: [laterTask] });
    await waitUntil(isQueryWaitingForLock);
    return { laterPush, syncCursor: (await client.sync({}, startCursor)).syncCursor };
  });
  await laterPush;

  const { changes } = await client.sync({}, syncCursor);
  assert.deepEqual(
    changes.tasks.map(({ id }) => id),
    [slowTask.id, laterTask.id],
  );
});

test("a cursor ahead of the server is reset, so that later rows are pulled", async () => {
  const { client, syncCursor } = await createSyncedClient();
  assert.equal((await client.sync({}, Number.MAX_SAFE_INTEGER)).syncCursor, syncCursor);
});

test("a server whose database was restored says when", async context => {
  const restoredAt = "2025-01-13T09:00:00.000Z";
  const restoredServer = await startTestServer({ storage: server.storage, restoredAt });
  context.after(() => restoredServer.stop());
  assert.equal((await (await restoredServer.signUp()).sync()).restoredAt, restoredAt);
});

test("a request with over 500 changes is refused as a whole", async () => {
  const client = await server.signUp();
  const changes = { tasks: buildRows(500, buildTask), focusSessions: [buildFocusSession()] };
  await client.api.post("/v1/sync").send({ syncCursor: 0, changes }).expect(400);
  assert.equal((await client.sync()).changes.tasks, undefined);
});

test("an unknown collection is refused, not ignored", async () => {
  const client = await server.signUp();
  await client.api
    .post("/v1/sync")
    .send({ syncCursor: 0, changes: { notes: [{}] } })
    .expect(400);
});

test("two users may hold the same row id without affecting each other", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const task = buildTask({ title: "Private" });
  await owner.sync({ tasks: [task] });

  const olderCopy = { ...task, title: "Older", updatedAt: getInstant(-1), userId: owner.userId };
  const response = await other.sync({ tasks: [olderCopy, buildTombstone(task)] });

  assert.doesNotMatch(JSON.stringify(response), /Private/);
  assert.equal((await owner.sync()).changes.tasks[0].title, "Private");
});
