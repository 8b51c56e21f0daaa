import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openEventStream } from "../../test/eventStream.js";
import { buildTask } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";
import { waitUntil } from "../../test/waitUntil.js";

const server = await startTestServer({ limits: { eventStreamsPerUser: 2 } });
after(() => server.stop());

async function createTwoPhones() {
  const phoneA = await server.signUp();
  return [phoneA, await server.signIn(phoneA)];
}

/** Notifications arrive in commit order, so after this one, all earlier ones have arrived. */
async function waitForPendingEvents() {
  const [writer, listener] = await createTwoPhones();
  const stream = await openEventStream(server.url, listener);
  await writer.sync({ tasks: [buildTask()] });
  await waitUntil(() => stream.countChanges() === 1);
}

const putPushToken = (client, token) =>
  client.api.put("/v1/push-tokens").send({ token, platform: "android" }).expect(204);

async function listPushTokens({ userId }) {
  const { rows } = await server.pool.query("SELECT token FROM push_tokens WHERE user_id = $1", [
    userId,
  ]);
  return rows.map(row => row.token);
}

test("a new push token replaces the phone's earlier one", async () => {
  const client = await server.signUp();
  await putPushToken(client, "first");
  await putPushToken(client, "second");
  assert.deepEqual(await listPushTokens(client), ["second"]);
});

test("DELETE removes only this phone's push token", async () => {
  const [phoneA, phoneB] = await createTwoPhones();
  await putPushToken(phoneA, "a");
  await putPushToken(phoneB, "b");
  await phoneA.api.delete("/v1/push-tokens").expect(204);
  assert.deepEqual(await listPushTokens(phoneA), ["b"]);
});

test("sign-out removes the push token", async () => {
  const client = await server.signUp();
  await putPushToken(client, "a");
  await client.api.post("/v1/auth/sign-out").expect(204);
  assert.deepEqual(await listPushTokens(client), []);
});

for (const [description, makeChange] of [
  ["a pushed row", phone => phone.sync({ tasks: [buildTask()] })],
  ["a profile change", phone => phone.api.patch("/v1/me").send({ focusMinutes: 30 }).expect(200)],
  ["the account's deletion", phone => phone.api.delete("/v1/me").expect(204)],
]) {
  test(`${description} notifies the user's other phone`, async () => {
    const [phoneA, phoneB] = await createTwoPhones();
    const stream = await openEventStream(server.url, phoneB);
    await makeChange(phoneA);
    await waitUntil(() => stream.countChanges() === 1);
  });
}

test("a change on one instance reaches a stream on another", async context => {
  const otherInstance = await startTestServer({ storage: server.storage });
  context.after(() => otherInstance.stop());
  const [phoneA, phoneB] = await createTwoPhones();
  const stream = await openEventStream(otherInstance.url, phoneB);
  await phoneA.sync({ tasks: [buildTask()] });
  await waitUntil(() => stream.countChanges() === 1);
});

test("neither the writing phone nor another user is notified", async () => {
  const [phone] = await createTwoPhones();
  const streams = [
    await openEventStream(server.url, phone),
    await openEventStream(server.url, await server.signUp()),
  ];
  await phone.sync({ tasks: [buildTask()] });
  await waitForPendingEvents();
  assert.deepEqual(
    streams.map(stream => stream.countChanges()),
    [0, 0],
  );
});

test("a stale change notifies nobody", async () => {
  const [phoneA, phoneB] = await createTwoPhones();
  const changes = { tasks: [buildTask()] };
  await phoneA.sync(changes);
  await waitForPendingEvents();
  const stream = await openEventStream(server.url, phoneB);
  await phoneA.sync(changes);
  await waitForPendingEvents();
  assert.equal(stream.countChanges(), 0);
});

test("a change sends no notification if the only other token has expired", async context => {
  const expiredPhone = await server.signUp();
  await server.pool.query(
    "UPDATE auth_tokens SET last_used_at = now() - interval '181 days' WHERE user_id = $1",
    [expiredPhone.userId],
  );
  const onChange = context.mock.fn();
  server.dependencies.changeFeed.subscribe(expiredPhone.userId, { onChange, onClose() {} });
  await (await server.signIn(expiredPhone)).sync({ tasks: [buildTask()] });
  await waitForPendingEvents();
  assert.equal(onChange.mock.callCount(), 0);
});

test("a stream ends at the first heartbeat after its token is revoked", async context => {
  const client = await server.signUp();
  const setInterval = context.mock.method(globalThis, "setInterval");
  const stream = await openEventStream(server.url, client);
  const [sendHeartbeat] = setInterval.mock.calls[0].arguments;
  await client.api.post("/v1/auth/sign-out").expect(204);
  sendHeartbeat();
  await waitUntil(() => stream.isEnded());
});

test("a user's streams are limited, and a closed one frees its slot", async () => {
  const client = await server.signUp();
  await openEventStream(server.url, client);
  const stream = await openEventStream(server.url, client);
  await client.api.get("/v1/events").expect(429);
  stream.close();
  await waitUntil(() => server.dependencies.changeFeed.countSubscribers(client.userId) === 1);
  await openEventStream(server.url, client);
});
