import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TEST_PASSWORD } from "../../test/client.js";
import { startTestServer } from "../../test/testServer.js";
import { DEFAULT_LIMITS } from "../limits.js";

const NEW_PASSWORD = "a new password";
const server = await startTestServer();
after(() => server.stop());

const requestReset = (email, instance = server) =>
  instance.api.post("/v1/auth/password-reset").send({ email });
const confirmReset = (email, code) =>
  server.api.post("/v1/auth/password-reset/confirm").send({ email, code, password: NEW_PASSWORD });

async function requestCode(email) {
  await requestReset(email).expect(202);
  return server.mailer.findMail(email).at(-1).text.match(/\d{6}/)[0];
}

test("the mailed code replaces the password", async () => {
  const { email } = await server.signUp();
  await confirmReset(email, await requestCode(email)).expect(200);
  await server.api.post("/v1/auth/sign-in").send({ email, password: NEW_PASSWORD }).expect(200);
  await server.api.post("/v1/auth/sign-in").send({ email, password: TEST_PASSWORD }).expect(401);
});

test("a reset leaves only the token that it returns", async () => {
  const client = await server.signUp();
  const { body } = await confirmReset(client.email, await requestCode(client.email)).expect(200);
  await client.api.get("/v1/me").expect(401);
  await server.api.get("/v1/me").auth(body.token, { type: "bearer" }).expect(200);
});

test("a code may be typed in groups", async () => {
  const { email } = await server.signUp();
  const code = await requestCode(email);
  await confirmReset(email, ` ${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
});

test("a code works once, even for concurrent requests", async () => {
  const { email } = await server.signUp();
  const code = await requestCode(email);
  const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test("an expired code is refused", async () => {
  const { email, userId } = await server.signUp();
  const code = await requestCode(email);
  await server.pool.query(
    "UPDATE password_resets SET expires_at = expires_at - '15 min'::interval WHERE user_id = $1",
    [userId],
  );
  const { body } = await confirmReset(email, code).expect(400);
  assert.equal(body.code, "invalid_reset_code");
});

test("one user's code does not reset another's password", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  await confirmReset(other.email, await requestCode(owner.email)).expect(400);
});

test("a password change cancels an outstanding code", async () => {
  const client = await server.signUp();
  const code = await requestCode(client.email);
  await client.api
    .put("/v1/me/password")
    .send({ currentPassword: TEST_PASSWORD, newPassword: "another password" })
    .expect(204);
  await confirmReset(client.email, code).expect(400);
});

test("after too many wrong codes, the right one is refused too", async () => {
  const { email } = await server.signUp();
  const code = await requestCode(email);
  for (let index = 0; index < DEFAULT_LIMITS.resetAttemptsPerEmail.points; index++) {
    await confirmReset(email, "wrong").expect(400);
  }
  await confirmReset(email, code).expect(429);
});

test("an address receives a limited number of codes", async () => {
  const { email } = await server.signUp();
  for (let index = 0; index < DEFAULT_LIMITS.resetRequestsPerEmail.points; index++) {
    await requestCode(email);
  }
  await requestReset(email).expect(429);
});

test("an unknown address gets 202 and no mail", async () => {
  await requestReset("nobody@example.com").expect(202);
  assert.deepEqual(server.mailer.findMail("nobody@example.com"), []);
});

test("a failing mailer does not reveal that the address has an account", async context => {
  const mailer = { sendMail: () => Promise.reject(new Error("SMTP is down")) };
  const instance = await startTestServer({ storage: server.storage, mailer });
  context.after(() => instance.stop());
  await requestReset((await server.signUp()).email, instance).expect(202);
});

test("reset is offered with a mailer", async () => {
  await server.api.get("/v1/auth/options").expect(200, { passwordResetAvailable: true });
});

test("reset is not offered without a mailer", async context => {
  const instance = await startTestServer({ storage: server.storage, mailer: undefined });
  context.after(() => instance.stop());
  await instance.api.get("/v1/auth/options").expect(200, { passwordResetAvailable: false });
  await requestReset("nobody@example.com", instance).expect(404);
});
