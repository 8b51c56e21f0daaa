import type {
  MediaPicker,
  MediaSource,
  PickedMedia,
  PickResult,
} from "../../src/services/mediaPicker";
import type { FakePermissions } from "./permissions";

export interface FakeMediaPicker extends MediaPicker {
  readonly openedSources: MediaSource[];
  /** Without it the picker returns `SAMPLE_VIDEO` for "cameraVideo" and `SAMPLE_PHOTO` otherwise. */
  setNextResult(result: PickResult): void;
}

export const SAMPLE_PHOTO: PickedMedia = {
  uri: "file:///tmp/photo.heic",
  kind: "photo",
  mimeType: "image/heic",
  byteSize: 2_000_000,
  durationSeconds: null,
};

export const SAMPLE_VIDEO: PickedMedia = {
  uri: "file:///tmp/video.mp4",
  kind: "video",
  mimeType: "video/mp4",
  byteSize: 8_000_000,
  durationSeconds: 12,
};

export function createFakeMediaPicker(permissions: FakePermissions): FakeMediaPicker {
  const openedSources: MediaSource[] = [];
  const queuedResults: PickResult[] = [];
  return {
    openedSources,
    async pickMedia(source) {
      if (source !== "library" && (await permissions.requestPermission("camera")) !== "granted") {
        return { status: "permissionDenied" };
      }
      openedSources.push(source);
      const media = source === "cameraVideo" ? SAMPLE_VIDEO : SAMPLE_PHOTO;
      return queuedResults.shift() ?? { status: "picked", media };
    },
    convertToJpeg: async photo => ({ ...photo, uri: `${photo.uri}.jpg`, mimeType: "image/jpeg" }),
    createThumbnail: async media => `${media.uri}.thumbnail.jpg`,
    setNextResult: result => void queuedResults.push(result),
  };
}
