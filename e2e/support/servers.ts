import { once } from "node:events";
import type { AddressInfo, Server } from "node:net";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

export interface RunningServer {
  url: string;
  stopServer(): Promise<void>;
}

export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

export function getServerUrl(name: "E2E_API_URL" | "E2E_PREVIEW_URL"): string {
  const url = name === "E2E_API_URL" ? process.env.E2E_API_URL : process.env.E2E_PREVIEW_URL;
  if (!url) throw new Error(`${name} is unset; globalSetup.ts sets it`);
  return url;
}
