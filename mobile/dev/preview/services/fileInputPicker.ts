import type { MediaPicker, MediaSource, PickedMedia } from "../../../src/services/mediaPicker";
import type { Permissions } from "../../../src/services/permissions";
import { fetchBlob } from "./fetchBlob";

const THUMBNAIL_SIZE = 480;
const JPEG_QUALITY = 0.85;

const ACCEPTED_TYPES: Record<MediaSource, string> = {
  cameraPhoto: "image/*",
  cameraVideo: "video/*",
  library: "image/*,video/*",
};

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement("video"), { preload: "auto", src: uri });
    // A frame can be drawn only once a seek has presented it.
    video.addEventListener("loadeddata", () => (video.currentTime = 0), { once: true });
    video.addEventListener("seeked", () => resolve(video));
    video.addEventListener("error", () => reject(new Error(`Cannot decode the video at ${uri}`)));
  });
}

async function encodeJpeg({ kind, uri }: PickedMedia, maxSize = Infinity): Promise<Blob> {
  const bitmap = await createImageBitmap(
    await (kind === "video" ? loadVideo(uri) : fetchBlob(uri)),
  );
  const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}

async function readMedia(blob: Blob): Promise<PickedMedia> {
  const uri = URL.createObjectURL(blob);
  const isVideo = blob.type.startsWith("video/");
  return {
    uri,
    kind: isVideo ? "video" : "photo",
    mimeType: blob.type,
    byteSize: blob.size,
    durationSeconds: isVideo ? (await loadVideo(uri)).duration : null,
  };
}

/** The browser's file chooser stands for both the camera and the photo library. */
export function createFileInputPicker(permissions: Permissions): MediaPicker {
  return {
    async pickMedia(source) {
      if (source !== "library" && (await permissions.requestPermission("camera")) !== "granted") {
        return { status: "permissionDenied" };
      }
      const file = await chooseFile(ACCEPTED_TYPES[source]);
      return file ? { status: "picked", media: await readMedia(file) } : { status: "cancelled" };
    },
    convertToJpeg: async photo => readMedia(await encodeJpeg(photo)),
    createThumbnail: async media => URL.createObjectURL(await encodeJpeg(media, THUMBNAIL_SIZE)),
  };
}
