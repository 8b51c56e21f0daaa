import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import type { TestClient } from "./client.js";

export interface EventStream {
  countChanges(): number;
  isEnded(): boolean;
  close(): void;
}

export async function openEventStream(serverUrl: string, client: TestClient): Promise<EventStream> {
  const headers = { Authorization: `Bearer ${client.token}` };
  const request = http.get(`${serverUrl}/v1/events`, { headers });
  const [response]: http.IncomingMessage[] = await once(request, "response");
  assert.equal(response?.statusCode, 200);
  let text = "";
  response.setEncoding("utf8").on("data", chunk => (text += chunk));
  return {
    countChanges: () => text.split("event: changed\ndata: {}\n\n").length - 1,
    isEnded: () => response.complete,
    close: () => response.destroy(),
  };
}
