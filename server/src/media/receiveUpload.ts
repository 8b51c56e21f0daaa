import type { Request, Response } from "express";
import multer from "multer";
import { ProblemError } from "../http/problem.js";
import { parseInput } from "../http/validation.js";
import type { StagedUpload } from "./albumItems.js";
import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, MEGABYTE } from "./limits.js";
import { uploadFieldsSchema } from "./schemas.js";

/** A video, its thumbnail, and the text fields with the multipart framing. */
const MAX_BODY_BYTES = MAX_VIDEO_BYTES + MAX_PHOTO_BYTES + MEGABYTE;

interface ReceiveOptions {
  stagingDirectory: string;
  /** Runs before a file is written, if the `id` field precedes it. Rejects to refuse the upload. */
  checkBeforeFile(itemId: string, bodyBytes: number): Promise<unknown>;
}

/** Streams the files of a multipart request to `stagingDirectory`, under random names. */
export async function receiveUpload(
  request: Request,
  response: Response,
  options: ReceiveOptions,
): Promise<StagedUpload> {
  if (!request.is("multipart/form-data")) {
    throw new ProblemError("unsupported_media_type", "Content-Type must be multipart/form-data.");
  }
  const bodyBytes = Number(request.get("Content-Length") ?? 0);
  if (bodyBytes > MAX_BODY_BYTES) throw createFileTooLargeError();

  await parseMultipartBody(request, response, options, bodyBytes);

  const fields = parseInput(uploadFieldsSchema, request.body);
  const filesByField = Array.isArray(request.files) ? undefined : request.files;
  const filePath = filesByField?.file?.[0]?.path;
  if (!filePath) throw new ProblemError("invalid_request", "The file part is missing.");
  return {
    fields,
    files: { filePath, thumbnailPath: filesByField?.thumbnail?.[0]?.path },
    stagingDirectory: options.stagingDirectory,
  };
}

function parseMultipartBody(
  request: Request,
  response: Response,
  { stagingDirectory, checkBeforeFile }: ReceiveOptions,
  bodyBytes: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // multer would never call back for a request that was aborted before it started to read.
    if (request.destroyed) throw new ProblemError("invalid_request", "The request was aborted.");

    const parseBody = multer({
      dest: stagingDirectory,
      limits: { fileSize: MAX_VIDEO_BYTES, files: 2, fields: 10, fieldSize: 1024, parts: 12 },
      fileFilter(_request, _file, callback) {
        const itemId = uploadFieldsSchema.shape.id.safeParse(request.body.id);
        if (!itemId.success) return callback(null, true);
        checkBeforeFile(itemId.data, bodyBytes).then(
          () => callback(null, true),
          (error: unknown) => {
            // Given the error, multer would report it only after receiving the whole body.
            callback(null, false);
            reject(error);
          },
        );
      },
    }).fields([
      { name: "file", maxCount: 1 },
      { name: "thumbnail", maxCount: 1 },
    ]);
    parseBody(request, response, (error: unknown) =>
      error ? reject(convertMultipartError(error)) : resolve(),
    );
  });
}

function convertMultipartError(error: unknown): unknown {
  const isFileSystemError = error instanceof Error && "syscall" in error;
  if (isFileSystemError) return error;
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
    return createFileTooLargeError();
  }
  const reason = error instanceof Error ? error.message : "unknown reason";
  return new ProblemError("invalid_request", `The multipart body is invalid: ${reason}.`);
}

function createFileTooLargeError(): ProblemError {
  return new ProblemError("file_too_large", `The limit is ${MAX_VIDEO_BYTES} bytes per file.`);
}
