import type { RequestHandler } from "express";
import type { Queryable } from "../db/pool.js";
import { createAccountDeletedError, ProblemError } from "../http/problem.js";
import { hashToken, TOKEN_IDLE_DAYS } from "./tokens.js";

/** The caller of a request. It includes what sync needs, so that an idle sync is one query. */
export interface Auth {
  userId: string;
  tokenId: string;
  latestCursor: number;
  rowCount: number;
}

declare module "express-serve-static-core" {
  interface Request {
    /** Set on every route that is mounted after the authentication middleware. */
    auth: Auth;
  }
}

type TokenRow = (Auth | { userId: null }) & { idleDays: number };

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export async function authenticateToken(
  database: Queryable,
  authorizationHeader: string | undefined,
): Promise<Auth> {
  const token = authorizationHeader?.match(BEARER_PATTERN)?.[1];
  if (!token) throw new ProblemError("unauthorized", "A bearer token is required.");

  const { rows } = await database.query<TokenRow>({
    name: "authenticate",
    text: `SELECT token.id AS "tokenId", users.id AS "userId",
                  users.latest_sync_cursor AS "latestCursor", users.row_count AS "rowCount",
                  date_part('day', now() - token.last_used_at) AS "idleDays"
           FROM auth_tokens token LEFT JOIN users ON users.id = token.user_id
           WHERE token.token_hash = $1`,
    values: [hashToken(token)],
  });
  const [row] = rows;
  if (row?.userId === null) throw createAccountDeletedError();
  if (!row || row.idleDays >= TOKEN_IDLE_DAYS) {
    throw new ProblemError("unauthorized", "The bearer token is unknown, revoked or expired.");
  }
  // At most once a day, so that reads stay free of writes.
  if (row.idleDays >= 1) {
    await database.query("UPDATE auth_tokens SET last_used_at = now() WHERE id = $1", [
      row.tokenId,
    ]);
  }
  return row;
}

export function createAuthentication(database: Queryable): RequestHandler {
  return async (request, _response, next) => {
    request.auth = await authenticateToken(database, request.headers.authorization);
    next();
  };
}
