import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { Writable } from "node:stream";
import { after, test } from "node:test";
import {
  createJpeg,
  listFiles,
  listUserFiles,
  startUpload,
  uploadMedia,
} from "../../test/media.js";
import { startTestServer } from "../../test/testServer.js";
import { waitUntil } from "../../test/waitUntil.js";

const server = await startTestServer();
after(() => server.stop());

const jpeg = await createJpeg();
const diskFullError = Object.assign(new Error("no space left on device"), {
  code: "ENOSPC",
  syscall: "write",
});

async function countStagingDirectories() {
  return (await fs.promises.readdir(`${server.mediaDirectory}/staging`)).length;
}

async function assertNothingStored(client) {
  assert.equal(await countStagingDirectories(), 0);
  assert.deepEqual(await listUserFiles(server.mediaDirectory, client), []);
}

/** Resolves once the server is writing the file to disk. */
async function startStagedUpload(client, options) {
  const upload = startUpload(server.url, client, jpeg, options);
  await waitUntil(async () => {
    const filePaths = await listFiles(server.mediaDirectory);
    return filePaths.some(filePath => filePath.startsWith("staging"));
  });
  return upload;
}

test("an aborted upload leaves no file", async () => {
  const client = await server.signUp();
  const upload = await startStagedUpload(client);
  upload.abort();
  await waitUntil(async () => (await countStagingDirectories()) === 0);
  await assertNothingStored(client);
});

test("an upload in flight during account deletion leaves no file", async () => {
  const client = await server.signUp();
  const upload = await startStagedUpload(client);
  await client.api.delete("/v1/me").expect(204);
  upload.finish();

  assert.equal((await upload.response).body.code, "account_deleted");
  await assertNothingStored(client);
});

test("uploads that commit around an account deletion leave no file", async () => {
  const client = await server.signUp();
  const uploads = Array.from({ length: 8 }, () => startUpload(server.url, client, jpeg));
  for (const upload of uploads) upload.finish();
  const responses = uploads.map(upload => upload.response);

  await Promise.race(responses);
  await client.api.delete("/v1/me").expect(204);
  await Promise.all(responses);
  await assertNothingStored(client);
});

test("an upload in flight during the deletion of its id is not stored", async () => {
  const client = await server.signUp();
  const id = randomUUID();
  const upload = await startStagedUpload(client, { fields: { id } });
  await client.api.delete(`/v1/album-items/${id}`).expect(204);
  upload.finish();

  assert.equal((await upload.response).status, 410);
  await assertNothingStored(client);
});

test("a Content-Length past every limit is refused before the body ends", async () => {
  const upload = startUpload(server.url, await server.signUp(), Buffer.alloc(112 * 1024 * 1024));
  const { body } = await upload.response;
  upload.abort();
  assert.equal(body.code, "file_too_large");
});

function rejectWithDiskFull() {
  return Promise.reject(diskFullError);
}

function createFullDiskStream() {
  return new Writable({ write: (_chunk, _encoding, callback) => callback(diskFullError) });
}

const diskFullFaults = {
  "creating the staging directory": [fs.promises, "mkdtemp", rejectWithDiskFull],
  "receiving the file": [fs, "createWriteStream", createFullDiskStream],
  "writing the encoded photo": [fs.promises, "writeFile", rejectWithDiskFull],
  "moving the files into place": [fs.promises, "rename", rejectWithDiskFull],
};
for (const [step, [module, functionName, implementation]] of Object.entries(diskFullFaults)) {
  test(`a full disk while ${step} gives 503, and the retry is stored once`, async context => {
    const client = await server.signUp();
    const fields = { id: randomUUID() };
    context.mock.method(module, functionName, implementation, { times: 1 });

    await uploadMedia(client, jpeg, { fields }).expect(503).expect("Retry-After", /^\d+$/);
    await assertNothingStored(client);
    await uploadMedia(client, jpeg, { fields }).expect(201);
  });
}
