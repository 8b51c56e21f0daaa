import { createHash, randomBytes } from "node:crypto";
import type { Queryable } from "../db/pool.js";

export const TOKEN_IDLE_DAYS = 180;
/** A token that was last used before this instant has expired. */
export const TOKEN_EXPIRY_SQL = `now() - interval '${TOKEN_IDLE_DAYS} days'`;
const MAX_EXPIRED_TOKENS_PER_USER = 20;

/** A token has 256 random bits, so a fast hash protects it. */
export function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

export async function createToken(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await database.query("INSERT INTO auth_tokens (token_hash, user_id) VALUES ($1, $2)", [
    hashToken(token),
    userId,
  ]);
  return token;
}

export async function revokeToken(database: Queryable, tokenId: string): Promise<void> {
  await database.query("DELETE FROM auth_tokens WHERE id = $1", [tokenId]);
}

export async function revokeUserTokens(
  database: Queryable,
  userId: string,
  exceptTokenId?: string,
): Promise<void> {
  await database.query("DELETE FROM auth_tokens WHERE user_id = $1 AND id IS DISTINCT FROM $2", [
    userId,
    exceptTokenId,
  ]);
}

/**
 * An expired token is refused, but its row is what tells its phone of a later account deletion. So
 * each account keeps its most recently used ones, and a deleted account keeps all that it had.
 */
export async function pruneExpiredTokens(database: Queryable): Promise<void> {
  await database.query(
    `WITH expired AS (
       SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY last_used_at DESC) AS rank
       FROM auth_tokens WHERE user_id IS NOT NULL AND last_used_at < ${TOKEN_EXPIRY_SQL}
     ),
     deleted_push_tokens AS (
       DELETE FROM push_tokens WHERE auth_token_id IN (SELECT id FROM expired)
     )
     DELETE FROM auth_tokens WHERE id IN (SELECT id FROM expired WHERE rank > $1)`,
    [MAX_EXPIRED_TOKENS_PER_USER],
  );
}
