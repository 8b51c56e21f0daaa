import type { z } from "zod";
import { ProblemError } from "./problem.js";

const MAX_REPORTED_ERRORS = 20;

export function createValidationError(error: z.ZodError): ProblemError {
  const errors = error.issues
    .slice(0, MAX_REPORTED_ERRORS)
    .map(issue => ({ path: issue.path.join("."), message: issue.message }));
  return new ProblemError("invalid_request", "The request has invalid fields.", { errors });
}

/** Parses a body, query or path parameters, or throws invalid_request with the field errors. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
