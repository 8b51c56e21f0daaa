import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { createJpeg, uploadMedia } from "../../test/media.js";
import { startTestServer } from "../../test/testServer.js";
import { waitUntil } from "../../test/waitUntil.js";
import { deleteOrphanedMedia } from "./orphanSweep.js";

const server = await startTestServer();
const client = await server.signUp();
after(() => server.stop());

const jpeg = await createJpeg();

function runSweep() {
  return deleteOrphanedMedia(server.pool, server.mediaDirectory);
}

async function createLeftover(...pathSegments) {
  const directory = path.join(server.mediaDirectory, ...pathSegments);
  await fs.mkdir(directory, { recursive: true });
  await fs.writeFile(path.join(directory, "media.jpg"), jpeg);
  return directory;
}

test("deletes the files of an item that was never committed, and keeps stored ones", async () => {
  const { body: item } = await uploadMedia(client, jpeg).expect(201);
  const directory = await createLeftover(client.userId, randomUUID());
  await runSweep();
  assert.equal(existsSync(directory), false);
  await client.api.get(item.mediaPath).expect(200);
});

test("deletes the files of a deleted item", async () => {
  const itemId = randomUUID();
  await client.api.delete(`/v1/album-items/${itemId}`).expect(204);
  const directory = await createLeftover(client.userId, itemId);
  await runSweep();
  assert.equal(existsSync(directory), false);
});

test("deletes a staging directory that is two hours old", async () => {
  const directory = await createLeftover("staging", "upload-old");
  const twoHoursAgo = new Date(Date.now() - 2 * 60 * 60 * 1000);
  await fs.utimes(directory, twoHoursAgo, twoHoursAgo);
  await runSweep();
  assert.equal(existsSync(directory), false);
});

test("keeps a recent staging directory", async () => {
  const directory = await createLeftover("staging", "upload-recent");
  await runSweep();
  assert.equal(existsSync(directory), true);
});

test("keeps the files of a user that the database does not know", async () => {
  const directory = await createLeftover(randomUUID(), randomUUID());
  await runSweep();
  assert.equal(existsSync(directory), true);
});

test("keeps the files of an upload between its rename and its commit", async context => {
  const { rename } = fs;
  let sweeping;
  context.mock.method(fs, "rename", async (oldPath, newPath) => {
    await rename(oldPath, newPath);
    sweeping = runSweep();
    await waitUntil(async () => {
      const { rowCount } = await server.pool.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return rowCount > 0;
    });
  });

  const { body: item } = await uploadMedia(client, jpeg).expect(201);
  await sweeping;
  await client.api.get(item.mediaPath).expect(200);
});

test("an upload replaces the leftovers of its id before any sweep", async () => {
  const id = randomUUID();
  await createLeftover(client.userId, id);
  await uploadMedia(client, jpeg, { fields: { id } }).expect(201);
});
