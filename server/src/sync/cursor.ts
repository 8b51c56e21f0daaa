import { TOKEN_EXPIRY_SQL } from "../auth/tokens.js";
import type { Queryable } from "../db/pool.js";
import { createAccountDeletedError } from "../http/problem.js";

export const CHANGE_CHANNEL = "account_changes";

/** Who writes. The phone that holds `tokenId` is not notified of its own change. */
export interface Writer {
  userId: string;
  tokenId?: string;
}

/** The user's latest cursor before and after a write; no other write lies between them. */
export interface CursorRange {
  previousCursor: number;
  latestCursor: number;
}

export interface WriteResult extends CursorRange {
  /** The rows that lost to their stored version. */
  staleIds: string[];
}

// Every write of a synced row uses the two fragments below, with $1 = userId and $2 = tokenId.

/**
 * Locks the user's row until commit, so that cursors become visible in ascending order. The write
 * takes cursors above `base_cursor`, which follows the clock so that they still ascend after the
 * database is restored from a backup. It selects no row unless `condition` holds.
 */
export function buildLockAccountSql(condition = "true"): string {
  return `
    SELECT latest_sync_cursor AS previous_cursor,
           greatest(latest_sync_cursor, (date_part('epoch', clock_timestamp()) * 1e6)::bigint) AS base_cursor
    FROM users WHERE id = $1 AND ${condition} FOR NO KEY UPDATE`;
}

/** NOTIFY serializes commits across the database, so it is skipped when no other phone exists. */
export const NOTIFY_OTHER_PHONES_SQL = `
  SELECT pg_notify('${CHANGE_CHANNEL}', concat($1::uuid, ' ', $2::uuid))
  WHERE EXISTS (
    SELECT FROM auth_tokens
    WHERE user_id = $1 AND id IS DISTINCT FROM $2 AND last_used_at > ${TOKEN_EXPIRY_SQL}
  )`;

/** Serializes the transaction of `client` with every other write for the user. */
export async function lockAccount(client: Queryable, userId: string): Promise<void> {
  const { rowCount } = await client.query(buildLockAccountSql(), [userId]);
  if (rowCount === 0) throw createAccountDeletedError();
}
