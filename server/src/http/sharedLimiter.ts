import { createHash } from "node:crypto";
import type pg from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import type { Queryable } from "../db/pool.js";
import type { Limits, RateLimit } from "../limits.js";
import { consumePoint } from "./rateLimits.js";

export type RateLimitName = {
  [Name in keyof Limits]: Limits[Name] extends RateLimit ? Name : never;
}[keyof Limits];

/** A rate limit that all instances share. Keys are stored hashed, as they identify people. */
export interface SharedLimiter {
  consume(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("base64url");
}

export function createSharedLimiter(
  pool: pg.Pool,
  limits: Limits,
  name: RateLimitName,
): SharedLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limits[name].points,
    duration: limits[name].durationSeconds,
  });
  return {
    consume: key => consumePoint(limiter, hashKey(key)),
    async reset(key) {
      await limiter.delete(hashKey(key));
    },
  };
}

export async function deleteExpiredRateLimits(database: Queryable): Promise<void> {
  await database.query("DELETE FROM rate_limits WHERE expire < $1", [Date.now()]);
}
