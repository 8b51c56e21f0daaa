import type { RequestHandler } from "express";
import { getTokenHash, verifyToken } from "../auth/authenticate.js";
import type { AppDependencies } from "../dependencies.js";
import { ProblemError } from "../http/problem.js";

/** Shorter than the 60 s after which common proxies drop an idle connection. */
const HEARTBEAT_INTERVAL_MS = 25_000;

export function createEventStreamHandler({
  pool,
  changeFeed,
  limits,
}: AppDependencies): RequestHandler {
  return (request, response) => {
    // The client left during authentication, so no "close" event would release the subscription.
    if (request.socket.destroyed) return;
    const { userId, tokenId } = request.auth;
    if (changeFeed.countSubscribers(userId) >= limits.eventStreamsPerUser) {
      throw new ProblemError("rate_limited", "The account has too many open event streams.", {
        retryAfterSeconds: HEARTBEAT_INTERVAL_MS / 1000,
      });
    }

    const unsubscribe = changeFeed.subscribe(userId, {
      onChange(sourceTokenId) {
        if (sourceTokenId !== tokenId) response.write("event: changed\ndata: {}\n\n");
      },
      onClose: endStream,
    });
    const heartbeatTimer = setInterval(() => {
      response.write(": heartbeat\n\n");
      // The stream must not outlive its token. The client learns the reason when it reconnects.
      verifyToken(pool, getTokenHash(request)).catch(endStream);
    }, HEARTBEAT_INTERVAL_MS);

    function endStream(): void {
      unsubscribe();
      clearInterval(heartbeatTimer);
      response.end();
    }

    response.on("close", endStream);
    response.writeHead(200, {
      "Content-Type": "text/event-stream",
      Connection: "close",
      // Stops nginx from buffering the stream.
      "X-Accel-Buffering": "no",
    });
    response.write(": connected\n\n");
  };
}
