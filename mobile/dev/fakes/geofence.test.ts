import { createFakeDeviceServices } from ".";

const MINUTE_MS = 60_000;
const REGION = {
  reminderId: "keys",
  lat: 52.52,
  lng: 13.405,
  radiusM: 100,
  direction: "leave",
  title: "Take the keys",
  notifications: [
    { offsetMinutes: 0, body: "Now" },
    { offsetMinutes: 5, body: "Again" },
  ],
};

beforeEach(() => {
  jest.useFakeTimers();
});

test("a transition is logged, and posts its notifications without the app", async () => {
  const { geofence, notifications } = createFakeDeviceServices({ geofenceRegions: [REGION] });

  await geofence.simulateTransition("keys", "leave");

  const [{ fireId }] = await geofence.getEvents();
  expect(notifications.displayed).toMatchObject([{ id: `fire:${fireId}:0` }]);
  expect(notifications.scheduled).toMatchObject([{ id: `fire:${fireId}:1` }]);
});

test("the other direction is ignored", async () => {
  const { geofence } = createFakeDeviceServices({ geofenceRegions: [REGION] });

  expect(await geofence.simulateTransition("keys", "enter")).toBeNull();
});

test("a second transition within 10 minutes is ignored", async () => {
  const { geofence } = createFakeDeviceServices({ geofenceRegions: [REGION] });
  await geofence.simulateTransition("keys", "leave");

  jest.advanceTimersByTime(9 * MINUTE_MS);

  expect(await geofence.simulateTransition("keys", "leave")).toBeNull();
});
