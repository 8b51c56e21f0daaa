import type { Auth } from "../auth/authenticate.js";
import type { Queryable } from "../db/pool.js";
import type { AppDependencies } from "../dependencies.js";
import { uuidSchema } from "../schemas/primitives.js";
import { createUpdatedAtClamp } from "./clamp.js";
import type { Collection, SyncedRow } from "./collection.js";
import { usersCollection } from "./collections.js";
import type { WriteResult } from "./cursor.js";
import { getChangeId, parseChange } from "./parseChange.js";
import { readRowsById } from "./readRows.js";
import type { RejectedChange } from "./schemas.js";
import { storeRows } from "./storeRows.js";

type Rejection = Pick<RejectedChange, "id" | "code">;

export interface PushResult {
  writes: WriteResult[];
  /** Whether the server replaced an updatedAt, which the client must then pull. */
  hasClampedRow: boolean;
  rejectedChanges: RejectedChange[];
}

/** Judges each change of one collection alone, and stores the accepted ones. */
export async function pushChanges(
  dependencies: AppDependencies,
  auth: Auth,
  collection: Collection,
  changes: unknown[],
): Promise<PushResult> {
  const clampUpdatedAt = createUpdatedAtClamp(Date.now());
  const validRows: SyncedRow[] = [];
  const rejections: Rejection[] = [];
  let hasClampedRow = false;

  for (const change of changes) {
    const row = parseChange(collection, change).data;
    const isOtherUser = collection === usersCollection && row?.id !== auth.userId;
    if (!row || collection.isPullOnly || isOtherUser) {
      rejections.push({ id: getChangeId(change), code: "invalid" });
      continue;
    }
    const clampedRow = clampUpdatedAt(row);
    hasClampedRow ||= clampedRow !== row;
    validRows.push(clampedRow);
  }

  const writes: WriteResult[] = [];
  for (const rows of splitByOccurrence(validRows)) {
    const write = await storeRows(dependencies, auth, collection, rows);
    writes.push(write);
    for (const id of write.staleIds) rejections.push({ id, code: "stale" });
    for (const id of write.overLimitIds) rejections.push({ id, code: "limit_exceeded" });
  }

  const rejectedChanges = await addStoredRows(dependencies.pool, auth, collection, rejections);
  return { writes, hasClampedRow, rejectedChanges };
}

/** One statement cannot write a row twice, so the nth change to an id goes into the nth batch. */
function splitByOccurrence(rows: SyncedRow[]): SyncedRow[][] {
  const batches: SyncedRow[][] = [];
  const occurrenceCounts = new Map<string, number>();
  for (const row of rows) {
    const batchIndex = occurrenceCounts.get(row.id) ?? 0;
    occurrenceCounts.set(row.id, batchIndex + 1);
    (batches[batchIndex] ??= []).push(row);
  }
  return batches;
}

async function addStoredRows(
  database: Queryable,
  auth: Auth,
  collection: Collection,
  rejections: Rejection[],
): Promise<RejectedChange[]> {
  if (rejections.length === 0) return [];
  await auth.verify();
  const validIds = rejections.flatMap(({ id }) => uuidSchema.safeParse(id).data ?? []);
  const storedRows = await readRowsById(database, auth.userId, collection, validIds);
  const storedRowsById = new Map(storedRows.map(row => [row.id, row]));
  return rejections.map(({ id, code }) => ({
    collection: collection.name,
    id,
    code,
    storedRow: storedRowsById.get(id.toLowerCase()) ?? null,
  }));
}
