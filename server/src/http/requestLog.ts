import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs one line a request. Headers, query strings and bodies may be personal, and are omitted. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    const { method, path } = request;
    response.on("close", () => {
      const durationMs = Math.round(performance.now() - startMs);
      const status = response.headersSent ? response.statusCode : undefined;
      logger.info({ method, path, status, durationMs }, "Request closed");
    });
    next();
  };
}
