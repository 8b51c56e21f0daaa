import { getButton, getField } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import { getPreviewUrl, launchApp, openTab, setOnline } from "./support/phone";

test("The preview keeps a commit across an immediate reload", async ({ page, account }) => {
  await launchApp(page, { account });
  await setOnline(page, false);
  await openTab(page, "Me");

  await getButton(page, "Increase break length").click();
  await page.reload();

  await openTab(page, "Me");
  await expect(getField(page, "Break length")).toHaveValue("6");
});

test.describe("The side panel", () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.goto(getPreviewUrl());
    await getButton(page, "Sign in as empty@example.com").click({ timeout: 60_000 });
    await page.frameLocator("iframe").getByRole("tab", { name: "Me", exact: true }).click();
  });

  test("takes the phone offline", async ({ page }) => {
    await page.getByRole("switch", { name: "Online" }).click();

    await expect(
      page.frameLocator("iframe").getByText("Offline", { exact: true }).last(),
    ).toBeVisible();
  });

  test("shows the mail of an address", async ({ page, account }) => {
    await account.sendRequest("POST", "/v1/auth/password-reset", { email: account.email });

    await getField(page, "Inbox of").fill(account.email);

    await expect(page.getByText(/Your code is \d{6}/)).toBeVisible();
  });

  test("grants a permission and shows the delivered notification", async ({ page }) => {
    const phone = page.frameLocator("iframe");
    await phone.getByRole("button", { name: "Notifications, Off" }).click();

    await page
      .getByRole("radiogroup", { name: "Notifications" })
      .getByRole("radio", { name: "Granted" })
      .click();
    await phone.getByRole("button", { name: "Send a test notification" }).click();

    await expect(getButton(page, /^Hello from Pip/)).toBeVisible();
  });
});
