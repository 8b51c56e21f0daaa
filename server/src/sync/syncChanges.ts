import type { Auth } from "../auth/authenticate.js";
import type { AppDependencies } from "../dependencies.js";
import { collections } from "./collections.js";
import { pullChanges } from "./pullChanges.js";
import { pushChanges, type PushResult } from "./pushChanges.js";
import type { SyncEnvelope, SyncResponse } from "./schemas.js";

export async function syncChanges(
  dependencies: AppDependencies,
  auth: Auth,
  request: SyncEnvelope,
): Promise<SyncResponse> {
  const pushes: PushResult[] = [];
  for (const collection of collections) {
    const changes = request.changes[collection.name];
    if (changes) pushes.push(await pushChanges(dependencies, auth, collection, changes));
  }

  // A write has verified the token, and tells the cursor at which this request began.
  const firstWrite = pushes.flatMap(push => push.writes)[0];
  let latestCursor = firstWrite?.previousCursor ?? (await auth.verify()).latestCursor;
  // A client is ahead of the server only after the database was restored from a backup.
  let clientCursor = Math.min(request.syncCursor, latestCursor);

  for (const { writes, hasClampedRow } of pushes) {
    for (const write of writes) {
      // If nobody else wrote first, the client already holds everything up to its own write.
      if (write.previousCursor === clientCursor && !hasClampedRow) {
        clientCursor = write.latestCursor;
      }
      latestCursor = Math.max(latestCursor, write.latestCursor);
    }
  }

  const pull = await pullChanges(dependencies.pool, auth.userId, clientCursor, latestCursor);
  const rejectedChanges = pushes.flatMap(push => push.rejectedChanges);
  return { ...pull, rejectedChanges, restoredAt: dependencies.restoredAt };
}
