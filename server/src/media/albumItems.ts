import type pg from "pg";
import { type Queryable, runTransaction } from "../db/pool.js";
import { ProblemError } from "../http/problem.js";
import type { Limits } from "../limits.js";
import type { AlbumItem, Tombstone } from "../schemas/rows.js";
import { albumItemsCollection } from "../sync/collections.js";
import { lockAccount, type Writer } from "../sync/cursor.js";
import { readRowsById } from "../sync/readRows.js";
import { writeRows } from "../sync/writeRows.js";
import { deleteDirectory, getItemDirectory, publishStagedFiles } from "./mediaFiles.js";
import { prepareMedia, type UploadedFiles } from "./prepareMedia.js";
import type { UploadFields } from "./schemas.js";

export interface AlbumDependencies {
  pool: pg.Pool;
  mediaDirectory: string;
  limits: Pick<Limits, "mediaBytesPerUser" | "rowsPerUser">;
}

export interface StagedUpload {
  fields: UploadFields;
  files: UploadedFiles;
  stagingDirectory: string;
}

export interface UploadResult {
  item: AlbumItem;
  isNew: boolean;
}

export async function findAlbumItem(
  database: Queryable,
  userId: string,
  itemId: string,
): Promise<AlbumItem | Tombstone | undefined> {
  const [row] = await readRowsById(database, userId, albumItemsCollection, [itemId]);
  return row;
}

/**
 * Returns the item that an earlier upload stored under `itemId`, if any. Otherwise throws unless a
 * new item of `byteSize` bytes is allowed.
 */
export async function checkUpload(
  database: Queryable,
  limits: AlbumDependencies["limits"],
  { userId, itemId, byteSize }: { userId: string; itemId: string; byteSize: number },
): Promise<AlbumItem | undefined> {
  const storedRow = await findAlbumItem(database, userId, itemId);
  if (storedRow && "mediaPath" in storedRow) return storedRow;
  if (storedRow) throw new ProblemError("gone", `Album item ${itemId} was deleted.`);

  await assertRowAvailable(database, userId, limits.rowsPerUser);
  const { rows } = await database.query<{ usedBytes: number | null }>(
    `SELECT sum(byte_size) AS "usedBytes" FROM album_items WHERE user_id = $1`,
    [userId],
  );
  const usedBytes = rows[0]?.usedBytes ?? 0;
  if (usedBytes + byteSize > limits.mediaBytesPerUser) {
    throw new ProblemError(
      "storage_quota_exceeded",
      `The album uses ${usedBytes} of ${limits.mediaBytesPerUser} bytes; the upload needs ${byteSize}.`,
    );
  }
  return undefined;
}

async function assertRowAvailable(
  database: Queryable,
  userId: string,
  rowsPerUser: number,
): Promise<void> {
  const { rowCount } = await database.query("SELECT FROM users WHERE id = $1 AND row_count >= $2", [
    userId,
    rowsPerUser,
  ]);
  if (rowCount) {
    throw new ProblemError("limit_exceeded", `The limit is ${rowsPerUser} rows per user.`);
  }
}

/**
 * The files move into the user's directory under the user's row lock and before the commit. So a
 * stored row always has its files, and an account deletion either sees them or refuses the upload.
 */
export async function storeAlbumItem(
  { pool, mediaDirectory, limits }: AlbumDependencies,
  writer: Writer,
  { fields, files, stagingDirectory }: StagedUpload,
): Promise<UploadResult> {
  const { userId } = writer;
  const properties = await prepareMedia(stagingDirectory, files);

  return runTransaction(pool, async client => {
    await lockAccount(client, userId);
    const storedItem = await checkUpload(client, limits, {
      userId,
      itemId: fields.id,
      byteSize: properties.byteSize,
    });
    if (storedItem) return { item: storedItem, isNew: false };

    const item: AlbumItem = {
      ...fields,
      ...properties,
      userId,
      mediaPath: `/v1/album-items/${fields.id}/media`,
      updatedAt: new Date().toISOString(),
      deletedAt: null,
    };
    await writeRows(client, writer, albumItemsCollection, [item]);
    await publishStagedFiles(stagingDirectory, getItemDirectory(mediaDirectory, userId, item.id));
    return { item, isNew: true };
  });
}

/** Writes a tombstone for an unknown `itemId` too, so that an upload still in flight is refused. */
export async function deleteAlbumItem(
  { pool, mediaDirectory, limits }: AlbumDependencies,
  writer: Writer,
  itemId: string,
): Promise<void> {
  const { userId } = writer;
  const storedRow = await findAlbumItem(pool, userId, itemId);
  if (!storedRow) await assertRowAvailable(pool, userId, limits.rowsPerUser);

  const now = new Date().toISOString();
  const tombstone: Tombstone = { id: itemId, updatedAt: now, deletedAt: now };
  await writeRows(pool, writer, albumItemsCollection, [tombstone]);
  await deleteDirectory(getItemDirectory(mediaDirectory, userId, itemId));
}
