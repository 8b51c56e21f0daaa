import { z } from "zod";

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_reset_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  account_deleted: 401,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  limit_exceeded: 409,
  gone: 410,
  payload_too_large: 413,
  file_too_large: 413,
  too_many_pixels: 413,
  video_too_long: 413,
  storage_quota_exceeded: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  not_enough_sessions: 422,
  rate_limited: 429,
  ai_quota_exceeded: 429,
  refresh_limit_reached: 429,
  internal_error: 500,
  ai_invalid_reply: 502,
  ai_unavailable: 503,
  service_unavailable: 503,
  ai_timeout: 504,
} as const;

export type ProblemCode = keyof typeof STATUS_BY_CODE;

const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().meta({ description: `One of: ${Object.keys(STATUS_BY_CODE).join(", ")}.` }),
    detail: z.string().optional(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: "Problem" });

interface ProblemOptions {
  errors?: z.infer<typeof fieldErrorSchema>[];
  retryAfterSeconds?: number;
}

/** Thrown by a handler to answer with application/problem+json. The code determines the status. */
export class ProblemError extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly options: ProblemOptions = {},
  ) {
    super(detail);
    this.status = STATUS_BY_CODE[code];
  }
}

export function createAccountDeletedError(): ProblemError {
  return new ProblemError("account_deleted", "The account was deleted.");
}
