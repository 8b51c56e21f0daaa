const MAX_CLOCK_LEAD_MS = 60_000;

/**
 * Replaces an updatedAt that is over a minute ahead with `nowMs`, since it would outrank every
 * later edit. Returns the same object when nothing changes.
 */
export function clampUpdatedAt<Row extends { updatedAt: string }>(row: Row, nowMs: number): Row {
  if (Date.parse(row.updatedAt) <= nowMs + MAX_CLOCK_LEAD_MS) return row;
  return { ...row, updatedAt: new Date(nowMs).toISOString() };
}
