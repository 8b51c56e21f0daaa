import fs from "node:fs/promises";
import path from "node:path";
import type pg from "pg";
import { type Queryable, runTransaction } from "../db/pool.js";
import { hasErrorCode } from "../errorCodes.js";
import { uuidSchema } from "../schemas/primitives.js";
import { buildLockAccountSql } from "../sync/cursor.js";
import {
  deleteDirectory,
  getItemDirectory,
  listDirectory,
  STAGING_DIRECTORY_NAME,
} from "./mediaFiles.js";

/** Longer than any request may last, so that no upload in flight on any instance is affected. */
const MAX_STAGING_AGE_MS = 60 * 60 * 1000;

/**
 * Deletes what a crash left behind: staged uploads, and the files of items that were deleted or
 * never committed. A directory whose user is not in the database is left alone, so that a wrong
 * DATABASE_URL destroys nothing; `purgeDeletedAccountMedia` removes those of deleted accounts.
 */
export async function deleteOrphanedMedia(pool: pg.Pool, mediaDirectory: string): Promise<void> {
  await deleteStaleUploads(path.resolve(mediaDirectory, STAGING_DIRECTORY_NAME));
  for (const userId of await listUuidEntries(mediaDirectory)) {
    // Most users have no orphan, and are not locked.
    const orphanIds = await findOrphanIds(pool, mediaDirectory, userId);
    if (orphanIds.length > 0) await deleteOrphanedItems(pool, mediaDirectory, userId);
  }
}

async function deleteStaleUploads(stagingParentDirectory: string): Promise<void> {
  for (const entryName of await listDirectory(stagingParentDirectory)) {
    const directory = path.join(stagingParentDirectory, entryName);
    try {
      const { mtimeMs } = await fs.stat(directory);
      if (Date.now() - mtimeMs > MAX_STAGING_AGE_MS) await deleteDirectory(directory);
    } catch (error) {
      // The upload has finished since the listing.
      if (!hasErrorCode(error, "ENOENT")) throw error;
    }
  }
}

/** An upload holds the same lock from its rename to its commit, so it is never seen half done. */
async function deleteOrphanedItems(
  pool: pg.Pool,
  mediaDirectory: string,
  userId: string,
): Promise<void> {
  await runTransaction(pool, async client => {
    const { rowCount: userCount } = await client.query(buildLockAccountSql(), [userId]);
    if (userCount === 0) return;
    for (const itemId of await findOrphanIds(client, mediaDirectory, userId)) {
      await deleteDirectory(getItemDirectory(mediaDirectory, userId, itemId));
    }
  });
}

async function findOrphanIds(
  database: Queryable,
  mediaDirectory: string,
  userId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT unnest($2::uuid[]) AS id
     EXCEPT SELECT id FROM album_items WHERE user_id = $1 AND deleted_at IS NULL`,
    [userId, await listUuidEntries(path.resolve(mediaDirectory, userId))],
  );
  return rows.map(row => row.id);
}

async function listUuidEntries(directory: string): Promise<string[]> {
  const entryNames = await listDirectory(directory);
  return entryNames.filter(name => uuidSchema.safeParse(name).success);
}
