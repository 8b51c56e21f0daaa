import axios, { type AxiosError } from "axios";

import type { Services } from "../services";
import { getProblemCode } from "./errors";
import { type Client, createClient } from "./generated/client";

export type ApiClient = Client;

/** Why the server no longer accepts the stored token. */
export type TokenRefusal = "unauthorized" | "account_deleted";

const REQUEST_TIMEOUT_MS = 30_000;

export async function getAuthHeaders({ secureStorage }: Services): Promise<Record<string, string>> {
  const token = await secureStorage.getToken();
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createApiClient(
  services: Services,
  onTokenRefused: (refusal: TokenRefusal) => Promise<void>,
): ApiClient {
  const instance = axios.create({ adapter: services.httpAdapter, timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.response.use(undefined, async (error: AxiosError) => {
    const code = getProblemCode(error);
    if (code === "unauthorized" || code === "account_deleted") {
      // A late reply to a request of an earlier sign-in says nothing about the current token.
      const { Authorization } = await getAuthHeaders(services);
      if (error.config?.headers.Authorization === Authorization) await onTokenRefused(code);
    }
    throw error;
  });

  return createClient({
    axios: instance,
    baseURL: services.config.apiBaseUrl,
    auth: async () => (await services.secureStorage.getToken()) ?? undefined,
    throwOnError: true,
  });
}
