import { createApp } from "./app.js";
import { readConfig } from "./config.js";
import { createDependencies } from "./createDependencies.js";
import { assertMigrated } from "./db/migrations.js";
import { startServer, stopOnSignal } from "./server.js";
import { runCommand } from "./startup.js";

await runCommand(async () => {
  const config = readConfig(process.env);
  await assertMigrated(config.DATABASE_URL);
  const dependencies = createDependencies(config);
  const server = await startServer(createApp(dependencies), dependencies, config);
  stopOnSignal(server);
  dependencies.logger.info({ url: server.url }, "Listening");
});
