import {
  getMediaFileName,
  getThumbnailFileName,
  type MediaQueueEntry,
  type QueuedUpload,
} from "../domain/albumMedia";
import type { Database } from "../services/database";

const IS_DELETED_ON_SERVER = "id IN (SELECT id FROM album_items WHERE is_deleted)";

/** In sending order: deletions, then uploads from the smallest, so a video delays no photo. */
export function readMediaQueue(database: Database): MediaQueueEntry[] {
  const sql = "SELECT entry_json FROM media_queue ORDER BY entry_json ->> 'byteSize', rowid";
  return database
    .selectAll<{ entry_json: string }>(sql)
    .map(result => JSON.parse(result.entry_json) as MediaQueueEntry);
}

export function readQueuedUploads(database: Database): QueuedUpload[] {
  return readMediaQueue(database).filter(entry => entry.operation === "upload");
}

export function countUnsyncedMedia(database: Database): number {
  const sql = "SELECT count(*) AS rowCount FROM media_queue";
  return database.selectAll<{ rowCount: number }>(sql)[0]?.rowCount ?? 0;
}

export function countDeletedMedia(database: Database): number {
  const sql = "SELECT count(*) AS rowCount FROM album_items WHERE is_deleted";
  return database.selectAll<{ rowCount: number }>(sql)[0]?.rowCount ?? 0;
}

export function enqueueUpload(database: Database, upload: QueuedUpload): void {
  const sql = "INSERT INTO media_queue (id, entry_json) VALUES (?, ?)";
  database.executeStatement(sql, [upload.id, JSON.stringify(upload)]);
  database.executeStatement("INSERT INTO local_thumbnails (id) VALUES (?)", [upload.id]);
}

/** Replaces a queued upload too: the server may have stored it although its reply was lost. */
export function enqueueDeletion(database: Database, id: string): void {
  const entry: MediaQueueEntry = { operation: "deletion", id };
  const sql = "INSERT OR REPLACE INTO media_queue (id, entry_json) VALUES (?, ?)";
  database.executeStatement(sql, [id, JSON.stringify(entry)]);
  database.executeStatement("DELETE FROM local_thumbnails WHERE id = ?", [id]);
}

/** Turns each tombstone back into a queued deletion, which a tombstone would settle at once. */
export function requeueDeletions(database: Database): void {
  const tombstones = database.selectAll<{ id: string }>(
    "SELECT id FROM album_items WHERE is_deleted",
  );
  for (const { id } of tombstones) enqueueDeletion(database, id);
  database.executeStatement("DELETE FROM album_items WHERE is_deleted");
}

export function dequeueDeletion(database: Database, id: string): void {
  database.executeStatement("DELETE FROM media_queue WHERE id = ? AND NOT is_upload", [id]);
}

export function setRefusalCode(database: Database, id: string, refusalCode: string | null): void {
  database.executeStatement(
    `UPDATE media_queue SET entry_json = json_set(entry_json, '$.refusalCode', ?)
     WHERE id = ? AND is_upload`,
    [refusalCode, id],
  );
}

/**
 * Removes what the synced rows make obsolete: an upload whose row exists, and anything of a deleted
 * item. The rows may come from a reply or from a sync.
 */
export function dequeueSettledEntries(database: Database): void {
  database.runTransaction(() => {
    database.executeStatement(
      `DELETE FROM media_queue
       WHERE ${IS_DELETED_ON_SERVER} OR (is_upload AND id IN (SELECT id FROM album_items))`,
    );
    database.executeStatement(`DELETE FROM local_thumbnails WHERE ${IS_DELETED_ON_SERVER}`);
  });
}

export function listReferencedFileNames(database: Database): string[] {
  const thumbnails = database.selectAll<{ id: string }>("SELECT id FROM local_thumbnails");
  return [
    ...readQueuedUploads(database).map(getMediaFileName),
    ...thumbnails.map(({ id }) => getThumbnailFileName(id)),
  ];
}
