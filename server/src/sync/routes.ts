import { Router, type RequestHandler } from "express";
import type { AppDependencies } from "../dependencies.js";
import { ProblemError } from "../http/problem.js";
import { createValidationError, parseInput } from "../http/validation.js";
import { createUpdatedAtClamp } from "./clamp.js";
import type { Collection } from "./collection.js";
import { ownedCollections } from "./collections.js";
import { toKebabCase } from "./naming.js";
import { parseChange } from "./parseChange.js";
import { readPage, readRowsById } from "./readRows.js";
import { idParamsSchema, pageQuerySchema, syncEnvelopeSchema } from "./schemas.js";
import { storeRows } from "./storeRows.js";
import { syncChanges } from "./syncChanges.js";

export function createSyncHandler(dependencies: AppDependencies): RequestHandler {
  return async (request, response) => {
    const envelope = parseInput(syncEnvelopeSchema, request.body);
    response.json(await syncChanges(dependencies, request.auth, envelope));
  };
}

export function createCollectionRouter(dependencies: AppDependencies): Router {
  const router = Router();

  for (const collection of ownedCollections) {
    const path = `/v1/${toKebabCase(collection.name)}`;
    router.get(path, async (request, response) => {
      const query = parseInput(pageQuerySchema, request.query);
      response.json(await readPage(dependencies.pool, request.auth.userId, collection, query));
    });
    if (!collection.isPullOnly) {
      router.put(`${path}/:id`, createPutHandler(dependencies, collection));
    }
  }

  return router;
}

function createPutHandler(dependencies: AppDependencies, collection: Collection): RequestHandler {
  return async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const { data: row, error } = parseChange(collection, request.body);
    if (error) throw createValidationError(error);
    if (row.id !== id) throw new ProblemError("invalid_request", "id differs from the URL's id.");

    const clampUpdatedAt = createUpdatedAtClamp(Date.now());
    const rows = [clampUpdatedAt(row)];
    const { overLimitIds } = await storeRows(dependencies, request.auth, collection, rows);
    if (overLimitIds.length > 0) {
      throw new ProblemError("limit_exceeded", `The account has too many ${collection.name}.`);
    }
    const [storedRow] = await readRowsById(dependencies.pool, request.auth.userId, collection, [
      id,
    ]);
    response.json(storedRow);
  };
}
