-- Up Migration

-- The statement that writes the rows also updates users.completion_count, which saves the triggers'
-- second update of the users row.
DROP FUNCTION update_completion_count CASCADE;

-- is_completion before the row's latest write, which RETURNING has no other way to read.
ALTER TABLE focus_sessions ADD COLUMN was_completion boolean;
ALTER TABLE tasks ADD COLUMN was_completion boolean;
