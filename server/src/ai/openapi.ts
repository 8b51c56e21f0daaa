import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { describeJsonBody, describeJsonResponse, describeProblem } from "../http/openapi.js";
import { insightSchema } from "../schemas/rows.js";
import * as schemas from "./schemas.js";

const modelProblems = {
  429: describeProblem("ai_quota_exceeded"),
  502: describeProblem("ai_invalid_reply"),
  503: describeProblem("ai_unavailable: no model is configured, or it does not accept the call"),
  504: describeProblem("ai_timeout"),
};

export const aiPaths: RouteConfig[] = [
  {
    method: "post",
    path: "/v1/ai/goal-breakdown",
    operationId: "breakDownGoal",
    summary: "Propose weekly tasks for a goal, without storing them",
    request: { body: describeJsonBody(schemas.goalBreakdownRequestSchema) },
    responses: {
      200: describeJsonResponse("One entry per requested week", schemas.goalBreakdownSchema),
      ...modelProblems,
    },
  },
  {
    method: "post",
    path: "/v1/ai/insights",
    operationId: "generateInsight",
    summary: "Generate and store an insight from the last 30 days of sessions",
    request: { body: { ...describeJsonBody(schemas.insightRequestSchema), required: false } },
    responses: {
      200: describeJsonResponse("The latest insight", insightSchema),
      ...modelProblems,
      422: describeProblem("not_enough_sessions"),
      429: describeProblem("refresh_limit_reached or ai_quota_exceeded"),
    },
  },
  {
    method: "post",
    path: "/v1/ai/replan",
    operationId: "replanBlocks",
    summary: "Split the remaining minutes of a time-attack run into blocks, without storing them",
    request: { body: describeJsonBody(schemas.replanRequestSchema) },
    responses: {
      200: describeJsonResponse(
        "Blocks that add up to the remaining minutes",
        schemas.replanSchema,
      ),
      400: describeProblem("invalid_request, also when no further block fits"),
      ...modelProblems,
    },
  },
];
