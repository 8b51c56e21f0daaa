import type { ApiClient } from "../api/client";
import { getProblemCode, isRefusal } from "../api/errors";
import { deleteAlbumItem } from "../api/generated";
import { dequeueDeletion, setRefusalCode } from "../database/mediaQueue";
import { getStoredRow, putRows } from "../database/rows";
import { getMediaFileName, type QueuedDeletion, type QueuedUpload } from "../domain/albumMedia";
import { toInstant } from "../domain/dates";
import type { Database } from "../services/database";
import type { Files } from "../services/files";
import { throwIfAborted } from "./throwIfAborted";
import { uploadMedia } from "./uploadMedia";

// Both senders store the server's answer as a row, from which `dequeueSettledEntries` removes the
// entry. They reject, leaving the entry queued, when a retry is needed.

export type SendOutcome = "accepted" | "refused";

interface MediaContext {
  api: ApiClient;
  database: Database;
  files: Files;
  /** Aborted when the account is cleared, after which nothing may be stored. */
  signal: AbortSignal;
}

function storeTombstone(database: Database, id: string): void {
  const now = toInstant(Date.now());
  putRows(database, "albumItems", [{ id, updatedAt: now, deletedAt: now }]);
}

export async function sendUpload(
  { api, database, files, signal }: MediaContext,
  upload: QueuedUpload,
  onProgress: (progress: number) => void,
): Promise<SendOutcome> {
  const fileNames = await files.listFileNames();
  throwIfAborted(signal);
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!fileNames.includes(getMediaFileName(upload))) {
    setRefusalCode(database, upload.id, "file_missing");
    return "refused";
  }

  try {
    const item = await uploadMedia(upload, { api, files, signal, onProgress });
    throwIfAborted(signal);
    // A sync may have pulled the item's tombstone meanwhile.
    if (!getStoredRow(database, "albumItems", item.id)) putRows(database, "albumItems", [item]);
    return "accepted";
  } catch (error) {
    if (signal.aborted || !isRefusal(error)) throw error;
    const code = getProblemCode(error);
    if (code === "gone") {
      storeTombstone(database, upload.id);
      return "accepted";
    }
    setRefusalCode(database, upload.id, code ?? "unknown");
    return "refused";
  }
}

/** A refused deletion is dropped, so the item shows again. */
export async function sendDeletion(
  { api, database, signal }: MediaContext,
  { id }: QueuedDeletion,
): Promise<SendOutcome> {
  try {
    await deleteAlbumItem({ client: api, path: { id }, signal });
    throwIfAborted(signal);
    storeTombstone(database, id);
    return "accepted";
  } catch (error) {
    // A refusal without a problem code comes from a proxy, and says nothing about the deletion.
    if (signal.aborted || !isRefusal(error) || !getProblemCode(error)) throw error;
    dequeueDeletion(database, id);
    return "refused";
  }
}
