import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import type { TestStorage } from "./storage.js";

const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
export const SOURCE_ENTRY = ["--import", "tsx", "src/main.ts"];
export const BUILD_ENTRY = ["dist/main.js"];

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves to the exit code, which is null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node with `entry` in a child process, and waits for a first JSON line with its `url`. */
export async function startServerProcess(
  storage: Pick<TestStorage, "databaseUrl" | "mediaDirectory">,
  entry = SOURCE_ENTRY,
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, entry, {
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: storage.databaseUrl,
      MEDIA_DIRECTORY: storage.mediaDirectory,
      PORT: "0",
      ...environment,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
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
