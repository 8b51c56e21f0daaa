import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { startApiServer } from "./apiServer";
import { startPreviewServer } from "./previewServer";

/** Each run has its own ports, database and directory, so several can run at once. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  const runDirectory = await mkdtemp(path.join(tmpdir(), "focus-routine-e2e-"));
  const starts = [startApiServer(runDirectory), startPreviewServer(runDirectory)] as const;

  async function stopServers(): Promise<void> {
    await Promise.allSettled(starts.map(async start => (await start).stopServer()));
    await rm(runDirectory, { recursive: true, force: true });
  }

  try {
    const [apiServer, previewServer] = await Promise.all(starts);
    process.env.E2E_API_URL = apiServer.url;
    process.env.E2E_PREVIEW_URL = previewServer.url;
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
