import { notificationAsync, selectionAsync } from "expo-haptics";

import { createHaptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each(["success", "warning"])("plays %s as notification feedback", name => {
  createHaptics().playHaptic(name);

  expect(notificationAsync).toHaveBeenLastCalledWith(name);
});

test("plays selection as selection feedback", () => {
  createHaptics().playHaptic("selection");

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
