import axios from "axios";

import type { Services } from "../index";
import type { PushGateway, PushMessage } from "../pushGateway";
import type { Unsubscribe } from "../subscription";
import { openEventStream } from "./eventStream";

const REQUEST_TIMEOUT_MS = 15_000;

type Dependencies = Pick<Services, "config" | "device" | "httpAdapter" | "secureStorage">;

/** Receives messages from our own server, while the app is in the foreground. */
export function createPushGateway(dependencies: Dependencies): PushGateway {
  const { config, device, httpAdapter, secureStorage } = dependencies;
  const client = axios.create({
    adapter: httpAdapter,
    baseURL: config.apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const handlers = new Set<(message: PushMessage) => void>();
  // An object per call of `register`, so that a call can tell when it was superseded.
  let registration: { bearerToken: string | null } | null = null;
  let closeStream: Unsubscribe | null = null;

  function emitChange(): void {
    for (const handler of handlers) handler({ type: "changed" });
  }

  function restartStream(): void {
    closeStream?.();
    const bearerToken = registration?.bearerToken;
    closeStream =
      bearerToken && device.isInForeground()
        ? openEventStream(`${config.apiBaseUrl}/v1/events`, bearerToken, emitChange)
        : null;
  }

  device.onForegroundChange(restartStream);

  return {
    async register(token, platform) {
      const newRegistration: typeof registration = { bearerToken: null };
      registration = newRegistration;
      newRegistration.bearerToken = await secureStorage.getToken();
      if (registration !== newRegistration) return;
      if (!newRegistration.bearerToken) throw new Error("register requires a stored bearer token");

      // The stream retries by itself, so it starts even when the request below fails offline.
      restartStream();
      const headers = { Authorization: `Bearer ${newRegistration.bearerToken}` };
      await client.put("/v1/push-tokens", { token, platform }, { headers });
    },
    async unregister() {
      const bearerToken = registration?.bearerToken;
      registration = null;
      restartStream();
      if (!bearerToken) return;
      await client.delete("/v1/push-tokens", {
        headers: { Authorization: `Bearer ${bearerToken}` },
      });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
