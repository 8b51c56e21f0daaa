/**
 * `media_queue` holds the album uploads and deletions that the server has not accepted yet, by
 * album item id. `local_thumbnails` lists the items added on this phone, whose thumbnails stay on
 * it. `album_entries` is what the album shows: a queued operation overrides the synced row.
 * SQLite sorts the view by index only when both of its halves have the same column types.
 */
export const MEDIA_QUEUE_MIGRATION = `
CREATE TABLE media_queue (
  id TEXT PRIMARY KEY,
  entry_json TEXT NOT NULL,
  is_upload INTEGER AS (entry_json ->> 'operation' = 'upload') STORED
);

CREATE TABLE local_thumbnails (id TEXT PRIMARY KEY);

CREATE VIEW album_entries (id, task_id, taken_at, item_json) AS
  SELECT id, task_id, taken_at, row_json
  FROM album_items WHERE NOT is_deleted AND id NOT IN (SELECT id FROM media_queue)
  UNION ALL
  SELECT id, CAST(entry_json ->> 'taskId' AS TEXT), CAST(entry_json ->> 'takenAt' AS TEXT), entry_json
  FROM media_queue WHERE is_upload;
`;
