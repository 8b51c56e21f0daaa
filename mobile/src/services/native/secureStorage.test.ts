import * as SecureStore from "expo-secure-store";

import { createSecureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async key => void items.delete(key),
  };
});

test("stores the token so that a locked phone can read it", async () => {
  await createSecureStorage().setToken("secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("reads the stored token", async () => {
  await createSecureStorage().setToken("secret");

  expect(await createSecureStorage().getToken()).toBe("secret");
});

test("reads null after deletion", async () => {
  const storage = createSecureStorage();
  await storage.setToken("secret");

  await storage.deleteToken();

  expect(await storage.getToken()).toBeNull();
});
