import { getButton, getField } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import {
  getDeliveredNotifications,
  launchApp,
  openTab,
  relaunchApp,
  setForeground,
  setOnline,
  syncApp,
} from "./support/phone";

const time = "2026-12-07T09:00+01:00";

test("Auto-break", async ({ page, account }) => {
  await launchApp(page, { account, time });
  await openTab(page, "Me");
  await getField(page, "Session length").fill("1");
  await openTab(page, "Focus");
  await getButton(page, "Start").click();
  await page.clock.fastForward("01:00");

  await expect(page.getByText("Break", { exact: true })).toBeVisible();
  await getButton(page, "Stats").click();
  await expect(page.getByLabel("Completed: 1 session")).toBeVisible();
  await expect
    .poll(() => account.getRows("focusSessions"))
    .toMatchObject([{ status: "completed", actualMinutes: 1 }]);
});

test("Abandoned session", async ({ page, account }) => {
  await launchApp(page, { account, time });
  await getButton(page, "Start").click();
  await page.clock.fastForward("03:00");
  await getButton(page, "Stop").click();

  await expect(page.getByText("You focused for 3 minutes")).toBeVisible();
  await getButton(page, "Stats").click();
  await expect(page.getByLabel("Focus time: 3 min")).toBeVisible();
  await expect(page.getByLabel("Completed: 0 sessions")).toBeVisible();
  await expect
    .poll(() => account.getRows("focusSessions"))
    .toMatchObject([{ status: "abandoned", actualMinutes: 3 }]);
});

test("the timer survives a kill", async ({ page, account }) => {
  await launchApp(page, { account, time });
  await getButton(page, "Start").click();
  await relaunchApp(page, "2026-12-07T09:28+01:00");

  await expect(page.getByText("Break", { exact: true })).toBeVisible();
  await expect(page.getByText("You focused for 25 minutes")).toBeVisible();
});

test("a phase that ends in the background sends a notification", async ({ page, account }) => {
  await launchApp(page, { account, time });
  await getButton(page, "Start").click();
  await expect(page.getByRole("timer")).not.toHaveText("25:00");
  await setForeground(page, false);
  await page.clock.fastForward("25:00");

  await expect
    .poll(() => getDeliveredNotifications(page))
    .toContainEqual(expect.objectContaining({ title: "You focused for 25 minutes" }));
});

test("an offline session reaches the server on reconnect", async ({ page, account }) => {
  await launchApp(page, { account, time });
  await setOnline(page, false);
  await getButton(page, "Start").click();
  await page.clock.fastForward("25:00");
  await getButton(page, "Stats").click();

  await expect(page.getByLabel("Completed: 1 session")).toBeVisible();
  await expect(page.getByRole("button", { name: "You're offline" })).toBeVisible();
  expect(await account.getRows("focusSessions")).toEqual([]);

  await setOnline(page, true);
  await expect.poll(() => account.getRows("focusSessions")).toHaveLength(1);
});

test("a session shows on a second phone", async ({ page, account, launchSecondPhone }) => {
  await launchApp(page, { account, time });
  await getButton(page, "Start").click();
  await page.clock.fastForward("25:00");
  await expect(page.getByText("Break", { exact: true })).toBeVisible();
  await syncApp(page);

  const secondPhone = await launchSecondPhone({ account, time: "2026-12-07T10:00+01:00" });
  await getButton(secondPhone, "Stats").click();
  await expect(secondPhone.getByLabel("Completed: 1 session")).toBeVisible();
});
