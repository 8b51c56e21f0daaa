import assert from "node:assert/strict";
import { after, mock, test } from "node:test";
import { createFakeLanguageModel } from "../../dev/fakeLanguageModel.js";
import { createClient } from "../../test/client.js";
import { startTestServer } from "../../test/testServer.js";

const GOAL = { title: "Learn guitar", weeks: 2 };
const CALLS_PER_DAY = 3;

// The quota restarts at midnight UTC, which must not pass during a test.
mock.timers.enable({ apis: ["Date"], now: Date.UTC(2027, 0, 11, 9) });

const languageModel = createFakeLanguageModel();
const options = { languageModel, limits: { aiCallsPerUserPerDay: CALLS_PER_DAY } };
const server = await startTestServer(options);
after(() => server.stop());

function requestBreakdown(client, goal = GOAL) {
  return client.api.post("/v1/ai/goal-breakdown").send(goal);
}

async function exhaustQuota(client) {
  for (let index = 0; index < CALLS_PER_DAY; index++) await requestBreakdown(client).expect(200);
}

test("a breakdown has one entry per requested week", async () => {
  const { body } = await requestBreakdown(await server.signUp(), { ...GOAL, weeks: 12 });
  assert.equal(body.weeks.length, 12);
});

test("a goal's length counts code points", async () => {
  await requestBreakdown(await server.signUp(), { ...GOAL, title: "🎸".repeat(120) }).expect(200);
});

const invalidGoals = {
  "2 characters between spaces": { title: "  ab  " },
  "121 characters": { title: "a".repeat(121) },
  "0 weeks": { weeks: 0 },
  "13 weeks": { weeks: 13 },
};
for (const [description, overrides] of Object.entries(invalidGoals)) {
  test(`refuses a goal of ${description}`, async () => {
    await requestBreakdown(await server.signUp(), { ...GOAL, ...overrides }).expect(400);
  });
}

test("missing the first of three 20-minute blocks leaves 40 minutes", async () => {
  const client = await server.signUp();
  const blocks = [
    { label: "Outline", minutes: 20, state: "missed" },
    { label: "Draft", minutes: 20, state: "pending" },
    { label: "Review", minutes: 20, state: "pending" },
  ];
  await client.api
    .post("/v1/ai/replan")
    .send({ title: "Report", totalMinutes: 60, blocks })
    .expect(200, {
      blocks: [
        { label: "Finish: Outline", minutes: 14 },
        { label: "Draft", minutes: 13 },
        { label: "Review", minutes: 13 },
      ],
    });
});

test("answers ai_unavailable when no model is configured", async context => {
  const serverWithoutModel = await startTestServer({ storage: server.storage });
  context.after(() => serverWithoutModel.stop());
  const { status, body } = await requestBreakdown(await serverWithoutModel.signUp());
  assert.deepEqual([status, body.code], [503, "ai_unavailable"]);
});

test("a call past the daily quota is refused before it reaches the model", async context => {
  const client = await server.signUp();
  await exhaustQuota(client);
  const createCompletion = context.mock.method(languageModel, "createCompletion");

  const { body } = await requestBreakdown(client).expect(429).expect("Retry-After", /^\d+$/);
  assert.equal(body.code, "ai_quota_exceeded");
  assert.equal(createCompletion.mock.callCount(), 0);
});

test("the quota is per user", async () => {
  await exhaustQuota(await server.signUp());
  await requestBreakdown(await server.signUp()).expect(200);
});

test("the whole quota is available again the next day", async () => {
  const client = await server.signUp();
  await exhaustQuota(client);
  await server.pool.query("UPDATE ai_usage SET usage_date = usage_date - 1");

  await exhaustQuota(client);
  await requestBreakdown(client).expect(429);
});

test("two instances share the quota under concurrent calls", async context => {
  const secondServer = await startTestServer({ ...options, storage: server.storage });
  context.after(() => secondServer.stop());
  const client = await server.signUp();
  const clients = [client, createClient(secondServer.url, client)];

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => requestBreakdown(clients[index % 2])),
  );
  assert.equal(responses.filter(response => response.status === 200).length, CALLS_PER_DAY);
});
