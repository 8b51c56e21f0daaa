import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/phone";
import { buildSessionSeed } from "./support/sessions";

test("Empty stats", async ({ page, account }) => {
  await launchApp(page, { account });
  await page.getByRole("button", { name: "Stats" }).click();

  await expect(page.getByText("No sessions yet — start your first focus")).toBeVisible();
  await expect(page.getByLabel("Focus time: 0 min")).toBeVisible();
  await expect(page.getByLabel("Completed: 0 sessions")).toBeVisible();
  await expect(page.getByLabel("Accumulated: 0 min")).toBeVisible();
});

test("a bar of an earlier month shows its value", async ({ page, account }) => {
  const focusSessions = [
    buildSessionSeed("2026-11-03T09:00Z", 50),
    buildSessionSeed("2026-11-20T09:00Z", 15),
  ];
  await account.seedRows({ focusSessions });
  await launchApp(page, { account, time: "2026-12-07T09:00+01:00" });
  await page.getByRole("button", { name: "Stats" }).click();
  await page.getByRole("radio", { name: "Month" }).click();
  await page.getByRole("button", { name: "Previous month" }).click();
  await page.getByRole("radio", { name: "Friday 20 November" }).click();

  await expect(page.getByLabel("Focus time: 1 h 5 min")).toBeVisible();
  await expect(page.getByText("Fri 20 · 15 min")).toBeVisible();
});
