import pg from "pg";
import { StartupError } from "../startup.js";
import { CONNECTION_TIMEOUT_MS } from "./pool.js";

/** Runs `callback` on a connection of its own, for commands and startup checks. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : "no response";
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start PostgreSQL, or set DATABASE_URL to a running server.`,
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
