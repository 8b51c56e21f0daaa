import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { signInClient } from "../../test/client.js";
import { buildTask } from "../../test/rows.js";
import { createEmptyStorage } from "../../test/storage.js";
import { startTestServer } from "../../test/testServer.js";
import { withConnection } from "./connect.js";
import { applyMigrations } from "./migrations.js";

// A fixture is a dump of a released schema (.sql), with the sync response that it gave (.json).
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, "../../test/fixtures");
const fixtureNames = (await readdir(FIXTURE_DIRECTORY))
  .filter(fileName => fileName.endsWith(".sql"))
  .map(fileName => path.parse(fileName).name);

async function openFixture(context, name) {
  const dump = await readFile(path.join(FIXTURE_DIRECTORY, `${name}.sql`), "utf8");
  const expected = JSON.parse(await readFile(path.join(FIXTURE_DIRECTORY, `${name}.json`), "utf8"));
  const storage = await createEmptyStorage();
  await withConnection(storage.databaseUrl, client => client.query(dump));
  await applyMigrations(storage.databaseUrl);
  const server = await startTestServer({ storage });
  context.after(async () => {
    await server.stop();
    await storage.remove();
  });
  return {
    expected,
    client: await signInClient(server.url, expected.changes.users[0].authSubject),
  };
}

for (const name of fixtureNames) {
  test(`${name} keeps every field of every row through the migrations`, async context => {
    const { client, expected } = await openFixture(context, name);
    const { changes } = await client.sync();
    for (const [collection, expectedRows] of Object.entries(expected.changes)) {
      for (const expectedRow of expectedRows) {
        const row = changes[collection].find(({ id }) => id === expectedRow.id);
        assert.deepEqual(row, { ...row, ...expectedRow });
      }
    }
  });

  test(`${name} accepts a write, which a phone with an earlier cursor pulls`, async context => {
    const { client, expected } = await openFixture(context, name);
    const task = buildTask({ done: true });
    await client.sync({ tasks: [task] });
    const { changes } = await client.sync({}, expected.syncCursor);
    assert.ok(changes.tasks.some(({ id }) => id === task.id));
    assert.equal(changes.users[0].completionCount, expected.changes.users[0].completionCount + 1);
  });
}

test("concurrent migrate commands apply each migration once", async context => {
  const storage = await createEmptyStorage();
  context.after(() => storage.remove());
  const results = await Promise.all([1, 2].map(() => applyMigrations(storage.databaseUrl)));
  const fileNames = await readdir(path.join(import.meta.dirname, "../../migrations"));
  assert.deepEqual(
    results.flat(),
    fileNames.map(fileName => path.parse(fileName).name),
  );
});
