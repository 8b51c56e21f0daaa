import { SAMPLE_LOGIN } from "../support/account";
import { getButton } from "../support/accountSteps";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getTodayMorning, openInsights, seedRecentSessions } from "../support/insightSteps";
import { launchApp, setAiMode, setOnline } from "../support/phone";

test("insights by the AI", async ({ page }) => {
  await launchApp(page, { account: SAMPLE_LOGIN, time: getTodayMorning() });
  await openInsights(page);
  await expect(page.getByText("By AI")).toBeVisible();
  await captureScreen(page, "insights");

  await page.getByText("When you focus").evaluate(element => element.scrollIntoView());
  await captureScreen(page, "insights-heat-map");
});

test("insights offline", async ({ page, account }) => {
  await seedRecentSessions(account, 6, 40);
  await launchApp(page, { account, time: getTodayMorning() });
  await setOnline(page, false);
  await openInsights(page);
  await getButton(page, "Add to today").click();
  await captureScreen(page, "insights-offline");
});

test("insights after a failed refresh", async ({ page, account }) => {
  await seedRecentSessions(account, 6);
  await launchApp(page, { account, time: getTodayMorning() });
  await openInsights(page);
  await expect(page.getByText("By AI")).toBeVisible();
  await setAiMode(page, "malformed");
  await getButton(page, "Refresh").click();
  await expect(page.getByText("Couldn't generate, try again")).toBeVisible();
  await captureScreen(page, "insights-error");
});

test("insights while loading", async ({ page, account }) => {
  await seedRecentSessions(account, 5);
  await launchApp(page, { account });
  await setAiMode(page, "timeout");
  await openInsights(page);
  await expect(getButton(page, "Cancel")).toBeVisible();
  await captureScreen(page, "insights-loading");
});

test("insights below the threshold", async ({ page, account }) => {
  await seedRecentSessions(account, 3);
  await launchApp(page, { account });
  await openInsights(page);
  await expect(page.getByText("3 of 5")).toBeVisible();
  await captureScreen(page, "insights-threshold");
});
