export const MEGABYTE = 1024 * 1024;

export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
/** Admits the full resolution of a 64-megapixel camera. */
export const MAX_PHOTO_PIXELS = 65_000_000;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_VIDEO_SECONDS = 60;
