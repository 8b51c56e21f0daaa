import { HOUR_MS, MINUTE_MS } from "../dates";
import type { PlannedNotification } from "./types";

/** iOS keeps 64. The rest is left to the repeats that the geofence module schedules. */
export const MAX_PENDING_COUNT = 50;

const NEAR_FUTURE_MS = 24 * HOUR_MS;

/** Future notifications that compete for the budget. */
export interface Candidates {
  /** The timer, the block alarm and repeating triggers, which always fit. */
  reserved: PlannedNotification[];
  firsts: PlannedNotification[];
  repeats: PlannedNotification[];
}

function sortByTime(notifications: PlannedNotification[]): PlannedNotification[] {
  return [...notifications].sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1));
}

/** First notifications outrank repeats, except that today's repeats outrank next week's firsts. */
function rankCandidates(candidates: Candidates, now: number): PlannedNotification[] {
  const isNear = ({ fireAt }: PlannedNotification): boolean => fireAt <= now + NEAR_FUTURE_MS;
  const oneShots = [...sortByTime(candidates.firsts), ...sortByTime(candidates.repeats)];
  return [
    ...candidates.reserved,
    ...oneShots.filter(isNear),
    ...oneShots.filter(notification => !isNear(notification)),
  ];
}

export function selectWithinBudget(candidates: Candidates, now: number): PlannedNotification[] {
  return rankCandidates(candidates, now).slice(0, MAX_PENDING_COUNT);
}

/**
 * For iOS, where no delivery wakes the app to schedule more. When first notifications run out,
 * because of the budget or at `plannedUntil`, the last one is followed by a request to open the app.
 */
export function selectWithRefillRequest(
  candidates: Candidates,
  now: number,
  plannedUntil: number,
): PlannedNotification[] {
  const selected = rankCandidates(candidates, now).slice(0, MAX_PENDING_COUNT - 1);
  const firsts = sortByTime(candidates.firsts);
  const firstDropped = firsts.find(notification => !selected.includes(notification));
  const gapStart = Math.min(firstDropped?.fireAt ?? Infinity, plannedUntil);
  if (gapStart === Infinity) return selected;

  const lastCovered = firsts.filter(notification => notification.fireAt < gapStart).at(-1);
  const refillRequest: PlannedNotification = {
    id: "refill:request",
    kind: "nudge",
    title: "Keep your reminders coming",
    body: "Open Focus Routine so it can line up the next ones.",
    fireAt: lastCovered ? lastCovered.fireAt + MINUTE_MS : gapStart,
    data: {},
  };
  return [...selected, refillRequest];
}
