/** Album uploads and deletions that the server has not accepted yet, by album item id. */
export const MEDIA_QUEUE_MIGRATION = `
CREATE TABLE media_queue (id TEXT PRIMARY KEY, entry_json TEXT NOT NULL);
`;
