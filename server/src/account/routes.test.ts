import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TEST_PASSWORD } from "../../test/client.js";
import { buildTombstone, getInstant } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";

const server = await startTestServer();
after(() => server.stop());

function buildUserEdit({ user }, fields) {
  return { ...user, updatedAt: new Date(Date.parse(user.updatedAt) + 1).toISOString(), ...fields };
}

const changePassword = (client, currentPassword, newPassword = "a new password") =>
  client.api.put("/v1/me/password").send({ currentPassword, newPassword });

test("a pushed users row changes only the name and the two lengths", async () => {
  const client = await server.signUp();
  const expectedUser = buildUserEdit(client, {
    displayName: "New",
    focusMinutes: 50,
    breakMinutes: 10,
  });
  const readOnlyFields = {
    completionCount: 100,
    level: 5,
    authSubject: "x@example.com",
    timezone: "Asia/Seoul",
  };
  const { changes } = await client.sync({ users: [{ ...expectedUser, ...readOnlyFields }] });
  assert.deepEqual(changes.users, [expectedUser]);
});

test("an earlier users row is stale", async () => {
  const client = await server.signUp();
  const { rejectedChanges } = await client.sync({
    users: [{ ...client.user, updatedAt: getInstant() }],
  });
  assert.deepEqual(rejectedChanges, [
    { collection: "users", id: client.userId, code: "stale", storedRow: client.user },
  ]);
});

test("another user's row is neither changed nor returned", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { rejectedChanges } = await other.sync({
    users: [buildUserEdit(owner, { displayName: "Changed" })],
  });
  assert.deepEqual(rejectedChanges, [
    { collection: "users", id: owner.userId, code: "invalid", storedRow: null },
  ]);
  await owner.api.get("/v1/me").expect(200, owner.user);
});

test("sync cannot delete the user", async () => {
  const client = await server.signUp();
  const { rejectedChanges } = await client.sync({
    users: [{ ...client.user, ...buildTombstone(client.user) }],
  });
  assert.equal(rejectedChanges[0].code, "invalid");
});

test("PUT stores a later profile", async () => {
  const client = await server.signUp();
  const edit = buildUserEdit(client, { focusMinutes: 1 });
  await client.api.put("/v1/me").send(edit).expect(200, edit);
});

test("a change of timezone is pulled with updatedAt unchanged", async () => {
  const client = await server.signUp();
  const { syncCursor } = await client.sync();
  await client.api.patch("/v1/me").send({ timezone: "Asia/Seoul" }).expect(200);
  assert.deepEqual((await client.sync({}, syncCursor)).changes.users, [
    { ...client.user, timezone: "Asia/Seoul" },
  ]);
});

test("a PATCH of a setting advances updatedAt", async () => {
  const client = await server.signUp();
  const { body } = await client.api.patch("/v1/me").send({ focusMinutes: 1 }).expect(200);
  assert.equal(body.focusMinutes, 1);
  assert.ok(body.updatedAt > client.user.updatedAt);
});

test("PATCH refuses an unknown time zone", async () => {
  const client = await server.signUp();
  await client.api.patch("/v1/me").send({ timezone: "Europe/Atlantis" }).expect(400);
});

test("after a password change, only the new password signs in", async () => {
  const client = await server.signUp();
  await changePassword(client, TEST_PASSWORD).expect(204);
  const postSignIn = password =>
    server.api.post("/v1/auth/sign-in").send({ email: client.email, password });
  await postSignIn(TEST_PASSWORD).expect(401);
  await postSignIn("a new password").expect(200);
});

test("a password change signs out the other phones only", async () => {
  const phoneA = await server.signUp();
  const phoneB = await server.signIn(phoneA);
  await changePassword(phoneA, TEST_PASSWORD).expect(204);
  await phoneA.api.get("/v1/me").expect(200);
  await phoneB.api.get("/v1/me").expect(401);
});

test("a password change needs the current password", async () => {
  const { body } = await changePassword(await server.signUp(), "wrong").expect(403);
  assert.equal(body.code, "wrong_password");
});
