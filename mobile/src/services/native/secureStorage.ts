import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "../secureStorage";

const TOKEN_KEY = "bearerToken";

// Done and Snooze sync while the phone is locked. The token is never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStorage(): SecureStorage {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    setToken: token => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
