import type { TestClient } from "./client.js";
import { createJpeg, uploadMedia } from "./media.js";
import { buildFocusSession, buildOneRowPerCollection, type TestRow } from "./rows.js";
import type { TestServer } from "./testServer.js";

export interface FullAccount {
  client: TestClient;
  rows: Record<string, TestRow[]>;
  albumItemId: string;
}

/** The five completed sessions that an insight needs. */
function buildRecentSessions(): TestRow[] {
  return [1, 2, 3, 4, 5].map(dayCount => {
    const endMs = Date.now() - dayCount * 24 * 60 * 60 * 1000;
    return buildFocusSession({
      startedAt: new Date(endMs - 25 * 60 * 1000).toISOString(),
      endedAt: new Date(endMs).toISOString(),
    });
  });
}

/** An account with a row in every table and a photo. The server needs a language model. */
export async function createFullAccount(server: TestServer): Promise<FullAccount> {
  const client = await server.signUp();
  const rows = buildOneRowPerCollection();
  await client.sync(rows);
  await client.sync({ focusSessions: buildRecentSessions() });
  await client.api.post("/v1/ai/insights").send({}).expect(200);
  await client.api
    .put("/v1/push-tokens")
    .send({ token: client.userId, platform: "ios" })
    .expect(204);
  await server.api.post("/v1/auth/password-reset").send({ email: client.email }).expect(202);
  const { body: albumItem } = await uploadMedia(client, await createJpeg()).expect(201);
  return { client, rows, albumItemId: albumItem.id };
}
