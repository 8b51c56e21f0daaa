import type { Queryable } from "../db/pool.js";
import type { Tombstone } from "../schemas/rows.js";
import type { Collection, SyncedRow } from "./collection.js";
import { buildRowJson, getOwnerColumn, getTableName } from "./tables.js";

/** The stored rows and tombstones among `ids`, in the API's form. */
export async function readRowsById<Row extends SyncedRow>(
  database: Queryable,
  userId: string,
  collection: Collection<Row>,
  ids: string[],
): Promise<(Row | Tombstone)[]> {
  const { rows } = await database.query<{ row: Row | Tombstone }>({
    name: `read ${collection.name}`,
    text: `SELECT ${buildRowJson(collection)} AS row FROM ${getTableName(collection)} stored
           WHERE ${getOwnerColumn(collection)} = $1 AND id = ANY ($2)`,
    values: [userId, ids],
  });
  return rows.map(({ row }) => row);
}

export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

/** One page of live rows, in id order, so that an edit between pages neither skips nor repeats. */
export async function readPage<Row extends SyncedRow>(
  database: Queryable,
  userId: string,
  collection: Collection<Row>,
  { cursor, limit }: { cursor?: string | null; limit: number },
): Promise<Page<Row>> {
  const { rows } = await database.query<{ row: Row }>(
    `SELECT ${buildRowJson(collection)} AS row
     FROM (
       SELECT * FROM ${getTableName(collection)}
       WHERE user_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3
     ) stored
     ORDER BY id`,
    [userId, cursor, limit + 1],
  );
  const items = rows.slice(0, limit).map(({ row }) => row);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
