import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { after, test } from "node:test";
import { signUpClient } from "../test/client.js";
import { openEventStream } from "../test/eventStream.js";
import { createJpeg, listFiles, startUpload } from "../test/media.js";
import { runScript, startServerProcess } from "../test/serverProcess.js";
import { createEmptyStorage, createMigratedStorage } from "../test/storage.js";
import { waitUntil } from "../test/waitUntil.js";

const storage = await createMigratedStorage();
after(() => storage.remove());

async function listenOnFreePort() {
  const listener = net.createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  return { listener, port: listener.address().port };
}

for (const script of ["src/main.ts", "src/migrate.ts", "dev/main.ts"]) {
  test(`${script} reports an unreachable database in one line, without its password`, async () => {
    const { listener, port } = await listenOnFreePort();
    listener.close();
    const databaseUrl = `postgres://user:secret@127.0.0.1:${port}/app`;
    await assert.rejects(runScript(script, { ...storage, databaseUrl }), {
      code: 1,
      stderr: `Cannot connect to PostgreSQL at 127.0.0.1:${port} (no response). Start PostgreSQL, or set DATABASE_URL to a running server.\n`,
    });
  });
}

test("the server refuses to start until the migrate command has run", async context => {
  const emptyStorage = await createEmptyStorage();
  context.after(() => emptyStorage.remove());
  await assert.rejects(runScript("src/main.ts", emptyStorage), {
    stderr: /Run "npm run migrate"\.\n$/,
  });
  await runScript("src/migrate.ts", emptyStorage);
  assert.equal(await (await startServerProcess(emptyStorage)).stop(), 0);
});

test("a port in use is reported in one line", async context => {
  const { listener, port } = await listenOnFreePort();
  context.after(() => listener.close());
  await assert.rejects(runScript("src/main.ts", storage, { PORT: String(port) }), {
    stderr: /^Cannot listen .*EADDRINUSE.*\n$/,
  });
});

test("on SIGTERM the server ends its event streams, finishes a request in flight, and exits", async context => {
  const server = await startServerProcess(storage);
  context.after(() => server.stop("SIGKILL"));
  const client = await signUpClient(server.url);
  const stream = await openEventStream(server.url, client);
  const upload = startUpload(server.url, client, await createJpeg());
  await waitUntil(async () => (await listFiles(storage.mediaDirectory)).length > 0);

  const exit = server.stop("SIGTERM");
  await waitUntil(() => stream.isEnded());
  upload.finish();

  assert.equal((await upload.response).status, 201);
  assert.equal(await exit, 0);
});
