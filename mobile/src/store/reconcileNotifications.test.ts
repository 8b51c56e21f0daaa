import {
  addReminder,
  flushWork,
  holdBackDelivery,
  listDeliveryTimes,
  openApp,
  PLACE_FIELDS,
  runUntil,
} from "../../dev/testing/reminders";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { handleTokenRefusal, signOut } from "./auth";
import { requestReconcile } from "./notifications";
import { startSession } from "./timer";

const runUntilTime = time => runUntil(`2027-01-11T${time}Z`);

beforeEach(() => {
  jest.useFakeTimers();
  jest.setSystemTime(new Date("2027-01-11T07:58Z"));
});

test("does no work while nothing is due", async () => {
  const phone = await createSignedInPhone();
  const { notifications } = phone.services;
  phone.dispatch(startSession());
  await addReminder(phone);
  await flushWork();
  const getScheduled = jest.spyOn(notifications, "getScheduled");

  await runUntilTime("07:58:50");

  expect(getScheduled).not.toHaveBeenCalled();
});

test.each(["android", "ios"])("schedules nothing again on a relaunch on %s", async platform => {
  const phone = await createSignedInPhone({ platform });
  await addReminder(phone, { maxRepeats: 5 });
  const scheduleNotification = jest.spyOn(phone.services.notifications, "scheduleNotification");

  await openApp(phone);

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test("keeps a late reminder, even after its fire has expired", async () => {
  const phone = await createSignedInPhone();
  await addReminder(phone, { repeatEveryMin: 1 });
  const cancelScheduled = holdBackDelivery(phone);

  await runUntilTime("08:05");

  expect(cancelScheduled).not.toHaveBeenCalled();
});

test("schedules the others when one notification fails, and retries that one", async () => {
  const phone = await createSignedInPhone();
  const { notifications } = phone.services;
  jest.spyOn(notifications, "scheduleNotification").mockRejectedValueOnce(new Error("Refused"));

  await addReminder(phone, { recurrence: "date", date: "2027-01-11", maxRepeats: 2 });
  expect(notifications.scheduled).toHaveLength(2);
  await runUntilTime("07:58:02");

  expect(notifications.scheduled).toHaveLength(3);
});

test("shows a notification whose time passes while it is being scheduled", async () => {
  const phone = await createSignedInPhone();
  jest.spyOn(phone.services.notifications, "scheduleNotification").mockImplementationOnce(() => {
    jest.setSystemTime(new Date("2027-01-11T08:00Z"));
    return Promise.reject(new Error("fireAt is in the past"));
  });

  await addReminder(phone);

  expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T08:00Z"]);
});

test("leaves nothing when the user signs out in the middle of an attempt", async () => {
  const phone = await createSignedInPhone();
  const { notifications } = phone.services;
  const { scheduleNotification } = notifications;
  jest.spyOn(notifications, "scheduleNotification").mockImplementationOnce(async planned => {
    await phone.dispatch(signOut());
    await scheduleNotification(planned);
  });

  await addReminder(phone);
  await flushWork();

  expect(notifications.scheduled).toEqual([]);
});

test("goes on while the sign-in has expired", async () => {
  const phone = await createSignedInPhone();
  await addReminder(phone, { repeatEveryMin: 1, maxRepeats: 1 });

  await phone.dispatch(handleTokenRefusal("unauthorized"));
  await runUntilTime("08:02");

  expect(phone.getState().auth.status).toBe("expired");
  expect(listDeliveryTimes(phone)).toHaveLength(2);
});

test("keeps the repeats when a fire cannot be stored", async () => {
  const phone = await createSignedInPhone();
  await addReminder(phone, { repeatEveryMin: 1, maxRepeats: 1 });
  await flushWork();
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(phone.services.database, "runTransaction").mockImplementation(() => {
    throw new Error("database or disk is full");
  });

  await runUntilTime("08:02");

  expect(listDeliveryTimes(phone)).toHaveLength(2);
});

test("records a fire when notifications are denied, so that the app can ask", async () => {
  const phone = await createSignedInPhone({ permissionStatuses: { notifications: "blocked" } });
  await addReminder(phone);

  await runUntilTime("08:00:02");

  expect(phone.listRows("reminderFires")).toMatchObject([{ state: "pending" }]);
});

test("reports regions that the system refuses, until it accepts them", async () => {
  const phone = await createSignedInPhone();
  const setRegions = jest.spyOn(phone.services.geofence, "setRegions");
  setRegions.mockRejectedValue(new Error("GEOFENCE_NOT_AVAILABLE"));
  await addReminder(phone, PLACE_FIELDS);
  expect(phone.getState().notifications.isGeofenceRefused).toBe(true);

  setRegions.mockRestore();
  await phone.dispatch(requestReconcile());

  expect(phone.getState().notifications.isGeofenceRefused).toBe(false);
});

test("leaves a notification that it did not plan in the tray", async () => {
  const phone = await createSignedInPhone();
  const { notifications } = phone.services;
  const content = { title: "Test", body: "", fireAt: Date.now(), data: {} };

  await notifications.displayNotification({ id: "test", kind: "nudge", ...content });
  await flushWork();

  expect(notifications.displayed).toMatchObject([{ id: "test" }]);
});

test("a background event ends after 10 seconds when the server does not answer", async () => {
  const phone = await createSignedInPhone();
  phone.services.device.setForeground(false);
  phone.api.interceptRequests(() => new Promise(() => {}));
  const onEnd = jest.fn();

  const event = { type: "delivered", notificationId: "task:1", data: {} } as const;
  void phone.services.notifications.emitEvent(event).then(onEnd);
  await runUntilTime("07:58:10");

  expect(onEnd).toHaveBeenCalled();
});
