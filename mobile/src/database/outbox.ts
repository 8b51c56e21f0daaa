import type { Database } from "../services/database";
import { TABLE_NAMES, WRITABLE_COLLECTIONS, type WritableCollection } from "./collections";

/** Marks a row as not yet accepted by the server. Each edit gives the entry a new revision. */
export interface OutboxEntry {
  revision: number;
  collection: WritableCollection;
  id: string;
}

/** Oldest first. */
export function readOutbox(database: Database): OutboxEntry[] {
  return database.selectAll("SELECT revision, collection, id FROM outbox ORDER BY revision");
}

export function enqueueRow(database: Database, collection: WritableCollection, id: string): void {
  const sql = "INSERT OR REPLACE INTO outbox (collection, id) VALUES (?, ?)";
  database.executeStatement(sql, [collection, id]);
}

/** Tombstones go first, so that they free their slots of a limit before live rows need them. */
export function enqueueAllRows(database: Database): void {
  for (const collection of WRITABLE_COLLECTIONS) {
    database.executeStatement(
      `INSERT OR REPLACE INTO outbox (collection, id)
       SELECT ?, id FROM ${TABLE_NAMES[collection]} ORDER BY is_deleted DESC`,
      [collection],
    );
  }
}

/** A row that was edited since `entries` were read has a new revision, so it stays queued. */
export function dequeueEntries(database: Database, entries: OutboxEntry[]): void {
  database.executeStatement(
    "DELETE FROM outbox WHERE revision IN (SELECT value FROM json_each(?))",
    [JSON.stringify(entries.map(entry => entry.revision))],
  );
}
