import { Router, type RequestHandler } from "express";
import type { AppDependencies } from "../dependencies.js";
import { parseSmallJsonBody } from "../http/jsonBody.js";
import { ProblemError } from "../http/problem.js";
import { getClientAddress } from "../http/rateLimits.js";
import { createSharedLimiter } from "../http/sharedLimiter.js";
import { parseInput } from "../http/validation.js";
import { createCredentialVerifier } from "./credentials.js";
import { createResetMail, resetPassword } from "./passwordReset.js";
import {
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from "./schemas.js";
import { signIn, signUp } from "./sessions.js";
import { revokeToken } from "./tokens.js";

/** Mounted at /v1/auth, before the authentication middleware, which sign-out applies itself. */
export function createAuthRouter(
  { pool, limits, logger, mailer }: AppDependencies,
  authenticate: RequestHandler,
): Router {
  const verifyCredentials = createCredentialVerifier(pool, limits);
  const signUpLimiter = createSharedLimiter(pool, limits, "signUpsPerAddress");
  const signInLimiter = createSharedLimiter(pool, limits, "signInsPerAddress");
  const resetAddressLimiter = createSharedLimiter(pool, limits, "resetRequestsPerAddress");
  const resetEmailLimiter = createSharedLimiter(pool, limits, "resetRequestsPerEmail");
  const resetAttemptLimiter = createSharedLimiter(pool, limits, "resetAttemptsPerEmail");
  const router = Router();
  router.use(parseSmallJsonBody);

  router.post("/sign-up", async (request, response) => {
    const signUpRequest = parseInput(signUpSchema, request.body);
    await signUpLimiter.consume(getClientAddress(request));
    response.status(201).json(await signUp(pool, signUpRequest));
  });

  router.post("/sign-in", async (request, response) => {
    const credentials = parseInput(signInSchema, request.body);
    const account = await verifyCredentials(credentials, getClientAddress(request));
    const session = account && (await signIn(pool, account));
    if (!session) throw new ProblemError("invalid_credentials", "The email or password is wrong.");
    response.json(session);
  });

  router.post("/sign-out", authenticate, async (request, response) => {
    await revokeToken(pool, request.auth.tokenId);
    response.status(204).end();
  });

  router.get("/options", (_request, response) => {
    response.json({ passwordResetAvailable: mailer !== undefined });
  });

  router.post("/password-reset", async (request, response) => {
    if (!mailer) throw new ProblemError("not_found", "Password reset is not configured.");
    const { email } = parseInput(resetRequestSchema, request.body);
    await resetAddressLimiter.consume(getClientAddress(request));
    await resetEmailLimiter.consume(email);
    const mail = await createResetMail(pool, email);
    // Not awaited: the SMTP delay would reveal that the address has an account. The error is
    // logged by its code alone, because an SMTP message quotes the recipient.
    if (mail) {
      mailer.sendMail(mail).catch(({ code }) => logger.error({ code }, "Reset mail not sent"));
    }
    response.status(202).end();
  });

  router.post("/password-reset/confirm", async (request, response) => {
    const confirmation = parseInput(resetConfirmationSchema, request.body);
    await signInLimiter.consume(getClientAddress(request));
    await resetAttemptLimiter.consume(confirmation.email);
    response.json(await resetPassword(pool, confirmation));
  });

  return router;
}
