import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import sharp, { type Sharp } from "sharp";
import type supertest from "supertest";
import type { TestClient } from "./client.js";
import { getInstant } from "./rows.js";

const BOUNDARY = "test-boundary";

interface UploadOptions {
  fields?: Record<string, string>;
  fileName?: string;
  thumbnail?: Buffer;
}

export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

export function createJpeg(width?: number, height?: number): Promise<Buffer> {
  return createImage(width, height).jpeg().toBuffer();
}

export function readVideoFixture(fileName: string): Promise<Buffer> {
  return fs.readFile(path.join(import.meta.dirname, "videos", fileName));
}

/** Appends a `free` box, which players skip, so that the video has exactly `byteSize` bytes. */
export function padVideo(video: Buffer, byteSize: number): Buffer {
  const paddedVideo = Buffer.concat([video], byteSize);
  paddedVideo.writeUInt32BE(byteSize - video.length, video.length);
  paddedVideo.write("free", video.length + 4);
  return paddedVideo;
}

export function buildUploadFields(): Record<string, string> {
  return { id: randomUUID(), taskId: randomUUID(), takenAt: getInstant() };
}

export function uploadMedia(
  client: TestClient,
  file: Buffer,
  { fields, fileName = "upload.jpg", thumbnail }: UploadOptions = {},
): supertest.Test {
  const request = client.api
    .post("/v1/album-items")
    .field({ ...buildUploadFields(), ...fields })
    .attach("file", file, fileName);
  return thumbnail ? request.attach("thumbnail", thumbnail, "thumbnail.jpg") : request;
}

/** An upload whose last bytes have not been sent. */
export interface PartialUpload {
  /** Resolves when the server answers, which it may do before `finish`. */
  response: Promise<{ status: number | undefined; body: unknown }>;
  finish(): void;
  abort(): void;
}

export function startUpload(
  serverUrl: string,
  client: TestClient,
  file: Buffer,
  { fields, fileName = "upload.jpg" }: UploadOptions = {},
): PartialUpload {
  const partHeader = `--${BOUNDARY}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries({ ...buildUploadFields(), ...fields }).map(
    ([name, value]) => `${partHeader}"${name}"\r\n\r\n${value}\r\n`,
  );
  const prefix = `${fieldParts.join("")}${partHeader}"file"; filename="${fileName}"\r\n\r\n`;
  const suffix = `\r\n--${BOUNDARY}--\r\n`;

  const request = http.request(`${serverUrl}/v1/album-items`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${client.token}`,
      "Content-Type": `multipart/form-data; boundary=${BOUNDARY}`,
      "Content-Length": Buffer.byteLength(prefix) + file.length + suffix.length,
    },
  });
  request.write(prefix);
  request.write(file);

  const response = once(request, "response").then(async ([message]) => ({
    status: message.statusCode,
    body: await json(message),
  }));
  return {
    response,
    finish: () => request.end(suffix),
    abort() {
      response.catch(() => undefined);
      request.destroy();
    },
  };
}

/** The paths of all files below `directory`, relative to it and sorted. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

export async function listUserFiles(mediaDirectory: string, client: TestClient): Promise<string[]> {
  const filePaths = await listFiles(mediaDirectory);
  return filePaths.filter(filePath => filePath.startsWith(client.userId));
}
