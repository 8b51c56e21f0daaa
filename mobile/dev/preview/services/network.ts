import axios, { type AxiosAdapter, AxiosError } from "axios";

import type { FakeConnectivity } from "../../fakes/connectivity";
import type { AiMode } from "../controls";
import { apiBaseUrl } from "../settings";

export function createHttpAdapter(
  connectivity: FakeConnectivity,
  getAiMode: () => AiMode,
): AxiosAdapter {
  const sendRequest = axios.getAdapter("xhr");
  return async config => {
    const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (!connectivity.isOnline) throw networkError;
    config.headers.set("X-Dev-AI-Mode", getAiMode());
    const response = await sendRequest(config);
    // The connection dropped while the request was in flight, so the reply is lost.
    if (!connectivity.isOnline) throw networkError;
    return response;
  };
}

/** Images, videos and the export bypass axios. Offline, their requests must fail too. */
export function failFetchWhileOffline(connectivity: FakeConnectivity): void {
  const sendRequest = window.fetch.bind(window);
  window.fetch = (input, init) =>
    !connectivity.isOnline && String(input).startsWith(apiBaseUrl)
      ? Promise.reject(new TypeError("Failed to fetch"))
      : sendRequest(input, init);
}
