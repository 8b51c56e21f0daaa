import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import express from "express";
import supertest from "supertest";
import { installMessageClasses } from "./messageClasses.js";

test("a request and its response have the app's prototypes before Express sees them", async () => {
  const app = express();
  const server = createServer(installMessageClasses(app), (_request, response) => response.end());
  const [[request, response]] = await Promise.all([
    once(server, "request"),
    supertest(server).get("/"),
  ]);
  assert.equal(Object.getPrototypeOf(request), app.request);
  assert.equal(Object.getPrototypeOf(response), app.response);
});

test("a mounted app keeps its own settings", async () => {
  const mountedApp = express().set("trust proxy", 1);
  mountedApp.get("/", (request, response) => response.json(request.ip));
  const app = express().use(mountedApp);
  const server = createServer(installMessageClasses(app), app);
  const { body } = await supertest(server).get("/").set("X-Forwarded-For", "192.0.2.1");
  assert.equal(body, "192.0.2.1");
});
