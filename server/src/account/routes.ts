import { Router } from "express";
import { createCredentialVerifier } from "../auth/credentials.js";
import { replacePasswordHash } from "../auth/passwordChange.js";
import { hashPassword } from "../auth/passwords.js";
import { runTransaction } from "../db/pool.js";
import type { AppDependencies } from "../dependencies.js";
import { ProblemError } from "../http/problem.js";
import { getClientAddress } from "../http/rateLimits.js";
import { createSharedLimiter } from "../http/sharedLimiter.js";
import { parseInput } from "../http/validation.js";
import { createUpdatedAtClamp } from "../sync/clamp.js";
import { deleteAccount } from "./deleteAccount.js";
import { exportAccount } from "./exportAccount.js";
import { passwordChangeSchema, profilePatchSchema, profileSchema } from "./schemas.js";
import { patchProfile, readUser, writeProfile } from "./users.js";

export function createAccountRouter(dependencies: AppDependencies): Router {
  const { pool, limits } = dependencies;
  const verifyCredentials = createCredentialVerifier(pool, limits);
  const exportLimiter = createSharedLimiter(pool, limits, "exportsPerUser");
  const router = Router();

  router.get("/v1/me", async (request, response) => {
    response.json(await readUser(pool, request.auth.userId));
  });

  router.put("/v1/me", async (request, response) => {
    const profile = parseInput(profileSchema, request.body);
    const clampUpdatedAt = createUpdatedAtClamp(Date.now());
    await writeProfile(pool, request.auth, clampUpdatedAt(profile));
    response.json(await readUser(pool, request.auth.userId));
  });

  router.patch("/v1/me", async (request, response) => {
    await patchProfile(pool, request.auth, parseInput(profilePatchSchema, request.body));
    response.json(await readUser(pool, request.auth.userId));
  });

  router.delete("/v1/me", async (request, response) => {
    await deleteAccount(dependencies, request.auth.userId);
    response.status(204).end();
  });

  router.put("/v1/me/password", async (request, response) => {
    const { currentPassword, newPassword } = parseInput(passwordChangeSchema, request.body);
    const user = await readUser(pool, request.auth.userId);
    const credentials = { email: user.authSubject, password: currentPassword };
    if (!(await verifyCredentials(credentials, getClientAddress(request)))) {
      throw new ProblemError("wrong_password", "currentPassword is wrong.");
    }
    const passwordHash = await hashPassword(newPassword);
    await runTransaction(pool, client => replacePasswordHash(client, request.auth, passwordHash));
    response.status(204).end();
  });

  router.get("/v1/me/export", async (request, response) => {
    const user = await readUser(pool, request.auth.userId);
    await exportLimiter.consume(user.id);
    response.attachment("focus-routine-export.zip");
    await exportAccount(dependencies, user, response);
  });

  return router;
}
