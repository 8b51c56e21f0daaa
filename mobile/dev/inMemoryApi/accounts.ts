import type { User } from "../../src/api/generated";
import type { Collection, StoredRow } from "../../src/database/collections";
import { getLevelProgress } from "../../src/domain/levels";

export interface RowRecord {
  collection: Collection;
  row: StoredRow;
  syncCursor: number;
}

export interface Account {
  id: string;
  password: string;
  isDeleted: boolean;
  latestSyncCursor: number;
  /** When `records` were last restored from a backup. */
  restoredAt?: string;
  /** By "collection/id". */
  records: Map<string, RowRecord>;
}

export function findRow(account: Account, collection: Collection, id: string): StoredRow | null {
  return account.records.get(`${collection}/${id}`)?.row ?? null;
}

export function listRows(account: Account, collection: Collection): StoredRow[] {
  const records = [...account.records.values()];
  return records.filter(record => record.collection === collection).map(record => record.row);
}

export function storeRow(account: Account, collection: Collection, row: StoredRow): void {
  account.latestSyncCursor += 1;
  const record = { collection, row, syncCursor: account.latestSyncCursor };
  account.records.set(`${collection}/${row.id}`, record);
}

export function getUser(account: Account): User {
  const completionCount = [...account.records.values()].filter(
    ({ row }) => ("done" in row && row.done) || ("status" in row && row.status === "completed"),
  ).length;
  const { level } = getLevelProgress(completionCount);
  return { ...(findRow(account, "users", account.id) as User), completionCount, level };
}
