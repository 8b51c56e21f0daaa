/*
 * Layout of the media directory:
 *
 *   <userId>/<itemId>/media.<jpg|mp4|mov>
 *   <userId>/<itemId>/thumbnail.jpg
 *   staging/<random>/   an upload in flight; one atomic rename makes it an item directory
 */
import fs from "node:fs/promises";
import path from "node:path";
import { hasErrorCode } from "../errorCodes.js";

export const STAGING_DIRECTORY_NAME = "staging";
export const MEDIA_FILE_STEM = "media";
export const THUMBNAIL_FILE_NAME = "thumbnail.jpg";

export function getItemDirectory(mediaDirectory: string, userId: string, itemId: string): string {
  // PostgreSQL compares UUIDs without regard to case; the file system may not.
  return path.resolve(mediaDirectory, userId, itemId.toLowerCase());
}

/** Lists the entry names of `directory`, or none if it does not exist. */
export async function listDirectory(directory: string): Promise<string[]> {
  try {
    return await fs.readdir(directory);
  } catch (error) {
    if (hasErrorCode(error, "ENOENT")) return [];
    throw error;
  }
}

export async function deleteDirectory(directory: string): Promise<void> {
  await fs.rm(directory, { recursive: true, force: true, maxRetries: 2 });
}

/** Returns the absolute path of the item's photo or video. */
export async function findMediaFile(
  mediaDirectory: string,
  userId: string,
  itemId: string,
): Promise<string | undefined> {
  const itemDirectory = getItemDirectory(mediaDirectory, userId, itemId);
  const fileNames = await listDirectory(itemDirectory);
  const fileName = fileNames.find(name => path.parse(name).name === MEDIA_FILE_STEM);
  return fileName && path.join(itemDirectory, fileName);
}

/** Call after the deletion of the `users` row has committed, when no upload can add a file. */
export async function deleteUserMedia(mediaDirectory: string, userId: string): Promise<void> {
  await deleteDirectory(path.resolve(mediaDirectory, userId));
}

/** Runs `callback` with a new staging directory, and deletes what it leaves at that path. */
export async function withStagingDirectory<Result>(
  mediaDirectory: string,
  callback: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const parentDirectory = path.resolve(mediaDirectory, STAGING_DIRECTORY_NAME);
  await fs.mkdir(parentDirectory, { recursive: true });
  const stagingDirectory = await fs.mkdtemp(path.join(parentDirectory, "upload-"));
  try {
    return await callback(stagingDirectory);
  } finally {
    await deleteDirectory(stagingDirectory);
  }
}

/** Flushes a file's data, or a directory's entries, to the disk. */
async function flushPath(filePath: string): Promise<void> {
  const handle = await fs.open(filePath, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Flushes the staged files and returns their total size in bytes. */
export async function flushStagedFiles(stagingDirectory: string): Promise<number> {
  let byteSize = 0;
  for (const fileName of await fs.readdir(stagingDirectory)) {
    const filePath = path.join(stagingDirectory, fileName);
    await flushPath(filePath);
    byteSize += (await fs.stat(filePath)).size;
  }
  await flushPath(stagingDirectory);
  return byteSize;
}

/** Renames `stagingDirectory` to `itemDirectory`, replacing files left there by a crash. */
export async function publishStagedFiles(
  stagingDirectory: string,
  itemDirectory: string,
): Promise<void> {
  const userDirectory = path.dirname(itemDirectory);
  await fs.mkdir(userDirectory, { recursive: true });
  await deleteDirectory(itemDirectory);
  await fs.rename(stagingDirectory, itemDirectory);
  await flushPath(userDirectory);
}
