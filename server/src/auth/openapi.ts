import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { describeJsonBody, describeJsonResponse, describeProblem } from "../http/openapi.js";
import {
  authOptionsSchema,
  authSessionSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from "./schemas.js";

const sessionResponse = describeJsonResponse("A new bearer token and its user", authSessionSchema);

export const authPaths: RouteConfig[] = [
  {
    method: "post",
    path: "/v1/auth/sign-up",
    operationId: "signUp",
    summary: "Create an account",
    security: [],
    request: { body: describeJsonBody(signUpSchema) },
    responses: { 201: sessionResponse, 409: describeProblem("email_taken") },
  },
  {
    method: "post",
    path: "/v1/auth/sign-in",
    operationId: "signIn",
    summary: "Exchange an email address and a password for a token",
    security: [],
    request: { body: describeJsonBody(signInSchema) },
    responses: { 200: sessionResponse, 401: describeProblem("invalid_credentials") },
  },
  {
    method: "post",
    path: "/v1/auth/sign-out",
    operationId: "signOut",
    summary: "Revoke the bearer token and its push token",
    responses: { 204: { description: "Revoked" } },
  },
  {
    method: "get",
    path: "/v1/auth/options",
    operationId: "getAuthOptions",
    summary: "Report which optional sign-in features are configured",
    security: [],
    responses: { 200: describeJsonResponse("The options", authOptionsSchema) },
  },
  {
    method: "post",
    path: "/v1/auth/password-reset",
    operationId: "requestPasswordReset",
    summary: "Mail a six-digit reset code",
    security: [],
    request: { body: describeJsonBody(resetRequestSchema) },
    responses: {
      202: { description: "Accepted, whether or not the address has an account" },
      404: describeProblem("not_found: the server has no mailer"),
    },
  },
  {
    method: "post",
    path: "/v1/auth/password-reset/confirm",
    operationId: "confirmPasswordReset",
    summary: "Set a new password with a reset code, and revoke all earlier tokens",
    security: [],
    request: { body: describeJsonBody(resetConfirmationSchema) },
    responses: { 200: sessionResponse, 400: describeProblem("invalid_reset_code") },
  },
];
