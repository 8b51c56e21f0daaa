import type { Request, RequestHandler } from "express";
import type { Queryable } from "../db/pool.js";
import { createAccountDeletedError, ProblemError } from "../http/problem.js";
import { hashToken, TOKEN_IDLE_DAYS } from "./tokens.js";

export interface TokenIds {
  userId: string;
  tokenId: string;
}

/** It includes what sync needs, so that an idle sync is one query. */
export interface VerifiedToken extends TokenIds {
  latestCursor: number;
  rowCount: number;
}

/** The caller of a request. */
export interface Auth extends TokenIds {
  /**
   * Rejects with a 401 unless the token is valid, and queries at most once a request. Only a route
   * behind createDeferredAuthentication has to call it.
   */
  verify(): Promise<VerifiedToken>;
}

declare module "express-serve-static-core" {
  interface Request {
    /** Set on every route that is mounted after the authentication middleware. */
    auth: Auth;
  }
}

type TokenRow = (VerifiedToken | { userId: null }) & { idleDays: number };

/** How often last_used_at is written at most, so that reads stay free of writes. */
const TOKEN_REFRESH_DAYS = 1;
const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/**
 * An SQL condition on $1 = userId and $2 = tokenId. It holds only if verifyToken would accept the
 * token and leave its last_used_at as it is.
 */
export const TOKEN_IS_FRESH_SQL = `EXISTS (
  SELECT FROM auth_tokens
  WHERE id = $2 AND user_id = $1
    AND last_used_at > now() - interval '${TOKEN_REFRESH_DAYS} days'
)`;

export function getTokenHash(request: Request): Buffer {
  const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!token) throw new ProblemError("unauthorized", "A bearer token is required.");
  return hashToken(token);
}

export async function verifyToken(database: Queryable, tokenHash: Buffer): Promise<VerifiedToken> {
  const { rows } = await database.query<TokenRow>({
    name: "authenticate",
    text: `SELECT token.id AS "tokenId", users.id AS "userId",
                  users.latest_sync_cursor AS "latestCursor", users.row_count AS "rowCount",
                  date_part('day', now() - token.last_used_at) AS "idleDays"
           FROM auth_tokens token LEFT JOIN users ON users.id = token.user_id
           WHERE token.token_hash = $1`,
    values: [tokenHash],
  });
  const [row] = rows;
  if (row?.userId === null) throw createAccountDeletedError();
  if (!row || row.idleDays >= TOKEN_IDLE_DAYS) {
    throw new ProblemError("unauthorized", "The bearer token is unknown, revoked or expired.");
  }
  if (row.idleDays >= TOKEN_REFRESH_DAYS) {
    await database.query("UPDATE auth_tokens SET last_used_at = now() WHERE id = $1", [
      row.tokenId,
    ]);
  }
  return row;
}

export function createAuthentication(database: Queryable): RequestHandler {
  return async (request, _response, next) => {
    const token = await verifyToken(database, getTokenHash(request));
    request.auth = { userId: token.userId, tokenId: token.tokenId, verify: async () => token };
    next();
  };
}
