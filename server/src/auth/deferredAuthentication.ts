import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Queryable } from "../db/pool.js";
import { convertToProblem } from "../http/errorHandler.js";
import { getTokenHash, verifyToken, type TokenIds, type VerifiedToken } from "./authenticate.js";

const MAX_HINT_COUNT = 10_000;

/**
 * Authentication for a route that can check the token inside its own statement, which saves a
 * round trip. If a token's previous request succeeded on this instance, `request.auth` gets its
 * ids from memory. They are a hint and grant nothing: before the route reads or writes, it must
 * call `auth.verify()` or run a statement that requires TOKEN_IS_FRESH_SQL.
 */
export function createDeferredAuthentication(
  database: Queryable,
  maxHintCount = MAX_HINT_COUNT,
): RequestHandler {
  /** By token hash, from the least to the most recently used. */
  const hints = new Map<string, TokenIds>();

  function storeHint(key: string, hint: TokenIds): void {
    hints.set(key, hint);
    if (hints.size <= maxHintCount) return;
    const [oldestKey = key] = hints.keys();
    hints.delete(oldestKey);
  }

  return async (request, response, next) => {
    const tokenHash = getTokenHash(request);
    let verification: Promise<VerifiedToken> | undefined;
    const verify = (): Promise<VerifiedToken> =>
      (verification ??= verifyToken(database, tokenHash));

    // A hint serves one request, so a revoked token cannot use up its owner's rate limit.
    const key = tokenHash.toString("base64");
    const hint = hints.get(key);
    hints.delete(key);

    const { userId, tokenId } = hint ?? (await verify());
    request.auth = { userId, tokenId, verify };
    response.on("finish", () => {
      if (response.statusCode === 200) storeHint(key, { userId, tokenId });
    });
    next();
  };
}

/** Ends a route with deferred authentication, so that a 401 takes precedence over another 4xx. */
export const verifyTokenOnError: ErrorRequestHandler = async (error, request, _response, next) => {
  // `auth` is unset if authentication failed. After a 5xx, a second query could time out again.
  if (request.auth && convertToProblem(error).status < 500) await request.auth.verify();
  next(error);
};
