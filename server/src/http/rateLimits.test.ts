import assert from "node:assert/strict";
import { after, test } from "node:test";
import { buildSignUpRequest, TEST_PASSWORD } from "../../test/client.js";
import { createMigratedStorage } from "../../test/storage.js";
import { startTestServer } from "../../test/testServer.js";

const ONCE = { points: 1, durationSeconds: 60 };
const TWICE = { points: 2, durationSeconds: 60 };
const storage = await createMigratedStorage();
after(() => storage.remove());

async function startInstance(context, limits, trustedProxyCount = 0) {
  const server = await startTestServer({ storage, limits, trustedProxyCount });
  await server.pool.query("DELETE FROM rate_limits");
  context.after(() => server.stop());
  return server;
}

const postSignUp = (server, forwardedFor) =>
  server.api
    .post("/v1/auth/sign-up")
    .set("X-Forwarded-For", forwardedFor)
    .send(buildSignUpRequest());
const postSignIn = (server, email, password, forwardedFor = "192.0.2.1") =>
  server.api
    .post("/v1/auth/sign-in")
    .set("X-Forwarded-For", forwardedFor)
    .send({ email, password });

test("a refusal says when to retry", async context => {
  const server = await startInstance(context, { signUpsPerAddress: ONCE });
  await server.signUp();
  const response = await postSignUp(server, "").expect(429);
  assert.equal(response.body.code, "rate_limited");
  assert.ok(Number(response.headers["retry-after"]) > 0);
});

test("without a proxy, X-Forwarded-For is ignored", async context => {
  const server = await startInstance(context, { signUpsPerAddress: ONCE });
  await postSignUp(server, "192.0.2.1").expect(201);
  await postSignUp(server, "192.0.2.2").expect(429);
});

for (const [description, firstHeader, secondHeader, expectedStatus] of [
  ["two clients have separate limits", "192.0.2.1", "192.0.2.2", 201],
  ["a forged entry before the proxy's own is ignored", "192.0.2.1", "192.0.2.9, 192.0.2.1", 429],
  ["an IPv6 /64 shares one limit", "2001:db8::1", "2001:db8::2", 429],
  ["two IPv6 networks have separate limits", "2001:db8:1::1", "2001:db8:2::1", 201],
  ["a mapped IPv4 address counts as itself", "192.0.2.1", "::ffff:192.0.2.1", 429],
  ["a port after the address is ignored", "192.0.2.1:1000", "192.0.2.1:2000", 429],
]) {
  test(`behind a proxy, ${description}`, async context => {
    const server = await startInstance(context, { signUpsPerAddress: ONCE }, 1);
    await postSignUp(server, firstHeader).expect(201);
    await postSignUp(server, secondHeader).expect(expectedStatus);
  });
}

test("concurrent guesses cannot exceed the password limit", async context => {
  const server = await startInstance(context, { passwordFailuresPerEmailAndAddress: TWICE });
  const { email } = await server.signUp();
  const responses = await Promise.all([1, 2, 3, 4].map(() => postSignIn(server, email, "wrong")));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [401, 401, 429, 429]);
});

test("successful sign-ins do not use up the password limit", async context => {
  const server = await startInstance(context, { passwordFailuresPerEmailAndAddress: ONCE });
  const { email } = await server.signUp();
  await postSignIn(server, email, TEST_PASSWORD).expect(200);
  await postSignIn(server, email, TEST_PASSWORD).expect(200);
});

test("one user's wrong passwords do not block another user at the same address", async context => {
  const server = await startInstance(context, { passwordFailuresPerEmailAndAddress: ONCE });
  const [blocked, other] = [await server.signUp(), await server.signUp()];
  await postSignIn(server, blocked.email, "wrong").expect(401);
  await postSignIn(server, blocked.email, "wrong").expect(429);
  await postSignIn(server, other.email, TEST_PASSWORD).expect(200);
});

test("wrong passwords from one address do not lock the account elsewhere", async context => {
  const limits = { passwordFailuresPerEmailAndAddress: ONCE, passwordFailuresPerEmail: TWICE };
  const server = await startInstance(context, limits, 1);
  const { email } = await server.signUp();
  for (const status of [401, 429, 429]) await postSignIn(server, email, "wrong").expect(status);
  await postSignIn(server, email, TEST_PASSWORD, "192.0.2.2").expect(200);
});

test("guesses from many addresses share the limit per email", async context => {
  const server = await startInstance(context, { passwordFailuresPerEmail: ONCE }, 1);
  const { email } = await server.signUp();
  await postSignIn(server, email, "wrong", "192.0.2.1").expect(401);
  await postSignIn(server, email, "wrong", "192.0.2.2").expect(429);
});

test("two instances share the password limit", async context => {
  const limits = { passwordFailuresPerEmailAndAddress: ONCE };
  const [first, second] = [
    await startInstance(context, limits),
    await startInstance(context, limits),
  ];
  const { email } = await first.signUp();
  await postSignIn(first, email, "wrong").expect(401);
  await postSignIn(second, email, "wrong").expect(429);
});

test("the request limit applies to each user separately", async context => {
  const server = await startInstance(context, { requestsPerMinute: 1 });
  const [busy, other] = [await server.signUp(), await server.signUp()];
  await busy.api.get("/v1/me").expect(200);
  await busy.api.get("/v1/me").expect(429);
  await other.api.get("/v1/me").expect(200);
});

test("requests without a token are limited by address", async context => {
  const server = await startInstance(context, { requestsPerMinute: 1 });
  for (let index = 0; index < 10; index++) await server.api.get("/v1/me").expect(401);
  await server.api.get("/v1/me").expect(429);
});
