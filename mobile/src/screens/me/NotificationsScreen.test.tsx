import { act, screen, waitFor } from "@testing-library/react-native";

import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { createSignedInPhone } from "../../../dev/testing/testPhone";

beforeEach(() => {
  jest.useFakeTimers();
});

async function openMe(options = {}) {
  const phone = await createSignedInPhone(options);
  await renderApp(phone);
  await pressByRole("tab", "Me");
  return phone.services;
}

async function openNotifications(options = {}) {
  const services = await openMe(options);
  await pressByRole("button", /^Notifications/);
  return services;
}

test.each([
  [{}, "On"],
  [{ notifications: "blocked" }, "Off"],
  [{ exactAlarms: "blocked" }, "May be late"],
])("with the permissions %j, the row on Me says %s", async (permissionStatuses, summary) => {
  await openMe({ permissionStatuses });

  expect(await screen.findByLabelText(`Notifications, ${summary}`)).toBeOnTheScreen();
});

test("a test notification is shown", async () => {
  const { notifications } = await openNotifications();

  await pressByRole("button", "Send a test notification");

  await waitFor(() => expect(notifications.displayed).toMatchObject([{ title: "Hello from Pip" }]));
});

test("the permission can be requested", async () => {
  await openNotifications({ permissionStatuses: { notifications: "requestable" } });

  await pressByRole("button", "Turn on notifications");

  expect(await screen.findByLabelText(/^Notifications, On · /)).toBeOnTheScreen();
});

test("a denied permission links to its settings", async () => {
  const { permissions } = await openNotifications({
    permissionStatuses: { exactAlarms: "blocked" },
  });

  await pressByRole("button", /^Alarms and reminders, Off/);

  expect(permissions.openedSettings).toEqual(["exactAlarms"]);
});

test("a change in the settings shows on return to the app", async () => {
  const { device, permissions } = await openNotifications({
    permissionStatuses: { notifications: "blocked" },
  });
  await screen.findByRole("button", { name: "Open settings" });

  await act(async () => {
    device.setForeground(false);
    permissions.setStatus("notifications", "granted");
    device.setForeground(true);
  });

  expect(await screen.findByText("Send a test notification")).toBeOnTheScreen();
});

test("iOS has no row for exact alarms", async () => {
  await openNotifications({ platform: "ios" });

  await screen.findByText("Location, all the time");

  expect(screen.queryByText("Alarms and reminders")).toBeNull();
});
