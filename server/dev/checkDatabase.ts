import { runCommand } from "../src/startup.js";
import { createDatabaseIfMissing, DEV_DATABASE_URL } from "./database.js";

// Runs before Metro starts, whose output would bury the message about an unreachable database.
await runCommand(() => createDatabaseIfMissing(DEV_DATABASE_URL));
