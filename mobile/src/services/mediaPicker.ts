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
