import { randomUUID } from "node:crypto";

import { expect, test } from "@playwright/test";
import axios from "axios";

import { createInMemoryApi } from "../mobile/dev/inMemoryApi";
import * as sdk from "../mobile/src/api/generated";
import { createClient } from "../mobile/src/api/generated/client";
import { generateCredentials } from "./support/account";
import { getServerUrl } from "./support/servers";

// The app's Jest tests trust the in-memory API. These tests hold it to the real server's behavior.
const ADAPTERS = {
  "the real server": () => axios.getAdapter("http"),
  "the in-memory API": () => createInMemoryApi().adapter,
};

const EARLIER = "2020-01-06T08:00:00.000Z";
const LATER = "2020-01-06T09:00:00.000Z";

const buildTask = fields => ({
  id: randomUUID(),
  updatedAt: EARLIER,
  title: "Outline the essay",
  dueDate: "2020-01-06",
  done: false,
  ...fields,
});

const buildPlaceReminder = () => ({
  id: randomUUID(),
  updatedAt: EARLIER,
  title: "Keys",
  trigger: "place",
  lat: 52.5,
  lng: 13.4,
  radiusM: 200,
  direction: "leave",
  repeatEveryMin: 5,
  maxRepeats: 0,
  enabled: true,
});

const createRefusal = (status, code) => ({ response: { status, data: { code } } });

async function signUp(adapter) {
  const credentials = generateCredentials();
  const baseURL = getServerUrl("E2E_API_URL");
  const client = createClient({ axios: axios.create({ adapter }), baseURL, throwOnError: true });
  const body = { ...credentials, displayName: "Test account", timezone: "Europe/Berlin" };
  const { token, user } = (await sdk.signUp({ client, body })).data;
  client.setConfig({ auth: token });

  const pushChanges = async (changes, syncCursor = 0) =>
    (await sdk.syncChanges({ client, body: { syncCursor, changes } })).data;
  const pullAll = async () => (await pushChanges({})).changes;
  return { client, credentials, user, pushChanges, pullAll };
}

