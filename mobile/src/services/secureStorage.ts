/** Keeps the bearer token in the keychain or keystore, readable during background launches. */
export interface SecureStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
