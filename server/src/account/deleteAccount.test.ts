import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { after, test } from "node:test";
import { createFakeLanguageModel } from "../../dev/fakeLanguageModel.js";
import { createFullAccount } from "../../test/fullAccount.js";
import { listUserFiles } from "../../test/media.js";
import { buildRows, buildTask } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";
import { runMaintenance } from "../maintenance.js";

/** These hold hashes at most. A new table is either listed here or filled by createFullAccount. */
const TABLES_WITHOUT_USER_DATA = ["media_purges", "rate_limits", "schema_migrations"];

const server = await startTestServer({ languageModel: createFakeLanguageModel() });
after(() => server.stop());

async function listTables() {
  const { rows } = await server.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  return rows.map(row => row.tablename);
}

/** Searches every column of every table. */
async function findTablesWithUser({ userId, email }) {
  const matchingTables = [];
  for (const table of await listTables()) {
    const { rowCount } = await server.pool.query(
      `SELECT FROM ${table} stored WHERE strpos(stored::text, $1) > 0 OR strpos(stored::text, $2) > 0`,
      [userId, email],
    );
    if (rowCount > 0) matchingTables.push(table);
  }
  return matchingTables;
}

test("the account that these tests delete has a row in every table", async () => {
  const { client } = await createFullAccount(server);
  const expectedTables = (await listTables()).filter(
    table => !TABLES_WITHOUT_USER_DATA.includes(table),
  );
  assert.deepEqual(await findTablesWithUser(client), expectedTables);
});

test("deletion leaves no row and no file of the user", async () => {
  const { client } = await createFullAccount(server);
  await client.api.delete("/v1/me").expect(204);
  assert.deepEqual(await findTablesWithUser(client), []);
  assert.ok(!(await fs.readdir(server.mediaDirectory)).includes(client.userId));
});

test("deletion leaves another user's rows and files", async () => {
  const [deleted, kept] = [await createFullAccount(server), await createFullAccount(server)];
  const expectedResponse = await kept.client.sync();
  await deleted.client.api.delete("/v1/me").expect(204);
  await runMaintenance(server.dependencies);
  assert.deepEqual(await kept.client.sync(), expectedResponse);
  await kept.client.api.get(`/v1/album-items/${kept.albumItemId}/media`).expect(200);
});

test("every token of the account answers account_deleted, also to a repeated DELETE", async () => {
  const phoneA = await server.signUp();
  const phoneB = await server.signIn(phoneA);
  await phoneA.api.delete("/v1/me").expect(204);
  for (const response of [await phoneA.api.delete("/v1/me"), await phoneB.api.get("/v1/me")]) {
    assert.deepEqual([response.status, response.body.code], [401, "account_deleted"]);
  }
});

test("the same email signs up again with an empty account", async () => {
  const { client } = await createFullAccount(server);
  await client.api.delete("/v1/me").expect(204);
  const newClient = await server.signUp({ email: client.email });
  assert.deepEqual((await newClient.sync()).changes, { users: [newClient.user] });
  await client.api.get("/v1/me").expect(401);
});

test("maintenance deletes the files of a deletion that stopped after the rows", async context => {
  const { client } = await createFullAccount(server);
  const failingRemoval = context.mock.method(fs, "rm", () => Promise.reject(new Error("EIO")));
  await client.api.delete("/v1/me").expect(204);
  failingRemoval.mock.restore();
  assert.notDeepEqual(await listUserFiles(server.mediaDirectory, client), []);

  await runMaintenance(server.dependencies);
  assert.deepEqual(await listUserFiles(server.mediaDirectory, client), []);
  assert.equal((await server.pool.query("SELECT FROM media_purges")).rowCount, 0);
});

test("syncs that race the deletion leave no row and no server error", async () => {
  const client = await server.signUp();
  const postSync = task =>
    client.api.post("/v1/sync").send({ syncCursor: 0, changes: { tasks: [task] } });
  const requests = buildRows(20, buildTask).map(postSync);
  const responses = await Promise.all(requests.toSpliced(10, 0, client.api.delete("/v1/me")));
  assert.deepEqual(
    responses.filter(({ status }) => ![200, 204, 401].includes(status)),
    [],
  );
  assert.deepEqual(await findTablesWithUser(client), []);
});
