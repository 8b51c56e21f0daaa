import type { Queryable } from "../db/pool.js";
import type { SyncedRow } from "./collection.js";

/** iOS monitors at most 20 regions per app. */
const MAX_PLACE_REMINDERS = 20;

interface StoredReminder {
  id: string;
  updatedAt: Date;
  isPlace: boolean;
}

function isPlaceReminder(row: SyncedRow): boolean {
  return "trigger" in row && row.trigger === "place";
}

export async function findPlaceRemindersOverLimit(
  client: Queryable,
  userId: string,
  rows: SyncedRow[],
): Promise<string[]> {
  const { rows: storedRows } = await client.query<StoredReminder>(
    `SELECT id, updated_at AS "updatedAt", trigger IS NOT DISTINCT FROM 'place' AS "isPlace"
     FROM reminders WHERE user_id = $1 AND (trigger = 'place' OR id = ANY ($2))`,
    [userId, rows.map(row => row.id)],
  );
  const storedTimes = new Map(storedRows.map(row => [row.id, row.updatedAt.getTime()]));
  const placeIds = new Set(storedRows.filter(row => row.isPlace).map(row => row.id));
  // A stale change neither frees a slot nor takes one.
  const newerRows = rows.filter(
    row => Date.parse(row.updatedAt) > (storedTimes.get(row.id) ?? -Infinity),
  );

  // Removals go first, so that a batch can replace one reminder with another in any order.
  for (const row of newerRows) {
    if (!isPlaceReminder(row)) placeIds.delete(row.id);
  }
  const addedIds = newerRows
    .filter(row => isPlaceReminder(row) && !placeIds.has(row.id))
    .map(row => row.id);
  return addedIds.slice(Math.max(0, MAX_PLACE_REMINDERS - placeIds.size));
}
