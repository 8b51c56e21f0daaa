import type { AlbumItem } from "../api/generated";
import { type AlbumEntry, type AlbumMonth, getMonthRange, listMonthsOfYear } from "../domain/album";
import type { QueuedUpload } from "../domain/albumMedia";
import { type LocalDate, toInstant } from "../domain/dates";
import type { TimeRange } from "../domain/stats";
import type { Database } from "../services/database";
import { defineLocalValue } from "./localValue";
import { readFirstSessionStart, readFocusTotals } from "./totals";

/** The highest level whose level-up this phone has shown, or that the account had at sign-in. */
export const celebratedLevelValue = defineLocalValue("celebratedLevel", 1);

interface EntryResult {
  item_json: string;
  task_title: string | null;
  has_local_thumbnail: number;
}

const IS_IN_RANGE = "taken_at >= ? AND taken_at < ?";
const NO_LIMIT = -1;

function getBounds({ start, end }: TimeRange): string[] {
  return [toInstant(start), toInstant(end)];
}

function countEntries(database: Database, condition: string, parameters: string[]): number {
  const sql = `SELECT count(*) AS entryCount FROM album_entries WHERE ${condition}`;
  return database.selectAll<{ entryCount: number }>(sql, parameters)[0]?.entryCount ?? 0;
}

/** Newest first. */
export function readAlbumEntries(
  database: Database,
  range: TimeRange,
  limit: number = NO_LIMIT,
): AlbumEntry[] {
  // SQLite sorts the view by index only when the ORDER BY columns are selected.
  const results = database.selectAll<EntryResult>(
    `SELECT id, taken_at, item_json,
       id IN (SELECT id FROM local_thumbnails) AS has_local_thumbnail,
       (SELECT row_json ->> 'title' FROM tasks WHERE tasks.id = task_id) AS task_title
     FROM album_entries WHERE ${IS_IN_RANGE} ORDER BY taken_at DESC, id LIMIT ?`,
    [...getBounds(range), limit],
  );
  return results.map(result => {
    const item = JSON.parse(result.item_json) as AlbumItem | QueuedUpload;
    return {
      id: item.id,
      taskId: item.taskId,
      taskTitle: result.task_title,
      kind: item.kind,
      takenAt: item.takenAt,
      durationSeconds: item.durationSeconds ?? null,
      hasLocalThumbnail: result.has_local_thumbnail === 1,
      upload: "operation" in item ? item : null,
    };
  });
}

/** The twelve months of the year that contains `date`. Reads one entry of each. */
export function readAlbumYear(database: Database, date: LocalDate, timeZone: string): AlbumMonth[] {
  return listMonthsOfYear(date).map(month => {
    const range = getMonthRange(month, timeZone);
    return {
      month,
      cover: readAlbumEntries(database, range, 1)[0] ?? null,
      entryCount: countEntries(database, IS_IN_RANGE, getBounds(range)),
      focusMinutes: readFocusTotals(database, [range])[0]?.minutes ?? 0,
    };
  });
}

export function countTaskEntries(database: Database, taskId: string): number {
  return countEntries(database, "task_id = ?", [taskId]);
}

/** The times of the first entry, the last entry and the first focus session, where they exist. */
export function readHistoryTimes(database: Database): number[] {
  // min() and max() would scan the view, while ORDER BY with LIMIT uses the index under it.
  const entryTimes = ["ASC", "DESC"]
    .flatMap(direction =>
      database.selectAll<{ taken_at: string }>(
        `SELECT taken_at FROM album_entries ORDER BY taken_at ${direction} LIMIT 1`,
      ),
    )
    .map(result => Date.parse(result.taken_at));
  const firstSessionStart = readFirstSessionStart(database);
  return [...entryTimes, ...(firstSessionStart ? [firstSessionStart] : [])];
}
