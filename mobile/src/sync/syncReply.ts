import type { SyncResponse } from "../api/generated";
import { type Collection, COLLECTIONS, type StoredRow } from "../database/collections";
import { defineLocalValue } from "../database/localValue";
import { dequeueEntries, type OutboxEntry, readOutbox } from "../database/outbox";
import { putRows, removeRow } from "../database/rows";
import type { Database } from "../services/database";

export const syncCursorValue = defineLocalValue("syncCursor", 0);

export interface SyncOutcome {
  changedCollections: Collection[];
  /** Changes that were dropped for a reason that the user should hear about. */
  refusedCount: number;
  /** Whether entries were added to the media queue. */
  hasQueuedMedia?: boolean;
}

/** Stores a reply's rows, its cursor and the acknowledgement of `sentEntries` in one transaction. */
export function storeSyncReply(
  database: Database,
  sentEntries: OutboxEntry[],
  reply: SyncResponse,
): SyncOutcome {
  const changedCollections = new Set<Collection>();

  database.runTransaction(() => {
    dequeueEntries(database, sentEntries);
    // A queued row is left alone: the server judges it next, and returns its own copy if that wins.
    const queuedKeys = new Set(readOutbox(database).map(entry => entry.collection + entry.id));

    for (const { collection, id, storedRow } of reply.rejectedChanges) {
      if (queuedKeys.has(collection + id)) continue;
      if (storedRow) putRows(database, collection, [storedRow]);
      else removeRow(database, collection, id);
      changedCollections.add(collection);
    }

    for (const collection of COLLECTIONS) {
      const pulledRows: StoredRow[] = reply.changes[collection] ?? [];
      const rows = pulledRows.filter(row => !queuedKeys.has(collection + row.id));
      if (rows.length === 0) continue;
      putRows(database, collection, rows);
      changedCollections.add(collection);
    }

    syncCursorValue.write(database, reply.syncCursor);
  });

  return {
    changedCollections: [...changedCollections],
    refusedCount: reply.rejectedChanges.filter(change => change.code !== "stale").length,
  };
}

/**
 * Drops a change that the server refused without returning its own copy. Resetting the cursor
 * pulls that copy again. The user's row stays until then, since every screen needs it.
 */
export function dropRefusedChange(database: Database, entry: OutboxEntry): SyncOutcome {
  const wasEditedSince = !readOutbox(database).some(({ revision }) => revision === entry.revision);
  if (wasEditedSince) return { changedCollections: [], refusedCount: 0 };

  database.runTransaction(() => {
    dequeueEntries(database, [entry]);
    if (entry.collection !== "users") removeRow(database, entry.collection, entry.id);
    syncCursorValue.write(database, 0);
  });
  return { changedCollections: [entry.collection], refusedCount: 1 };
}
