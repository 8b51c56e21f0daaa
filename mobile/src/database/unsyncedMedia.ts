import type { Database } from "../services/database";

export function countUnsyncedMedia(database: Database): number {
  const sql = "SELECT count(*) AS rowCount FROM media_queue";
  return database.selectAll<{ rowCount: number }>(sql)[0]?.rowCount ?? 0;
}
