import assert from "node:assert/strict";
import { after, test } from "node:test";
import express from "express";
import supertest from "supertest";
import { buildPlaceReminder, buildTask, getInstant } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";
import { createDeferredAuthentication } from "./deferredAuthentication.js";

const server = await startTestServer();
const otherInstance = await startTestServer({ storage: server.storage });
after(async () => {
  await otherInstance.stop();
  await server.stop();
});

/** A phone with one stored task, whose token `server` holds a hint for. */
async function createHintedClient() {
  const client = await server.signUp();
  const task = buildTask();
  const { syncCursor } = await client.sync({ tasks: [task] });
  return { client, task, syncCursor };
}

function postSync(client, changes) {
  return client.api.post("/v1/sync").send({ syncCursor: 0, changes });
}

function signOutOnOtherInstance({ token }) {
  return otherInstance.api.post("/v1/auth/sign-out").auth(token, { type: "bearer" }).expect(204);
}

async function addIdleDays({ userId }, dayCount) {
  await server.pool.query(
    "UPDATE auth_tokens SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1",
    [userId, dayCount],
  );
}

async function readLatestCursor({ userId }) {
  const { rows } = await server.pool.query("SELECT latest_sync_cursor FROM users WHERE id = $1", [
    userId,
  ]);
  return rows[0].latest_sync_cursor;
}

test("a push after a successful sync costs one query", async context => {
  const { client, syncCursor } = await createHintedClient();
  const query = context.mock.method(server.pool, "query");
  await client.sync({ tasks: [buildTask()] }, syncCursor);
  assert.equal(query.mock.callCount(), 1);
});

test("an idle sync without a hint costs one query", async context => {
  const { client, syncCursor } = await createHintedClient();
  const newPhone = await server.signIn(client);
  const query = context.mock.method(server.pool, "query");
  await newPhone.sync({}, syncCursor);
  assert.equal(query.mock.callCount(), 1);
});

const changeBuilders = {
  "no change": () => ({}),
  "an empty collection": () => ({ tasks: [] }),
  "a new row": () => ({ tasks: [buildTask()] }),
  "a stale row": ({ task }) => ({ tasks: [task] }),
  "an invalid change of a stored row": ({ task }) => ({ tasks: [{ id: task.id }] }),
  "a place reminder": () => ({ reminders: [buildPlaceReminder()] }),
  "a profile change": ({ client }) => ({
    users: [{ ...client.user, updatedAt: new Date(Date.now() + 1_000).toISOString() }],
  }),
  "an unknown collection": () => ({ notes: [] }),
};
for (const [description, buildChanges] of Object.entries(changeBuilders)) {
  test(`a token revoked on another instance cannot sync ${description}`, async () => {
    const account = await createHintedClient();
    await signOutOnOtherInstance(account.client);
    const { body } = await postSync(account.client, buildChanges(account)).expect(401);
    assert.equal(body.code, "unauthorized");
    assert.equal(await readLatestCursor(account.client), account.syncCursor);
  });
}

test("no stored row is read for a revoked token's invalid change", async context => {
  const { client, task } = await createHintedClient();
  await signOutOnOtherInstance(client);
  const query = context.mock.method(server.pool, "query");
  await postSync(client, { tasks: [{ id: task.id, updatedAt: getInstant(1) }] }).expect(401);
  assert.deepEqual(
    query.mock.calls.map(call => call.arguments[0].name),
    ["authenticate"],
  );
});

test("a failed write is not followed by a query for the token", async context => {
  const { client } = await createHintedClient();
  const query = context.mock.method(server.pool, "query", () => Promise.reject(new Error("EIO")));
  await postSync(client, { tasks: [buildTask()] }).expect(500);
  assert.equal(query.mock.callCount(), 1);
});

test("an expired token with a hint cannot push", async () => {
  const { client, syncCursor } = await createHintedClient();
  await addIdleDays(client, 180);
  await postSync(client, { tasks: [buildTask()] }).expect(401);
  assert.equal(await readLatestCursor(client), syncCursor);
});

test("a deleted account's token with a hint answers account_deleted", async () => {
  const { client } = await createHintedClient();
  await client.api.delete("/v1/me").expect(204);
  const { body } = await postSync(client, { tasks: [buildTask()] }).expect(401);
  assert.equal(body.code, "account_deleted");
});

test("a push with a hint restarts the token's idle time", async () => {
  const { client } = await createHintedClient();
  await addIdleDays(client, 179);
  await client.sync({ tasks: [buildTask()] });
  await addIdleDays(client, 179);
  assert.equal((await client.sync()).changes.tasks.length, 2);
});

test("a revoked token takes one request at most from its owner's rate limit", async context => {
  const limitedServer = await startTestServer({
    storage: server.storage,
    limits: { requestsPerMinute: 3 },
  });
  context.after(() => limitedServer.stop());
  const revokedPhone = await limitedServer.signUp();
  const activePhone = await limitedServer.signIn(revokedPhone);
  await revokedPhone.sync();
  await signOutOnOtherInstance(revokedPhone);
  for (let index = 0; index < 5; index++) await postSync(revokedPhone, {}).expect(401);
  await postSync(activePhone, {}).expect(200);
});

test("the least recently used hint is evicted at the limit", async context => {
  const app = express()
    .use(createDeferredAuthentication(server.pool, 2))
    .use((_request, response) => response.end());
  const sendRequest = ({ token }) =>
    supertest(app).get("/").auth(token, { type: "bearer" }).expect(200);
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  for (const client of [first, second, first, third]) await sendRequest(client);

  const query = context.mock.method(server.pool, "query");
  await sendRequest(first);
  assert.equal(query.mock.callCount(), 0);
  await sendRequest(second);
  assert.equal(query.mock.callCount(), 1);
});
