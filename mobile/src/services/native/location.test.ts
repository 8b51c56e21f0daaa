import Geolocation from "react-native-geolocation-service";

import { createLocation } from "./location";

jest.mock("react-native-geolocation-service", () => ({ getCurrentPosition: jest.fn() }));

test("resolves with the coordinates of the fix", async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 52.52, longitude: 13.4 } }),
  );

  expect(await createLocation().getCurrentCoordinates()).toEqual({ lat: 52.52, lng: 13.4 });
});

test("rejects when no fix arrives within its timeout", async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError, { timeout }) =>
    onError({ code: 3, message: `timed out after ${timeout} ms` }),
  );

  await expect(createLocation().getCurrentCoordinates()).rejects.toThrow("after 15000 ms");
});
