import path from "node:path";
import type { Response } from "express";
import { hasErrorCode } from "../errorCodes.js";
import { ProblemError } from "../http/problem.js";

/** An item never changes. Vary keeps a phone's cache from serving it to the next user. */
const CACHE_HEADERS = {
  "Cache-Control": "private, max-age=31536000, immutable",
  Vary: "Authorization",
};

/** Sends the file, honoring Range and conditional requests. */
export function sendMediaFile(response: Response, filePath: string): Promise<void> {
  // With `root`, Express applies its ban on dot directories to the file name alone.
  const options = { root: path.dirname(filePath), headers: CACHE_HEADERS };
  return new Promise((resolve, reject) => {
    response.sendFile(path.basename(filePath), options, error => {
      // Video players routinely close the connection once they have enough bytes.
      if (!error || hasErrorCode(error, "ECONNABORTED", "ECONNRESET", "EPIPE")) return resolve();
      if (!response.headersSent) response.set("Cache-Control", "no-store");
      reject(convertSendError(error));
    });
  });
}

function convertSendError(error: Error): Error {
  if (hasErrorCode(error, "ENOENT")) return createFileNotFoundError();
  if ("status" in error && error.status === 416) {
    return new ProblemError("range_not_satisfiable", "Range lies outside the file.");
  }
  return error;
}

export function createFileNotFoundError(): ProblemError {
  return new ProblemError("not_found", "No album item with this id has the requested file.");
}
