import { TOKEN_IS_FRESH_SQL, type TokenIds } from "../auth/authenticate.js";
import type { Queryable } from "../db/pool.js";
import { createAccountDeletedError } from "../http/problem.js";
import type { Tombstone } from "../schemas/rows.js";
import type { Collection, SyncedRow } from "./collection.js";
import { ownedCollections } from "./collections.js";
import type { CursorRange, Writer, WriteResult } from "./cursor.js";
import { getColumns, type Column } from "./tables.js";
import { buildUpsertSql } from "./upsertSql.js";

interface Upsert {
  name: string;
  text: string;
  columns: Column[];
}

function buildUpserts(namePrefix: string, accountCondition?: string): Map<string, Upsert> {
  return new Map(
    ownedCollections.map(collection => [
      collection.name,
      {
        name: `${namePrefix} ${collection.name}`,
        text: buildUpsertSql(collection, accountCondition),
        columns: getColumns(collection),
      },
    ]),
  );
}

const upserts = buildUpserts("write");
const guardedUpserts = buildUpserts("guarded write", `row_count < $4 AND ${TOKEN_IS_FRESH_SQL}`);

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
  const result = await runUpsert(database, upserts, writer, collection, rows);
  if (!result) throw createAccountDeletedError();
  return result;
}

/**
 * As writeRows, but the statement also checks the token, and that the account holds fewer than
 * `rowLimit` rows. Resolves to undefined, with nothing written, if a check fails.
 */
export function tryWriteRows(
  database: Queryable,
  writer: TokenIds,
  collection: Collection,
  rows: SyncedRow[],
  rowLimit: number,
): Promise<WriteResult | undefined> {
  return runUpsert(database, guardedUpserts, writer, collection, rows, [rowLimit]);
}

async function runUpsert(
  database: Queryable,
  upsertsByCollection: Map<string, Upsert>,
  writer: Writer,
  collection: Collection,
  rows: SyncedRow[],
  conditionValues: unknown[] = [],
): Promise<WriteResult | undefined> {
  const upsert = upsertsByCollection.get(collection.name);
  if (!upsert) throw new Error(`${collection.name} is not in ownedCollections.`);

  const records = rows.map(row => convertToRecord(collection, upsert.columns, row));
  const result = await database.query<CursorRange & { writtenIds: string[] | null }>({
    name: upsert.name,
    text: upsert.text,
    values: [writer.userId, writer.tokenId, JSON.stringify(records), ...conditionValues],
  });
  if (!result.rows[0]) return undefined;

  const { previousCursor, latestCursor, writtenIds } = result.rows[0];
  return {
    previousCursor,
    latestCursor,
    staleIds: writtenIds ? findOtherIds(rows, writtenIds) : [],
  };
}

function findOtherIds(rows: SyncedRow[], ids: string[]): string[] {
  const idSet = new Set(ids);
  return rows.map(row => row.id).filter(id => !idSet.has(id));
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
