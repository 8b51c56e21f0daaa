-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject varchar(254) NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name varchar(60) NOT NULL,
  timezone text NOT NULL,
  focus_minutes smallint NOT NULL DEFAULT 25,
  break_minutes smallint NOT NULL DEFAULT 5,
  completion_count integer NOT NULL DEFAULT 0,
  level smallint NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN completion_count >= 100 THEN 5
      WHEN completion_count >= 60 THEN 4
      WHEN completion_count >= 30 THEN 3
      WHEN completion_count >= 10 THEN 2
      ELSE 1
    END
  ) STORED,
  -- The user's rows in all synced tables, tombstones included.
  row_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The cursor of this row, and the greatest cursor issued to any row of the user.
  sync_cursor bigint NOT NULL DEFAULT 1,
  latest_sync_cursor bigint NOT NULL DEFAULT 1
) WITH (fillfactor = 70); -- Every write updates this row; free space keeps those updates heap-only.

-- A token outlives its user, so that a phone can be told that the account was deleted.
CREATE TABLE auth_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON auth_tokens (user_id);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE push_tokens (
  auth_token_id uuid PRIMARY KEY REFERENCES auth_tokens ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL,
  platform text NOT NULL
);
CREATE INDEX ON push_tokens (user_id);

-- Deleted accounts whose media directory may still exist. The hash identifies the directory
-- without retaining the user id.
CREATE TABLE media_purges (
  user_id_hash bytea PRIMARY KEY
);

-- The layout that rate-limiter-flexible's PostgreSQL store requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
