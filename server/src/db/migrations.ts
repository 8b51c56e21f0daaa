import { readdir } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { StartupError } from "../startup.js";
import { withConnection } from "./connect.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const MIGRATIONS_TABLE = "schema_migrations";

/** Applies the pending migrations in one transaction, and returns their names. */
export function applyMigrations(databaseUrl: string): Promise<string[]> {
  return withConnection(databaseUrl, async client => {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: "up",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  });
}

export async function assertMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await withConnection(databaseUrl, async client => {
    const table = await client.query("SELECT WHERE to_regclass($1) IS NOT NULL", [
      MIGRATIONS_TABLE,
    ]);
    if (table.rowCount === 0) return [];
    const { rows } = await client.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map(row => row.name);
  });
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingFileName = fileNames.find(name => !appliedNames.includes(path.parse(name).name));
  if (pendingFileName) {
    throw new StartupError(`Migration ${pendingFileName} is not applied. Run "npm run migrate".`);
  }
}
