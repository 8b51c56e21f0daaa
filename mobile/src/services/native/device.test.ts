import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import BootSplash from "react-native-bootsplash";

import { createDevice } from "./device";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.mock("react-native-bootsplash", () => ({ hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test("reads the time zone anew on each call", () => {
  const device = createDevice();
  getCalendars.mockReturnValue([{ timeZone: "Asia/Seoul" }]);
  device.getTimeZone();

  getCalendars.mockReturnValue([{ timeZone: "America/Los_Angeles" }]);

  expect(device.getTimeZone()).toBe("America/Los_Angeles");
});

test("follows the phone's 24-hour setting", () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(createDevice().uses24HourClock()).toBe(true);
});

test("reports each change of foreground once, and none for a system prompt", () => {
  AppState.currentState = "active";
  const handler = jest.fn();
  createDevice().onForegroundChange(handler);
  const emitState = AppState.addEventListener.mock.calls[0][1];

  ["inactive", "active", "inactive", "background", "active"].forEach(emitState);

  expect(handler.mock.calls).toEqual([[false], [true]]);
});

test("a background launch is not in the foreground", () => {
  AppState.currentState = "background";

  expect(createDevice().isInForeground()).toBe(false);
});

test("releasing one wake lock leaves another's tag active", () => {
  const device = createDevice();
  const releaseFirst = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirst();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test("fades the splash screen out", () => {
  createDevice().hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
