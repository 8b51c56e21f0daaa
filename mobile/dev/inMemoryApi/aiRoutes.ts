import { createProblem, type Routes } from "./http";

/** Answers as a server with no model configured. Tests supply replies with `interceptRequests`. */
export const aiRoutes: Routes = {
  "POST /v1/ai/goal-breakdown": () => createProblem(503, "ai_unavailable"),
  "POST /v1/ai/insights": () => createProblem(503, "ai_unavailable"),
  "POST /v1/ai/replan": () => createProblem(503, "ai_unavailable"),
};
