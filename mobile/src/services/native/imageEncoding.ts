import type { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { moveToTemporaryDirectory } from "./temporaryFiles";

const JPEG_QUALITY = 0.85;

/**
 * Writes an upright JPEG without metadata to a temporary file, scaled down so that its longer edge
 * is at most `maxEdgePixels`.
 */
export async function encodeJpeg(sourceUri: string, maxEdgePixels: number): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A bitmap of a large photo takes hundreds of megabytes, too much to leave to the collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);

    const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
    const scaled = await context
      .resize({ width: Math.round(original.width * scale) })
      .renderAsync();
    nativeObjects.push(scaled);

    const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await moveToTemporaryDirectory(uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
