import { createFakeDeviceServices } from ".";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

function buildNotification(id, delayMs, fields = {}) {
  const fireAt = Date.now() + delayMs;
  return { id, kind: "reminder", title: "Water", body: "", fireAt, data: {}, ...fields };
}

function getDeliveryTimes(notifications) {
  return notifications.delivered.map(({ deliveredAt }) => new Date(deliveredAt).toISOString());
}

test("a notification is delivered at its time", async () => {
  const { notifications } = createFakeDeviceServices();
  const handler = jest.fn();
  notifications.onEvent(handler);
  await notifications.scheduleNotification(buildNotification("first", MINUTE_MS));

  await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
  expect(handler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handler).toHaveBeenCalledWith({ type: "delivered", notificationId: "first", data: {} });
});

test("deliveries catch up after a jump of the clock", async () => {
  const { notifications } = createFakeDeviceServices();
  await notifications.scheduleNotification(buildNotification("first", MINUTE_MS));

  jest.setSystemTime(Date.now() + DAY_MS);

  expect(getDeliveryTimes(notifications)).toEqual(["2027-01-11T08:01:00.000Z"]);
});

test("a past timestamp is rejected", async () => {
  const { notifications } = createFakeDeviceServices();

  await expect(notifications.scheduleNotification(buildNotification("first", -1))).rejects.toThrow(
    "not in the future",
  );
});

test("iOS keeps only the soonest 64", async () => {
  const { notifications } = createFakeDeviceServices({ platform: "ios" });

  for (let minute = 65; minute > 0; minute -= 1) {
    await notifications.scheduleNotification(buildNotification(`${minute}`, minute * MINUTE_MS));
  }

  expect(notifications.scheduled).toHaveLength(64);
  expect(notifications.scheduled.at(-1).id).toBe("64");
});

test("a daily trigger follows the wall clock into a new time zone", async () => {
  const { device, notifications } = createFakeDeviceServices({ platform: "ios" });
  await notifications.scheduleNotification(
    buildNotification("daily", 60 * MINUTE_MS, { recurrence: "daily" }),
  );
  jest.setSystemTime(new Date("2027-01-11T20:00Z"));

  device.setTimeZone("America/New_York");
  jest.advanceTimersByTime(DAY_MS);

  expect(getDeliveryTimes(notifications)).toEqual([
    "2027-01-11T09:00:00.000Z",
    "2027-01-12T15:00:00.000Z",
  ]);
});

test("iOS reports no delivery in the background", async () => {
  const { notifications } = createFakeDeviceServices({ platform: "ios", isInForeground: false });
  const handler = jest.fn();
  notifications.onEvent(handler);

  await notifications.displayNotification(buildNotification("first", 0));

  expect(notifications.displayed).toHaveLength(1);
  expect(handler).not.toHaveBeenCalled();
});

test("nothing shows without the permission", async () => {
  const permissionStatuses = { notifications: "blocked" };
  const { notifications } = createFakeDeviceServices({ permissionStatuses });

  await notifications.displayNotification(buildNotification("first", 0));

  expect(notifications.delivered).toEqual([]);
});

test("Android schedules inexactly without the exactAlarms permission", async () => {
  const permissionStatuses = { exactAlarms: "blocked" };
  const { notifications } = createFakeDeviceServices({ permissionStatuses });

  await notifications.scheduleNotification(buildNotification("first", MINUTE_MS));

  expect(notifications.scheduled).toMatchObject([{ isExact: false }]);
});

test("an action pressed while the app is terminated reaches the next launch", async () => {
  const { notifications } = createFakeDeviceServices();
  await notifications.displayNotification(buildNotification("first", 0));
  await notifications.pressAction("first", "done");
  const handler = jest.fn();

  notifications.onEvent(handler);
  await jest.advanceTimersByTimeAsync(0);

  expect(handler).toHaveBeenCalledWith({ type: "done", notificationId: "first", data: {} });
});
