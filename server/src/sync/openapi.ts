import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { describeJsonBody, describeJsonResponse, describeProblem } from "../http/openapi.js";
import { tombstoneSchema } from "../schemas/rows.js";
import type { Collection } from "./collection.js";
import { ownedCollections } from "./collections.js";
import { toKebabCase, toPascalCase } from "./naming.js";
import {
  idParamsSchema,
  pageQuerySchema,
  syncRequestSchema,
  syncResponseSchema,
} from "./schemas.js";

function describeList({ name, schema }: Collection): RouteConfig {
  const pageSchema = z.object({ items: z.array(schema), nextCursor: z.string().nullable() });
  return {
    method: "get",
    path: `/v1/${toKebabCase(name)}`,
    operationId: `list${toPascalCase(name)}`,
    summary: "List live rows in id order",
    request: { query: pageQuerySchema },
    responses: { 200: describeJsonResponse("One page", pageSchema) },
  };
}

function describePut({ name, schema }: Collection): RouteConfig {
  const changeSchema = z.union([schema, tombstoneSchema]);
  return {
    method: "put",
    path: `/v1/${toKebabCase(name)}/{id}`,
    operationId: `put${schema.meta()?.id}`,
    summary: "Create, replace or delete one row, by the rules of sync",
    request: { params: idParamsSchema, body: describeJsonBody(changeSchema) },
    responses: {
      200: describeJsonResponse("The stored row, which is the earlier one if it won", changeSchema),
      409: describeProblem("limit_exceeded"),
    },
  };
}

export const syncPaths: RouteConfig[] = [
  {
    method: "post",
    path: "/v1/sync",
    operationId: "syncChanges",
    summary: "Push local changes, and pull the changes after syncCursor",
    request: { body: describeJsonBody(syncRequestSchema) },
    responses: { 200: describeJsonResponse("Pulled and rejected changes", syncResponseSchema) },
  },
  ...ownedCollections.map(describeList),
  ...ownedCollections.filter(collection => !collection.isPullOnly).map(describePut),
];
