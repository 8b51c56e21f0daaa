import type { Queryable } from "../db/pool.js";
import { createAccountDeletedError } from "../http/problem.js";
import type { Tombstone } from "../schemas/rows.js";
import type { Collection, SyncedRow } from "./collection.js";
import {
  LOCK_ACCOUNT_SQL,
  NOTIFY_OTHER_PHONES_SQL,
  type Writer,
  type WriteResult,
} from "./cursor.js";
import { getColumns, getTableName, type Column } from "./tables.js";

interface Upsert {
  columns: Column[];
  text: string;
}

const upsertCache = new Map<Collection, Upsert>();

/**
 * Stores rows and tombstones with distinct ids in one atomic statement, which also assigns their
 * cursors and notifies the user's other phones.
 */
export async function writeRows<Row extends SyncedRow>(
  database: Queryable,
  writer: Writer,
  collection: Collection<Row>,
  rows: (Row | Tombstone)[],
): Promise<WriteResult> {
  const upsert = upsertCache.get(collection) ?? buildUpsert(collection);
  upsertCache.set(collection, upsert);

  const records = rows.map(row => convertToRecord(collection, upsert.columns, row));
  const result = await database.query<WriteResult>({
    name: `write ${collection.name}`,
    text: upsert.text,
    values: [writer.userId, writer.tokenId, JSON.stringify(records), rows.length],
  });
  const [writeResult] = result.rows;
  if (!writeResult) throw createAccountDeletedError();
  return writeResult;
}

/** Keys the row by column name. An undefined value is omitted from JSON and keeps the stored one. */
function convertToRecord(
  collection: Collection,
  columns: Column[],
  row: SyncedRow & Record<string, unknown>,
): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  for (const { field, name } of columns) {
    const isCleared = row.deletedAt && field !== collection.tombstoneField;
    record[name] = isCleared ? null : row[field];
  }
  record.id = row.id;
  record.updated_at = row.updatedAt;
  record.deleted_at = row.deletedAt ?? null;
  return record;
}

/** Parameters: $1 userId, $2 tokenId, $3 the array of records, $4 its length. */
function buildUpsert(collection: Collection): Upsert {
  const table = getTableName(collection);
  const columns = getColumns(collection);
  const columnNames = columns.map(column => column.name).join(", ");
  const recordValues = columns.map(column => `record.${column.name}`).join(", ");
  const text = `
    WITH account AS (${LOCK_ACCOUNT_SQL}),
    written AS (
      INSERT INTO ${table} AS stored (user_id, sync_cursor, ${columnNames})
      SELECT $1, base_cursor + record.ordinality, ${recordValues}
      FROM account, jsonb_populate_recordset(NULL::${table}, $3) WITH ORDINALITY record
      ON CONFLICT (user_id, id) DO UPDATE
      -- "excluded" cannot tell an absent field from null, so the record is merged into "stored".
      SET (sync_cursor, ${columnNames}) = (
        SELECT excluded.sync_cursor, ${recordValues}
        FROM account,
             jsonb_populate_record(stored, $3 -> (excluded.sync_cursor - base_cursor - 1)::int) record
      )
      WHERE ${collection.replaceCondition ?? "excluded.updated_at > stored.updated_at"}
      RETURNING id, xmax = 0 AS is_inserted
    )
    UPDATE users
    -- The last cursor is reserved for the users row, in case the completion count changes.
    SET latest_sync_cursor = base_cursor + $4 + 1,
        row_count = row_count + (SELECT count(*) FROM written WHERE is_inserted)
    FROM account WHERE id = $1
    RETURNING previous_cursor AS "previousCursor",
              latest_sync_cursor AS "latestCursor",
              CASE WHEN (SELECT count(*) FROM written) = $4 THEN '{}' ELSE ARRAY(
                SELECT value ->> 'id' FROM jsonb_array_elements($3) EXCEPT SELECT id::text FROM written
              ) END AS "staleIds",
              (${NOTIFY_OTHER_PHONES_SQL} AND EXISTS (SELECT FROM written))`;
  return { columns, text };
}
