import type { Database, SqlValue } from "../services/database";
import { type Collection, type RowTypes, type StoredRow, TABLE_NAMES } from "./collections";

/** Reads live rows. `condition` is the SQL after WHERE and may end with ORDER BY and LIMIT. */
export function selectRows<Name extends Collection>(
  database: Database,
  collection: Name,
  condition: string = "TRUE",
  parameters: SqlValue[] = [],
): RowTypes[Name][] {
  const sql = `SELECT row_json
    FROM (SELECT * FROM ${TABLE_NAMES[collection]} WHERE NOT is_deleted) WHERE ${condition}`;
  return database
    .selectAll<{ row_json: string }>(sql, parameters)
    .map(result => JSON.parse(result.row_json) as RowTypes[Name]);
}

/** Null when the row is absent or deleted. */
export function getRow<Name extends Collection>(
  database: Database,
  collection: Name,
  id: string,
): RowTypes[Name] | null {
  return selectRows(database, collection, "id = ?", [id])[0] ?? null;
}

/** Unlike `getRow`, also returns a tombstone. */
export function getStoredRow(
  database: Database,
  collection: Collection,
  id: string,
): StoredRow | null {
  const sql = `SELECT row_json FROM ${TABLE_NAMES[collection]} WHERE id = ?`;
  const [result] = database.selectAll<{ row_json: string }>(sql, [id]);
  return result ? (JSON.parse(result.row_json) as StoredRow) : null;
}

/** Stores rows as they are, without queueing them for the server. */
export function putRows(database: Database, collection: Collection, rows: StoredRow[]): void {
  // "WHERE TRUE" resolves SQLite's parsing ambiguity between a join's ON and ON CONFLICT.
  database.executeStatement(
    `INSERT INTO ${TABLE_NAMES[collection]} (id, row_json)
     SELECT value ->> 'id', value FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET row_json = excluded.row_json`,
    [JSON.stringify(rows)],
  );
}

/** Removes a row from this phone only, leaving no tombstone. */
export function removeRow(database: Database, collection: Collection, id: string): void {
  database.executeStatement(`DELETE FROM ${TABLE_NAMES[collection]} WHERE id = ?`, [id]);
}
