import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createFakeLanguageModel } from "../../dev/fakeLanguageModel.js";
import { createClient } from "../../test/client.js";
import { buildFocusSession, buildRows, buildTask, buildTombstone } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";

const HOUR_MS = 60 * 60 * 1000;

const languageModel = createFakeLanguageModel();
const server = await startTestServer({ languageModel });
after(() => server.stop());

/** A zone in which it is now `localHour`, so that no test depends on when it runs. */
function getZoneAtHour(localHour) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}

function buildSessions(count, { ageDays = 7, ...overrides } = {}) {
  const startedAt = new Date(Date.now() - ageDays * 24 * HOUR_MS).toISOString();
  return buildRows(count, () => buildFocusSession({ startedAt, endedAt: startedAt, ...overrides }));
}

async function signUpWithSessions(focusSessions = buildSessions(5), timezone = getZoneAtHour(12)) {
  const client = await server.signUp({ timezone });
  const { rejectedChanges } = await client.sync({ focusSessions });
  assert.deepEqual(rejectedChanges, []);
  return client;
}

function requestInsight(client, body) {
  return client.api.post("/v1/ai/insights").send(body);
}

async function exhaustRefreshes(client) {
  for (let index = 0; index < 4; index++) await requestInsight(client).expect(200);
}

async function pullInsights(client) {
  return (await client.sync()).changes.insights ?? [];
}

function moveInsightsBack(client, hours) {
  return server.pool.query(
    "UPDATE insights SET created_at = created_at - $2 * interval '1 hour' WHERE user_id = $1",
    [client.userId, hours],
  );
}

test("the returned insight is the one that sync delivers", async () => {
  const client = await signUpWithSessions();
  const { body } = await requestInsight(client).expect(200);
  assert.deepEqual(await pullInsights(client), [body]);
});

test("slots are in the user's time zone", async () => {
  const startedAt = `${new Date(Date.now() - 72 * HOUR_MS).toISOString().slice(0, 10)}T23:00:00Z`;
  const sessions = buildSessions(5, { startedAt, endedAt: startedAt });
  const { body } = await requestInsight(await signUpWithSessions(sessions, "Asia/Seoul"));
  const nextWeekday = (new Date(startedAt).getUTCDay() + 1) % 7;
  assert.deepEqual(body.highSlots, [{ weekday: nextWeekday, hour: 8 }]);
});

const uncountedSessions = {
  "an abandoned session": buildSessions(1, { status: "abandoned", actualMinutes: 3 }),
  "a session older than 30 days": buildSessions(1, { ageDays: 30.1 }),
  "a deleted session": buildSessions(1).map(row => ({
    ...buildTombstone(row),
    status: "completed",
  })),
};
for (const [description, sessions] of Object.entries(uncountedSessions)) {
  test(`4 completed sessions and ${description} are not enough`, async () => {
    const client = await signUpWithSessions([...buildSessions(4), ...sessions]);
    const { body } = await requestInsight(client).expect(422);
    assert.equal(body.code, "not_enough_sessions");
  });
}

test("the model receives no title, name, address or id", async context => {
  const task = buildTask({ title: "Call the clinic" });
  const client = await signUpWithSessions(buildSessions(5, { taskId: task.id }));
  await client.sync({ tasks: [task] });
  const createCompletion = context.mock.method(languageModel, "createCompletion");

  await requestInsight(client).expect(200);

  const sentText = JSON.stringify(createCompletion.mock.calls[0].arguments);
  const { id, displayName, authSubject, timezone } = client.user;
  for (const text of [task.title, task.id, id, displayName, authSubject, timezone]) {
    assert.ok(!sentText.includes(text), `The request contains "${text}".`);
  }
});

test("the first insight is free, and three refreshes follow", async () => {
  const client = await signUpWithSessions();
  await exhaustRefreshes(client);

  const { body } = await requestInsight(client).expect(429);
  assert.equal(body.code, "refresh_limit_reached");
  const refreshCounts = (await pullInsights(client)).map(insight => insight.refreshesToday);
  assert.deepEqual(refreshCounts.sort(), [0, 1, 2, 3]);
});

test("refresh: false returns today's latest insight, also at the limit", async () => {
  const client = await signUpWithSessions();
  await exhaustRefreshes(client);
  const { body } = await requestInsight(client, { refresh: false }).expect(200);
  assert.equal(body.refreshesToday, 3);
});

test("concurrent requests with refresh: false store one insight", async () => {
  const client = await signUpWithSessions();
  await Promise.all(
    Array.from({ length: 5 }, () => requestInsight(client, { refresh: false }).expect(200)),
  );
  assert.equal((await pullInsights(client)).length, 1);
});

test("20 concurrent refreshes on two instances store three", async context => {
  const secondServer = await startTestServer({ languageModel, storage: server.storage });
  context.after(() => secondServer.stop());
  const client = await signUpWithSessions();
  const clients = [client, createClient(secondServer.url, client)];
  await requestInsight(client).expect(200);

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => requestInsight(clients[index % 2])),
  );

  const statuses = responses.map(response => response.status).sort();
  assert.deepEqual(statuses, [...Array(3).fill(200), ...Array(17).fill(429)]);
  assert.equal((await pullInsights(client)).length, 4);
});

test("a failed call uses no refresh", async context => {
  const client = await signUpWithSessions();
  await requestInsight(client).expect(200);
  context.mock.method(languageModel, "createCompletion", async () => "{", { times: 1 });
  await requestInsight(client).expect(502);

  const { body } = await requestInsight(client).expect(200);
  assert.equal(body.refreshesToday, 1);
});

test("refreshes from before local midnight do not count", async () => {
  const client = await signUpWithSessions(buildSessions(5), getZoneAtHour(1));
  await exhaustRefreshes(client);
  await moveInsightsBack(client, 3);
  const { body } = await requestInsight(client).expect(200);
  assert.equal(body.refreshesToday, 0);
});

test("refreshes from early in the local day still count late in it", async () => {
  const client = await signUpWithSessions(buildSessions(5), getZoneAtHour(22));
  await exhaustRefreshes(client);
  await moveInsightsBack(client, 21);
  await requestInsight(client).expect(429);
});

test("an account deleted during the model call gets account_deleted", async context => {
  const client = await signUpWithSessions();
  context.mock.method(languageModel, "createCompletion", async request => {
    await client.api.delete("/v1/me").expect(204);
    return createFakeLanguageModel().createCompletion(request);
  });
  const { body } = await requestInsight(client).expect(401);
  assert.equal(body.code, "account_deleted");
});
