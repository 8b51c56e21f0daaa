import { defineLocalValue } from "../database/localValue";
import { requeueDeletions } from "../database/mediaQueue";
import { enqueueAllRows } from "../database/outbox";
import type { Database } from "../services/database";
import { syncCursorValue } from "./syncReply";
import { reportedTimeZoneValue } from "./timeZone";

/** The latest restore of the server's database that this phone has handled, in epoch milliseconds. */
const handledRestoreValue = defineLocalValue("handledRestoreAt", 0);

export function isNewRestore(database: Database, restoredAt: string): boolean {
  return Date.parse(restoredAt) > handledRestoreValue.read(database);
}

/**
 * Queues every row and album deletion, since the phone cannot tell which ones the backup lacks, and
 * resets the cursor. Rows keep their `updatedAt`, so the latest edit wins whichever phone is first.
 */
export function startRestoreRecovery(database: Database, restoredAt: string): void {
  database.runTransaction(() => {
    enqueueAllRows(database);
    requeueDeletions(database);
    syncCursorValue.write(database, 0);
    reportedTimeZoneValue.write(database, null);
    handledRestoreValue.write(database, Date.parse(restoredAt));
  });
}
