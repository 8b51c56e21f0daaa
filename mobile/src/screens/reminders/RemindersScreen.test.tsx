import { act, screen } from "@testing-library/react-native";

import { addReminder, PLACE_FIELDS } from "../../../dev/testing/reminders";
import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { createSignedInPhone } from "../../../dev/testing/testPhone";
import { MINUTE_MS } from "../../domain/dates";

const getSwitch = () => screen.getByRole("switch", { name: "Take medication" });

beforeEach(() => {
  jest.useFakeTimers();
  jest.setSystemTime(new Date("2027-01-11T08:59:00+01:00"));
});

async function openTab(fields = {}, options = {}) {
  const phone = await createSignedInPhone(options);
  await addReminder(phone, fields);
  await renderApp(phone);
  await pressByRole("tab", /^Reminders/);
  return phone;
}

test("a row shows its schedule and its next time", async () => {
  await openTab({ time: "19:00", weekdays: [4, 5], maxRepeats: 3 });

  expect(screen.getByText("19:00 · Thu, Fri · 3 repeats")).toBeVisible();
  expect(screen.getByText("Next: on Thursday at 19:00")).toBeVisible();
});

test("a switch re-renders no other row", async () => {
  const phone = await openTab();
  await act(() => addReminder(phone, { title: "Water the plants" }));
  const propsBeforeSwitch = screen.getByText("Water the plants").props;

  await pressByRole("switch", "Take medication");

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText("Water the plants").props).toBe(propsBeforeSwitch);
});

test("switching a reminder off cancels its notifications", async () => {
  const phone = await openTab();

  await pressByRole("switch", "Take medication");
  await advanceClock(1000);

  expect(getSwitch()).not.toBeChecked();
  expect(phone.services.notifications.scheduled).toEqual([]);
});

test("a pending fire says when it asks again", async () => {
  await openTab({ maxRepeats: 2 });

  await advanceClock(2 * MINUTE_MS);

  expect(await screen.findByText("9:00 · asking again in 4 min")).toBeVisible();
});

test("Done replaces the question with the time of the answer", async () => {
  await openTab();
  await advanceClock(3 * MINUTE_MS);

  await pressByRole("button", "Done: Take medication");

  expect(await screen.findByText("Done today at 9:02")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Done: Take medication" })).toBeNull();
});

test("Snooze says until when", async () => {
  await openTab();
  await advanceClock(3 * MINUTE_MS);

  await pressByRole("button", "Snooze: Take medication");

  expect(await screen.findByText("9:00 · snoozed until 9:12")).toBeVisible();
});

test("a fire without an answer can be marked done from the history", async () => {
  await openTab();
  await advanceClock(31 * MINUTE_MS);

  await pressByRole("button", /No answer today at 9:00/);
  await pressByRole("button", "Mark done: asked today at 9:00");

  expect(await screen.findByText("Done today at 9:30")).toBeVisible();
});

test("switching on a single date that has passed opens the editor", async () => {
  await openTab({ recurrence: "date", date: "2027-01-11" });
  await advanceClock(31 * MINUTE_MS);
  await screen.findByText("No answer today at 9:00");

  await pressByRole("switch", "Take medication");

  expect(await screen.findByRole("heading", { name: "Edit reminder" })).toBeVisible();
});

test("switching on a single date that passed while it was off opens the editor", async () => {
  await openTab({ recurrence: "date", date: "2027-01-11" });
  await pressByRole("switch", "Take medication");
  await advanceClock(31 * MINUTE_MS);

  await pressByRole("switch", "Take medication");

  expect(await screen.findByRole("heading", { name: "Edit reminder" })).toBeVisible();
});

test.each([
  ["notifications", "Notifications are off"],
  ["exactAlarms", "Alerts may come late"],
])("denied %s are explained, with a link to the settings", async (name, title) => {
  const phone = await openTab({}, { permissionStatuses: { [name]: "blocked" } });
  expect(await screen.findByText(title)).toBeVisible();

  await pressByRole("button", "Open settings");

  expect(phone.services.permissions.openedSettings).toEqual([name]);
});

test("a place reminder without its permission shows as off, and stays on in the account", async () => {
  const phone = await openTab(PLACE_FIELDS, { permissionStatuses: { locationAlways: "blocked" } });

  expect(await screen.findByText("Location permission needed")).toBeVisible();
  expect(getSwitch()).not.toBeChecked();
  expect(phone.listRows("reminders")).toMatchObject([{ enabled: true }]);
});

test("a tap on a notification that launches the app opens the tab", async () => {
  const phone = await createSignedInPhone();
  await addReminder(phone);
  phone.terminateApp();
  await advanceClock(2 * MINUTE_MS);
  const { notifications } = phone.services;

  await notifications.pressNotification(notifications.displayed[0].id);
  phone.relaunchApp();
  await advanceClock(1000);
  await renderApp(phone);

  expect(await screen.findByRole("button", { name: "Done: Take medication" })).toBeVisible();
});

test("a tap on a task's notification opens Plan", async () => {
  const { services } = await openTab();

  await act(() =>
    services.notifications.emitEvent({ type: "press", notificationId: "task:1", data: {} }),
  );

  expect(await screen.findByRole("heading", { name: "Plan" })).toBeVisible();
});

test("the tab is marked once a fire is pending", async () => {
  await openTab();
  expect(screen.queryByTestId("pending-fire-dot")).toBeNull();

  await advanceClock(2 * MINUTE_MS);

  expect(await screen.findByTestId("pending-fire-dot")).toBeVisible();
});

test("a notice shows for as long as the system refuses to schedule", async () => {
  const phone = await openTab();
  const scheduleNotification = jest
    .spyOn(phone.services.notifications, "scheduleNotification")
    .mockRejectedValue(new Error("Refused"));
  await act(() => addReminder(phone, { time: "10:00" }));
  expect(screen.getByText("Some reminders aren't set yet")).toBeVisible();

  scheduleNotification.mockRestore();
  await pressByRole("button", "Try again");
  await advanceClock(0);

  expect(screen.queryByText("Some reminders aren't set yet")).toBeNull();
});
