import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { RejectedChange } from "../mobile/src/api/generated";
import { type Account, generateCredentials, SAMPLE_LOGIN, signIn } from "./support/account";
import {
  getButton,
  getField,
  readResetCode,
  revokePhoneTokens,
  submitSignIn,
} from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import { launchApp, openTab, relaunchApp, setOnline, syncApp } from "./support/phone";

async function seedSessionAndPhoto(account: Account): Promise<void> {
  const taskId = randomUUID();
  const endedAt = new Date().toISOString();
  const startedAt = new Date(Date.now() - 25 * 60_000).toISOString();
  await account.seedRows({
    focusSessions: [
      { startedAt, endedAt, plannedMinutes: 25, actualMinutes: 25, status: "completed" },
    ],
    tasks: [
      { id: taskId, title: "Read", dueDate: endedAt.slice(0, 10), done: true, doneAt: endedAt },
    ],
  });
  const photo = await readFile("mobile/assets/icons/app-icon.png");
  await account.uploadMedia({ taskId, takenAt: endedAt, file: new Blob([photo]) });
}

test("A new account opens on Focus", async ({ page }) => {
  const { email, password } = generateCredentials();
  await launchApp(page);

  await getButton(page, "Create account").click();
  await getField(page, "Name").fill("Test account");
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Create account").click();

  await expect(page.getByRole("heading", { name: "Focus", exact: true })).toBeVisible();
  expect((await signIn({ email, password })).user).toMatchObject({
    displayName: "Test account",
    timezone: "Europe/Berlin",
  });
});

test("Sign-in ignores the case and outer spaces of the email", async ({ page, account }) => {
  await launchApp(page);

  await submitSignIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });

  await expect(page.getByRole("heading", { name: "Focus", exact: true })).toBeVisible();
});

test("A wrong password is refused", async ({ page, account }) => {
  await launchApp(page);

  await submitSignIn(page, { ...account, password: "not the password" });

  await expect(page.getByText("Sign-in failed, try again")).toBeVisible();
});

test("A mailed code resets the password", async ({ page, account }) => {
  await launchApp(page);
  await getField(page, "Email").fill(account.email);
  await getButton(page, "Forgot password?").click();
  await getButton(page, "Send code").click();

  await getField(page, "6-digit code").fill(await readResetCode(account.email));
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Save and sign in").click();

  await expect(page.getByRole("heading", { name: "Focus", exact: true })).toBeVisible();
  await expect(signIn({ ...account, password: "a new password" })).resolves.toBeDefined();
});

test("An offline edit survives a kill and syncs later", async ({ page, account }) => {
  await launchApp(page, { account });
  await setOnline(page, false);
  await openTab(page, "Me");
  await getField(page, "Session length").fill("50");

  await relaunchApp(page);
  await openTab(page, "Me");
  await expect(page.getByText("Offline · 1 change to sync")).toBeVisible();
  await setOnline(page, true);

  await expect.poll(() => account.getRows("users")).toMatchObject([{ focusMinutes: 50 }]);
});

test("A new name reaches a second phone", async ({ page, account, launchSecondPhone }) => {
  await launchApp(page, { account });
  const secondPhone = await launchSecondPhone({ account });
  await openTab(secondPhone, "Me");

  await openTab(page, "Me");
  await getButton(page, "Edit name").click();
  await getField(page, "Name").fill("Robin");
  await getButton(page, "Save").click();

  await expect(secondPhone.getByText("Robin", { exact: true })).toBeVisible();
});

test("A password change signs the other phone out", async ({
  page,
  account,
  launchSecondPhone,
}) => {
  await launchApp(page, { account });
  const secondPhone = await launchSecondPhone({ account });

  await openTab(page, "Me");
  await getButton(page, "Change password").click();
  await getField(page, "Current password").fill(account.password);
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Save password").click();
  await expect(page.getByText("Password changed")).toBeVisible();
  await syncApp(secondPhone);

  await expect(secondPhone.getByText("Please sign in again")).toBeVisible();
});

test("A change waits out an expired session", async ({ page, account }) => {
  await launchApp(page, { account });
  await setOnline(page, false);
  await openTab(page, "Me");
  await getButton(page, "Increase break length").click();
  await revokePhoneTokens(account);
  await setOnline(page, true);
  await expect(page.getByText("1 change waiting to sync")).toBeVisible();

  await submitSignIn(page, account);

  await expect.poll(() => account.getRows("users")).toMatchObject([{ breakMinutes: 6 }]);
});

test("The server finds no invalid row among those that a restore makes a phone resend", async ({
  page,
}) => {
  await launchApp(page, { account: SAMPLE_LOGIN });
  const rejectedChanges: RejectedChange[] = [];
  await page.route("**/v1/sync", async route => {
    const response = await route.fetch();
    const reply = await response.json();
    rejectedChanges.push(...reply.rejectedChanges);
    await route.fulfill({ response, json: { ...reply, restoredAt: "2020-01-06T08:00:00.000Z" } });
  });

  await syncApp(page);
  await page.unrouteAll({ behavior: "wait" });

  expect(new Set(rejectedChanges.map(({ code }) => code))).toEqual(new Set(["stale"]));
});

test("The export is an archive with the account's media", async ({ page, account }) => {
  await seedSessionAndPhoto(account);
  await launchApp(page, { account });
  await openTab(page, "Me");
  await getButton(page, "Export my data").click();

  const download = page.waitForEvent("download");
  await getButton(page, "Export").click();

  // A ZIP archive lists its file names uncompressed.
  const archive = await readFile(await (await download).path(), "latin1");
  expect(archive).toMatch(/^PK/);
  expect(archive).toContain(".json");
  expect(archive).toContain(".jpg");
});

test("Account deletion", async ({ page, account }) => {
  await seedSessionAndPhoto(account);
  await launchApp(page, { account });
  await openTab(page, "Me");

  await getButton(page, "Delete account").click();
  await getButton(page, "Delete everything").click();

  await expect(page.getByText("Your account and all its data are deleted")).toBeVisible();
  await expect(account.getRows("albumItems")).rejects.toThrow("account_deleted");

  await submitSignIn(page, account);
  await expect(page.getByText("Sign-in failed, try again")).toBeVisible();
  await getButton(page, "Create account").click();
  await getField(page, "Name").fill("Test account");
  await getButton(page, "Create account").click();

  await getButton(page, "Stats").click();
  await expect(page.getByText("No sessions yet — start your first focus")).toBeVisible();
  await openTab(page, "Album");
  await expect(page.getByText("Finish a routine and add a photo")).toBeVisible();
});

test("Deletion clears the account's other phone", async ({ page, account }) => {
  await launchApp(page, { account });

  await account.sendRequest("DELETE", "/v1/me");
  await syncApp(page);

  await expect(getField(page, "Email")).toHaveValue("");
  await expect(page.getByText("Please sign in again")).toBeHidden();
});
