import { once } from "node:events";
import { constants } from "node:fs";
import { access, mkdir } from "node:fs/promises";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { Express } from "express";
import type { Config } from "./config.js";
import type { AppDependencies } from "./dependencies.js";
import { installMessageClasses } from "./http/messageClasses.js";
import { scheduleMaintenance } from "./maintenance.js";
import { StartupError } from "./startup.js";

/** Long enough to upload a 100 MB video at 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;
/** Longer than the 60 s for which common proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Longer than an AI call, and shorter than the 30 s after which orchestrators send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  /** Finishes the requests in flight, then closes every connection. */
  stop(): Promise<void>;
}

export async function startServer(
  app: Express,
  dependencies: AppDependencies,
  { HOST, PORT }: Pick<Config, "HOST" | "PORT">,
): Promise<RunningServer> {
  const { pool, changeFeed, mediaDirectory } = dependencies;
  await prepareMediaDirectory(mediaDirectory);
  await changeFeed.connect();

  const server = createServer(
    {
      ...installMessageClasses(app),
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    app,
  );
  await once(server.listen(PORT, HOST), "listening").catch(({ code }) => {
    throw new StartupError(`Cannot listen on ${HOST}:${PORT} (${code}). Set another PORT or HOST.`);
  });
  const stopMaintenance = scheduleMaintenance(dependencies);

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      await Promise.all([drainServer(server), changeFeed.close(), stopMaintenance()]);
      await pool.end();
    },
  };
}

export function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      stopping ??= server.stop();
    });
  }
}

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch {
    throw new StartupError(`Cannot write to ${mediaDirectory}. Set another MEDIA_DIRECTORY.`);
  }
}

async function drainServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle now, and not those that become idle later.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
