import { createGeofence } from "./geofence";
import { decodeNotification } from "./notifeePayload";

const mockNativeModule = {
  setRegions: jest.fn(),
  getEvents: jest.fn(),
  acknowledgeEvents: jest.fn(),
  addListener: jest.fn(),
};
jest.mock("expo", () => ({ requireNativeModule: () => mockNativeModule }));
jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));

const REGION = {
  reminderId: "0b0e8f0c-5a55-4c53-9d3e-0a4f6d1c2b7e",
  lat: 52.52,
  lng: 13.4,
  radiusM: 150,
  direction: "leave",
  title: "Take the keys",
  notifications: [
    { offsetMinutes: 0, body: "You left" },
    { offsetMinutes: 5, body: "Still there?" },
  ],
};

async function encodeRegion(region, platform = "android") {
  await createGeofence(platform).setRegions([region]);
  return JSON.parse(mockNativeModule.setRegions.mock.lastCall[0])[0];
}

test("passes the circle, the direction and the offsets", async () => {
  expect(await encodeRegion(REGION)).toMatchObject({
    reminderId: REGION.reminderId,
    lat: 52.52,
    lng: 13.4,
    radiusM: 150,
    direction: "leave",
    notifications: [{ offsetMinutes: 0 }, { offsetMinutes: 5 }],
  });
});

test.each([{ lat: 1 }, { lng: 1 }, { radiusM: 200 }, { direction: "enter" }])(
  "the region's id changes with %o",
  async change => {
    const { id } = await encodeRegion(REGION);

    expect((await encodeRegion({ ...REGION, ...change })).id).not.toBe(id);
  },
);

test("a new title keeps the region's id, and with it the region's state", async () => {
  const { id } = await encodeRegion(REGION);

  expect((await encodeRegion({ ...REGION, title: "Wallet" })).id).toBe(id);
});

test("the longest id fits the 100 characters that Play services allows", async () => {
  const coordinate = -0.0000012345678901234567;

  const { id } = await encodeRegion({ ...REGION, lat: coordinate, lng: coordinate, radiusM: 1000 });

  expect(id.length).toBeLessThanOrEqual(100);
});

test.each(["android", "ios"])(
  "on %s a payload that the module has completed decodes as a planned reminder",
  async platform => {
    const { notifications } = await encodeRegion(REGION, platform);
    const payload = JSON.parse(notifications[1].payloadJson);
    const data = { ...payload.data, fireId: "f", plannedFireAt: "1799658300000" };

    expect(decodeNotification({ ...payload, id: "fire:f:1", data })).toEqual({
      id: "fire:f:1",
      kind: "reminder",
      title: "Take the keys",
      body: "Still there?",
      fireAt: 1799658300000,
      data: { reminderId: REGION.reminderId, fireId: "f" },
    });
  },
);

test("an Android payload states the defaults that Notifee's validators would add", async () => {
  const { notifications } = await encodeRegion(REGION);

  expect(JSON.parse(notifications[0].payloadJson).android).toMatchObject({
    autoCancel: true,
    pressAction: { id: "default", launchActivity: "default" },
  });
});

test("parses the event log", async () => {
  const events = [{ fireId: "f", reminderId: REGION.reminderId, firedAt: 1799658000000 }];
  mockNativeModule.getEvents.mockResolvedValue(JSON.stringify(events));

  expect(await createGeofence("ios").getEvents()).toEqual(events);
});

test("acknowledges events by fire id", async () => {
  await createGeofence("ios").acknowledgeEvents(["f"]);

  expect(mockNativeModule.acknowledgeEvents).toHaveBeenCalledWith(["f"]);
});

test("signals a transition", () => {
  const handler = jest.fn();
  createGeofence("ios").onEvent(handler);

  new Map(mockNativeModule.addListener.mock.calls).get("onTransition")({});

  expect(handler).toHaveBeenCalledTimes(1);
});
