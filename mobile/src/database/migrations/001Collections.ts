/**
 * A synced row is stored whole in `row_json`, as the API sends it. Generated columns expose the
 * fields that queries filter on. In a tombstone they are NULL, except `done` and `is_completed`.
 */
const ROW_COLUMNS = `
  id TEXT PRIMARY KEY,
  row_json TEXT NOT NULL,
  is_deleted INTEGER AS (row_json ->> 'deletedAt' IS NOT NULL) STORED`;

export const COLLECTIONS_MIGRATION = `
CREATE TABLE local_values (key TEXT PRIMARY KEY, value_json TEXT NOT NULL);

CREATE TABLE outbox (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  collection TEXT NOT NULL,
  id TEXT NOT NULL,
  UNIQUE (collection, id)
);

CREATE TABLE users (${ROW_COLUMNS});
CREATE TABLE goals (${ROW_COLUMNS});
CREATE TABLE routines (${ROW_COLUMNS});
CREATE TABLE reminders (${ROW_COLUMNS});

CREATE TABLE focus_sessions (${ROW_COLUMNS},
  started_at TEXT AS (row_json ->> 'startedAt') STORED,
  planned_minutes INTEGER AS (row_json ->> 'plannedMinutes') STORED,
  actual_minutes INTEGER AS (row_json ->> 'actualMinutes') STORED,
  is_completed INTEGER AS (row_json ->> 'status' IS 'completed') STORED
);
CREATE INDEX focus_sessions_by_start
  ON focus_sessions (started_at, planned_minutes, actual_minutes, is_completed);

CREATE TABLE tasks (${ROW_COLUMNS},
  due_date TEXT AS (row_json ->> 'dueDate') STORED,
  done INTEGER AS (row_json ->> 'done' IS 1) STORED,
  goal_id TEXT AS (row_json ->> 'goalId') STORED,
  routine_id TEXT AS (row_json ->> 'routineId') STORED,
  routine_date TEXT AS (row_json ->> 'routineDate') STORED
);
CREATE INDEX tasks_by_due_date ON tasks (due_date);
CREATE INDEX tasks_by_done ON tasks (done, due_date);
CREATE INDEX tasks_by_goal ON tasks (goal_id) WHERE goal_id IS NOT NULL;
CREATE INDEX tasks_by_routine_date ON tasks (routine_date) WHERE routine_date IS NOT NULL;

CREATE TABLE attack_runs (${ROW_COLUMNS});

CREATE TABLE attack_blocks (${ROW_COLUMNS},
  run_id TEXT AS (row_json ->> 'runId') STORED
);
CREATE INDEX attack_blocks_by_run ON attack_blocks (run_id);

CREATE TABLE reminder_fires (${ROW_COLUMNS},
  reminder_id TEXT AS (row_json ->> 'reminderId') STORED,
  fired_at TEXT AS (row_json ->> 'firedAt') STORED,
  state TEXT AS (row_json ->> 'state') STORED
);
CREATE INDEX reminder_fires_by_reminder ON reminder_fires (reminder_id, fired_at);
CREATE INDEX reminder_fires_by_state ON reminder_fires (state, fired_at);

CREATE TABLE insights (${ROW_COLUMNS},
  created_at TEXT AS (row_json ->> 'createdAt') STORED
);
CREATE INDEX insights_by_creation ON insights (created_at);

CREATE TABLE album_items (${ROW_COLUMNS},
  task_id TEXT AS (row_json ->> 'taskId') STORED,
  taken_at TEXT AS (row_json ->> 'takenAt') STORED
);
CREATE INDEX album_items_by_taken_at ON album_items (taken_at);
CREATE INDEX album_items_by_task ON album_items (task_id);
`;
