/**
 * Cameras record 1080p at up to 20 Mbit/s, which reaches the album's 100 MB limit in 42 seconds.
 * A refused recording would be lost, since the photo library keeps no copy.
 */
export const MAX_RECORDING_SECONDS = 40;

export type MediaSource = "cameraPhoto" | "cameraVideo" | "library";

export interface PickedMedia {
  /** A temporary file that the system may purge. */
  uri: string;
  kind: "photo" | "video";
  mimeType: string;
  byteSize: number;
  durationSeconds: number | null;
}

export type PickResult =
  | { status: "picked"; media: PickedMedia }
  | { status: "cancelled" | "permissionDenied" | "cameraUnavailable" };

export interface MediaPicker {
  pickMedia(source: MediaSource): Promise<PickResult>;
  /** Re-encodes a photo as an upright JPEG in a temporary file. */
  convertToJpeg(photo: PickedMedia): Promise<PickedMedia>;
  /** Writes a small JPEG of the photo, or of the video's first frame, and returns its temporary URI. */
  createThumbnail(media: PickedMedia): Promise<string>;
}
