import { type Request, type Response, Router } from "express";
import type { AppDependencies } from "../dependencies.js";
import { type ProblemCode, ProblemError } from "../http/problem.js";
import { parseInput } from "../http/validation.js";
import { breakDownGoal } from "./goalBreakdown.js";
import { generateInsight } from "./insights.js";
import { LanguageModelError, type LanguageModelFailure } from "./languageModel.js";
import { type PromptRunner, runPrompt } from "./prompt.js";
import { consumeAiQuota } from "./quota.js";
import { replanBlocks } from "./replan.js";
import {
  goalBreakdownRequestSchema,
  insightRequestSchema,
  replanRequestSchema,
} from "./schemas.js";

const PROBLEMS_BY_FAILURE: Record<LanguageModelFailure, [ProblemCode, string]> = {
  unavailable: ["ai_unavailable", "The language model is unavailable."],
  timeout: ["ai_timeout", "The language model did not reply before the timeout."],
  invalidReply: ["ai_invalid_reply", "The language model's reply is invalid."],
};

export function createAiRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.post("/v1/ai/goal-breakdown", async (request, response) => {
    const goal = parseInput(goalBreakdownRequestSchema, request.body);
    response.json(await breakDownGoal(createPromptRunner(dependencies, request, response), goal));
  });

  router.post("/v1/ai/insights", async (request, response) => {
    const { refresh } = parseInput(insightRequestSchema, request.body ?? {});
    const promptRunner = createPromptRunner(dependencies, request, response);
    response.json(await generateInsight(dependencies.pool, promptRunner, request.auth, refresh));
  });

  router.post("/v1/ai/replan", async (request, response) => {
    const run = parseInput(replanRequestSchema, request.body);
    response.json(await replanBlocks(createPromptRunner(dependencies, request, response), run));
  });

  return router;
}

/** The runner charges the caller's quota, and cancels the model call if the caller disconnects. */
function createPromptRunner(
  { pool, logger, limits, languageModel }: AppDependencies,
  request: Request,
  response: Response,
): PromptRunner {
  const cancellation = new AbortController();
  response.once("close", () => cancellation.abort());

  return async prompt => {
    if (!languageModel) {
      throw new ProblemError("ai_unavailable", "No language model is configured.");
    }
    await consumeAiQuota(pool, request.auth.userId, limits.aiCallsPerUserPerDay, new Date());
    try {
      return await runPrompt(languageModel, prompt, {
        timeoutMs: limits.aiTimeoutMs,
        cancelSignal: cancellation.signal,
      });
    } catch (error) {
      if (!(error instanceof LanguageModelError)) throw error;
      logger.warn({ err: error, schemaName: prompt.schemaName }, "Language model call failed");
      throw new ProblemError(...PROBLEMS_BY_FAILURE[error.failure]);
    }
  };
}
