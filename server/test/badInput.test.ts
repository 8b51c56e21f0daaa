import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";
import { createFakeLanguageModel } from "../dev/fakeLanguageModel.js";
import { ownedCollections } from "../src/sync/collections.js";
import { buildJsonBodies, createRequest, operations } from "./operations.js";
import { buildPlaceReminder, buildTombstone, rowBuilders } from "./rows.js";
import { startTestServer } from "./testServer.js";

const BAD_VALUES = [
  undefined,
  null,
  true,
  [],
  [null],
  {},
  "",
  "a\0b",
  "a\ud800b",
  "'; --",
  "x".repeat(3000),
  -1,
  0.5,
  2 ** 31,
  1e308,
  5e-324,
  "2027-02-30",
  "0000-01-01",
  "0000-01-01T00:00:00Z",
  "2027-01-11T23:59:60Z",
  `2025-01-11T09:00:00.${"9".repeat(200)}Z`,
  "2999-12-31T23:59:59.999999999Z",
  "Mars/Olympus",
];

const UNREACHABLE_LIMIT = { points: 10_000, durationSeconds: 60 };
const server = await startTestServer({
  languageModel: createFakeLanguageModel(),
  limits: {
    passwordFailuresPerEmailAndAddress: UNREACHABLE_LIMIT,
    resetAttemptsPerEmail: UNREACHABLE_LIMIT,
    aiCallsPerUserPerDay: UNREACHABLE_LIMIT.points,
  },
});
after(() => server.stop());
const client = await server.signUp();

/** Copies of `value` in which the value itself, or one value at any depth, is replaced. */
function listMutations(value) {
  if (typeof value !== "object" || value === null) return BAD_VALUES;
  const nestedMutations = Object.entries(value).flatMap(([key, child]) =>
    listMutations(child).map(mutation =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  return [...BAD_VALUES, ...nestedMutations];
}

const isCollectionWrite = ({ operationId, path }) =>
  operationId === "syncChanges" || path.endsWith("{id}");
const jsonBodies = buildJsonBodies(client, randomUUID());
const postRawSync = (body, headers = {}) =>
  client.api
    .post("/v1/sync")
    .type("json")
    .set(headers)
    .serialize(() => body)
    .send({});

for (const operation of operations) {
  const body = jsonBodies[operation.operationId];
  if (!body || isCollectionWrite(operation)) continue;
  test(`no value in the body of ${operation.operationId} gives a server error`, async () => {
    for (const mutation of listMutations(body)) {
      const text = JSON.stringify(mutation);
      const { status } = await createRequest(client.api, operation, "").type("json").send(text);
      assert.ok(status < 500, `${status} for ${text}`);
    }
  });
}

for (const [name, row] of [
  ...Object.entries(rowBuilders).map(([name, buildRow]) => [name, buildRow()]),
  ["reminders", buildPlaceReminder()],
  ["tasks", buildTombstone({ id: randomUUID() })],
  ["users", client.user],
]) {
  test(`no value in a change to ${name} fails the sync request`, async () => {
    const fields = Object.keys(
      ownedCollections.find(entry => entry.name === name)?.schema.shape ?? {},
    );
    const rowWithAllFields = {
      ...Object.fromEntries(fields.map(field => [field, undefined])),
      ...row,
    };
    // A new id makes each accepted mutation reach the table, and not lose to the one before it.
    const changes = listMutations(rowWithAllFields).map(change =>
      change?.id === row.id && name !== "users" ? { ...change, id: randomUUID() } : change,
    );
    while (changes.length > 0) await client.sync({ [name]: changes.splice(0, 500) });
  });
}

test("no value in the sync envelope gives a server error", async () => {
  for (const mutation of listMutations({ syncCursor: 0, changes: { tasks: [] } })) {
    const { status } = await client.api
      .post("/v1/sync")
      .type("json")
      .send(JSON.stringify(mutation));
    assert.ok(status < 500, `${status} for ${JSON.stringify(mutation)}`);
  }
});

test("a malformed id in a URL is refused", async () => {
  for (const operation of operations.filter(({ path }) => path.includes("{id}"))) {
    for (const id of ["1", "%00", "%E0%A4%A", "..%2F.."]) {
      await createRequest(client.api, operation, id).expect(400);
    }
  }
});

test("a malformed page query is refused", async () => {
  for (const query of ["limit=0", "limit=1e99", "limit=x", "limit=1&limit=2", "cursor=%00"]) {
    await client.api.get(`/v1/tasks?${query}`).expect(400);
  }
});

for (const [description, body, headers, expectedStatus] of [
  ["truncated JSON", '{"syncCursor":', {}, 400],
  ["a number beyond the range of a double", '{"syncCursor":1e999}', {}, 400],
  ["deeply nested JSON", "[".repeat(500_000) + "]".repeat(500_000), {}, 400],
  ["a body that is not JSON", "text", { "Content-Type": "text/plain" }, 400],
  ["an unknown charset", "{}", { "Content-Type": "application/json; charset=koi8-r" }, 415],
  ["corrupt gzip", "{}", { "Content-Encoding": "gzip" }, 400],
  ["a body over 2 MB", " ".repeat(2 ** 21 + 1), {}, 413],
  [
    "gzip that inflates past 2 MB",
    gzipSync(" ".repeat(2 ** 22)),
    { "Content-Encoding": "gzip" },
    413,
  ],
]) {
  test(`${description} gets ${expectedStatus}`, async () => {
    await postRawSync(body, headers)
      .expect(expectedStatus)
      .expect("Content-Type", /problem\+json/);
  });
}
