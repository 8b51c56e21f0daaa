import { randomInt } from "node:crypto";
import type pg from "pg";
import { runTransaction, type Queryable } from "../db/pool.js";
import { ProblemError } from "../http/problem.js";
import { lockAccount } from "../sync/cursor.js";
import type { Mail } from "./mailer.js";
import { replacePasswordHash } from "./passwordChange.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import type { AuthSession, ResetConfirmation } from "./schemas.js";
import { createSession } from "./sessions.js";

const CODE_LIFETIME_MINUTES = 15;

/** Stores a new code in place of any earlier one. Resolves to undefined for an unknown email. */
export async function createResetMail(pool: pg.Pool, email: string): Promise<Mail | undefined> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const { rowCount } = await pool.query(
    `INSERT INTO password_resets (user_id, code_hash, expires_at)
     SELECT id, $2, now() + make_interval(mins => $3)
     FROM users WHERE auth_subject = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
    [email, await hashPassword(code), CODE_LIFETIME_MINUTES],
  );
  if (rowCount === 0) return undefined;
  return {
    to: email,
    subject: "Your Focus Routine code",
    text: [
      `Your code is ${code}`,
      `Enter it in Focus Routine within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      "If you didn't ask for it, you can ignore this email. Your password stays the same.",
    ].join("\n\n"),
  };
}

export async function resetPassword(
  pool: pg.Pool,
  { email, code, password }: ResetConfirmation,
): Promise<AuthSession> {
  const invalidCodeError = new ProblemError("invalid_reset_code", "The code is wrong or expired.");
  const { rows } = await pool.query<{ userId: string; codeHash: string }>(
    `SELECT user_id AS "userId", code_hash AS "codeHash"
     FROM password_resets JOIN users ON users.id = user_id
     WHERE auth_subject = $1 AND expires_at > now()`,
    [email],
  );
  const [reset] = rows;
  // People type a code in groups, as "123 456".
  const isValid = await verifyPassword(reset?.codeHash, code.replace(/[\s-]/g, ""));
  if (!reset || !isValid) throw invalidCodeError;

  const passwordHash = await hashPassword(password);
  return runTransaction(pool, async client => {
    await lockAccount(client, reset.userId);
    // Of two concurrent requests with the same code, only one deletes it.
    const { rowCount } = await client.query(
      "DELETE FROM password_resets WHERE user_id = $1 AND code_hash = $2",
      [reset.userId, reset.codeHash],
    );
    if (rowCount === 0) throw invalidCodeError;
    await replacePasswordHash(client, reset, passwordHash);
    return createSession(client, reset.userId);
  });
}

export async function deleteExpiredResetCodes(database: Queryable): Promise<void> {
  await database.query("DELETE FROM password_resets WHERE expires_at < now()");
}
