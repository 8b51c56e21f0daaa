import { randomUUID } from "node:crypto";
import type pg from "pg";
import { type Queryable, runTransaction } from "../db/pool.js";
import { createAccountDeletedError, ProblemError } from "../http/problem.js";
import type { Insight } from "../schemas/rows.js";
import { insightsCollection } from "../sync/collections.js";
import { lockAccount, type Writer } from "../sync/cursor.js";
import { buildRowJson } from "../sync/tables.js";
import { writeRows } from "../sync/writeRows.js";
import { generateInsightContent } from "./insightContent.js";
import { createLocalTimeConverter } from "./localTime.js";
import type { PromptRunner } from "./prompt.js";
import { aggregateSessions, type SessionSample } from "./sessionAggregates.js";

const HISTORY_DAYS = 30;
const MIN_COMPLETED_SESSIONS = 5;
const MAX_REFRESHES_PER_DAY = 3;

/**
 * Returns a new insight, or today's stored one if `refresh` is false. The refresh count is the
 * number of stored insights, so a failed call uses no refresh.
 */
export async function generateInsight(
  pool: pg.Pool,
  runPrompt: PromptRunner,
  writer: Writer,
  refresh: boolean,
): Promise<Insight> {
  const { userId } = writer;
  const timeZone = await readTimeZone(pool, userId);

  const insightsBeforeCall = await readTodaysInsights(pool, userId, timeZone, new Date());
  if (!refresh && insightsBeforeCall[0]) return insightsBeforeCall[0];
  assertRefreshAvailable(insightsBeforeCall);

  const sessions = await readRecentSessions(pool, userId);
  assertEnoughSessions(sessions);
  const content = await generateInsightContent(
    runPrompt,
    aggregateSessions(sessions, timeZone),
    createLocalTimeConverter(timeZone)(new Date()),
  );

  // The lock is not held during the model call, which would block the user's syncs for seconds, so
  // the checks above are repeated against what concurrent requests have stored since.
  return runTransaction(pool, async client => {
    await lockAccount(client, userId);
    const now = new Date();
    const todaysInsights = await readTodaysInsights(client, userId, timeZone, now);
    if (!refresh && todaysInsights[0]) return todaysInsights[0];
    assertRefreshAvailable(todaysInsights);

    const insight: Insight = {
      id: randomUUID(),
      userId,
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
      deletedAt: null,
      refreshesToday: todaysInsights.length,
      ...content,
    };
    await writeRows(client, writer, insightsCollection, [insight]);
    return insight;
  });
}

function assertRefreshAvailable(todaysInsights: Insight[]): void {
  // The day's first insight is not a refresh.
  if (todaysInsights.length > MAX_REFRESHES_PER_DAY) {
    throw new ProblemError(
      "refresh_limit_reached",
      `The limit is ${MAX_REFRESHES_PER_DAY} refreshes per local day.`,
    );
  }
}

function assertEnoughSessions(sessions: SessionSample[]): void {
  const completedCount = sessions.filter(session => session.status === "completed").length;
  if (completedCount < MIN_COMPLETED_SESSIONS) {
    throw new ProblemError(
      "not_enough_sessions",
      `The last ${HISTORY_DAYS} days have ${completedCount} completed sessions; the minimum is ${MIN_COMPLETED_SESSIONS}.`,
    );
  }
}

async function readTimeZone(database: Queryable, userId: string): Promise<string> {
  const { rows } = await database.query<{ timezone: string }>(
    "SELECT timezone FROM users WHERE id = $1",
    [userId],
  );
  if (!rows[0]) throw createAccountDeletedError();
  return rows[0].timezone;
}

/** The insights of the local day that contains `now`, latest first. */
async function readTodaysInsights(
  database: Queryable,
  userId: string,
  timeZone: string,
  now: Date,
): Promise<Insight[]> {
  const { rows } = await database.query<{ insight: Insight }>(
    `SELECT ${buildRowJson(insightsCollection)} AS insight FROM insights stored
     WHERE user_id = $1 AND created_at > $2::timestamptz - interval '48 hours'
     ORDER BY sync_cursor DESC`,
    [userId, now],
  );
  const toLocalTime = createLocalTimeConverter(timeZone);
  return rows
    .map(row => row.insight)
    .filter(insight => toLocalTime(new Date(insight.createdAt)).date === toLocalTime(now).date);
}

async function readRecentSessions(database: Queryable, userId: string): Promise<SessionSample[]> {
  // The limit exceeds a month of back-to-back 5-minute sessions; it bounds the work per request.
  const { rows } = await database.query<SessionSample>(
    `SELECT started_at AS "startedAt", planned_minutes AS "plannedMinutes",
            actual_minutes AS "actualMinutes", status
     FROM focus_sessions
     WHERE user_id = $1 AND deleted_at IS NULL AND started_at >= now() - $2 * interval '24 hours'
     ORDER BY started_at DESC LIMIT 10000`,
    [userId, HISTORY_DAYS],
  );
  return rows;
}
