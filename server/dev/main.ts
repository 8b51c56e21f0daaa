import { fileURLToPath } from "node:url";
import cors from "cors";
import express from "express";
import pretty from "pino-pretty";
import { createApp } from "../src/app.js";
import { readConfig } from "../src/config.js";
import { createDependencies } from "../src/createDependencies.js";
import { applyMigrations } from "../src/db/migrations.js";
import { createLogger } from "../src/logger.js";
import { startServer, stopOnSignal } from "../src/server.js";
import { runCommand } from "../src/startup.js";
import { createDatabaseIfMissing, DEV_DATABASE_URL } from "./database.js";
import { createFakeAi } from "./fakeLanguageModel.js";
import { createFakeMailer } from "./fakeMailer.js";
import { LOOPBACK_LIMITS } from "./limits.js";
import { createTestLogins, TEST_LOGINS } from "./testLogins.js";
import { createTileRouter } from "./tiles.js";

await runCommand(async () => {
  const config = readConfig({
    MEDIA_DIRECTORY: fileURLToPath(new URL("../.data/media", import.meta.url)),
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await applyMigrations(config.DATABASE_URL);

  const configured = createDependencies(config, createLogger(config.LOG_LEVEL, pretty()));
  const fakeAi = createFakeAi();
  const fakeMailer = createFakeMailer();
  const dependencies = {
    ...configured,
    limits: LOOPBACK_LIMITS,
    languageModel: configured.languageModel ?? fakeAi.languageModel,
    mailer: configured.mailer ?? fakeMailer,
  };
  await createTestLogins(dependencies);

  const app = express();
  // The browser preview has another origin. A phone needs no CORS.
  app.use(cors({ exposedHeaders: ["Date", "Retry-After", "Content-Disposition"], maxAge: 3600 }));
  app.get("/dev/logins", (_request, response) => {
    response.json(TEST_LOGINS);
  });
  app.get("/dev/mail", (request, response) => {
    response.json(fakeMailer.findMail(String(request.query.to)));
  });
  app.use(fakeAi.router);
  app.use(createTileRouter());
  app.use(createApp(dependencies));

  const server = await startServer(app, dependencies, config);
  stopOnSignal(server);
  console.log(`API: ${server.url}`);
  for (const { label, email, password } of TEST_LOGINS) {
    console.log(`${label}: ${email} / ${password}`);
  }
});
