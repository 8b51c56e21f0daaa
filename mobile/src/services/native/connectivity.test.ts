import NetInfo from "@react-native-community/netinfo";

import { createConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("turns off NetInfo's polling of a third-party host", () => {
  createConnectivity();

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as isOnline %s", (isConnected, expectedIsOnline) => {
  const handler = jest.fn();
  createConnectivity().onChange(handler);

  NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });

  expect(handler).toHaveBeenCalledWith(expectedIsOnline);
});
