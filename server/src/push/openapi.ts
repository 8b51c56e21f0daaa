import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { describeJsonBody } from "../http/openapi.js";
import { pushTokenSchema } from "./schemas.js";

export const pushPaths: RouteConfig[] = [
  {
    method: "put",
    path: "/v1/push-tokens",
    operationId: "putPushToken",
    summary: "Register this installation's push token",
    request: { body: describeJsonBody(pushTokenSchema) },
    responses: { 204: { description: "Registered" } },
  },
  {
    method: "delete",
    path: "/v1/push-tokens",
    operationId: "deletePushToken",
    summary: "Remove the push token that was registered with this bearer token",
    responses: { 204: { description: "Removed, or none was registered" } },
  },
  {
    method: "get",
    path: "/v1/events",
    operationId: "streamEvents",
    summary: "Receive a `changed` event whenever another phone changes the account",
    responses: {
      200: {
        description: "Server-sent events, with comment lines as heartbeats",
        content: { "text/event-stream": { schema: { type: "string" } } },
      },
    },
  },
];
