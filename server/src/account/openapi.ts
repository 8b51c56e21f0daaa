import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { describeJsonBody, describeJsonResponse, describeProblem } from "../http/openapi.js";
import { userSchema } from "../schemas/rows.js";
import { passwordChangeSchema, profilePatchSchema, profileSchema } from "./schemas.js";

const userResponse = describeJsonResponse("The stored user", userSchema);

export const accountPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/v1/me",
    operationId: "getMe",
    summary: "Read the signed-in user",
    responses: { 200: userResponse },
  },
  {
    method: "put",
    path: "/v1/me",
    operationId: "putMe",
    summary: "Replace the profile, unless the stored one has a later updatedAt",
    request: { body: describeJsonBody(profileSchema) },
    responses: { 200: userResponse },
  },
  {
    method: "patch",
    path: "/v1/me",
    operationId: "patchMe",
    summary: "Change some fields; a change of timezone alone leaves updatedAt as it is",
    request: { body: describeJsonBody(profilePatchSchema) },
    responses: { 200: userResponse },
  },
  {
    method: "delete",
    path: "/v1/me",
    operationId: "deleteMe",
    summary: "Delete the account with all its rows and media",
    responses: { 204: { description: "Deleted; its tokens now answer 401 account_deleted" } },
  },
  {
    method: "put",
    path: "/v1/me/password",
    operationId: "changePassword",
    summary: "Change the password, and revoke the other tokens",
    request: { body: describeJsonBody(passwordChangeSchema) },
    responses: { 204: { description: "Changed" }, 403: describeProblem("wrong_password") },
  },
  {
    method: "get",
    path: "/v1/me/export",
    operationId: "exportAccount",
    summary: "Download all rows as JSON, with the media",
    responses: {
      200: {
        description: "A streamed ZIP archive",
        content: { "application/zip": { schema: { type: "string", format: "binary" } } },
      },
    },
  },
];
