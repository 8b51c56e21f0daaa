-- Up Migration

-- Each user's language model calls on the latest UTC day with a call.
CREATE TABLE ai_usage (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  usage_date date NOT NULL,
  call_count integer NOT NULL
);
