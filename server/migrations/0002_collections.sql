-- Up Migration

-- One table per synced collection. Its own columns are nullable, because a tombstone clears them.
-- The tables have no foreign keys to each other, because rows arrive in any order.

CREATE TABLE focus_sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  task_id uuid,
  started_at timestamptz(3),
  ended_at timestamptz(3),
  planned_minutes smallint,
  actual_minutes smallint,
  status text,
  is_completion boolean GENERATED ALWAYS AS (status = 'completed') STORED,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON focus_sessions (user_id, sync_cursor);

CREATE TABLE goals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  title varchar(120),
  weeks smallint,
  created_at timestamptz(3),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON goals (user_id, sync_cursor);

CREATE TABLE tasks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  goal_id uuid,
  title varchar(120),
  due_date date,
  scheduled_time varchar(5),
  week_index smallint,
  done boolean,
  done_at timestamptz(3),
  created_at timestamptz(3),
  estimated_minutes smallint,
  notify_at_time boolean,
  routine_id uuid,
  routine_date date,
  skipped boolean,
  is_completion boolean GENERATED ALWAYS AS (done) STORED,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON tasks (user_id, sync_cursor);

CREATE TABLE routines (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  title varchar(120),
  weekdays smallint[],
  start_time varchar(5),
  steps jsonb,
  remind boolean,
  paused boolean,
  created_at timestamptz(3),
  effective_from date,
  earlier_versions jsonb,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON routines (user_id, sync_cursor);

CREATE TABLE attack_runs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  task_id uuid,
  total_minutes smallint,
  status text,
  started_at timestamptz(3),
  title varchar(120),
  goal_id uuid,
  ended_at timestamptz(3),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON attack_runs (user_id, sync_cursor);

CREATE TABLE attack_blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  run_id uuid,
  index smallint,
  label varchar(120),
  minutes smallint,
  state text,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON attack_blocks (user_id, sync_cursor);

CREATE TABLE reminders (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  title varchar(120),
  trigger text,
  time varchar(5),
  weekdays smallint[],
  date date,
  lat double precision,
  lng double precision,
  radius_m smallint,
  direction text,
  repeat_every_min smallint,
  max_repeats smallint,
  enabled boolean,
  schedule_starts_at timestamptz(3),
  created_at timestamptz(3),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON reminders (user_id, sync_cursor);

CREATE TABLE reminder_fires (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  reminder_id uuid,
  fired_at timestamptz(3),
  repeats_sent smallint,
  state text,
  snoozed_until timestamptz(3),
  confirmed_at timestamptz(3),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON reminder_fires (user_id, sync_cursor);

CREATE TABLE insights (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  created_at timestamptz(3),
  best_session_minutes smallint,
  high_slots jsonb,
  low_slots jsonb,
  recommended_routine text,
  today_suggestion jsonb,
  refreshes_today smallint,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON insights (user_id, sync_cursor);

CREATE TABLE album_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  task_id uuid,
  media_path text,
  kind text,
  taken_at timestamptz(3),
  duration_seconds double precision,
  byte_size integer,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON album_items (user_id, sync_cursor);

-- Keeps users.completion_count equal to the user's rows with is_completion, and gives the changed
-- users row the cursor that each write reserves for it.
CREATE FUNCTION update_completion_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE users
    SET completion_count = completion_count + change.delta, sync_cursor = latest_sync_cursor
    FROM (
      SELECT user_id, count(*) AS delta FROM new_rows WHERE is_completion GROUP BY user_id
    ) change
    WHERE users.id = change.user_id;
  ELSIF EXISTS (SELECT FROM new_rows) THEN
    UPDATE users
    SET completion_count = completion_count + change.delta, sync_cursor = latest_sync_cursor
    FROM (
      SELECT user_id, sum(delta) AS delta
      FROM (
        SELECT user_id, 1 AS delta FROM new_rows WHERE is_completion
        UNION ALL
        SELECT user_id, -1 FROM old_rows WHERE is_completion
      ) row_change
      GROUP BY user_id
    ) change
    WHERE users.id = change.user_id AND change.delta <> 0;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_completions AFTER INSERT ON focus_sessions
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION update_completion_count();
CREATE TRIGGER count_updated_completions AFTER UPDATE ON focus_sessions
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION update_completion_count();

CREATE TRIGGER count_inserted_completions AFTER INSERT ON tasks
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION update_completion_count();
CREATE TRIGGER count_updated_completions AFTER UPDATE ON tasks
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION update_completion_count();
