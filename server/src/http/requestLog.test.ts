import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TEST_PASSWORD } from "../../test/client.js";
import { buildTask } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";
import { waitUntil } from "../../test/waitUntil.js";
import { createLogger } from "../logger.js";

const lines = [];
const server = await startTestServer({
  logger: createLogger("debug", { write: line => lines.push(line) }),
});
after(() => server.stop());

const findEntry = predicate => lines.map(line => JSON.parse(line)).find(predicate);

test("a request is logged with its method, path and status", async () => {
  await server.api.get("/healthz?query=omitted").expect(200);
  await waitUntil(() => lines.some(line => line.includes("/healthz")));
  const { method, status } = findEntry(entry => entry.path === "/healthz");
  assert.deepEqual([method, status], ["GET", 200]);
});

test("no token, password or user text is logged, even with a database error", async () => {
  const client = await server.signUp();
  await server.pool.query("ALTER TABLE tasks ADD CONSTRAINT always_fails CHECK (false)");
  const changes = { tasks: [buildTask({ title: "A private title" })] };
  await client.api.post("/v1/sync").send({ syncCursor: 0, changes }).expect(500);

  assert.match(findEntry(entry => entry.err).err.message, /always_fails/);
  for (const secret of [client.token, client.email, TEST_PASSWORD, "A private title"]) {
    assert.ok(!lines.join("").includes(secret), secret);
  }
});
