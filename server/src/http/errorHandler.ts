import { STATUS_CODES } from "node:http";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isDatabaseUnavailable, isMissingUserError } from "../db/errors.js";
import { hasErrorCode } from "../errorCodes.js";
import { createAccountDeletedError, ProblemError } from "./problem.js";

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const problem = convertToProblem(error);
    const isUnexpected = problem.status >= 500 && !(error instanceof ProblemError);
    const hasClientDisconnected = hasErrorCode(error, "ERR_STREAM_PREMATURE_CLOSE");
    if (isUnexpected && !hasClientDisconnected) logger.error({ err: error }, "Request failed");

    // A truncated body must not look complete to the client.
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, options } = problem;
    if (options.retryAfterSeconds) response.set("Retry-After", String(options.retryAfterSeconds));
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    response
      .status(status)
      .type("application/problem+json")
      .json({ title: STATUS_CODES[status], status, code, detail: message, errors: options.errors });
  };
}

export function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isMissingUserError(error)) return createAccountDeletedError();

  // Express and its body parsers mark the client's errors with a 4xx status.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ProblemError("payload_too_large", "The request body exceeds the size limit.");
  }
  if (status === 415) {
    return new ProblemError("unsupported_media_type", "The request body must be UTF-8.");
  }
  if (status >= 400 && status < 500) {
    return new ProblemError("invalid_request", "The request URL or body is malformed.");
  }
  if (isDatabaseUnavailable(error)) {
    return new ProblemError("service_unavailable", "The database is unavailable.", {
      retryAfterSeconds: 5,
    });
  }
  return new ProblemError("internal_error", "The server could not complete the request.");
}
