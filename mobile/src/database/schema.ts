import type { Database } from "../services/database";
import { COLLECTIONS_MIGRATION } from "./migrations/001Collections";
import { LIFETIME_TOTALS_MIGRATION } from "./migrations/002LifetimeTotals";
import { MEDIA_QUEUE_MIGRATION } from "./migrations/003MediaQueue";

/**
 * Append only: `PRAGMA user_version` is the number of entries that a database has applied.
 * One that adds a collection or a field also deletes the "syncCursor" local value.
 */
const MIGRATIONS = [COLLECTIONS_MIGRATION, LIFETIME_TOTALS_MIGRATION, MEDIA_QUEUE_MIGRATION];

export function migrateDatabase(database: Database): void {
  const [pragma] = database.selectAll<{ user_version: number }>("PRAGMA user_version");
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < (pragma?.user_version ?? 0)) continue;
    database.runTransaction(() => {
      database.executeScript(sql);
      database.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

export function clearDatabase(database: Database): void {
  // The triggers bring lifetime_totals back to zero.
  const tables = database.selectAll<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT IN ('sqlite_sequence', 'lifetime_totals')`,
  );
  database.runTransaction(() => {
    for (const { name } of tables) database.executeStatement(`DELETE FROM ${name}`);
  });
}

/** Rewrites the file and empties the write-ahead log, so that no deleted text stays in either. */
export function compactDatabase(database: Database): void {
  database.executeScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
}
