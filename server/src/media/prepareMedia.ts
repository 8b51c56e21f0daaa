import fs from "node:fs/promises";
import path from "node:path";
import { fileTypeFromFile } from "file-type";
import { parseFile } from "music-metadata";
import { ProblemError } from "../http/problem.js";
import type { AlbumItem } from "../schemas/rows.js";
import { encodePhoto, encodeThumbnail, IMAGE_MEDIA_TYPES, readImage } from "./images.js";
import { MAX_VIDEO_SECONDS } from "./limits.js";
import { flushStagedFiles, MEDIA_FILE_STEM, THUMBNAIL_FILE_NAME } from "./mediaFiles.js";
import { eraseVideoMetadata } from "./videoMetadata.js";

/** Paths of the received files, inside the staging directory. */
export interface UploadedFiles {
  filePath: string;
  thumbnailPath?: string;
}

export interface MediaProperties {
  kind: AlbumItem["kind"];
  durationSeconds: number | null;
  /** The stored size, thumbnail included. */
  byteSize: number;
}

const VIDEO_EXTENSIONS: Record<string, string> = {
  "video/mp4": "mp4",
  "video/quicktime": "mov",
  // MP4 containers under another brand in their `ftyp` box.
  "video/3gpp": "mp4",
  "video/x-m4v": "mp4",
};

/**
 * Validates the received files by their content, and replaces them in `stagingDirectory` with the
 * files to store.
 */
export async function prepareMedia(
  stagingDirectory: string,
  files: UploadedFiles,
): Promise<MediaProperties> {
  const mediaType =
    (await fileTypeFromFile(files.filePath).catch(throwUnsupportedError))?.mime ?? "";
  const videoExtension = VIDEO_EXTENSIONS[mediaType];

  let durationSeconds = null;
  if (videoExtension) {
    durationSeconds = await prepareVideo(stagingDirectory, files, videoExtension);
  } else if (IMAGE_MEDIA_TYPES.includes(mediaType)) {
    await preparePhoto(stagingDirectory, files.filePath);
  } else {
    throwUnsupportedError();
  }
  if (files.thumbnailPath) await fs.rm(files.thumbnailPath);

  const byteSize = await flushStagedFiles(stagingDirectory);
  return { kind: videoExtension ? "video" : "photo", durationSeconds, byteSize };
}

async function preparePhoto(stagingDirectory: string, filePath: string): Promise<void> {
  const photo = await encodePhoto(await readImage(filePath));
  await fs.rm(filePath);
  await fs.writeFile(path.join(stagingDirectory, `${MEDIA_FILE_STEM}.jpg`), photo);
  await writeThumbnail(stagingDirectory, photo);
}

/** Returns the video's duration in seconds. */
async function prepareVideo(
  stagingDirectory: string,
  { filePath, thumbnailPath }: UploadedFiles,
  extension: string,
): Promise<number> {
  const videoPath = path.join(stagingDirectory, `${MEDIA_FILE_STEM}.${extension}`);
  await fs.rename(filePath, videoPath);
  const hasValidStructure = await eraseVideoMetadata(videoPath);
  if (!hasValidStructure) throwUnsupportedError();

  const { format } = await parseFile(videoPath, { duration: true }).catch(throwUnsupportedError);
  const durationSeconds = format.containerDuration ?? format.duration;
  if (!format.hasVideo || !durationSeconds) throwUnsupportedError();
  // Whole seconds count: a camera limited to 60 seconds records a few frames more.
  if (Math.floor(durationSeconds) > MAX_VIDEO_SECONDS) {
    throw new ProblemError(
      "video_too_long",
      `The video lasts ${Math.floor(durationSeconds)} seconds; the limit is ${MAX_VIDEO_SECONDS}.`,
    );
  }

  if (thumbnailPath) await writeThumbnail(stagingDirectory, await readImage(thumbnailPath));
  return durationSeconds;
}

async function writeThumbnail(stagingDirectory: string, image: Buffer): Promise<void> {
  await fs.writeFile(
    path.join(stagingDirectory, THUMBNAIL_FILE_NAME),
    await encodeThumbnail(image),
  );
}

function throwUnsupportedError(): never {
  throw new ProblemError(
    "unsupported_media_type",
    "file is not a valid JPEG, PNG, WebP, MP4 or MOV.",
  );
}
