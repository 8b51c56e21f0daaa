import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import type { TestStorage } from "./storage.js";

const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const SOURCE_ENTRY = ["--import", "tsx", "src/main.ts"];
export const BUILD_ENTRY = ["dist/main.js"];

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves to the exit code, which is null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

function buildProcessOptions(
  { databaseUrl, mediaDirectory }: TestStorage,
  environment: NodeJS.ProcessEnv,
): { cwd: string; env: NodeJS.ProcessEnv } {
  const env = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, PORT: "0" };
  return { cwd: SERVER_DIRECTORY, env: { ...env, ...environment } };
}

/** Runs a TypeScript entry point to its end. Rejects with `code` and `stderr` if it fails. */
export async function runScript(
  scriptPath: string,
  storage: TestStorage,
  environment: NodeJS.ProcessEnv = {},
): Promise<void> {
  const options = buildProcessOptions(storage, environment);
  await promisify(execFile)(process.execPath, ["--import", "tsx", scriptPath], options);
}

/** Runs Node with `entry` in a child process, and waits for a first JSON line with its `url`. */
export async function startServerProcess(
  storage: TestStorage,
  entry = SOURCE_ENTRY,
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, entry, {
    ...buildProcessOptions(storage, environment),
    stdio: ["ignore", "pipe", "pipe"],
  });
  // An inherited stderr would keep the test runner waiting for a child that outlives its test.
  child.stderr.pipe(process.stderr);
  const exit = once(child, "exit");
  const lines = createInterface(child.stdout);
  const [firstLine] = await Promise.race([once(lines, "line"), exit]);
  if (typeof firstLine !== "string") throw new Error(`${entry.join(" ")} exited with ${firstLine}`);
  // The request log must keep draining, or the child blocks on a full pipe.
  lines.close();
  child.stdout.resume();
  return {
    url: JSON.parse(firstLine).url,
    pid: child.pid,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
