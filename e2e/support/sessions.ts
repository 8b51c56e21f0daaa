import type { SeedRows } from "./account";

type SessionSeed = NonNullable<SeedRows["focusSessions"]>[number];

/** A completed session, for `seedRows`. */
export function buildSessionSeed(startedAt: string, minutes = 25): SessionSeed {
  const start = Date.parse(startedAt);
  return {
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(start + minutes * 60_000).toISOString(),
    plannedMinutes: minutes,
    actualMinutes: minutes,
    status: "completed",
  };
}
