import express, { type Express } from "express";
import helmet from "helmet";
import { createDeletionPageRouter } from "./account/deletionPage.js";
import { createAccountRouter } from "./account/routes.js";
import { createAiRouter } from "./ai/routes.js";
import { createAuthentication } from "./auth/authenticate.js";
import { createDeferredAuthentication, verifyTokenOnError } from "./auth/deferredAuthentication.js";
import { createAuthRouter } from "./auth/routes.js";
import type { AppDependencies } from "./dependencies.js";
import { createErrorHandler } from "./http/errorHandler.js";
import { createHealthRouter } from "./http/health.js";
import { parseJsonBody } from "./http/jsonBody.js";
import { ProblemError } from "./http/problem.js";
import { createRequestLimit, getClientAddress } from "./http/rateLimits.js";
import { createRequestLog } from "./http/requestLog.js";
import { createMediaRouter } from "./media/routes.js";
import { createPushRouter } from "./push/routes.js";
import { createCollectionRouter, createSyncHandler } from "./sync/routes.js";

const USERS_PER_ADDRESS = 10;

export function createApp(dependencies: AppDependencies): Express {
  const { pool, logger, limits } = dependencies;
  const authenticate = createAuthentication(pool);
  const limitUserRequests = createRequestLimit(
    limits.requestsPerMinute,
    request => request.auth.userId,
  );
  const app = express();
  app.set("trust proxy", dependencies.trustedProxyCount);
  app.disable("etag");
  app.disable("x-powered-by");

  app.use(createRequestLog(logger));
  // Helmet's other headers concern documents, so only the deletion page sends them.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });
  app.use(createRequestLimit(limits.requestsPerMinute * USERS_PER_ADDRESS, getClientAddress));

  // The most frequent request comes first, and is the only one with deferred authentication.
  app.post(
    "/v1/sync",
    createDeferredAuthentication(pool),
    limitUserRequests,
    parseJsonBody,
    createSyncHandler(dependencies),
    verifyTokenOnError,
  );

  app.use("/v1/auth", createAuthRouter(dependencies, authenticate));

  // Every /v1 route below requires a token, and no body is read without one.
  app.use("/v1", authenticate, limitUserRequests, parseJsonBody);
  app.use(createCollectionRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createAiRouter(dependencies));
  app.use(createMediaRouter(dependencies));
  app.use(createPushRouter(dependencies));

  // These need no token. They come last, as each router that a request passes delays it.
  app.use(createHealthRouter(pool));
  app.use(createDeletionPageRouter(dependencies));

  app.use(() => {
    throw new ProblemError("not_found", "No route matches the method and path.");
  });
  app.use(createErrorHandler(logger));
  return app;
}
