import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from "../dev/database.js";
import { applyMigrations } from "../src/db/migrations.js";

/** A database and a media directory that nothing else uses. */
export interface TestStorage {
  databaseUrl: string;
  mediaDirectory: string;
  remove(): Promise<void>;
}

export async function createEmptyStorage(): Promise<TestStorage> {
  const databaseName = `focus_routine_test_${randomUUID().replaceAll("-", "")}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "focus-routine-media-"));
  return {
    databaseUrl,
    mediaDirectory,
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

export async function createMigratedStorage(): Promise<TestStorage> {
  const storage = await createEmptyStorage();
  await applyMigrations(storage.databaseUrl);
  return storage;
}
