import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "./config.js";

const REQUIRED = { DATABASE_URL: "postgres://localhost/app", MEDIA_DIRECTORY: "/srv/media" };

test("by default the server listens on loopback and trusts no proxy", () => {
  const { HOST, PORT, TRUST_PROXY } = readConfig(REQUIRED);
  assert.deepEqual([HOST, PORT, TRUST_PROXY], ["127.0.0.1", 3000, 0]);
});

test("an empty variable counts as unset", () => {
  assert.equal(readConfig({ ...REQUIRED, SMTP_URL: "" }).SMTP_URL, undefined);
});

test("RESTORED_AT is converted to UTC", () => {
  const { RESTORED_AT } = readConfig({ ...REQUIRED, RESTORED_AT: "2025-01-13T10:00:00+01:00" });
  assert.equal(RESTORED_AT, "2025-01-13T09:00:00.000Z");
});

test("one line names every missing variable", () => {
  assert.throws(() => readConfig({}), {
    message: /^[^\n]*DATABASE_URL[^\n]*MEDIA_DIRECTORY[^\n]*$/,
  });
});

for (const [variables, expectedName] of [
  [{ PORT: "70000" }, "PORT"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY"],
  [{ RESTORED_AT: "yesterday" }, "RESTORED_AT"],
  [{ RESTORED_AT: "2999-01-01T00:00:00Z" }, "RESTORED_AT"],
  [{ AI_BASE_URL: "http://localhost:8080/v1" }, "AI_MODEL"],
  [{ SMTP_URL: "smtps://mail.example.com" }, "MAIL_FROM"],
]) {
  test(`${JSON.stringify(variables)} is refused, naming ${expectedName}`, () => {
    assert.throws(() => readConfig({ ...REQUIRED, ...variables }), {
      message: new RegExp(`${expectedName}:`),
    });
  });
}
