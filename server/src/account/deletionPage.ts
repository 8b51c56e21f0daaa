import { fileURLToPath } from "node:url";
import express, { Router, type ErrorRequestHandler } from "express";
import helmet from "helmet";
import { z } from "zod";
import { createCredentialVerifier } from "../auth/credentials.js";
import { signInSchema } from "../auth/schemas.js";
import type { AppDependencies } from "../dependencies.js";
import { convertToProblem } from "../http/errorHandler.js";
import { ProblemError, type ProblemCode } from "../http/problem.js";
import { getClientAddress } from "../http/rateLimits.js";
import { parseInput } from "../http/validation.js";
import { deleteAccount } from "./deleteAccount.js";
import { renderDeletionForm, renderDeletionResult } from "./deletionPageHtml.js";

const PAGE_PATH = "/delete-account";
const PUBLIC_DIRECTORY = fileURLToPath(new URL("../../public", import.meta.url));
const FONT_PATH = fileURLToPath(
  import.meta.resolve("@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2"),
);

const formSchema = signInSchema.extend({ confirmed: z.literal("on") });

const MESSAGES_BY_CODE: Partial<Record<ProblemCode, string>> = {
  invalid_request: "Enter your email and password, and tick the box.",
  wrong_password: "That email and password don't match an account. Nothing was deleted.",
  rate_limited: "Too many tries. Wait a little while, then try again.",
  service_unavailable: "We can't reach your account right now. Try again in a minute.",
};

/** The web page for account deletion that Google Play requires. It needs no script. */
export function createDeletionPageRouter(dependencies: AppDependencies): Router {
  const verifyCredentials = createCredentialVerifier(dependencies.pool, dependencies.limits);
  const router = Router();
  router.use(helmet());

  router.get("/assets/nunito.woff2", (_request, response) => {
    response.sendFile(FONT_PATH, { dotfiles: "allow" });
  });
  router.use("/assets", express.static(PUBLIC_DIRECTORY));

  router.get(PAGE_PATH, (_request, response) => {
    response.send(renderDeletionForm());
  });

  router.post(PAGE_PATH, express.urlencoded({ limit: "16kb" }), async (request, response) => {
    const credentials = parseInput(formSchema, request.body);
    const account = await verifyCredentials(credentials, getClientAddress(request));
    if (!account) throw new ProblemError("wrong_password", "The email or password is wrong.");
    await deleteAccount(dependencies, account.userId);
    response.send(renderDeletionResult());
  });

  router.use(PAGE_PATH, renderFormError);
  return router;
}

const renderFormError: ErrorRequestHandler = (error, request, response, next) => {
  const { code, status } = convertToProblem(error);
  const message = MESSAGES_BY_CODE[code];
  if (!message) return next(error);
  const email = signInSchema.shape.email.safeParse(request.body?.email).data;
  response.status(status).send(renderDeletionForm(email, message));
};
