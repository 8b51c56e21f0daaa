import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import supertest from "supertest";
import type { AuthSession } from "../src/auth/schemas.js";
import type { SyncResponse } from "../src/sync/schemas.js";

export const TEST_PASSWORD = "correct horse battery";

/** One signed-in phone. */
export interface TestClient extends AuthSession {
  userId: string;
  email: string;
  /** Sends the bearer token with every request. */
  api: ReturnType<typeof supertest.agent>;
  /** Calls POST /v1/sync, and asserts a 200. */
  sync(changes?: Record<string, unknown[]>, syncCursor?: number): Promise<SyncResponse>;
}

export function createClient(serverUrl: string, session: AuthSession): TestClient {
  const api = supertest.agent(serverUrl).auth(session.token, { type: "bearer" });
  return {
    token: session.token,
    user: session.user,
    userId: session.user.id,
    email: session.user.authSubject,
    api,
    async sync(changes = {}, syncCursor = 0) {
      const response = await api.post("/v1/sync").send({ syncCursor, changes });
      assert.equal(response.status, 200, response.text);
      return response.body;
    },
  };
}

export function buildSignUpRequest(overrides: object = {}): object {
  return {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    displayName: "Test user",
    timezone: "Europe/Berlin",
    ...overrides,
  };
}

export async function signUpClient(serverUrl: string, overrides?: object): Promise<TestClient> {
  const request = supertest(serverUrl).post("/v1/auth/sign-up");
  const { body } = await request.send(buildSignUpRequest(overrides)).expect(201);
  return createClient(serverUrl, body);
}

export async function signInClient(serverUrl: string, email: string): Promise<TestClient> {
  const request = supertest(serverUrl).post("/v1/auth/sign-in");
  const { body } = await request.send({ email, password: TEST_PASSWORD }).expect(200);
  return createClient(serverUrl, body);
}
