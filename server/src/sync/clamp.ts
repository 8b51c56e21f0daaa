const MAX_CLOCK_LEAD_MS = 60_000;

type UpdatedAtClamp = <Row extends { updatedAt: string }>(row: Row) => Row;

/**
 * The returned function replaces an updatedAt that is over a minute ahead with `nowMs`, since it
 * would outrank every later edit. It returns the same object when nothing changes.
 */
export function createUpdatedAtClamp(nowMs: number): UpdatedAtClamp {
  const maxUpdatedAt = new Date(nowMs + MAX_CLOCK_LEAD_MS).toISOString();
  return row =>
    row.updatedAt <= maxUpdatedAt ? row : { ...row, updatedAt: new Date(nowMs).toISOString() };
}
