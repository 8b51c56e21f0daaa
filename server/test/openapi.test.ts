import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { Ajv2020 } from "ajv/dist/2020.js";
import addFormats from "ajv-formats";
import { createFakeLanguageModel } from "../dev/fakeLanguageModel.js";
import { createApp } from "../src/app.js";
import { buildOpenApiDocument } from "../src/openapi.js";
import { createFullAccount } from "./fullAccount.js";
import { createRequest, openApiDocument, operations, sendValidRequest } from "./operations.js";
import { rowBuilders } from "./rows.js";
import { startTestServer } from "./testServer.js";

const PUBLIC_OPERATION_IDS = [
  "confirmPasswordReset",
  "getAuthOptions",
  "getLiveness",
  "getReadiness",
  "requestPasswordReset",
  "signIn",
  "signUp",
];

const server = await startTestServer({ languageModel: createFakeLanguageModel() });
after(() => server.stop());

// The owner has a row with the photo's id in every collection, and other users send that id.
const owner = await createFullAccount(server);
const ownerRows = Object.entries(rowBuilders).map(([name, build]) => [
  name,
  [build({ id: owner.albumItemId })],
]);
const ownerSnapshot = await owner.client.sync(Object.fromEntries(ownerRows));

const ajv = addFormats(new Ajv2020({ strict: false }));
const protectedOperations = operations.filter(({ security }) => security.length > 0);
/** The event stream never ends; src/push tests what it sends, and to whom. */
const isFinite = ({ operationId }) => operationId !== "streamEvents";

function assertMatchesSchema(operation, response) {
  const { content } = operation.responses[response.status] ?? operation.responses.default;
  if (!content) return;
  assert.ok(response.type in content, `${response.status} ${response.type} is not documented`);
  if (!response.type.endsWith("json")) return;
  const schema = { ...content[response.type].schema, components: openApiDocument.components };
  assert.ok(ajv.validate(schema, response.body), ajv.errorsText());
}

test('openapi.json is current; if not, run "npm run openapi"', () => {
  assert.deepEqual(openApiDocument, JSON.parse(JSON.stringify(buildOpenApiDocument())));
});

test("every route behind the authentication middleware is documented", () => {
  const routes = createApp(server.dependencies)
    .router.stack.flatMap(layer => layer.handle.stack ?? layer)
    .flatMap(({ route }) =>
      route ? [`${route.stack[0].method} ${route.path.replace(":id", "{id}")}`] : [],
    );
  const documentedRoutes = operations.map(({ method, path }) => `${method} ${path}`);
  // Express does not expose the prefix of a mounted router, so /v1/auth is left out.
  const isApiRoute = route => / \/v1\/(?!auth)/.test(route);
  assert.deepEqual(routes.filter(isApiRoute).sort(), documentedRoutes.filter(isApiRoute).sort());
});

test("only the expected routes are public", () => {
  const publicOperations = operations.filter(operation => !protectedOperations.includes(operation));
  assert.deepEqual(
    publicOperations.map(({ operationId }) => operationId).sort(),
    PUBLIC_OPERATION_IDS,
  );
});

for (const operation of protectedOperations) {
  test(`${operation.operationId} refuses a missing or unknown token`, async () => {
    const createAnonymousRequest = () => createRequest(server.api, operation, randomUUID());
    assertMatchesSchema(operation, await createAnonymousRequest().expect(401));
    await createAnonymousRequest().auth("unknown", { type: "bearer" }).expect(401);
  });
}

for (const operation of operations.filter(isFinite)) {
  test(`${operation.operationId} succeeds with a response that matches its schema`, async () => {
    const { client, albumItemId } = await createFullAccount(server);
    const id = operation.method === "post" ? randomUUID() : albumItemId;
    const response = await sendValidRequest(server, operation, client, id);
    assert.ok(response.ok, response.text);
    assertMatchesSchema(operation, response);
  });
}

for (const operation of protectedOperations.filter(isFinite)) {
  test(`${operation.operationId} neither reveals nor changes another user's data`, async () => {
    const response = await sendValidRequest(
      server,
      operation,
      await server.signUp(),
      owner.albumItemId,
    );
    assertMatchesSchema(operation, response);
    assert.doesNotMatch(response.type, /^(image|video)/);
    assert.ok(!JSON.stringify(response.body).includes(owner.client.userId));
    assert.deepEqual(await owner.client.sync(), ownerSnapshot);
    await owner.client.api.get(`/v1/album-items/${owner.albumItemId}/media`).expect(200);
  });
}
