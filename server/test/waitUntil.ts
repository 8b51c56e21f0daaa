import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20_000;

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Still false after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
