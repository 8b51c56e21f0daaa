import supertest from "supertest";
import { createFakeMailer, type FakeMailer } from "../dev/fakeMailer.js";
import { LOOPBACK_LIMITS } from "../dev/limits.js";
import { createApp } from "../src/app.js";
import { readConfig } from "../src/config.js";
import { createDependencies } from "../src/createDependencies.js";
import type { AppDependencies } from "../src/dependencies.js";
import type { Limits } from "../src/limits.js";
import { startServer, type RunningServer } from "../src/server.js";
import { signInClient, signUpClient, type TestClient } from "./client.js";
import { createMigratedStorage, type TestStorage } from "./storage.js";

export interface TestServerOptions extends Partial<Omit<AppDependencies, "limits">> {
  limits?: Partial<Limits>;
  /** Another server's storage, which makes this one a second instance. */
  storage?: TestStorage;
}

export interface TestServer
  extends RunningServer, Pick<AppDependencies, "pool" | "mediaDirectory"> {
  storage: TestStorage;
  dependencies: AppDependencies;
  mailer: FakeMailer;
  /** Sends no token. */
  api: ReturnType<typeof supertest>;
  signUp(overrides?: object): Promise<TestClient>;
  /** A second phone of the same user. */
  signIn(client: TestClient): Promise<TestClient>;
}

/** Starts the app on a free loopback port. `stop` also removes the storage that it created. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { storage: sharedStorage, limits, ...overrides } = options;
  const storage = sharedStorage ?? (await createMigratedStorage());
  const config = readConfig({
    DATABASE_URL: storage.databaseUrl,
    DATABASE_POOL_SIZE: "5",
    MEDIA_DIRECTORY: storage.mediaDirectory,
    PORT: "0",
    LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
  });
  const mailer = createFakeMailer();
  const dependencies = {
    ...createDependencies(config),
    mailer,
    limits: { ...LOOPBACK_LIMITS, ...limits },
    ...overrides,
  };
  const server = await startServer(createApp(dependencies), dependencies, config);
  return {
    url: server.url,
    storage,
    dependencies,
    pool: dependencies.pool,
    mediaDirectory: dependencies.mediaDirectory,
    mailer,
    api: supertest(server.url),
    signUp: signUpOverrides => signUpClient(server.url, signUpOverrides),
    signIn: client => signInClient(server.url, client.email),
    async stop() {
      await server.stop();
      if (!sharedStorage) await storage.remove();
    },
  };
}
