import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { launchApp, setOnline, setPermission } from "../support/phone";
import { buildSessionSeed } from "../support/sessions";

const time = "2026-12-13T09:33+01:00";
const DAILY_MINUTES = [40, 0, 90, 65, 75, 20, 50, 75, 120, 100, 50, 115, 25];
const focusSessions = DAILY_MINUTES.flatMap((minutes, index) => {
  const date = `2026-12-${String(index + 1).padStart(2, "0")}`;
  return minutes === 0 ? [] : [buildSessionSeed(`${date}T07:00Z`, minutes)];
});

test("Focus", async ({ page, account }) => {
  await account.seedRows({ focusSessions });
  await launchApp(page, { account, time });
  await captureScreen(page, "focus-idle");

  await page.getByRole("button", { name: "Change length" }).click();
  await captureScreen(page, "focus-length");
  await page.getByRole("button", { name: "Done" }).click();

  await setPermission(page, "notifications", "requestable");
  await page.getByRole("button", { name: "Start", exact: true }).click();
  await page.clock.fastForward("08:00");
  await captureScreen(page, "focus-running");

  await setPermission(page, "notifications", "blocked");
  await page.getByRole("button", { name: "Pause" }).click();
  await captureScreen(page, "focus-paused-notifications-off");

  await page.getByRole("button", { name: "Resume" }).click();
  await setOnline(page, false);
  await page.clock.fastForward("17:30");
  await page.getByRole("button", { name: "You're offline" }).click();
  await captureScreen(page, "focus-break-offline");

  await page.getByRole("button", { name: "Stop" }).click();
  await captureScreen(page, "focus-result");
});

test("Focus in the doubled break", async ({ page, account }) => {
  await account.seedRows({ focusSessions: focusSessions.slice(0, 2) });
  await launchApp(page, { account, time });
  for (const duration of ["30:00", "30:00", "30:00", "26:48"]) {
    await page.getByRole("button", { name: "Start", exact: true }).click();
    await page.clock.fastForward(duration);
  }
  await expect(page.getByText("You earned a double break")).toBeVisible();
  await captureScreen(page, "focus-double-break");
});

test("Focus after a render error", async ({ page, account }) => {
  await launchApp(page, { account, time });
  // Me is the last tab to mount in idle time, and only Stats is to fail.
  await page.getByText("Delete account").waitFor({ state: "attached" });
  await page.evaluate(() => {
    window.preview.runtime.services.database.selectAll = () => {
      throw new Error("disk I/O error");
    };
  });
  await page.getByRole("button", { name: "Stats" }).click();
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "focus-crash");
});

test("Focus after a long day", async ({ page, account }) => {
  const longSession = buildSessionSeed("2026-12-13T04:00Z", 120);
  await account.seedRows({ focusSessions: [...focusSessions, longSession] });
  await launchApp(page, { account, time });
  await captureScreen(page, "focus-rest");
});

test("Stats", async ({ page, account }) => {
  await account.seedRows({ focusSessions });
  await launchApp(page, { account, time });
  await page.getByRole("button", { name: "Stats" }).click();
  for (const segment of ["Week", "Month", "Day"]) {
    await page.getByRole("radio", { name: segment, exact: true }).click();
    await captureScreen(page, `stats-${segment.toLowerCase()}`);
  }
});

test("Stats on first use", async ({ page, account }) => {
  await launchApp(page, { account, time });
  await page.getByRole("button", { name: "Stats" }).click();
  await captureScreen(page, "stats-empty");
});
