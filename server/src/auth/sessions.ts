import type pg from "pg";
import { readUser } from "../account/users.js";
import { runTransaction, type Queryable } from "../db/pool.js";
import { ProblemError } from "../http/problem.js";
import type { VerifiedAccount } from "./credentials.js";
import { hashPassword } from "./passwords.js";
import type { AuthSession, SignUpRequest } from "./schemas.js";
import { createToken } from "./tokens.js";

export async function createSession(database: Queryable, userId: string): Promise<AuthSession> {
  return { token: await createToken(database, userId), user: await readUser(database, userId) };
}

export async function signUp(pool: pg.Pool, request: SignUpRequest): Promise<AuthSession> {
  const passwordHash = await hashPassword(request.password);
  return runTransaction(pool, async client => {
    const { rows } = await client.query<{ id: string }>(
      `INSERT INTO users (auth_subject, password_hash, display_name, timezone)
       VALUES ($1, $2, $3, $4) ON CONFLICT (auth_subject) DO NOTHING RETURNING id`,
      [request.email, passwordHash, request.displayName, request.timezone],
    );
    const [user] = rows;
    if (!user) throw new ProblemError("email_taken", "An account with this email exists.");
    return createSession(client, user.id);
  });
}

/** Resolves to undefined if the password changed, or the account was deleted, since the check. */
export function signIn(pool: pg.Pool, account: VerifiedAccount): Promise<AuthSession | undefined> {
  return runTransaction(pool, async client => {
    const { rowCount } = await client.query(
      "SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE",
      [account.userId, account.passwordHash],
    );
    return rowCount === 0 ? undefined : createSession(client, account.userId);
  });
}
