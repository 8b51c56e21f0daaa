import { defineLocalValue } from "../database/localValue";
import { countDeletedMedia, listReferencedFileNames } from "../database/mediaQueue";
import type { Database } from "../services/database";
import type { AppThunk } from "./types";

/** The number of deleted album items when the image caches were last cleared. */
const evictedCountValue = defineLocalValue("evictedMediaCount", 0);

/** Never rejects: a file that stays is deleted by `deleteOrphanFiles` at the next launch. */
export function deleteMediaFiles(fileNames: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { files } }) => {
    await Promise.allSettled(fileNames.map(fileName => files.deleteFile(fileName)));
  };
}

function listUnreferenced(database: Database, fileNames: string[]): string[] {
  const referencedNames = new Set(listReferencedFileNames(database));
  return fileNames.filter(fileName => !referencedNames.has(fileName));
}

/** Dispatches `write`, then deletes the files that the database no longer refers to because of it. */
export function writeAndReleaseFiles<Result>(write: AppThunk<Result>): AppThunk<Result> {
  return (dispatch, _getState, { services: { database } }) => {
    const previousNames = listReferencedFileNames(database);
    const result = dispatch(write);
    void dispatch(deleteMediaFiles(listUnreferenced(database, previousNames)));
    return result;
  };
}

/** Runs at launch only, since a file that is being imported is not referenced yet. */
export function deleteOrphanFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { database, files } }) => {
    const fileNames = await files.listFileNames();
    await dispatch(deleteMediaFiles(listUnreferenced(database, fileNames)));
  };
}

/**
 * Clears the image caches once the server has deleted an item, for any phone. Never rejects: after
 * a failure or a kill, the next call repeats it.
 */
export function evictDeletedImages(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { database, files } }) => {
    const deletedCount = countDeletedMedia(database);
    if (deletedCount === evictedCountValue.read(database)) return;
    try {
      await files.clearImageCaches();
      evictedCountValue.write(database, deletedCount);
    } catch (error) {
      console.warn("Clearing the image caches failed", error);
    }
  };
}
