import type { Request, RequestHandler } from "express";
import ipaddr from "ipaddr.js";
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from "rate-limiter-flexible";
import { ProblemError } from "./problem.js";

/** The client's address, as TRUST_PROXY resolves it. An IPv6 client controls a whole /64. */
export function getClientAddress(request: Request): string {
  const text = request.ip ?? "";
  if (!text.includes(":") || !ipaddr.isValid(text)) return text.replace(/:\d+$/, "");
  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

/** Counts one use of `key`, and throws rate_limited when none is left. */
export async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ProblemError("rate_limited", `Too many requests. Retry in ${retryAfterSeconds} s.`, {
      retryAfterSeconds,
    });
  }
}

/** A limit in this instance's memory, which costs no query. */
export function createRequestLimit(
  requestsPerMinute: number,
  getKey: (request: Request) => string,
): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (request, _response, next) => {
    await consumePoint(limiter, getKey(request));
    next();
  };
}
