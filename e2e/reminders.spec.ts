import type { Locator, Page } from "@playwright/test";

import { getButton, getField } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import { getDeliveredNotifications, launchApp, openTab, relaunchApp } from "./support/phone";
import { buildPlaceReminder, buildTimeReminder } from "./support/reminderSteps";

const getMap = (page: Page): Locator => page.getByRole("img", { name: /^Map/ });

async function startReminder(page: Page, title: string): Promise<void> {
  await openTab(page, "Reminders");
  await getButton(page, "New reminder").click();
  await getField(page, "Remind me to").fill(title);
}

async function countDeliveries(page: Page): Promise<number> {
  return (await getDeliveredNotifications(page)).length;
}

test("Reminder repeats", async ({ page, account }) => {
  await launchApp(page, { account, time: "2027-01-11T09:00:00+01:00" });
  await startReminder(page, "Take medication");
  await getButton(page, /^Time, /).click();
  await getField(page, "Hour").fill("9");
  await getField(page, "Minute").fill("30");
  await getButton(page, "Set time").click();
  await getField(page, "Ask again every").fill("1");
  await getField(page, "At most").fill("2");
  await getButton(page, "Save").click();
  await expect(page.getByText("Next: today at 9:30")).toBeVisible();

  for (const [index, time] of ["09:30", "09:31", "09:32"].entries()) {
    await page.clock.pauseAt(`2027-01-11T${time}:05+01:00`);
    await page.clock.resume();
    await expect.poll(() => countDeliveries(page)).toBe(index + 1);
    await expect(getButton(page, "Done: Take medication")).toBeVisible();
  }
  await page.clock.fastForward("30:00");

  await expect
    .poll(() => account.getRows("reminderFires"))
    .toMatchObject([{ state: "expired", repeatsSent: 2 }]);
  expect(await countDeliveries(page)).toBe(3);
  await expect(getButton(page, "Done: Take medication")).toBeHidden();
});

test("Location refused", async ({ page, account }) => {
  await launchApp(page, {
    account,
    device: {
      permissionStatuses: { locationWhenInUse: "requestable", locationAlways: "requestable" },
    },
  });
  await page.evaluate(() =>
    window.preview.fakes.permissions.setNextAnswer("locationWhenInUse", "blocked"),
  );
  await startReminder(page, "Leave home");
  await page.getByRole("radio", { name: "Place" }).click();
  await getMap(page).click();
  await page.getByRole("radio", { name: "When I leave" }).click();
  await getButton(page, "Save").click();
  await getButton(page.getByRole("dialog"), "Continue").click();

  await expect(page.getByText("Location permission needed")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Leave home" })).not.toBeChecked();
  await expect
    .poll(() => account.getRows("reminders"))
    .toMatchObject([{ title: "Leave home", trigger: "place", direction: "leave", enabled: false }]);
});

test("dragging the map and tapping it moves the pin by that distance", async ({
  page,
  account,
}) => {
  await account.seedRows({ reminders: [buildPlaceReminder()] });
  await launchApp(page, { account });
  await openTab(page, "Reminders");
  await getButton(page, /^Keys, wallet, badge/).click();
  await getMap(page).hover();
  const circle = await page.getByTestId("map-circle").boundingBox();
  if (!circle) throw new Error("The map shows no circle");
  const [centerX, centerY] = [circle.x + circle.width / 2, circle.y + circle.height / 2];

  await page.mouse.move(centerX, centerY);
  await page.mouse.down();
  await page.mouse.move(centerX, centerY + circle.height / 2, { steps: 70 });
  await page.mouse.up();
  await getMap(page).click();
  await getButton(page, "Save").click();

  // One radius of 200 m is 0.0018 degrees of latitude.
  await expect
    .poll(() => account.getRows("reminders"))
    .toMatchObject([{ lat: expect.closeTo(52.5218, 3), lng: expect.closeTo(13.405, 3) }]);
});

test("leaving a place asks, and Done is kept across a relaunch", async ({ page, account }) => {
  await launchApp(page, { account, time: "2027-01-11T09:00:00+01:00" });
  await startReminder(page, "Keys, wallet, badge");
  await page.getByRole("radio", { name: "Place" }).click();
  await expect(page.getByTestId("map-circle")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page.getByRole("switch", { name: "Keys, wallet, badge" })).toBeChecked();

  await page.evaluate(async () => {
    const { geofence } = window.preview.fakes;
    for (const { reminderId } of geofence.regions)
      await geofence.simulateTransition(reminderId, "leave");
  });
  await getButton(page, "Done: Keys, wallet, badge").click();
  await relaunchApp(page);
  await openTab(page, "Reminders");

  await expect(page.getByText(/^Done today at 9:0/)).toBeVisible();
});

test("Done on one phone closes the question on another", async ({
  page,
  account,
  launchSecondPhone,
}) => {
  const scheduleStartsAt = "2027-01-11T00:00:00.000Z";
  await account.seedRows({ reminders: [buildTimeReminder({ maxRepeats: 3, scheduleStartsAt })] });
  const options = { account, time: "2027-01-11T09:31:00+01:00" };
  await launchApp(page, options);
  const secondPhone = await launchSecondPhone(options);
  await openTab(page, "Reminders");
  await openTab(secondPhone, "Reminders");
  await expect(getButton(secondPhone, "Done: Take medication")).toBeVisible();

  await getButton(page, "Done: Take medication").click();

  await expect(secondPhone.getByText(/^Done today at 9:3/)).toBeVisible();
  await expect(getButton(secondPhone, "Done: Take medication")).toBeHidden();
});
