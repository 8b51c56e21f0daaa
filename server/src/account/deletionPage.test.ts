import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TEST_PASSWORD } from "../../test/client.js";
import { startTestServer } from "../../test/testServer.js";
import { DEFAULT_LIMITS } from "../limits.js";

const server = await startTestServer();
after(() => server.stop());

const submitForm = fields =>
  server.api
    .post("/delete-account")
    .type("form")
    .send({ password: TEST_PASSWORD, confirmed: "on", ...fields });

test("the page and its assets need no token", async () => {
  const { text } = await server.api.get("/delete-account").expect(200);
  assert.match(text, /Delete your account/);
  for (const name of ["page.css", "pip.svg", "nunito.woff2"]) {
    await server.api.get(`/assets/${name}`).expect(200);
  }
});

test("the form deletes the account", async () => {
  const client = await server.signUp();
  await submitForm({ email: client.email }).expect(200, /Your account is deleted/);
  assert.equal((await client.api.get("/v1/me")).body.code, "account_deleted");
});

test("a wrong password deletes nothing, and keeps the typed email", async () => {
  const client = await server.signUp();
  const { text } = await submitForm({ email: client.email, password: "wrong" }).expect(403);
  assert.ok(text.includes(`value="${client.email}"`));
  await client.api.get("/v1/me").expect(200);
});

test("an unticked confirmation deletes nothing", async () => {
  const client = await server.signUp();
  await submitForm({ email: client.email, confirmed: undefined }).expect(400, /tick the box/);
  await client.api.get("/v1/me").expect(200);
});

test("the page allows neither foreign scripts nor foreign frames", async () => {
  const { headers } = await server.api.get("/delete-account").expect(200);
  assert.match(headers["content-security-policy"], /frame-ancestors 'self'.*script-src 'self'/);
});

test("the typed email stays text", async () => {
  const { text } = await submitForm({ email: '"><b>bold' }).expect(403);
  assert.ok(text.includes('value="&quot;&gt;&lt;b&gt;bold"'));
});

test("the form shares the password limit with sign-in", async () => {
  const { email } = await server.signUp();
  for (let index = 0; index < DEFAULT_LIMITS.passwordFailuresPerEmailAndAddress.points; index++) {
    await server.api.post("/v1/auth/sign-in").send({ email, password: "wrong" }).expect(401);
  }
  await submitForm({ email }).expect(429, /Too many tries/);
});
