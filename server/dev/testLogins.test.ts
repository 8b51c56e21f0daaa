import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createClient } from "../test/client.js";
import { startTestServer } from "../test/testServer.js";
import { createFakeLanguageModel } from "./fakeLanguageModel.js";
import { createTestLogins, TEST_LOGINS } from "./testLogins.js";

const server = await startTestServer({ languageModel: createFakeLanguageModel() });
after(() => server.stop());
await createTestLogins(server.dependencies);

const [fullClient, emptyClient] = await Promise.all(
  TEST_LOGINS.map(async login => {
    const { body } = await server.api.post("/v1/auth/sign-in").send(login).expect(200);
    return createClient(server.url, body);
  }),
);

test("the empty login has no rows", async () => {
  assert.deepEqual(Object.keys((await emptyClient.sync()).changes), ["users"]);
});

test("the full login's sessions span months, and none is in the future", async () => {
  const endTimes = (await fullClient.sync()).changes.focusSessions.map(({ endedAt }) =>
    Date.parse(endedAt),
  );
  assert.ok(Math.min(...endTimes) < Date.now() - 100 * 24 * 60 * 60 * 1000);
  assert.ok(Math.max(...endTimes) <= Date.now());
});

test("the full login has enough recent sessions for an insight", async () => {
  await fullClient.api.post("/v1/ai/insights").send({}).expect(200);
});

test("a second start keeps the accounts as they are", async () => {
  const expectedResponse = await fullClient.sync();
  await createTestLogins(server.dependencies);
  assert.deepEqual(await fullClient.sync(), expectedResponse);
});

test("each routine of the full login has done days", async () => {
  const { routines, tasks } = (await fullClient.sync()).changes;
  assert.deepEqual(
    routines.map(({ id }) => tasks.some(task => task.routineId === id && task.done)),
    [true, true],
  );
});
