import EventSource from "react-native-sse";

import type { PushGateway } from "../../../src/services/pushGateway";
import type { FakeDeviceServices } from "../../fakes";
import { apiBaseUrl } from "../settings";

/** The fake gateway, fed by the server's event stream, so that two previews sync live. */
export function connectServerEvents(fakes: FakeDeviceServices): PushGateway {
  const { connectivity, device, pushGateway, secureStorage } = fakes;
  let eventSource: EventSource<"changed"> | undefined;

  return {
    async register(token, platform) {
      await pushGateway.register(token, platform);
      const headers = { Authorization: `Bearer ${await secureStorage.getToken()}` };
      eventSource?.close();
      eventSource = new EventSource<"changed">(`${apiBaseUrl}/v1/events`, {
        headers,
        timeoutBeforeConnection: 0,
      });
      eventSource.addEventListener("changed", () => {
        if (connectivity.isOnline && device.isInForeground()) pushGateway.emitMessage();
      });
    },
    unregister() {
      eventSource?.close();
      return pushGateway.unregister();
    },
    onMessage: pushGateway.onMessage,
  };
}
