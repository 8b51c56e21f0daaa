import type { Tombstone } from "../api/generated";
import { toInstant } from "../domain/dates";
import type { Database } from "../services/database";
import type { RowTypes, StoredRow, WritableCollection } from "./collections";
import { defineLocalValue } from "./localValue";
import { enqueueRow } from "./outbox";
import { getStoredRow, putRows } from "./rows";

/** The server's clock minus this phone's, in milliseconds. */
export const clockOffsetValue = defineLocalValue("clockOffsetMs", 0);

export type RowChange = {
  [Name in WritableCollection]: {
    collection: Name;
    row: Omit<RowTypes[Name], "updatedAt">;
    /** For automatic writes: an early `updatedAt`, which loses to any edit by the user. */
    fixedUpdatedAt?: string;
  };
}[WritableCollection];

export interface Deletion {
  collection: WritableCollection;
  deletedId: string;
}

export type Change = (RowChange | Deletion) & {
  /** Outranks only the version that it was made on, so any edit on another phone wins. */
  isBackdated?: boolean;
};

/** An edit always outranks the version that it was made on, even on a slow clock. */
function getUpdatedAt(previousRow: StoredRow | null, serverNow: number): string {
  return toInstant(Math.max(serverNow, previousRow ? Date.parse(previousRow.updatedAt) + 1 : 0));
}

/** Keeps `done`, since deleting a done task does not lower the level. */
function createTombstone(id: string, previousRow: StoredRow | null, updatedAt: string): Tombstone {
  const done = previousRow && "done" in previousRow ? previousRow.done : undefined;
  return { id, updatedAt, deletedAt: updatedAt, done };
}

function createRow(database: Database, change: Change, serverNow: number): StoredRow {
  const id = "row" in change ? change.row.id : change.deletedId;
  const previousRow = getStoredRow(database, change.collection, id);
  const updatedAt = getUpdatedAt(previousRow, change.isBackdated ? 0 : serverNow);
  if ("deletedId" in change) return createTombstone(id, previousRow, updatedAt);
  return { ...change.row, updatedAt: change.fixedUpdatedAt ?? updatedAt, deletedAt: null };
}

/** Stores each change and queues it for the server. Call it inside a transaction. */
export function writeChanges(database: Database, changes: Change[], now: number): void {
  const serverNow = now + clockOffsetValue.read(database);
  for (const change of changes) {
    const row = createRow(database, change, serverNow);
    putRows(database, change.collection, [row]);
    enqueueRow(database, change.collection, row.id);
  }
}
