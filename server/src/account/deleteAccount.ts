import { createHash } from "node:crypto";
import { readdir } from "node:fs/promises";
import type { Queryable } from "../db/pool.js";
import type { AppDependencies } from "../dependencies.js";
import { deleteUserMedia } from "../media/mediaFiles.js";
import { NOTIFY_OTHER_PHONES_SQL } from "../sync/cursor.js";

function hashUserId(userId: string): Buffer {
  return createHash("sha256").update(userId).digest();
}

/**
 * Deletes the rows by cascade and, in the same statement, records that the files must follow. If
 * the process dies before they do, maintenance finds that record.
 */
export async function deleteAccount(
  { pool, mediaDirectory, logger }: AppDependencies,
  userId: string,
): Promise<void> {
  await pool.query(
    `WITH purge AS (INSERT INTO media_purges VALUES ($3) ON CONFLICT DO NOTHING)
     DELETE FROM users WHERE id = $1 RETURNING (${NOTIFY_OTHER_PHONES_SQL})`,
    [userId, null, hashUserId(userId)],
  );
  try {
    await deleteUserMedia(mediaDirectory, userId);
    await pool.query("DELETE FROM media_purges WHERE user_id_hash = $1", [hashUserId(userId)]);
  } catch (error) {
    logger.error({ err: error }, "Media purge deferred to maintenance");
  }
}

/**
 * Finishes the deletions that were interrupted. A directory that merely has no user stays, so that
 * a server pointed at the wrong database destroys nothing.
 */
export async function purgeDeletedAccountMedia(
  database: Queryable,
  mediaDirectory: string,
): Promise<void> {
  const { rows } = await database.query<{ hash: Buffer }>(
    "SELECT user_id_hash AS hash FROM media_purges",
  );
  if (rows.length === 0) return;
  const hashes = rows.map(row => row.hash);
  for (const directoryName of await readdir(mediaDirectory)) {
    const directoryHash = hashUserId(directoryName);
    if (hashes.some(hash => hash.equals(directoryHash))) {
      await deleteUserMedia(mediaDirectory, directoryName);
    }
  }
  await database.query("DELETE FROM media_purges WHERE user_id_hash = ANY ($1)", [hashes]);
}
