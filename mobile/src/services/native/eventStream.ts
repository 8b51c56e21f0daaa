import EventSource from "react-native-sse";

import type { Unsubscribe } from "../subscription";

export const RECONNECT_DELAY_MS = 5000;

/**
 * Keeps a connection to the server's event stream until the returned function is called.
 * `onChange` is also called on each connect, since the server replays no missed events.
 */
export function openEventStream(
  url: string,
  bearerToken: string,
  onChange: () => void,
): Unsubscribe {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let source = connectSource();

  function connectSource(): EventSource<"changed"> {
    const newSource = new EventSource<"changed">(url, {
      headers: { Authorization: `Bearer ${bearerToken}` },
      lineEndingCharacter: "\n",
      timeoutBeforeConnection: 0,
      pollingInterval: RECONNECT_DELAY_MS,
    });
    newSource.addEventListener("open", onChange);
    newSource.addEventListener("changed", onChange);
    newSource.addEventListener("error", event => {
      // The sync that this prompts learns whether the token expired or the account was deleted.
      if (event.type === "error" && event.xhrStatus === 401) onChange();
      scheduleReconnect();
    });
    return newSource;
  }

  /**
   * react-native-sse reconnects after a response but not after a network error. It also reopens a
   * source that is closed inside a listener, so the source is closed only when the timer fires.
   */
  function scheduleReconnect(): void {
    reconnectTimer ??= setTimeout(() => {
      reconnectTimer = undefined;
      source.close();
      source = connectSource();
    }, RECONNECT_DELAY_MS);
  }

  return () => {
    clearTimeout(reconnectTimer);
    source.close();
  };
}
