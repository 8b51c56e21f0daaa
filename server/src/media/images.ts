import fs from "node:fs/promises";
import { fileTypeFromBuffer } from "file-type";
import sharp, { type ResizeOptions } from "sharp";
import { ProblemError } from "../http/problem.js";
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "./limits.js";

export const IMAGE_MEDIA_TYPES = ["image/jpeg", "image/png", "image/webp"];

/** Keeps every pixel of a 12-megapixel phone photo. */
const PHOTO_SIZE: ResizeOptions = {
  width: 4096,
  height: 4096,
  fit: "inside",
  withoutEnlargement: true,
};
const THUMBNAIL_SIZE: ResizeOptions = { width: 384, height: 384, fit: "cover" };

/** Reads an uploaded image, after checking its size, type and pixel count without decoding it. */
export async function readImage(filePath: string): Promise<Buffer> {
  const { size } = await fs.stat(filePath);
  if (size > MAX_PHOTO_BYTES) {
    throw new ProblemError(
      "file_too_large",
      `The image has ${size} bytes; the limit is ${MAX_PHOTO_BYTES}.`,
    );
  }

  // sharp has decoders for further formats, such as SVG, which must not see an upload.
  const image = await fs.readFile(filePath);
  const fileType = await fileTypeFromBuffer(image).catch(throwInvalidImageError);
  if (!IMAGE_MEDIA_TYPES.includes(fileType?.mime ?? "")) throwInvalidImageError();

  const { width, height } = await sharp(image, { limitInputPixels: false, failOn: "error" })
    .metadata()
    .catch(throwInvalidImageError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ProblemError(
      "too_many_pixels",
      `The image has ${width * height} pixels; the limit is ${MAX_PHOTO_PIXELS}.`,
    );
  }
  return image;
}

export function encodePhoto(image: Buffer): Promise<Buffer> {
  return encodeJpeg(image, PHOTO_SIZE, 88);
}

export function encodeThumbnail(image: Buffer): Promise<Buffer> {
  return encodeJpeg(image, THUMBNAIL_SIZE, 75);
}

/** Applies the EXIF orientation to the pixels. sharp writes no metadata, so the location is gone. */
function encodeJpeg(image: Buffer, size: ResizeOptions, quality: number): Promise<Buffer> {
  // The default, failOn: "warning", rejects the slightly irregular JPEGs of some phone cameras.
  return sharp(image, { autoOrient: true, failOn: "error" })
    .resize(size)
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer()
    .catch(throwInvalidImageError);
}

function throwInvalidImageError(): never {
  throw new ProblemError("unsupported_media_type", "The image is not a valid JPEG, PNG or WebP.");
}
