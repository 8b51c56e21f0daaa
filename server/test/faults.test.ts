import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { runMaintenance } from "../src/maintenance.js";
import { createClient, TEST_PASSWORD } from "./client.js";
import { startDatabaseProxy } from "./databaseProxy.js";
import { openEventStream } from "./eventStream.js";
import { createJpeg, listFiles, startUpload, uploadMedia } from "./media.js";
import { buildFocusSession, buildRows, buildTask } from "./rows.js";
import { startServerProcess } from "./serverProcess.js";
import { startTestServer } from "./testServer.js";
import { waitUntil } from "./waitUntil.js";

/** A healthy instance on the same storage, which stands in for the restarted server. */
const server = await startTestServer();
after(() => server.stop());

const buildBatch = () => ({
  focusSessions: buildRows(10, buildFocusSession),
  tasks: buildRows(10, buildTask),
});
const listIds = changes => [...changes.focusSessions, ...changes.tasks].map(({ id }) => id);

/** Sends from four loops until a request fails. Calls `injectFault` while they run. */
async function sendUntilFault(createPayload, sendPayload, injectFault) {
  const outcome = { acknowledged: [], failed: [], failureStatuses: [] };
  const loops = Array.from({ length: 4 }, async () => {
    while (outcome.failed.length === 0) {
      const payload = createPayload();
      const response = await sendPayload(payload).catch(() => undefined);
      (response?.ok ? outcome.acknowledged : outcome.failed).push(payload);
      if (!response?.ok) outcome.failureStatuses.push(response?.status);
    }
  });
  await waitUntil(() => outcome.acknowledged.length >= 8);
  await waitUntil(async () => {
    await injectFault();
    return outcome.failed.length > 0;
  });
  await Promise.all(loops);
  return outcome;
}

function syncUntilFault(serverUrl, client, injectFault) {
  const { api } = createClient(serverUrl, client);
  const sendChanges = changes =>
    api.post("/v1/sync").send({ syncCursor: Number.MAX_SAFE_INTEGER, changes });
  return sendUntilFault(buildBatch, sendChanges, injectFault);
}

async function listStoredIds({ userId }) {
  const { rows } = await server.pool.query(
    "SELECT id FROM focus_sessions WHERE user_id = $1 UNION ALL SELECT id FROM tasks WHERE user_id = $1",
    [userId],
  );
  return rows.map(({ id }) => id).sort();
}

async function assertNothingLostOrDoubled(client, { acknowledged, failed }) {
  const storedIds = new Set(await listStoredIds(client));
  assert.deepEqual(
    acknowledged.flatMap(listIds).filter(id => !storedIds.has(id)),
    [],
  );

  for (const changes of failed) await client.sync(changes);
  const batches = [...acknowledged, ...failed];
  assert.deepEqual(await listStoredIds(client), batches.flatMap(listIds).sort());
  const { body: user } = await client.api.get("/v1/me");
  assert.equal(user.completionCount, batches.flatMap(batch => batch.focusSessions).length);
}

async function startProxiedInstance(context) {
  const proxy = await startDatabaseProxy(server.storage.databaseUrl);
  const instance = await startTestServer({
    storage: { ...server.storage, databaseUrl: proxy.databaseUrl },
  });
  context.after(async () => {
    await instance.stop();
    await proxy.stop();
  });
  return { proxy, instance };
}

test("a server killed during syncs loses and doubles nothing", async context => {
  const serverProcess = await startServerProcess(server.storage);
  context.after(() => serverProcess.stop());
  const client = await server.signUp();
  const outcome = await syncUntilFault(serverProcess.url, client, () =>
    serverProcess.stop("SIGKILL"),
  );
  await assertNothingLostOrDoubled(client, outcome);
});

test("a server killed during uploads loses and doubles nothing, and leaves no stray file", async context => {
  const serverProcess = await startServerProcess(server.storage);
  context.after(() => serverProcess.stop());
  const [client, photo] = [await server.signUp(), await createJpeg()];
  const unfinishedUpload = startUpload(serverProcess.url, client, photo);
  unfinishedUpload.response.catch(() => undefined);
  const { acknowledged, failed } = await sendUntilFault(
    randomUUID,
    id => uploadMedia(createClient(serverProcess.url, client), photo, { fields: { id } }),
    () => serverProcess.stop("SIGKILL"),
  );

  for (const id of acknowledged) await client.api.get(`/v1/album-items/${id}/media`).expect(200);
  for (const id of failed) assert.ok((await uploadMedia(client, photo, { fields: { id } })).ok);
  const expectedIds = [...acknowledged, ...failed].sort();
  assert.deepEqual(
    (await client.sync()).changes.albumItems.map(({ id }) => id).sort(),
    expectedIds,
  );

  // The sweep spares recent staging directories, which may belong to another instance.
  const stagingDirectory = path.join(server.mediaDirectory, "staging");
  for (const name of await fs.readdir(stagingDirectory)) {
    await fs.utimes(path.join(stagingDirectory, name), 0, 0);
  }
  await runMaintenance(server.dependencies);
  assert.deepEqual(
    await listFiles(server.mediaDirectory),
    expectedIds.flatMap(id =>
      ["media.jpg", "thumbnail.jpg"].map(name => path.join(client.userId, id, name)),
    ),
  );
});

test("terminated database connections give 503, and lose and double nothing", async context => {
  const databaseUrl = new URL(server.storage.databaseUrl);
  databaseUrl.searchParams.set("application_name", "terminated");
  const instance = await startTestServer({
    storage: { ...server.storage, databaseUrl: databaseUrl.href },
  });
  context.after(() => instance.stop());
  const client = await server.signUp();
  const outcome = await syncUntilFault(instance.url, client, () =>
    server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'terminated'`,
    ),
  );
  assert.deepEqual(new Set(outcome.failureStatuses), new Set([503]));
  await assertNothingLostOrDoubled(client, outcome);
});

test("a database restart gives 503, then the same instance recovers", async context => {
  const { proxy, instance } = await startProxiedInstance(context);
  const client = await instance.signUp();

  await proxy.stop();
  await instance.api.get("/healthz").expect(200);
  for (const request of [
    instance.api.get("/readyz"),
    instance.api.post("/v1/auth/sign-in").send({ email: client.email, password: TEST_PASSWORD }),
    client.api.post("/v1/sync").send({ syncCursor: 0, changes: {} }),
  ]) {
    assert.equal((await request.expect(503)).body.code, "service_unavailable");
  }

  await proxy.restart();
  await instance.api.get("/readyz").expect(200);
  assert.equal((await client.sync({ tasks: [buildTask()] })).changes.tasks.length, 1);
});

test("after a database restart, an open event stream is told to catch up, and goes on", async context => {
  const { proxy, instance } = await startProxiedInstance(context);
  const phoneA = await server.signUp();
  const stream = await openEventStream(instance.url, await server.signIn(phoneA));

  await proxy.stop();
  await proxy.restart();
  await waitUntil(() => stream.countChanges() === 1);
  await phoneA.sync({ tasks: [buildTask()] });
  await waitUntil(() => stream.countChanges() === 2);
});

test("a token that one instance revokes is refused by another", async context => {
  const instance = await startTestServer({ storage: server.storage });
  context.after(() => instance.stop());
  const client = await server.signUp();
  const { api } = createClient(instance.url, client);
  await api.get("/v1/me").expect(200);
  await client.api.post("/v1/auth/sign-out").expect(204);
  await api.get("/v1/me").expect(401);
});
