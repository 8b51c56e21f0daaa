import { isAxiosError } from "axios";

import { zProblem } from "./generated/zod.gen";

/** The `code` of the server's problem reply, or null for any other failure. */
export function getProblemCode(error: unknown): string | null {
  if (!isAxiosError(error)) return null;
  return zProblem.safeParse(error.response?.data).data?.code ?? null;
}

/** Thrown in place of a request that needs the server at once. */
export class OfflineError extends Error {
  constructor() {
    super("The device is offline");
  }
}

/** "offline", the `code` of the server's problem reply, or null. */
export function getFailureCode(error: unknown): string | null {
  return error instanceof OfflineError ? "offline" : getProblemCode(error);
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when the server refused the request's content, so that resending it cannot help. */
export function isRefusal(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status === undefined) return false;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
