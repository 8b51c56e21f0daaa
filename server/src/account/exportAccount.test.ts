import assert from "node:assert/strict";
import { Writable } from "node:stream";
import { after, test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import { createFakeLanguageModel } from "../../dev/fakeLanguageModel.js";
import { createFullAccount } from "../../test/fullAccount.js";
import { buildRows, buildTask } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";
import { ownedCollections } from "../sync/collections.js";
import { exportAccount } from "./exportAccount.js";

const DEFLATE_METHOD = 8;
const server = await startTestServer({ languageModel: createFakeLanguageModel() });
after(() => server.stop());

const requestExport = client => client.api.get("/v1/me/export").responseType("blob");
const downloadArchive = async client => unzipSync((await requestExport(client).expect(200)).body);
const parseEntry = (archive, name) => JSON.parse(strFromU8(archive[name]));

test("the archive holds the user and every collection, as sync returns them", async () => {
  const { client } = await createFullAccount(server);
  const archive = await downloadArchive(client);
  const { changes } = await client.sync();
  assert.deepEqual([parseEntry(archive, "user.json")], changes.users);
  for (const { name } of ownedCollections) {
    const expectedRows = changes[name].toSorted((first, second) => (first.id < second.id ? -1 : 1));
    assert.deepEqual(parseEntry(archive, `${name}.json`), expectedRows);
  }
});

test("the archive holds each media file, byte for byte", async () => {
  const { client, albumItemId } = await createFullAccount(server);
  const archive = await downloadArchive(client);
  const { body: photo } = await client.api.get(`/v1/album-items/${albumItemId}/media`);
  assert.deepEqual(Buffer.from(archive[`media/2025-01-13-${albumItemId}.jpg`]), photo);
});

test("every entry is deflated, as Android cannot unzip a streamed entry that is not", async () => {
  const { client } = await createFullAccount(server);
  const compressionMethods = new Set();
  unzipSync((await requestExport(client)).body, {
    filter: entry => compressionMethods.add(entry.compression),
  });
  assert.deepEqual(compressionMethods, new Set([DEFLATE_METHOD]));
});

test("an empty account exports empty arrays, whatever other users hold", async () => {
  await createFullAccount(server);
  const archive = await downloadArchive(await server.signUp());
  const entryNames = Object.keys(archive).filter(name => name !== "user.json");
  assert.deepEqual(
    entryNames.map(name => parseEntry(archive, name)),
    ownedCollections.map(() => []),
  );
});

test("a collection of several pages is complete", async () => {
  const client = await server.signUp();
  for (let index = 0; index < 5; index++) await client.sync({ tasks: buildRows(500, buildTask) });
  assert.equal(parseEntry(await downloadArchive(client), "tasks.json").length, 2500);
});

test("an export stops when its destination closes", async () => {
  const { client } = await createFullAccount(server);
  const destination = new Writable({ write: () => destination.destroy() });
  await assert.rejects(exportAccount(server.dependencies, client.user, destination));
});

test("an export that fails midway is cut off, and does not look complete", async context => {
  const client = await server.signUp();
  await server.pool.query("ALTER TABLE reminders RENAME TO missing_table");
  context.after(() => server.pool.query("ALTER TABLE missing_table RENAME TO reminders"));
  await assert.rejects(requestExport(client), { code: "ECONNRESET" });
});
