import { getButton } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import { getTodayMorning, openInsights, seedRecentSessions } from "./support/insightSteps";
import { launchApp, setAiMode, setOnline } from "./support/phone";

test("Insight threshold", async ({ page, account }) => {
  await seedRecentSessions(account, 4);
  await launchApp(page, { account });
  await openInsights(page);

  await expect(page.getByText("Need at least 5 sessions for insights")).toBeVisible();
  await expect(page.getByText("4 of 5")).toBeVisible();
  expect(await account.getRows("insights")).toEqual([]);
});

test.describe("with five completed sessions", () => {
  test.beforeEach(async ({ page, account }) => {
    await seedRecentSessions(account, 5, 40);
    await launchApp(page, { account, time: getTodayMorning() });
  });

  test("the day's first insight is free, and three refreshes follow", async ({ page, account }) => {
    await openInsights(page);
    await expect(page.getByText("By AI")).toBeVisible();
    for (const subtitle of ["3 refreshes left", "2 refreshes left", "1 refresh left"]) {
      await expect(page.getByText(subtitle)).toBeVisible();
      await getButton(page, "Refresh").click();
    }

    await expect(page.getByText("More refreshes tomorrow")).toBeVisible();
    await expect(getButton(page, "Refresh")).toBeDisabled();
    expect(await account.getRows("insights")).toHaveLength(4);
  });

  test("a malformed refresh keeps the earlier insight and its refresh count", async ({ page }) => {
    await openInsights(page);
    await expect(page.getByText("By AI")).toBeVisible();
    await setAiMode(page, "malformed");
    await getButton(page, "Refresh").click();

    await expect(page.getByText("Couldn't generate, try again")).toBeVisible();
    await expect(page.getByText("By AI")).toBeVisible();
    await expect(page.getByText("3 refreshes left")).toBeVisible();
  });

  test("a suggestion added offline reaches the server as a scheduled task", async ({
    page,
    account,
  }) => {
    await setOnline(page, false);
    await openInsights(page);
    await expect(page.getByText("Calculated on this phone")).toBeVisible();
    await getButton(page, "Add to today").click();
    await setOnline(page, true);

    await expect
      .poll(() => account.getRows("tasks"))
      .toMatchObject([
        { scheduledTime: expect.stringMatching(/^\d\d:\d\d$/), estimatedMinutes: 40 },
      ]);
  });
});
