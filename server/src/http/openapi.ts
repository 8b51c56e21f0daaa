import type { ResponseConfig, ZodRequestBody } from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";
import { problemSchema } from "./problem.js";

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { "application/json": { schema } } };
}

export function describeProblem(description: string): ResponseConfig {
  return { description, content: { "application/problem+json": { schema: problemSchema } } };
}
