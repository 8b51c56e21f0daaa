import assert from "node:assert/strict";
import { after, test } from "node:test";
import { buildSignUpRequest, TEST_PASSWORD } from "../../test/client.js";
import { startTestServer } from "../../test/testServer.js";
import { runMaintenance } from "../maintenance.js";

const server = await startTestServer();
after(() => server.stop());

const postSignUp = overrides =>
  server.api.post("/v1/auth/sign-up").send(buildSignUpRequest(overrides));
const postSignIn = (email, password) =>
  server.api.post("/v1/auth/sign-in").send({ email, password });

async function addIdleDays(client, dayCount) {
  await server.pool.query(
    "UPDATE auth_tokens SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1",
    [client.userId, dayCount],
  );
}

test("sign-up returns a user with the default settings", async () => {
  const { body } = await postSignUp({ displayName: "  Pip " }).expect(201);
  const { displayName, focusMinutes, breakMinutes, completionCount, level } = body.user;
  assert.deepEqual(
    [displayName, focusMinutes, breakMinutes, completionCount, level],
    ["Pip", 25, 5, 0, 1],
  );
});

test("an email ignores letter case and outer spaces", async () => {
  const client = await server.signUp({ email: " Mixed.Case+tag@Example.com " });
  const { body } = await postSignIn("MIXED.case+tag@example.COM ", TEST_PASSWORD).expect(200);
  assert.equal(body.user.id, client.userId);
});

test("an email may have letters outside ASCII", async () => {
  await postSignUp({ email: "zoë@bücher.example" }).expect(201);
});

test("of two concurrent sign-ups with one email, one gets email_taken", async () => {
  const responses = await Promise.all([1, 2].map(() => postSignUp({ email: "twice@example.com" })));
  assert.deepEqual(responses.map(({ body }) => body.code).sort(), ["email_taken", undefined]);
});

for (const [field, value] of [
  ["email", "no-at-sign"],
  ["email", "a@example.com, b@example.com"],
  ["password", "7 chars"],
  ["password", "x".repeat(129)],
  ["displayName", "   "],
  ["timezone", "Mars/Olympus"],
  ["timezone", "+01:00"],
]) {
  test(`sign-up refuses ${field} ${JSON.stringify(value.slice(0, 30))}`, async () => {
    const { body } = await postSignUp({ [field]: value }).expect(400);
    assert.deepEqual(
      body.errors.map(error => error.path),
      [field],
    );
  });
}

test("a wrong password and an unknown email get the same response", async () => {
  const client = await server.signUp();
  const wrongPassword = await postSignIn(client.email, "wrong password").expect(401);
  const unknownEmail = await postSignIn("nobody@example.com", TEST_PASSWORD).expect(401);
  assert.equal(wrongPassword.body.code, "invalid_credentials");
  assert.deepEqual(unknownEmail.body, wrongPassword.body);
});

test("a password matches in either Unicode normalization form", async () => {
  const client = await server.signUp({ password: "crème brûlée".normalize("NFC") });
  await postSignIn(client.email, "crème brûlée".normalize("NFD")).expect(200);
});

test("the password is stored as an argon2id hash", async () => {
  const client = await server.signUp();
  const { rows } = await server.pool.query("SELECT password_hash FROM users WHERE id = $1", [
    client.userId,
  ]);
  assert.match(rows[0].password_hash, /^\$argon2id\$/);
});

test("the token is stored as its SHA-256", async () => {
  const client = await server.signUp();
  const { rows } = await server.pool.query(
    "SELECT user_id FROM auth_tokens WHERE token_hash = sha256(convert_to($1, 'UTF8'))",
    [client.token],
  );
  assert.deepEqual(rows, [{ user_id: client.userId }]);
});

test("sign-out revokes only the token that calls it", async () => {
  const phoneA = await server.signUp();
  const phoneB = await server.signIn(phoneA);
  await phoneA.api.post("/v1/auth/sign-out").expect(204);
  await phoneA.api.get("/v1/me").expect(401);
  await phoneB.api.get("/v1/me").expect(200);
});

test("a token expires after 180 idle days", async () => {
  const client = await server.signUp();
  await addIdleDays(client, 180);
  const { body } = await client.api.get("/v1/me").expect(401);
  assert.equal(body.code, "unauthorized");
});

test("using a token restarts its idle time", async () => {
  const client = await server.signUp();
  await addIdleDays(client, 179);
  await client.api.get("/v1/me").expect(200);
  await addIdleDays(client, 179);
  await client.api.get("/v1/me").expect(200);
});

test("an expired token that maintenance keeps is still refused", async () => {
  const client = await server.signUp();
  await addIdleDays(client, 181);
  await runMaintenance(server.dependencies);
  const { body } = await client.api.get("/v1/me").expect(401);
  assert.equal(body.code, "unauthorized");
});

test("maintenance keeps an account's 20 most recently used expired tokens", async () => {
  const client = await server.signUp();
  await server.pool.query(
    `INSERT INTO auth_tokens (token_hash, user_id, last_used_at)
     SELECT uuid_send(gen_random_uuid()), $1, now() - make_interval(days => idle_days)
     FROM generate_series(201, 225) idle_days`,
    [client.userId],
  );
  await runMaintenance(server.dependencies);
  const { rows } = await server.pool.query(
    `SELECT count(*) AS "tokenCount", date_part('day', now() - min(last_used_at)) AS "maxIdleDays"
     FROM auth_tokens WHERE user_id = $1`,
    [client.userId],
  );
  assert.deepEqual(rows, [{ tokenCount: 21, maxIdleDays: 220 }]);
});

test("maintenance deletes the push token of an expired token, and no other", async () => {
  const expiredPhone = await server.signUp();
  await expiredPhone.api.put("/v1/push-tokens").send({ token: "old", platform: "ios" }).expect(204);
  await addIdleDays(expiredPhone, 181);
  const activePhone = await server.signIn(expiredPhone);
  await activePhone.api.put("/v1/push-tokens").send({ token: "new", platform: "ios" }).expect(204);
  await runMaintenance(server.dependencies);
  const { rows } = await server.pool.query("SELECT token FROM push_tokens WHERE user_id = $1", [
    activePhone.userId,
  ]);
  assert.deepEqual(rows, [{ token: "new" }]);
});

test("a token that expired long before the deletion answers account_deleted", async () => {
  const phoneA = await server.signUp();
  await addIdleDays(phoneA, 400);
  await runMaintenance(server.dependencies);
  await (await server.signIn(phoneA)).api.delete("/v1/me").expect(204);
  const { body } = await phoneA.api.get("/v1/me").expect(401);
  assert.equal(body.code, "account_deleted");
});

test("an expired token of a deleted account still answers account_deleted", async () => {
  const phoneA = await server.signUp();
  await addIdleDays(phoneA, 400);
  await (await server.signIn(phoneA)).api.delete("/v1/me").expect(204);
  await runMaintenance(server.dependencies);
  const { body } = await phoneA.api.get("/v1/me").expect(401);
  assert.equal(body.code, "account_deleted");
});
