import type { Queryable } from "../db/pool.js";
import { createAccountDeletedError } from "../http/problem.js";
import type { User } from "../schemas/rows.js";
import { usersCollection } from "../sync/collections.js";
import {
  buildLockAccountSql,
  NOTIFY_OTHER_PHONES_SQL,
  type CursorRange,
  type Writer,
} from "../sync/cursor.js";
import { readRowsById } from "../sync/readRows.js";
import type { Profile, ProfilePatch } from "./schemas.js";

export async function readUser(database: Queryable, userId: string): Promise<User> {
  const [user] = await readRowsById(database, userId, usersCollection, [userId]);
  if (!user || !("authSubject" in user)) throw createAccountDeletedError();
  return user;
}

/** Stores a synced edit of the profile. Resolves to undefined if the stored profile is later. */
export async function writeProfile(
  database: Queryable,
  { userId, tokenId }: Writer,
  { displayName, focusMinutes, breakMinutes, updatedAt }: Profile,
): Promise<CursorRange | undefined> {
  const { rows } = await database.query<CursorRange>(
    `WITH account AS (${buildLockAccountSql()})
     UPDATE users
     SET display_name = $3, focus_minutes = $4, break_minutes = $5, updated_at = $6,
         sync_cursor = base_cursor + 1, latest_sync_cursor = base_cursor + 1
     FROM account WHERE id = $1 AND updated_at < $6::timestamptz(3)
     RETURNING previous_cursor AS "previousCursor", latest_sync_cursor AS "latestCursor",
               (${NOTIFY_OTHER_PHONES_SQL})`,
    [userId, tokenId, displayName, focusMinutes, breakMinutes, updatedAt],
  );
  return rows[0];
}

/**
 * A change of timezone alone keeps updatedAt: the phone sends it automatically, and it must not
 * outrank an edit that another phone has queued.
 */
export async function patchProfile(
  database: Queryable,
  { userId, tokenId }: Writer,
  { displayName, focusMinutes, breakMinutes, timezone }: ProfilePatch,
): Promise<void> {
  const isEdit = [displayName, focusMinutes, breakMinutes].some(value => value !== undefined);
  await database.query(
    `WITH account AS (${buildLockAccountSql()})
     UPDATE users
     SET display_name = coalesce($3, display_name),
         focus_minutes = coalesce($4, focus_minutes),
         break_minutes = coalesce($5, break_minutes),
         timezone = coalesce($6, timezone),
         updated_at = CASE WHEN $7 THEN greatest(now(), updated_at + '1 ms') ELSE updated_at END,
         sync_cursor = base_cursor + 1, latest_sync_cursor = base_cursor + 1
     FROM account WHERE id = $1
     RETURNING (${NOTIFY_OTHER_PHONES_SQL})`,
    [userId, tokenId, displayName, focusMinutes, breakMinutes, timezone, isEdit],
  );
}
