import { readFileSync } from "node:fs";
import type supertest from "supertest";
import { ownedCollections } from "../src/sync/collections.js";
import { buildSignUpRequest, TEST_PASSWORD, type TestClient } from "./client.js";
import { createJpeg, uploadMedia } from "./media.js";
import {
  buildOneRowPerCollection,
  buildTask,
  buildTombstone,
  getInstant,
  rowBuilders,
} from "./rows.js";
import type { TestServer } from "./testServer.js";

const photo = await createJpeg();

/** One route of the committed OpenAPI file. */
export interface Operation {
  operationId: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  security: object[];
  responses: Record<string, { content?: Record<string, { schema: object }> }>;
}

export const openApiDocument = JSON.parse(
  readFileSync(new URL("../openapi.json", import.meta.url), "utf8"),
);

export const operations = Object.entries<object>(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]): Operation => ({ ...operation, method, path })),
);

export function createRequest(
  api: TestClient["api"],
  { method, path }: Operation,
  id: string,
): supertest.Test {
  return api[method](path.replace("{id}", id));
}

/** A valid JSON body for each operation that takes one, by operationId. `id` is the URL's id. */
export function buildJsonBodies(
  { email }: TestClient,
  id: string,
  code = "000000",
): Record<string, object> {
  const putBodies = ownedCollections.flatMap(({ name, schema }) => {
    const row = rowBuilders[name]?.({ id, updatedAt: getInstant(1) });
    return row ? [[`put${schema.meta()?.id}`, row]] : [];
  });
  const changes = buildOneRowPerCollection();
  // Adds a tombstone, a stale change and an invalid change that names the URL's id.
  const deletedTask = buildTask();
  changes.tasks?.push(buildTombstone(deletedTask), deletedTask, buildTask({ id, title: "" }));
  const profile = { displayName: "Pip", focusMinutes: 30, breakMinutes: 10 };
  return {
    ...Object.fromEntries(putBodies),
    signUp: buildSignUpRequest(),
    signIn: { email, password: TEST_PASSWORD },
    requestPasswordReset: { email },
    confirmPasswordReset: { email, code, password: TEST_PASSWORD },
    putMe: { ...profile, updatedAt: new Date().toISOString() },
    patchMe: { ...profile, timezone: "Asia/Seoul" },
    changePassword: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
    syncChanges: { syncCursor: 0, changes },
    putPushToken: { token: "installation", platform: "ios" },
    breakDownGoal: { title: "Learn guitar", weeks: 2 },
    generateInsight: { refresh: false },
    replanBlocks: {
      title: "Write the report",
      totalMinutes: 60,
      blocks: [{ label: "Outline", minutes: 20, state: "missed" }],
    },
  };
}

/** A password reset uses the latest code that the client was mailed. */
export function sendValidRequest(
  server: TestServer,
  operation: Operation,
  client: TestClient,
  id: string,
): supertest.Test {
  const { operationId } = operation;
  if (operationId === "uploadAlbumItem") return uploadMedia(client, photo, { fields: { id } });
  const resetCode = server.mailer.findMail(client.email).at(-1)?.text.match(/\d{6}/)?.[0];
  const body = buildJsonBodies(client, id, resetCode)[operationId];
  return createRequest(client.api, operation, id).send(body);
}
