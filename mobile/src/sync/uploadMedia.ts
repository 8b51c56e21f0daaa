import type { ApiClient } from "../api/client";
import type { AlbumItem, UploadAlbumItemData, UploadAlbumItemResponses } from "../api/generated";
import { zUploadAlbumItemResponse } from "../api/generated/zod.gen";
import {
  getMediaFileName,
  getThumbnailFileName,
  getUploadTimeoutMs,
  type QueuedUpload,
} from "../domain/albumMedia";
import type { Files } from "../services/files";

/** A dead connection must not hold the queue for the whole timeout of a large video. */
const STALL_TIMEOUT_MS = 90_000;

interface UploadOptions {
  api: ApiClient;
  files: Files;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

function createForm(files: Files, upload: QueuedUpload): FormData {
  const form = new FormData();
  // With `id` first, the server can refuse a deleted id or a full album before it reads the file.
  form.append("id", upload.id);
  form.append("taskId", upload.taskId);
  form.append("takenAt", upload.takenAt);
  files.appendToFormData(form, "file", getMediaFileName(upload), upload.mimeType);
  if (upload.kind === "video") {
    files.appendToFormData(form, "thumbnail", getThumbnailFileName(upload.id), "image/jpeg");
  }
  return form;
}

/** The generated `uploadAlbumItem` accepts only Blobs, and React Native sends files by URI. */
export async function uploadMedia(
  upload: QueuedUpload,
  { api, files, signal, onProgress }: UploadOptions,
): Promise<AlbumItem> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimeout = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal.addEventListener("abort", abortRequest);

  try {
    const response = await api.post<UploadAlbumItemResponses, unknown, true>({
      url: "/v1/album-items" satisfies UploadAlbumItemData["url"],
      security: [{ scheme: "bearer", type: "http" }],
      headers: { "Content-Type": null },
      body: createForm(files, upload),
      bodySerializer: null,
      signal: controller.signal,
      timeout: getUploadTimeoutMs(upload.byteSize),
      onUploadProgress({ progress = 0 }) {
        if (controller.signal.aborted) return;
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress(progress);
      },
    });
    return zUploadAlbumItemResponse.parse(response.data);
  } finally {
    clearTimeout(stallTimeout);
    signal.removeEventListener("abort", abortRequest);
    // axios throttles progress events, and can deliver the last one after the request has ended.
    abortRequest();
  }
}
