import type { Queryable } from "../db/pool.js";
import { createAccountDeletedError } from "../http/problem.js";
import type { Tombstone } from "../schemas/rows.js";
import type { Collection, SyncedRow } from "./collection.js";
import { ownedCollections } from "./collections.js";
import type { CursorRange, Writer, WriteResult } from "./cursor.js";
import { getColumns, type Column } from "./tables.js";
import { buildUpsertSql } from "./upsertSql.js";

const upserts = new Map(
  ownedCollections.map(collection => [
    collection.name,
    { columns: getColumns(collection), text: buildUpsertSql(collection) },
  ]),
);

/**
 * Stores rows and tombstones with distinct, lower-case ids in one atomic statement, which also
 * assigns their cursors and notifies the user's other phones.
 */
export async function writeRows<Row extends SyncedRow>(
  database: Queryable,
  writer: Writer,
  collection: Collection<Row>,
  rows: (Row | Tombstone)[],
): Promise<WriteResult> {
  const upsert = upserts.get(collection.name);
  if (!upsert) throw new Error(`${collection.name} is not in ownedCollections.`);

  const records = rows.map(row => convertToRecord(collection, upsert.columns, row));
  const result = await database.query<CursorRange & { writtenIds: string[] }>({
    name: `write ${collection.name}`,
    text: upsert.text,
    values: [writer.userId, writer.tokenId, JSON.stringify(records)],
  });
  if (!result.rows[0]) throw createAccountDeletedError();

  const { previousCursor, latestCursor } = result.rows[0];
  const writtenIds = new Set(result.rows[0].writtenIds);
  const staleIds = rows.map(row => row.id).filter(id => !writtenIds.has(id));
  return { previousCursor, latestCursor, staleIds };
}

/** Keys the row by column name. An undefined value is omitted from JSON and keeps the stored one. */
function convertToRecord(
  collection: Collection,
  columns: Column[],
  row: SyncedRow & Record<string, unknown>,
): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  for (const { field, name } of columns) {
    const isCleared = row.deletedAt && field !== collection.completionField;
    record[name] = isCleared ? null : row[field];
  }
  record.id = row.id;
  record.updated_at = row.updatedAt;
  record.deleted_at = row.deletedAt ?? null;
  return record;
}
