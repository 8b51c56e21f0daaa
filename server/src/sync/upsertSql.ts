import type { Collection } from "./collection.js";
import { buildLockAccountSql, NOTIFY_OTHER_PHONES_SQL } from "./cursor.js";
import { getColumns, getTableName } from "./tables.js";

const LATER_EDIT_WINS = "excluded.updated_at > stored.updated_at";

/** By how much a written row changes the completion count: -1, 0 or 1. */
const COMPLETION_DELTA = "(is_completion IS TRUE)::int - (was_completion IS TRUE)::int";

/**
 * One statement that locks the account, writes the rows, and updates the account's counters.
 * Parameters: $1 userId, $2 tokenId, $3 a JSON array of records keyed by column name.
 * It writes and returns nothing unless the users row exists and meets `accountCondition`.
 *
 * The record at index n takes the cursor base_cursor + n + 1, and the users row takes the one after
 * the last if its completion count changes. writtenIds is null if every record was written.
 */
export function buildUpsertSql(collection: Collection, accountCondition?: string): string {
  const table = getTableName(collection);
  const columnNames = getColumns(collection).map(column => column.name);
  const recordValues = columnNames.map(name => `record.${name}`).join(", ");
  const hasCompletions = collection.completionField !== undefined;

  return `
    WITH account AS (${buildLockAccountSql(accountCondition)}),
    written AS (
      INSERT INTO ${table} AS stored (user_id, sync_cursor, ${columnNames.join(", ")})
      SELECT $1, base_cursor + record.ordinality, ${recordValues}
      FROM account, jsonb_populate_recordset(NULL::${table}, $3) WITH ORDINALITY record
      ON CONFLICT (user_id, id) DO UPDATE
      SET sync_cursor = excluded.sync_cursor,
          ${hasCompletions ? "was_completion = stored.is_completion," : ""}
          -- "excluded" cannot tell an absent field from null, so the record is merged into "stored".
          (${columnNames.join(", ")}) = (
            SELECT ${recordValues}
            FROM account,
                 jsonb_populate_record(stored, $3 -> (excluded.sync_cursor - base_cursor - 1)::int) record
          )
      WHERE ${collection.replaceCondition ?? LATER_EDIT_WINS}
      -- PostgreSQL leaves xmax at 0 in a row that did not conflict.
      RETURNING id, xmax = 0 AS is_new, ${hasCompletions ? COMPLETION_DELTA : 0} AS completion_delta
    ),
    totals AS (
      SELECT coalesce(array_agg(id), '{}') AS written_ids,
             count(*) AS written_count,
             count(*) FILTER (WHERE is_new) AS new_count,
             coalesce(sum(completion_delta), 0) AS completion_delta
      FROM written
    )
    UPDATE users
    SET row_count = row_count + new_count,
        completion_count = completion_count + completion_delta,
        latest_sync_cursor = base_cursor + jsonb_array_length($3) + 1,
        sync_cursor = CASE WHEN completion_delta = 0 THEN sync_cursor
                           ELSE base_cursor + jsonb_array_length($3) + 1 END
    FROM account, totals WHERE id = $1
    RETURNING previous_cursor AS "previousCursor", latest_sync_cursor AS "latestCursor",
              CASE WHEN written_count < jsonb_array_length($3) THEN to_json(written_ids) END AS "writtenIds",
              (${NOTIFY_OTHER_PHONES_SQL} AND written_count > 0)`;
}
