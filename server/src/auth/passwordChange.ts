import type { Queryable } from "../db/pool.js";
import { revokeUserTokens } from "./tokens.js";

/** Also revokes whatever the earlier password gave access to. `client` is in a transaction. */
export async function replacePasswordHash(
  client: Queryable,
  { userId, tokenId }: { userId: string; tokenId?: string },
  passwordHash: string,
): Promise<void> {
  await client.query("UPDATE users SET password_hash = $2 WHERE id = $1", [userId, passwordHash]);
  await client.query("DELETE FROM password_resets WHERE user_id = $1", [userId]);
  await revokeUserTokens(client, userId, tokenId);
}
