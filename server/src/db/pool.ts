import pg from "pg";
import type { Logger } from "pino";

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<pg.Pool, "query">;

export const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

export function createPool(databaseUrl: string, logger: Logger, maxConnections = 10): pg.Pool {
  const types = new pg.TypeOverrides();
  // Counts and microsecond cursors stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // The default parser would turn a calendar date into an instant in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Covers a database host that stops responding without closing the connection.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    // A connection holds its prepared statements, which a new one must plan again.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // An "error" event without a listener ends the process. The pool listens to idle clients only,
  // and discards a broken client in either state.
  pool.on("connect", client => {
    client.on("error", error => logger.warn({ err: error }, "Database connection lost"));
  });
  pool.on("error", () => logger.debug("Idle database connection discarded"));
  return pool;
}

export async function runTransaction<Result>(
  pool: pg.Pool,
  callback: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query("BEGIN");
    const result = await callback(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
