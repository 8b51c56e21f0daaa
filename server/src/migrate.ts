import { readDatabaseUrl } from "./config.js";
import { applyMigrations } from "./db/migrations.js";
import { runCommand } from "./startup.js";

await runCommand(async () => {
  const names = await applyMigrations(readDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(", ")}.` : "No pending migrations.");
});
