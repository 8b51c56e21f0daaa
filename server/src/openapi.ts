import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { accountPaths } from "./account/openapi.js";
import { aiPaths } from "./ai/openapi.js";
import { authPaths } from "./auth/openapi.js";
import { healthPaths } from "./http/health.js";
import { describeProblem } from "./http/openapi.js";
import { mediaPaths } from "./media/openapi.js";
import { pushPaths } from "./push/openapi.js";
import { syncPaths } from "./sync/openapi.js";

const pathsByTag = {
  health: healthPaths,
  auth: authPaths,
  account: accountPaths,
  sync: syncPaths,
  ai: aiPaths,
  media: mediaPaths,
  push: pushPaths,
};

/** A route requires a bearer token unless it declares `security: []`. */
export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearerAuth", { type: "http", scheme: "bearer" });
  for (const [tag, paths] of Object.entries(pathsByTag)) {
    for (const path of paths) {
      registry.registerPath({
        tags: [tag],
        security: [{ bearerAuth: [] }],
        ...path,
        responses: { ...path.responses, default: describeProblem("Any other error") },
      });
    }
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Focus Routine API", version: "1.0.0" },
  });
}
