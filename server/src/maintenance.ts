import { purgeDeletedAccountMedia } from "./account/deleteAccount.js";
import { deleteExpiredResetCodes } from "./auth/passwordReset.js";
import { pruneExpiredTokens } from "./auth/tokens.js";
import type { AppDependencies } from "./dependencies.js";
import { deleteExpiredRateLimits } from "./http/sharedLimiter.js";
import { deleteOrphanedMedia } from "./media/orphanSweep.js";

const INTERVAL_MS = 60 * 60 * 1000;

/** Deletes what has expired or lost its owner. Instances may run it at the same time. */
export async function runMaintenance({
  pool,
  logger,
  mediaDirectory,
}: AppDependencies): Promise<void> {
  const jobs = [
    () => pruneExpiredTokens(pool),
    () => deleteExpiredResetCodes(pool),
    () => deleteExpiredRateLimits(pool),
    () => deleteOrphanedMedia(pool, mediaDirectory),
    () => purgeDeletedAccountMedia(pool, mediaDirectory),
  ];
  for (const job of jobs) {
    await job().catch(error => logger.error({ err: error }, "Maintenance job failed"));
  }
}

/** Runs maintenance now and hourly. Returns a function that stops it and awaits the current run. */
export function scheduleMaintenance(dependencies: AppDependencies): () => Promise<void> {
  let currentRun = runMaintenance(dependencies);
  const timer = setInterval(() => {
    currentRun = currentRun.then(() => runMaintenance(dependencies));
  }, INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
