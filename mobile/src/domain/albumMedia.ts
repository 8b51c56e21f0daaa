import { SECOND_MS } from "./dates";

export type MediaKind = "photo" | "video";

export interface MediaProperties {
  kind: MediaKind;
  mimeType: string;
  byteSize: number;
  durationSeconds: number | null;
}

export interface QueuedUpload extends MediaProperties {
  operation: "upload";
  id: string;
  taskId: string;
  takenAt: string;
  /** Why the server refused the upload. A refused upload waits for the user to retry or delete it. */
  refusalCode: string | null;
}

export interface QueuedDeletion {
  operation: "deletion";
  id: string;
}

export type MediaQueueEntry = QueuedUpload | QueuedDeletion;

export type MediaViolation =
  "photoTooLarge" | "videoTooLarge" | "videoTooLong" | "unsupportedVideo";

export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_VIDEO_MEGABYTES = 100;
export const MAX_VIDEO_SECONDS = 60;

const MEGABYTE = 1024 * 1024;
/** The types that pickers report for MP4 and MOV containers. */
const VIDEO_MIME_TYPES = ["video/mp4", "video/quicktime", "video/x-m4v", "video/3gpp"];
const BASE_UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;
const SLOWEST_UPLOAD_BYTES_PER_SECOND = 32 * 1024;

/** Applies the server's limits. Like the server, it counts whole seconds, so 60.9 s passes. */
export function findMediaViolation(media: MediaProperties): MediaViolation | null {
  if (media.kind === "photo") {
    return media.byteSize > MAX_PHOTO_MEGABYTES * MEGABYTE ? "photoTooLarge" : null;
  }
  if (Math.floor(media.durationSeconds ?? 0) > MAX_VIDEO_SECONDS) return "videoTooLong";
  if (media.byteSize > MAX_VIDEO_MEGABYTES * MEGABYTE) return "videoTooLarge";
  return VIDEO_MIME_TYPES.includes(media.mimeType) ? null : "unsupportedVideo";
}

/** The timeout covers the whole request, so it grows with `byteSize`. */
export function getUploadTimeoutMs(byteSize: number): number {
  return BASE_UPLOAD_TIMEOUT_MS + Math.ceil(byteSize / SLOWEST_UPLOAD_BYTES_PER_SECOND) * SECOND_MS;
}

/** iOS chooses the video decoder by the file's extension. */
export function getMediaFileName({ id, kind, mimeType }: QueuedUpload): string {
  if (kind === "photo") return `${id}.jpg`;
  return mimeType === "video/quicktime" ? `${id}.mov` : `${id}.mp4`;
}

export function getThumbnailFileName(id: string): string {
  return `${id}.thumbnail.jpg`;
}
