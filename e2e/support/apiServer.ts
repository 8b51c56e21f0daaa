import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { openSync, readFileSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { Client } from "pg";

import { listenOnFreePort, REPOSITORY_ROOT, type RunningServer } from "./servers";

const POSTGRES_URL = process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432";
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl("postgres"));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}

async function isReady(url: string): Promise<boolean> {
  const response = await fetch(`${url}/readyz`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts the server's dev entry, which creates and migrates the database that it is given. */
export async function startApiServer(runDirectory: string): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `focus_routine_e2e_${randomBytes(6).toString("hex")}`;
  const logPath = path.join(runDirectory, "server.log");
  const logDescriptor = openSync(logPath, "w");
  const child = spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: path.join(REPOSITORY_ROOT, "server"),
    stdio: ["ignore", logDescriptor, logDescriptor],
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: path.join(runDirectory, "media"),
      // The tests expect the fake language model, whatever the shell has configured.
      AI_BASE_URL: undefined,
      AI_MODEL: undefined,
    },
  });
  const exit = once(child, "exit");

  async function stopServer(): Promise<void> {
    child.kill("SIGKILL");
    await exit;
    await dropDatabase(databaseName);
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stopServer().catch(() => undefined);
      throw new Error(`The API server did not start:\n${readFileSync(logPath, "utf8")}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stopServer };
}
