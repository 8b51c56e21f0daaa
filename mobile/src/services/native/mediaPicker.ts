import { getThumbnailAsync } from "expo-video-thumbnails";
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from "react-native-image-picker";

import {
  MAX_RECORDING_SECONDS,
  type MediaPicker,
  type MediaSource,
  type PickedMedia,
  type PickResult,
} from "../mediaPicker";
import type { Permissions } from "../permissions";
import { encodeJpeg } from "./imageEncoding";
import { moveToTemporaryDirectory } from "./temporaryFiles";

const PHOTO_MAX_EDGE_PIXELS = 4096;
const THUMBNAIL_MAX_EDGE_PIXELS = 640;

const LAUNCHERS: Record<MediaSource, () => Promise<ImagePickerResponse>> = {
  // A full-size capture can exceed the album's size limit, and the photo library keeps no copy.
  cameraPhoto: () =>
    launchCamera({
      mediaType: "photo",
      maxWidth: PHOTO_MAX_EDGE_PIXELS,
      maxHeight: PHOTO_MAX_EDGE_PIXELS,
      quality: 0.9,
    }),
  cameraVideo: () => launchCamera({ mediaType: "video", durationLimit: MAX_RECORDING_SECONDS }),
  // "compatible" makes iOS hand over H.264, which every Android phone of the account can play.
  library: () => launchImageLibrary({ mediaType: "mixed", assetRepresentationMode: "compatible" }),
};

async function readAsset({ uri, type, duration }: Asset): Promise<PickedMedia> {
  if (!uri || !type) throw new Error("The image picker returned an asset without uri or type");

  const file = await moveToTemporaryDirectory(uri);
  const isVideo = type.startsWith("video/");
  return {
    uri: file.uri,
    kind: isVideo ? "video" : "photo",
    mimeType: type,
    byteSize: file.size,
    durationSeconds: isVideo ? (duration ?? null) : null,
  };
}

async function readResponse(response: ImagePickerResponse): Promise<PickResult> {
  if (response.didCancel) return { status: "cancelled" };
  if (response.errorCode === "permission") return { status: "permissionDenied" };
  if (response.errorCode === "camera_unavailable") return { status: "cameraUnavailable" };

  const asset = response.assets?.[0];
  if (!asset) throw new Error(`The image picker failed: ${response.errorMessage ?? "no asset"}`);
  return { status: "picked", media: await readAsset(asset) };
}

async function convertToJpeg(photo: PickedMedia): Promise<PickedMedia> {
  const file = await encodeJpeg(photo.uri, PHOTO_MAX_EDGE_PIXELS);
  return { ...photo, uri: file.uri, mimeType: "image/jpeg", byteSize: file.size };
}

async function extractFirstFrame(videoUri: string): Promise<string> {
  const frame = await getThumbnailAsync(videoUri, { time: 0 });
  return (await moveToTemporaryDirectory(frame.uri)).uri;
}

async function createThumbnail(media: PickedMedia): Promise<string> {
  const imageUri = media.kind === "video" ? await extractFirstFrame(media.uri) : media.uri;
  return (await encodeJpeg(imageUri, THUMBNAIL_MAX_EDGE_PIXELS)).uri;
}

export function createMediaPicker(permissions: Permissions): MediaPicker {
  async function pickMedia(source: MediaSource): Promise<PickResult> {
    // Without the permission, iOS opens a black camera preview and reports no error.
    if (source !== "library" && (await permissions.requestPermission("camera")) !== "granted") {
      return { status: "permissionDenied" };
    }
    return readResponse(await LAUNCHERS[source]());
  }

  return { pickMedia, convertToJpeg, createThumbnail };
}
