import { createLocalTimeConverter } from "./localTime.js";

export interface SessionSample {
  startedAt: Date;
  plannedMinutes: number;
  actualMinutes: number;
  status: "completed" | "abandoned";
}

export interface SessionTotals {
  completedCount: number;
  abandonedCount: number;
  focusedMinutes: number;
}

export interface Slot {
  weekday: number;
  hour: number;
}

export interface SessionAggregates {
  /** Most focused minutes first. */
  slots: (Slot & SessionTotals)[];
  /** Most focused minutes first. */
  lengths: ({ plannedMinutes: number } & SessionTotals)[];
}

/** Totals the sessions by planned length, and by the local weekday and hour of their start. */
export function aggregateSessions(sessions: SessionSample[], timeZone: string): SessionAggregates {
  const toLocalTime = createLocalTimeConverter(timeZone);
  return {
    slots: totalSessionsBy(sessions, session => {
      const { weekday, hour } = toLocalTime(session.startedAt);
      return { weekday, hour };
    }),
    lengths: totalSessionsBy(sessions, ({ plannedMinutes }) => ({ plannedMinutes })),
  };
}

function totalSessionsBy<Group extends object>(
  sessions: SessionSample[],
  getGroup: (session: SessionSample) => Group,
): (Group & SessionTotals)[] {
  const totalsByKey = new Map<string, Group & SessionTotals>();
  for (const session of sessions) {
    const group = getGroup(session);
    const key = JSON.stringify(group);
    const totals = totalsByKey.get(key) ?? {
      ...group,
      completedCount: 0,
      abandonedCount: 0,
      focusedMinutes: 0,
    };
    totals[session.status === "completed" ? "completedCount" : "abandonedCount"] += 1;
    totals.focusedMinutes += session.actualMinutes;
    totalsByKey.set(key, totals);
  }
  return [...totalsByKey.values()].sort(
    (left, right) => right.focusedMinutes - left.focusedMinutes,
  );
}
