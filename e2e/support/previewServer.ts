import { execFile } from "node:child_process";
import { createServer } from "node:http";
import path from "node:path";
import { promisify } from "node:util";

import sirv from "sirv";

import { listenOnFreePort, REPOSITORY_ROOT, type RunningServer } from "./servers";

async function exportPreview(outputDirectory: string): Promise<string> {
  // Unminified, the export is faster and a page error has a readable stack.
  const minifyOptions = process.env.E2E_MINIFY ? [] : ["--no-minify"];
  const options = ["--platform", "web", ...minifyOptions, "--output-dir", outputDirectory];
  await promisify(execFile)("npx", ["expo", "export", ...options], {
    cwd: path.join(REPOSITORY_ROOT, "mobile/dev/preview"),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return outputDirectory;
}

/** Serves the export in E2E_PREVIEW_DIRECTORY, or else a new one. */
export async function startPreviewServer(runDirectory: string): Promise<RunningServer> {
  const directory =
    process.env.E2E_PREVIEW_DIRECTORY ?? (await exportPreview(path.join(runDirectory, "preview")));
  const server = createServer(sirv(directory, { etag: true }));
  const port = await listenOnFreePort(server);
  return {
    url: `http://127.0.0.1:${port}`,
    async stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