for (const [name, createAdapter] of Object.entries(ADAPTERS)) {
  test.describe(name, () => {
    test("gives a new user the default lengths and level 1", async () => {
      const { user } = await signUp(createAdapter());

      expect(user).toMatchObject({ focusMinutes: 25, breakMinutes: 5, level: 1 });
    });

    test("ignores letter case and outer spaces in an email address", async () => {
      const { client, credentials, user } = await signUp(createAdapter());
      const body = { ...credentials, email: ` ${credentials.email.toUpperCase()} ` };

      expect((await sdk.signIn({ client, body })).data.user.id).toBe(user.id);
    });

    test("refuses a wrong password", async () => {
      const { client, credentials } = await signUp(createAdapter());
      const body = { ...credentials, password: "wrong password" };

      await expect(sdk.signIn({ client, body })).rejects.toMatchObject(
        createRefusal(401, "invalid_credentials"),
      );
    });

    test("refuses a second account for one address", async () => {
      const { client, credentials } = await signUp(createAdapter());
      const body = { ...credentials, displayName: "Second", timezone: "UTC" };

      await expect(sdk.signUp({ client, body })).rejects.toMatchObject(
        createRefusal(409, "email_taken"),
      );
    });

    test("refuses a token after sign-out", async () => {
      const { client, pullAll } = await signUp(createAdapter());
      await sdk.signOut({ client });

      await expect(pullAll()).rejects.toMatchObject(createRefusal(401, "unauthorized"));
    });

    test("tells a deleted account's token why it is refused", async () => {
      const { client, pullAll } = await signUp(createAdapter());
      await sdk.deleteMe({ client });

      await expect(pullAll()).rejects.toMatchObject(createRefusal(401, "account_deleted"));
    });

    test("returns only the rows written after the cursor", async () => {
      const { pushChanges } = await signUp(createAdapter());
      const { syncCursor } = await pushChanges({ tasks: [buildTask()] });
      const laterTask = buildTask();
      await pushChanges({ tasks: [laterTask] });

      expect((await pushChanges({}, syncCursor)).changes.tasks).toMatchObject([laterTask]);
    });

    test("keeps the stored row on a tie and returns it", async () => {
      const { pushChanges } = await signUp(createAdapter());
      const task = buildTask();
      await pushChanges({ tasks: [task] });

      expect(
        (await pushChanges({ tasks: [{ ...task, title: "Tied" }] })).rejectedChanges,
      ).toMatchObject([{ collection: "tasks", id: task.id, code: "stale", storedRow: task }]);
    });

    test("rejects an invalid change and stores the others", async () => {
      const { pushChanges, pullAll } = await signUp(createAdapter());
      const reply = await pushChanges({ tasks: [buildTask({ title: "" }), buildTask()] });

      expect(reply.rejectedChanges).toMatchObject([{ code: "invalid", storedRow: null }]);
      expect((await pullAll()).tasks).toHaveLength(1);
    });

    test("keeps the stored value of an absent optional field", async () => {
      const { pushChanges, pullAll } = await signUp(createAdapter());
      const task = buildTask();
      await pushChanges({ tasks: [{ ...task, estimatedMinutes: 15 }] });
      await pushChanges({ tasks: [{ ...task, updatedAt: LATER }] });

      expect((await pullAll()).tasks).toMatchObject([{ updatedAt: LATER, estimatedMinutes: 15 }]);
    });

    test("keeps only the done flag of a deleted task", async () => {
      const { pushChanges, pullAll } = await signUp(createAdapter());
      const task = buildTask({ done: true });
      const tombstone = { id: task.id, updatedAt: LATER, deletedAt: LATER, done: true };
      await pushChanges({ tasks: [task] });
      await pushChanges({ tasks: [tombstone] });

      expect((await pullAll()).tasks).toEqual([tombstone]);
    });

    test("clamps an updatedAt from the future and returns the row", async () => {
      const { pushChanges } = await signUp(createAdapter());
      const reply = await pushChanges({
        tasks: [buildTask({ updatedAt: "2099-01-01T00:00:00.000Z" })],
      });

      expect(Date.parse(reply.changes.tasks[0].updatedAt)).toBeLessThanOrEqual(Date.now());
    });

    test("lets a confirmed fire replace a newer unconfirmed one", async () => {
      const { pushChanges, pullAll } = await signUp(createAdapter());
      const fire = { id: randomUUID(), reminderId: randomUUID(), firedAt: EARLIER, repeatsSent: 0 };
      await pushChanges({ reminderFires: [{ ...fire, state: "pending", updatedAt: LATER }] });
      await pushChanges({ reminderFires: [{ ...fire, state: "confirmed", updatedAt: EARLIER }] });

      expect((await pullAll()).reminderFires).toMatchObject([{ state: "confirmed" }]);
    });

    test("rejects the 21st place reminder", async () => {
      const { pushChanges } = await signUp(createAdapter());
      const reply = await pushChanges({
        reminders: Array.from({ length: 21 }, buildPlaceReminder),
      });

      expect(reply.rejectedChanges).toMatchObject([{ code: "limit_exceeded" }]);
    });

    test("derives the level and ignores a pushed one", async () => {
      const { client, user, pushChanges } = await signUp(createAdapter());
      await pushChanges({
        tasks: Array.from({ length: 10 }, () => buildTask({ done: true })),
        users: [{ ...user, level: 5, updatedAt: new Date(Date.now() + 1000).toISOString() }],
      });

      expect((await sdk.getMe({ client })).data).toMatchObject({ completionCount: 10, level: 2 });
    });

    test("changes the time zone without touching updatedAt", async () => {
      const { client, user, pullAll } = await signUp(createAdapter());
      await sdk.patchMe({ client, body: { timezone: "Asia/Seoul" } });

      expect((await pullAll()).users).toMatchObject([{ ...user, timezone: "Asia/Seoul" }]);
    });

    test("lists a row that was put on its own route", async () => {
      const { client } = await signUp(createAdapter());
      const task = buildTask();
      await sdk.putTask({ client, path: { id: task.id }, body: task });

      expect((await sdk.listTasks({ client })).data.items).toMatchObject([task]);
    });

    test("shows a user nothing of another's", async () => {
      const adapter = createAdapter();
      await (await signUp(adapter)).pushChanges({ tasks: [buildTask()] });

      expect((await (await signUp(adapter)).pullAll()).tasks ?? []).toEqual([]);
    });
  });
}
