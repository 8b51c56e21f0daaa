import { createAccount, SAMPLE_LOGIN } from "../support/account";
import { getButton, getField, revokePhoneTokens, submitSignIn } from "../support/accountSteps";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { launchApp, openTab, setOnline, setPermission } from "../support/phone";

test("Sign-in", async ({ page, account }) => {
  await launchApp(page);
  await expect(getButton(page, "Forgot password?")).toBeVisible();
  await captureScreen(page, "account-sign-in");

  await getButton(page, "Sign in with account").click();
  await expect(page.getByText("Enter your email")).toBeVisible();
  await captureScreen(page, "account-sign-in-invalid");

  await submitSignIn(page, { ...account, password: "not the password" });
  await expect(page.getByText("Sign-in failed, try again")).toBeVisible();
  await captureScreen(page, "account-sign-in-refused");
});

test("Create account", async ({ page, account }) => {
  await launchApp(page);
  await getButton(page, "Create account").click();
  await getField(page, "Name").fill("Test account");
  await captureScreen(page, "account-create");

  await getField(page, "Email").fill(account.email);
  await getField(page, "Password").fill(account.password);
  await getButton(page, "Create account").click();
  await expect(page.getByText("This email already has an account")).toBeVisible();
  await captureScreen(page, "account-create-email-taken");
});

test("Forgot password", async ({ page, account }) => {
  await launchApp(page);
  await getField(page, "Email").fill(account.email);
  await getButton(page, "Forgot password?").click();
  await captureScreen(page, "account-forgot-password");

  await getButton(page, "Send code").click();
  await expect(page.getByText("Check your email")).toBeVisible();
  await captureScreen(page, "account-reset-password");
});

test("Expired session", async ({ page, account }) => {
  await launchApp(page, { account });
  await revokePhoneTokens(account);
  await setOnline(page, false);
  await openTab(page, "Me");
  await getButton(page, "Increase break length").click();
  await setOnline(page, true);
  await expect(page.getByText("Please sign in again")).toBeVisible();
  await captureScreen(page, "account-expired");

  await submitSignIn(page, SAMPLE_LOGIN);
  await expect(getButton(page, "Switch anyway")).toBeVisible();
  await captureScreen(page, "account-switch");
});

test("Me", async ({ page }) => {
  await launchApp(page, { account: SAMPLE_LOGIN });
  await openTab(page, "Me");
  await expect(page.getByText("Everything is synced")).toBeVisible();
  await captureScreen(page, "account-me");

  const sheets = [
    { button: "Edit name", name: "account-edit-name" },
    { button: /^Appearance/, name: "account-appearance" },
    { button: "Export my data", name: "account-export" },
    { button: "Delete account", name: "account-delete" },
  ];
  for (const { button, name } of sheets) {
    await getButton(page, button).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(page, name);
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toBeHidden();
  }
});

test("signing out during focus", async ({ page, account }) => {
  await launchApp(page, { account });
  await getButton(page, "Start").click();
  await openTab(page, "Me");
  await getButton(page, "Sign out").click();
  await expect(getButton(page, "Stop and sign out")).toBeVisible();
  await captureScreen(page, "account-sign-out-during-focus");
});

test("Me with unsynced changes", async ({ page }) => {
  const account = await createAccount("A display name that is long enough to wrap twice");
  await launchApp(page, { account });
  await page.route("**/v1/sync", route => route.abort());
  await openTab(page, "Me");
  await getButton(page, "Increase break length").click();
  await expect(page.getByText("We can't reach your account")).toBeVisible();
  await captureScreen(page, "account-me-sync-failed");

  await setOnline(page, false);
  await getButton(page, "Sign out").click();
  await expect(getButton(page, "Sign out anyway")).toBeVisible();
  await captureScreen(page, "account-sign-out");
  await getButton(page, "Cancel").click();

  await getButton(page, "Export my data").click();
  await getButton(page, "Export").click();
  await expect(page.getByText("Couldn't export your data")).toBeVisible();
  await captureScreen(page, "account-export-offline");
});

test("Notifications", async ({ page, account }) => {
  await launchApp(page, { account });
  await openTab(page, "Me");
  await getButton(page, /^Notifications/).click();
  await expect(getButton(page, "Send a test notification")).toBeVisible();
  await captureScreen(page, "account-notifications");

  await setPermission(page, "notifications", "blocked");
  await setPermission(page, "exactAlarms", "blocked");
  await expect(getButton(page, "Open settings")).toBeVisible();
  await captureScreen(page, "account-notifications-denied");
});

test("Change password", async ({ page, account }) => {
  await launchApp(page, { account });
  await openTab(page, "Me");
  await getButton(page, "Change password").click();
  await getField(page, "Current password").fill("not the password");
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Save password").click();
  await expect(page.getByText("This isn't your current password")).toBeVisible();
  await captureScreen(page, "account-change-password");
});
