import type { Auth } from "../auth/authenticate.js";
import type { AppDependencies } from "../dependencies.js";
import { collections } from "./collections.js";
import { pullChanges } from "./pullChanges.js";
import { pushChanges } from "./pushChanges.js";
import type { RejectedChange, SyncEnvelope, SyncResponse } from "./schemas.js";

export async function syncChanges(
  dependencies: AppDependencies,
  auth: Auth,
  request: SyncEnvelope,
): Promise<SyncResponse> {
  const rejectedChanges: RejectedChange[] = [];
  let latestCursor = auth.latestCursor;
  // A client is ahead of the server only after the database was restored from a backup.
  let clientCursor = Math.min(request.syncCursor, latestCursor);

  for (const collection of collections) {
    const changes = request.changes[collection.name];
    if (!changes) continue;
    const result = await pushChanges(dependencies, auth, collection, changes);
    rejectedChanges.push(...result.rejectedChanges);
    for (const write of result.writes) {
      // If nobody else wrote first, the client already holds everything up to its own write.
      if (write.previousCursor === clientCursor && !result.hasClampedRow) {
        clientCursor = write.latestCursor;
      }
      latestCursor = Math.max(latestCursor, write.latestCursor);
    }
  }

  const pull = await pullChanges(dependencies.pool, auth.userId, clientCursor, latestCursor);
  return { ...pull, rejectedChanges };
}
