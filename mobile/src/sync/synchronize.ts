import type { ApiClient } from "../api/client";
import { isRefusal } from "../api/errors";
import { syncChanges, type SyncRequest } from "../api/generated";
import { clockOffsetValue } from "../database/changes";
import type { StoredRow } from "../database/collections";
import { type OutboxEntry, readOutbox } from "../database/outbox";
import { getStoredRow } from "../database/rows";
import type { Database } from "../services/database";
import { isNewRestore, startRestoreRecovery } from "./restoreRecovery";
import { dropRefusedChange, storeSyncReply, syncCursorValue, type SyncOutcome } from "./syncReply";
import { throwIfAborted } from "./throwIfAborted";

const MAX_BATCH_SIZE = 500;
/** The Date header has whole seconds and arrives late, so a smaller difference is noise. */
const CLOCK_TOLERANCE_MS = 3000;

export interface SyncContext {
  api: ApiClient;
  database: Database;
  /** Aborted when the account is cleared, after which nothing may be stored. */
  signal: AbortSignal;
  onStored(outcome: SyncOutcome): void;
}

function readChanges(database: Database, entries: OutboxEntry[]): SyncRequest["changes"] {
  const changes: Record<string, StoredRow[]> = {};
  for (const { collection, id } of entries) {
    const row = getStoredRow(database, collection, id);
    if (row) (changes[collection] ??= []).push(row);
  }
  return changes;
}

function storeClockOffset(database: Database, dateHeader: string): void {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(offsetMs - clockOffsetValue.read(database)) > CLOCK_TOLERANCE_MS) {
    clockOffsetValue.write(database, offsetMs);
  }
}

/** Sends `entries`, stores the reply and returns whether the server has more rows. */
async function exchangeChanges(context: SyncContext, entries: OutboxEntry[]): Promise<boolean> {
  const { api, database, signal } = context;
  const body = {
    syncCursor: syncCursorValue.read(database),
    changes: readChanges(database, entries),
  };
  const response = await syncChanges({ client: api, body, signal });
  throwIfAborted(signal);
  storeClockOffset(database, String(response.headers.date));

  const { restoredAt } = response.data;
  if (restoredAt && isNewRestore(database, restoredAt)) {
    // The reply is discarded, since its rows and rejections come from data that is out of date.
    startRestoreRecovery(database, restoredAt);
    context.onStored({ changedCollections: ["albumItems"], refusedCount: 0, hasQueuedMedia: true });
    return true;
  }
  context.onStored(storeSyncReply(database, entries, response.data));
  return response.data.hasMore;
}

/**
 * Drops a refused change only if it is at fault, and not a proxy that refuses every request or did
 * so for a moment: a request without it must succeed, and the next one with it must be refused.
 */
async function retryOrDropChange(context: SyncContext, entry: OutboxEntry): Promise<void> {
  await exchangeChanges(context, []);
  try {
    await exchangeChanges(context, [entry]);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    context.onStored(dropRefusedChange(context.database, entry));
  }
}

/** Pushes the outbox and pulls every page. Rejects, keeping the outbox, when a retry is needed. */
export async function synchronizeRows(context: SyncContext): Promise<void> {
  const { database } = context;
  let batchSize = MAX_BATCH_SIZE;
  let hasMore = true;

  for (;;) {
    const entries = readOutbox(database).slice(0, batchSize);
    const [firstEntry] = entries;
    if (!firstEntry && !hasMore) return;

    try {
      hasMore = await exchangeChanges(context, entries);
    } catch (error) {
      if (!firstEntry || !isRefusal(error)) throw error;
      if (entries.length > 1) {
        batchSize = Math.ceil(entries.length / 2);
        continue;
      }
      await retryOrDropChange(context, firstEntry);
      batchSize = MAX_BATCH_SIZE;
      hasMore = true;
    }
  }
}
