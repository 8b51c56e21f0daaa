import type { Queryable } from "../db/pool.js";
import type { Collection, SyncedRow } from "./collection.js";
import { collections } from "./collections.js";
import { MAX_ROWS_PER_RESPONSE, type SyncResponse } from "./schemas.js";
import { buildRowJson, getOwnerColumn, getTableName } from "./tables.js";

export type PullResult = Omit<SyncResponse, "rejectedChanges">;

function buildCollectionSelect(collection: Collection): string {
  return `(
    SELECT '${collection.name}' AS collection, sync_cursor, ${buildRowJson(collection)} AS row
    FROM ${getTableName(collection)} stored
    WHERE ${getOwnerColumn(collection)} = $1 AND sync_cursor > $2 AND sync_cursor <= $3
    ORDER BY sync_cursor LIMIT ${MAX_ROWS_PER_RESPONSE + 1}
  )`;
}

const PULL_SQL = `
  ${collections.map(buildCollectionSelect).join(" UNION ALL ")}
  ORDER BY sync_cursor LIMIT ${MAX_ROWS_PER_RESPONSE + 1}`;

/** The first page of the rows whose cursor is above `clientCursor` and at most `latestCursor`. */
export async function pullChanges(
  database: Queryable,
  userId: string,
  clientCursor: number,
  latestCursor: number,
): Promise<PullResult> {
  if (clientCursor >= latestCursor) {
    return { syncCursor: latestCursor, hasMore: false, changes: {} };
  }

  const { rows } = await database.query<{
    collection: string;
    sync_cursor: number;
    row: SyncedRow;
  }>({ name: "pull", text: PULL_SQL, values: [userId, clientCursor, latestCursor] });
  const changes: Record<string, SyncedRow[]> = {};
  for (const { collection, row } of rows.slice(0, MAX_ROWS_PER_RESPONSE)) {
    (changes[collection] ??= []).push(row);
  }
  const nextRow = rows[MAX_ROWS_PER_RESPONSE];
  return {
    syncCursor: nextRow ? nextRow.sync_cursor - 1 : latestCursor,
    hasMore: nextRow !== undefined,
    changes,
  };
}
