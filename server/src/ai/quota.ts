import type { Queryable } from "../db/pool.js";
import { ProblemError } from "../http/problem.js";

const SECONDS_PER_DAY = 24 * 60 * 60;

/**
 * Counts one model call, or throws ai_quota_exceeded. The day is the UTC day, so that a change of
 * `User.timezone` does not reset the count.
 */
export async function consumeAiQuota(
  database: Queryable,
  userId: string,
  callsPerDay: number,
  now: Date,
): Promise<void> {
  const { rowCount } = await database.query(
    `INSERT INTO ai_usage AS stored (user_id, usage_date, call_count) VALUES ($1, $2, 1)
     ON CONFLICT (user_id) DO UPDATE
     SET call_count = CASE WHEN stored.usage_date < $2 THEN 1 ELSE stored.call_count + 1 END,
         usage_date = greatest(stored.usage_date, $2)
     WHERE stored.usage_date < $2 OR stored.call_count < $3`,
    [userId, now.toISOString().slice(0, "YYYY-MM-DD".length), callsPerDay],
  );
  if (rowCount === 0) {
    throw new ProblemError(
      "ai_quota_exceeded",
      `The limit is ${callsPerDay} AI calls per UTC day.`,
      {
        retryAfterSeconds: SECONDS_PER_DAY - (Math.floor(now.getTime() / 1000) % SECONDS_PER_DAY),
      },
    );
  }
}
