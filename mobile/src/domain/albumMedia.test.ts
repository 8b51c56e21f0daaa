import { findMediaViolation, getUploadTimeoutMs } from "./albumMedia";
import { MINUTE_MS } from "./dates";

const MEGABYTE = 1024 * 1024;
const PHOTO = { kind: "photo", mimeType: "image/heic", byteSize: 1, durationSeconds: null };
const VIDEO = { kind: "video", mimeType: "video/mp4", byteSize: 1, durationSeconds: 5 };

test.each([
  ["a photo of exactly 10 MB", { ...PHOTO, byteSize: 10 * MEGABYTE }, null],
  ["a photo one byte over 10 MB", { ...PHOTO, byteSize: 10 * MEGABYTE + 1 }, "photoTooLarge"],
  ["a video of exactly 100 MB", { ...VIDEO, byteSize: 100 * MEGABYTE }, null],
  ["a video one byte over 100 MB", { ...VIDEO, byteSize: 100 * MEGABYTE + 1 }, "videoTooLarge"],
  ["a video of 60.9 seconds", { ...VIDEO, durationSeconds: 60.9 }, null],
  ["a video of 61 seconds", { ...VIDEO, durationSeconds: 61 }, "videoTooLong"],
  ["a video of unknown length", { ...VIDEO, durationSeconds: null }, null],
  ["a MOV video", { ...VIDEO, mimeType: "video/quicktime" }, null],
  ["a WebM video", { ...VIDEO, mimeType: "video/webm" }, "unsupportedVideo"],
])("the limits judge %s", (_name, media, expectedViolation) => {
  expect(findMediaViolation(media)).toBe(expectedViolation);
});

test("the timeout lets 100 MB finish at 0.3 Mbit/s", () => {
  expect(getUploadTimeoutMs(100 * MEGABYTE)).toBeGreaterThan(47 * MINUTE_MS);
});
