import { Router } from "express";
import type { AppDependencies } from "../dependencies.js";
import { parseInput } from "../http/validation.js";
import { createEventStreamHandler } from "./eventStream.js";
import { pushTokenSchema } from "./schemas.js";

export function createPushRouter(dependencies: AppDependencies): Router {
  const { pool } = dependencies;
  const router = Router();

  router.put("/v1/push-tokens", async (request, response) => {
    const { token, platform } = parseInput(pushTokenSchema, request.body);
    await pool.query(
      `INSERT INTO push_tokens (auth_token_id, user_id, token, platform)
       SELECT id, user_id, $2, $3 FROM auth_tokens WHERE id = $1 AND user_id IS NOT NULL FOR KEY SHARE
       ON CONFLICT (auth_token_id) DO UPDATE SET token = $2, platform = $3`,
      [request.auth.tokenId, token, platform],
    );
    response.status(204).end();
  });

  router.delete("/v1/push-tokens", async (request, response) => {
    await pool.query("DELETE FROM push_tokens WHERE auth_token_id = $1", [request.auth.tokenId]);
    response.status(204).end();
  });

  router.get("/v1/events", createEventStreamHandler(dependencies));

  return router;
}
