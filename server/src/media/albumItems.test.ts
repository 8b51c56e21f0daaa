import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { createClient } from "../../test/client.js";
import { padVideo, readVideoFixture, startUpload, uploadMedia } from "../../test/media.js";
import { startTestServer } from "../../test/testServer.js";

const VIDEO_BYTES = 100_000;
const limits = { mediaBytesPerUser: 2.5 * VIDEO_BYTES, rowsPerUser: 5 };

const server = await startTestServer({ limits });
after(() => server.stop());

const video = padVideo(await readVideoFixture("with-location.mp4"), VIDEO_BYTES);

async function signUpWithFullAlbum() {
  const client = await server.signUp();
  await uploadMedia(client, video).expect(201);
  const { body: item } = await uploadMedia(client, video).expect(201);
  return { client, item };
}

test("an upload past the storage quota is refused before its body ends", async () => {
  const { client } = await signUpWithFullAlbum();
  const upload = startUpload(server.url, client, video);
  const { status, body } = await upload.response;
  upload.abort();
  assert.deepEqual([status, body.code], [413, "storage_quota_exceeded"]);
});

test("a repeated upload succeeds in a full album", async () => {
  const { client, item } = await signUpWithFullAlbum();
  await uploadMedia(client, video, { fields: { id: item.id } }).expect(200);
});

test("deletion frees storage", async () => {
  const { client, item } = await signUpWithFullAlbum();
  await client.api.delete(`/v1/album-items/${item.id}`).expect(204);
  await uploadMedia(client, video).expect(201);
});

test("two instances share the storage quota under concurrent uploads", async context => {
  const secondServer = await startTestServer({ limits, storage: server.storage });
  context.after(() => secondServer.stop());
  const client = await server.signUp();
  const serverUrls = [server.url, secondServer.url];

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) => {
      const upload = startUpload(serverUrls[index % 2], client, video);
      upload.finish();
      return upload.response;
    }),
  );
  const statuses = responses.map(response => response.status).sort();
  assert.deepEqual(statuses, [201, 201, ...Array(6).fill(413)]);
});

test("one instance serves the file that another stored", async context => {
  const secondServer = await startTestServer({ storage: server.storage });
  context.after(() => secondServer.stop());
  const { client, item } = await signUpWithFullAlbum();
  await createClient(secondServer.url, client).api.get(item.mediaPath).expect(200);
});

test("at the row limit, a stored item can be deleted but an unknown id cannot", async () => {
  const { client, item } = await signUpWithFullAlbum();
  for (let rowCount = 2; rowCount < limits.rowsPerUser; rowCount++) {
    await client.api.delete(`/v1/album-items/${randomUUID()}`).expect(204);
  }
  await client.api.delete(`/v1/album-items/${randomUUID()}`).expect(409);
  await client.api.delete(`/v1/album-items/${item.id}`).expect(204);
});
