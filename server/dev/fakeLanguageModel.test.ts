import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import express from "express";
import supertest from "supertest";
import { createApp } from "../src/app.js";
import { startTestServer } from "../test/testServer.js";
import { createFakeAi } from "./fakeLanguageModel.js";

const fakeAi = createFakeAi();
const server = await startTestServer({
  languageModel: fakeAi.languageModel,
  limits: { aiTimeoutMs: 200 },
});
const { token } = await server.signUp();
const app = express().use(fakeAi.router, createApp(server.dependencies));
after(() => server.stop());
afterEach(() => setServerMode("valid"));

function setServerMode(mode) {
  return supertest(app).put("/dev/ai-mode").send({ mode }).expect(200);
}

function postJson(path, body) {
  return supertest(app).post(path).auth(token, { type: "bearer" }).send(body);
}

function requestBreakdown() {
  return postJson("/v1/ai/goal-breakdown", { title: "Learn guitar", weeks: 2 });
}

test("a goal gets two tasks per week", async () => {
  const { body } = await requestBreakdown();
  assert.deepEqual(
    body.weeks.map(week => week.tasks.length),
    [2, 2],
  );
});

test("a 60-minute run is split into three equal blocks", async () => {
  const { body } = await postJson("/v1/ai/replan", {
    title: "Report",
    totalMinutes: 60,
    blocks: [],
  });
  assert.deepEqual(
    body.blocks.map(block => block.minutes),
    [20, 20, 20],
  );
});

test("PUT /dev/ai-mode applies to later requests", async () => {
  await setServerMode("malformed");
  await supertest(app).get("/dev/ai-mode").expect(200, { mode: "malformed" });
  await requestBreakdown().expect(502);
});

test("X-Dev-AI-Mode applies to its own request among concurrent ones", async () => {
  await setServerMode("malformed");
  const modes = ["valid", "malformed", "unavailable", "timeout"];
  const responses = await Promise.all(
    modes.map(mode => requestBreakdown().set("X-Dev-AI-Mode", mode)),
  );
  assert.deepEqual(
    responses.map(response => response.status),
    [200, 502, 503, 504],
  );
});
