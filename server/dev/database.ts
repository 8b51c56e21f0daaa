import pg from "pg";
import { withConnection } from "../src/db/connect.js";

/** The database of the dev entry. Tests and benchmarks create their own on the same server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/focus_routine_dev";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withConnection(replaceDatabaseName(databaseUrl, "postgres"), async client => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return withConnection(replaceDatabaseName(databaseUrl, "postgres"), async client => {
    await client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  });
}
