import { destination, pino, type DestinationStream, type Logger } from "pino";
import { getErrorCode } from "./errorCodes.js";

/** Buffers the lines, which saves a blocking write per request. Pino flushes them on exit. */
function createBufferedStdout(): DestinationStream {
  return destination({ sync: false, minLength: 4096, periodicFlush: 250 });
}

export function createLogger(level: string, stream = createBufferedStdout()): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}

/** Omits other properties: database and parser errors carry row values and request bodies. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack,
  };
}
