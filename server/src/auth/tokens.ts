import { createHash, randomBytes } from "node:crypto";
import type { Queryable } from "../db/pool.js";

export const TOKEN_IDLE_DAYS = 180;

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

/** The tokens of deleted accounts stay: a phone that returns after years must still clear itself. */
export async function deleteExpiredTokens(database: Queryable): Promise<void> {
  await database.query(
    `DELETE FROM auth_tokens
     WHERE user_id IS NOT NULL AND last_used_at < now() - make_interval(days => $1)`,
    [TOKEN_IDLE_DAYS],
  );
}
