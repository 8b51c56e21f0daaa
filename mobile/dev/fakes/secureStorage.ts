import type { SecureStorage } from "../../src/services/secureStorage";
import type { SystemStore } from "./systemState";

export function createFakeSecureStorage(store: SystemStore): SecureStorage {
  return {
    getToken: async () => store.getState().token,
    setToken: async token => store.setState({ token }),
    deleteToken: async () => store.setState({ token: null }),
  };
}
