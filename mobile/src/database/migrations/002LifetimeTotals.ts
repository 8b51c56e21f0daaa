/** Triggers keep the lifetime totals equal to the rows, so reading them takes constant time. */
export const LIFETIME_TOTALS_MIGRATION = `
CREATE TABLE lifetime_totals (completion_count INTEGER NOT NULL, focus_minutes INTEGER NOT NULL);
INSERT INTO lifetime_totals SELECT
  (SELECT count(*) FROM tasks WHERE done) + (SELECT count(*) FROM focus_sessions WHERE is_completed),
  (SELECT ifnull(sum(actual_minutes), 0) FROM focus_sessions);

CREATE TRIGGER task_inserted AFTER INSERT ON tasks BEGIN
  UPDATE lifetime_totals SET completion_count = completion_count + new.done;
END;
CREATE TRIGGER task_updated AFTER UPDATE ON tasks BEGIN
  UPDATE lifetime_totals SET completion_count = completion_count + new.done - old.done;
END;
CREATE TRIGGER task_deleted AFTER DELETE ON tasks BEGIN
  UPDATE lifetime_totals SET completion_count = completion_count - old.done;
END;

CREATE TRIGGER focus_session_inserted AFTER INSERT ON focus_sessions BEGIN
  UPDATE lifetime_totals SET
    completion_count = completion_count + new.is_completed,
    focus_minutes = focus_minutes + ifnull(new.actual_minutes, 0);
END;
CREATE TRIGGER focus_session_updated AFTER UPDATE ON focus_sessions BEGIN
  UPDATE lifetime_totals SET
    completion_count = completion_count + new.is_completed - old.is_completed,
    focus_minutes = focus_minutes + ifnull(new.actual_minutes, 0) - ifnull(old.actual_minutes, 0);
END;
CREATE TRIGGER focus_session_deleted AFTER DELETE ON focus_sessions BEGIN
  UPDATE lifetime_totals SET
    completion_count = completion_count - old.is_completed,
    focus_minutes = focus_minutes - ifnull(old.actual_minutes, 0);
END;
`;
