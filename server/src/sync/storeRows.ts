import { profileSchema } from "../account/schemas.js";
import { writeProfile } from "../account/users.js";
import type { Auth } from "../auth/authenticate.js";
import { runTransaction, type Queryable } from "../db/pool.js";
import type { AppDependencies } from "../dependencies.js";
import type { Collection, SyncedRow } from "./collection.js";
import { usersCollection } from "./collections.js";
import { lockAccount, type WriteResult } from "./cursor.js";
import { readRowsById } from "./readRows.js";
import { tryWriteRows, writeRows } from "./writeRows.js";

export interface StoreResult extends WriteResult {
  overLimitIds: string[];
}

/**
 * Stores a client's valid rows, which have distinct ids, as far as the user's limits allow. It
 * resolves only if the token is valid.
 */
export async function storeRows(
  { pool, limits }: Pick<AppDependencies, "pool" | "limits">,
  auth: Auth,
  collection: Collection,
  rows: SyncedRow[],
): Promise<StoreResult> {
  // The usual case is one statement. The row limit is approximate: a batch that starts below it can
  // end above it.
  if (collection !== usersCollection && !collection.findIdsOverLimit) {
    const write = await tryWriteRows(pool, auth, collection, rows, limits.rowsPerUser);
    if (write) return { ...write, overLimitIds: [] };
  }

  const { latestCursor, rowCount } = await auth.verify();
  if (collection === usersCollection) {
    const cursors = await writeProfile(pool, auth, profileSchema.parse(rows[0]));
    const unchangedCursors = { previousCursor: latestCursor, latestCursor };
    const staleIds = cursors ? [] : [auth.userId];
    return { ...(cursors ?? unchangedCursors), staleIds, overLimitIds: [] };
  }

  const isAccountFull = rowCount >= limits.rowsPerUser;
  return runTransaction(pool, async client => {
    await lockAccount(client, auth.userId);
    const overLimitIds = [
      ...new Set([
        ...(isAccountFull ? await findNewIds(client, auth.userId, collection, rows) : []),
        ...((await collection.findIdsOverLimit?.(client, auth.userId, rows)) ?? []),
      ]),
    ];
    const allowedRows = rows.filter(row => !overLimitIds.includes(row.id));
    return { ...(await writeRows(client, auth, collection, allowedRows)), overLimitIds };
  });
}

async function findNewIds(
  database: Queryable,
  userId: string,
  collection: Collection,
  rows: SyncedRow[],
): Promise<string[]> {
  const ids = rows.map(row => row.id);
  const storedRows = await readRowsById(database, userId, collection, ids);
  const storedIds = new Set(storedRows.map(row => row.id));
  return ids.filter(id => !storedIds.has(id));
}
