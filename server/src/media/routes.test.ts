import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import {
  buildUploadFields,
  createJpeg,
  listFiles,
  listUserFiles,
  startUpload,
  uploadMedia,
} from "../../test/media.js";
import { startTestServer } from "../../test/testServer.js";

const server = await startTestServer();
after(() => server.stop());

const jpeg = await createJpeg();

async function signUpWithPhoto() {
  const client = await server.signUp();
  const { body: item } = await uploadMedia(client, jpeg).expect(201);
  return { client, item, itemUrl: `/v1/album-items/${item.id}` };
}

async function pullItems(client) {
  return (await client.sync()).changes.albumItems ?? [];
}

test("the returned item is the one that sync delivers", async () => {
  const { client, item } = await signUpWithPhoto();
  assert.deepEqual(await pullItems(client), [item]);
});

test("the file name, even with ../, plays no part in the stored path", async () => {
  const client = await server.signUp();
  const upload = startUpload(server.url, client, jpeg, { fileName: "../../escape.jpg" });
  upload.finish();
  const { body: item } = await upload.response;

  assert.deepEqual(await listUserFiles(server.mediaDirectory, client), [
    `${client.userId}/${item.id}/media.jpg`,
    `${client.userId}/${item.id}/thumbnail.jpg`,
  ]);
});

test("accepts the file before the text fields", async () => {
  const client = await server.signUp();
  const request = client.api.post("/v1/album-items").attach("file", jpeg, "photo.jpg");
  await request.field(buildUploadFields()).expect(201);
});

test("an id in upper case names the same item", async () => {
  const client = await server.signUp();
  const id = randomUUID();
  await uploadMedia(client, jpeg, { fields: { id: id.toUpperCase() } }).expect(201);
  await client.api.get(`/v1/album-items/${id}/media`).expect(200);
});

test("a repeated upload returns the stored item and keeps its file", async () => {
  const { client, item } = await signUpWithPhoto();
  const { body: storedPhoto } = await client.api.get(item.mediaPath);

  await uploadMedia(client, await createJpeg(10, 10), { fields: { id: item.id } }).expect(
    200,
    item,
  );
  assert.deepEqual((await client.api.get(item.mediaPath)).body, storedPhoto);
});

test("concurrent uploads of one id create one item", async () => {
  const client = await server.signUp();
  const fields = buildUploadFields();
  const responses = await Promise.all(
    Array.from({ length: 4 }, () => uploadMedia(client, jpeg, { fields })),
  );
  assert.deepEqual(responses.map(response => response.status).sort(), [200, 200, 200, 201]);
});

test("another user can read neither the file nor the thumbnail", async () => {
  const { itemUrl } = await signUpWithPhoto();
  const otherClient = await server.signUp();
  await otherClient.api.get(`${itemUrl}/media`).expect(404);
  await otherClient.api.get(`${itemUrl}/thumbnail`).expect(404);
});

test("another user's upload and deletion under the same id leave the item alone", async () => {
  const { client, item, itemUrl } = await signUpWithPhoto();
  const otherClient = await server.signUp();
  await uploadMedia(otherClient, jpeg, { fields: { id: item.id } }).expect(201);
  await otherClient.api.delete(itemUrl).expect(204);

  assert.deepEqual(await pullItems(client), [item]);
  await client.api.get(item.mediaPath).expect(200);
});

test("a file may be cached privately, per token", async () => {
  const { client, item } = await signUpWithPhoto();
  await client.api
    .get(item.mediaPath)
    .expect("Cache-Control", /^private, max-age=/)
    .expect("Vary", "Authorization");
});

test("a Range request returns those bytes", async () => {
  const { client, item } = await signUpWithPhoto();
  const { body: photo } = await client.api.get(item.mediaPath);
  const { body } = await client.api.get(item.mediaPath).set("Range", "bytes=10-19").expect(206);
  assert.deepEqual(body, photo.subarray(10, 20));
});

test("a Range past the end gives an uncached 416", async () => {
  const { client, item } = await signUpWithPhoto();
  const request = client.api.get(item.mediaPath).set("Range", "bytes=999999-");
  const { body } = await request.expect(416).expect("Cache-Control", "no-store");
  assert.equal(body.code, "range_not_satisfiable");
});

test("deletion removes the files", async () => {
  const { client, item, itemUrl } = await signUpWithPhoto();
  await client.api.delete(itemUrl).expect(204);
  assert.deepEqual(await listUserFiles(server.mediaDirectory, client), []);
  await client.api.get(item.mediaPath).expect(404);
});

test("deletion keeps only the id and the sync columns of the row", async () => {
  const { client, itemUrl } = await signUpWithPhoto();
  await client.api.delete(itemUrl).expect(204);

  const { rows } = await server.pool.query("SELECT * FROM album_items WHERE user_id = $1", [
    client.userId,
  ]);
  const filledColumns = Object.keys(rows[0]).filter(column => rows[0][column] !== null);
  assert.deepEqual(filledColumns, ["user_id", "id", "sync_cursor", "updated_at", "deleted_at"]);
});

test("a repeated deletion changes nothing", async () => {
  const { client, itemUrl } = await signUpWithPhoto();
  await client.api.delete(itemUrl).expect(204);
  const tombstones = await pullItems(client);
  await client.api.delete(itemUrl).expect(204);
  assert.deepEqual(await pullItems(client), tombstones);
});

test("an upload after the deletion of its id gives 410", async () => {
  const client = await server.signUp();
  const id = randomUUID();
  await client.api.delete(`/v1/album-items/${id}`).expect(204);
  await uploadMedia(client, jpeg, { fields: { id } }).expect(410);
});

const invalidFields = {
  "an id with ../": { id: "../other" },
  "a taskId that is no UUID": { taskId: "7" },
  "30 February": { takenAt: "2027-02-30T09:00:00Z" },
  "an over-long field": { takenAt: "9".repeat(2000) },
};
for (const [description, fields] of Object.entries(invalidFields)) {
  test(`${description} gives 400 and leaves no file`, async () => {
    const filesBefore = await listFiles(server.mediaDirectory);
    await uploadMedia(await server.signUp(), jpeg, { fields }).expect(400);
    assert.deepEqual(await listFiles(server.mediaDirectory), filesBefore);
  });
}

test("a body without a file gives 400", async () => {
  const client = await server.signUp();
  await client.api.post("/v1/album-items").field(buildUploadFields()).expect(400);
});

test("a second file gives 400", async () => {
  await uploadMedia(await server.signUp(), jpeg)
    .attach("file", jpeg, "second.jpg")
    .expect(400);
});

test("a malformed multipart body gives 400", async () => {
  const client = await server.signUp();
  const request = client.api.post("/v1/album-items").type("multipart/form-data; boundary=x");
  await request.send("--x\r\nnot a header").expect(400);
});

test("a JSON body gives 415", async () => {
  const client = await server.signUp();
  await client.api.post("/v1/album-items").send(buildUploadFields()).expect(415);
});
