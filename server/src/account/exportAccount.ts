import { once } from "node:events";
import { open } from "node:fs/promises";
import path from "node:path";
import { Readable, type Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants } from "node:zlib";
import { ZipArchive } from "archiver";
import type { Queryable } from "../db/pool.js";
import type { AppDependencies } from "../dependencies.js";
import { findMediaFile } from "../media/mediaFiles.js";
import type { User } from "../schemas/rows.js";
import type { Collection, SyncedRow } from "../sync/collection.js";
import { albumItemsCollection, ownedCollections } from "../sync/collections.js";
import { readPage, type Page } from "../sync/readRows.js";

const PAGE_SIZE = 1_000;

interface ArchiveEntry {
  name: string;
  content: Readable;
}

/** Streams a ZIP archive of the account, with one page of rows or one file open at a time. */
export async function exportAccount(
  dependencies: AppDependencies,
  user: User,
  destination: Writable,
): Promise<void> {
  // Media gains nothing from deflate, but Android's ZipInputStream refuses a streamed entry without.
  const archive = new ZipArchive({ zlib: { level: constants.Z_BEST_SPEED } });
  const archiveClosed = new AbortController();
  archive.once("close", () => archiveClosed.abort());

  async function appendEntries(): Promise<void> {
    for await (const { name, content } of listEntries(dependencies, user)) {
      content.once("error", error => archive.destroy(error));
      try {
        archive.append(content, { name });
        await once(archive, "entry", { signal: archiveClosed.signal });
      } finally {
        content.destroy();
      }
    }
    await archive.finalize();
  }

  await Promise.all([pipeline(archive, destination), appendEntries()]);
}

async function* listEntries(
  { pool, mediaDirectory }: AppDependencies,
  user: User,
): AsyncGenerator<ArchiveEntry> {
  yield { name: "user.json", content: Readable.from(`${JSON.stringify(user, null, 2)}\n`) };
  for (const collection of ownedCollections) {
    const json = serializeJsonArray(readPages(pool, user.id, collection));
    yield { name: `${collection.name}.json`, content: Readable.from(json, { objectMode: false }) };
  }
  for await (const items of readPages(pool, user.id, albumItemsCollection)) {
    for (const { id, takenAt } of items) {
      const filePath = await findMediaFile(mediaDirectory, user.id, id);
      // The item was deleted after its page was read.
      if (!filePath) continue;
      const name = `media/${takenAt.slice(0, 10)}-${id}${path.extname(filePath)}`;
      yield { name, content: (await open(filePath)).createReadStream() };
    }
  }
}

async function* readPages<Row extends SyncedRow>(
  database: Queryable,
  userId: string,
  collection: Collection<Row>,
): AsyncGenerator<Row[]> {
  let cursor: string | null = null;
  do {
    const page: Page<Row> = await readPage(database, userId, collection, {
      cursor,
      limit: PAGE_SIZE,
    });
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

/** One row a line. */
async function* serializeJsonArray(pages: AsyncIterable<object[]>): AsyncGenerator<string> {
  let separator = "\n";
  yield "[";
  for await (const rows of pages) {
    if (rows.length === 0) continue;
    yield separator + rows.map(row => JSON.stringify(row)).join(",\n");
    separator = ",\n";
  }
  yield "\n]\n";
}
