import { randomUUID } from "node:crypto";

import { getButton, getField } from "../support/accountSteps";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { launchApp, openTab, setOnline } from "../support/phone";
import { buildPlaceReminder, buildTimeReminder } from "../support/reminderSteps";

const time = "2027-01-11T09:36:00+01:00";

test("list and history", async ({ page, account }) => {
  const reminderId = randomUUID();
  await account.seedRows({
    reminders: [
      buildTimeReminder({ id: reminderId, maxRepeats: 3 }),
      buildTimeReminder({ title: "Put the bins out", time: "19:00", weekdays: [1, 4] }),
      buildPlaceReminder(),
    ],
    reminderFires: ["08", "09", "10"].map(day => ({
      reminderId,
      firedAt: `2027-01-${day}T08:30:00.000Z`,
      repeatsSent: 0,
      ...(day === "09"
        ? { state: "expired" as const }
        : { state: "confirmed" as const, confirmedAt: `2027-01-${day}T08:32:00.000Z` }),
    })),
  });
  await launchApp(page, {
    account,
    time,
    device: { permissionStatuses: { locationAlways: "blocked" } },
  });
  await openTab(page, "Reminders");
  await expect(getButton(page, "Done: Take medication")).toBeVisible();
  await captureScreen(page, "reminders-list");

  await getButton(page, "Snooze: Take medication").click();
  await captureScreen(page, "reminders-snoozed");

  await getButton(page, "Done: Take medication").click();
  await getButton(page, /^Take medication/).click();
  await page.getByText("No answer").scrollIntoViewIfNeeded();
  await captureScreen(page, "reminders-history");
});

test("first reminder", async ({ page, account }) => {
  await launchApp(page, {
    account,
    time,
    device: { permissionStatuses: { notifications: "requestable" } },
  });
  await openTab(page, "Reminders");
  await captureScreen(page, "reminders-empty");

  await getButton(page, "New reminder").click();
  await captureScreen(page, "reminders-time");

  await page.getByRole("radio", { name: "Once" }).click();
  await getButton(page, /^Time, /).click();
  await page.getByRole("radio", { name: "9:00" }).click();
  await getButton(page, "Set time").click();
  await getButton(page, "Save").click();
  await expect(page.getByText(/already passed/)).toBeVisible();
  await captureScreen(page, "reminders-errors");

  await getField(page, "Remind me to").fill(
    "Ring the pharmacy about the repeat prescription, and ask whether the new dose is in stock",
  );
  await page.getByRole("radio", { name: "Repeating" }).click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Turn on notifications")).toBeVisible();
  await captureScreen(page, "reminders-notifications");
});

test("place", async ({ page, account }) => {
  await launchApp(page, {
    account,
    device: {
      permissionStatuses: { locationWhenInUse: "requestable", locationAlways: "requestable" },
    },
  });
  await openTab(page, "Reminders");
  await getButton(page, "New reminder").click();
  await getField(page, "Remind me to").fill("Keys, wallet, badge");
  await page.getByRole("radio", { name: "Place" }).click();
  await captureScreen(page, "reminders-place-unpinned");

  await getButton(page, "Use my location").click();
  await expect(page.getByTestId("map-circle")).toBeVisible();
  await captureScreen(page, "reminders-place");

  await getButton(page, "Save").click();
  await expect(page.getByText("Let Pip notice this place")).toBeVisible();
  await captureScreen(page, "reminders-disclosure");

  await getButton(page, "Continue").click();
  await expect(page.getByText("One more step")).toBeVisible();
  await captureScreen(page, "reminders-always");
});

test("place without tiles", async ({ page, account }) => {
  await account.seedRows({ reminders: [buildPlaceReminder()] });
  await page.route("**/dev/tiles/**", route => route.abort());
  await launchApp(page, { account, device: { coordinates: null } });
  await setOnline(page, false);
  await openTab(page, "Reminders");
  await getButton(page, /^Keys, wallet, badge/).click();
  await getButton(page, "Use my location").click();
  await expect(page.getByText("Couldn't find your location")).toBeVisible();
  await captureScreen(page, "reminders-place-offline");
});

test("denied notifications and the place limit", async ({ page, account }) => {
  await account.seedRows({ reminders: Array.from({ length: 20 }, () => buildPlaceReminder()) });
  await launchApp(page, { account, device: { permissionStatuses: { notifications: "blocked" } } });
  await openTab(page, "Reminders");
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await captureScreen(page, "reminders-denied");

  await getButton(page, "New reminder").click();
  await page.getByRole("radio", { name: "Place" }).click();
  await captureScreen(page, "reminders-place-limit");
});

test("geofences that the phone refuses", async ({ page, account }) => {
  await launchApp(page, { account });
  await page.evaluate(() => {
    window.preview.fakes.geofence.setRegions = () => Promise.reject(new Error("Location is off"));
  });
  await account.seedRows({ reminders: [buildPlaceReminder()] });
  await openTab(page, "Reminders");
  await expect(page.getByText("Place reminders are paused")).toBeVisible();
  await captureScreen(page, "reminders-place-paused");
});

test("notifications that the phone refuses", async ({ page, account }) => {
  await launchApp(page, { account });
  await page.evaluate(() => {
    window.preview.fakes.notifications.scheduleNotification = () =>
      Promise.reject(new Error("Too many alarms"));
  });
  await account.seedRows({ reminders: [buildTimeReminder()] });
  await openTab(page, "Reminders");
  await expect(page.getByText("Some reminders aren't set yet")).toBeVisible();
  await captureScreen(page, "reminders-not-set");
});
