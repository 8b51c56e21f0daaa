import type { ZodType } from "zod";

import type { RejectedChange, SyncRequest, User } from "../../src/api/generated";
import * as schemas from "../../src/api/generated/zod.gen";
import type { StoredRow, WritableCollection } from "../../src/database/collections";
import { MINUTE_MS, toInstant } from "../../src/domain/dates";
import { type Account, findRow, getUser, listRows, storeRow } from "./accounts";
import { createProblem, type Routes } from "./http";

const MAX_CHANGE_COUNT = 500;
const PAGE_SIZE = 2000;
const MAX_PLACE_REMINDER_COUNT = 20;

const ROW_SCHEMAS: Record<WritableCollection, ZodType> = {
  users: schemas.zUser,
  focusSessions: schemas.zFocusSession,
  goals: schemas.zGoal,
  tasks: schemas.zTask,
  routines: schemas.zRoutine,
  attackRuns: schemas.zAttackRun,
  attackBlocks: schemas.zAttackBlock,
  reminders: schemas.zReminder,
  reminderFires: schemas.zReminderFire,
};

function isConfirmed(row: StoredRow): boolean {
  return "state" in row && row.state === "confirmed";
}

function isPlaceReminder(row: StoredRow): boolean {
  return "trigger" in row && row.trigger === "place";
}

function isStale(row: StoredRow, storedRow: StoredRow): boolean {
  const areBothLive = !row.deletedAt && !storedRow.deletedAt;
  if (areBothLive && isConfirmed(row) !== isConfirmed(storedRow)) return isConfirmed(storedRow);
  return Date.parse(row.updatedAt) <= Date.parse(storedRow.updatedAt);
}

function mergeRows(row: StoredRow, storedRow: StoredRow | null): StoredRow {
  if (row.deletedAt) {
    const done = "done" in row ? row.done : undefined;
    return { id: row.id, updatedAt: row.updatedAt, deletedAt: row.deletedAt, done };
  }
  if ("displayName" in row) {
    const { displayName, focusMinutes, breakMinutes, updatedAt } = row;
    return { ...(storedRow as User), displayName, focusMinutes, breakMinutes, updatedAt };
  }
  return { ...storedRow, ...row, deletedAt: null } as StoredRow;
}

/** Stores the row and returns null, or returns why it was rejected. */
export function applyChange(
  account: Account,
  collection: WritableCollection,
  pushedRow: StoredRow,
): RejectedChange["code"] | null {
  const schema = pushedRow.deletedAt ? schemas.zTombstone : ROW_SCHEMAS[collection];
  if (!schema.safeParse(pushedRow).success) return "invalid";

  const isFromTheFuture = Date.parse(pushedRow.updatedAt) > Date.now() + MINUTE_MS;
  const row = isFromTheFuture ? { ...pushedRow, updatedAt: toInstant(Date.now()) } : pushedRow;
  const storedRow = findRow(account, collection, row.id);
  if (storedRow && isStale(row, storedRow)) return "stale";

  if (isPlaceReminder(row)) {
    const others = listRows(account, "reminders").filter(other => other.id !== row.id);
    if (others.filter(isPlaceReminder).length >= MAX_PLACE_REMINDER_COUNT) return "limit_exceeded";
  }
  storeRow(account, collection, mergeRows(row, storedRow));
  return null;
}

function pullRows(account: Account, syncCursor: number): object {
  const records = [...account.records.values()]
    .filter(record => record.syncCursor > syncCursor)
    .sort((a, b) => a.syncCursor - b.syncCursor);
  const page = records.slice(0, PAGE_SIZE);

  const changes: Record<string, StoredRow[]> = {};
  for (const { collection, row } of page) {
    (changes[collection] ??= []).push(collection === "users" ? getUser(account) : row);
  }
  const hasMore = records.length > page.length;
  return { syncCursor: page.at(-1)?.syncCursor ?? syncCursor, hasMore, changes };
}

export const syncRoutes: Routes = {
  "POST /v1/sync": ({ account, body }) => {
    const { syncCursor, changes = {} } = body as SyncRequest;
    const batches = Object.entries(changes) as [WritableCollection, StoredRow[]][];
    if (batches.flatMap(([, rows]) => rows).length > MAX_CHANGE_COUNT) {
      return createProblem(400, "invalid_request");
    }

    const rejectedChanges = batches.flatMap(([collection, rows]) =>
      rows.flatMap(row => {
        const code = applyChange(account, collection, row);
        const storedRow = findRow(account, collection, row.id);
        return code ? [{ collection, id: row.id, code, storedRow }] : [];
      }),
    );
    const { restoredAt } = account;
    return { status: 200, body: { ...pullRows(account, syncCursor), rejectedChanges, restoredAt } };
  },
};
