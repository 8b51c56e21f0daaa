import type { Goal } from "../api/generated";
import { type PlanTask, sortTasks } from "../domain/tasks";
import type { Database } from "../services/database";
import { selectRows } from "./rows";

export interface GoalSummary {
  goal: Goal;
  doneCount: number;
  totalCount: number;
}

export function readGoalTasks(database: Database, goalId: string): PlanTask[] {
  return sortTasks(selectRows(database, "tasks", "goal_id = ?", [goalId]));
}

/** Newest first. */
export function readGoalSummaries(database: Database): GoalSummary[] {
  return database
    .selectAll<{ goalJson: string; doneCount: number; totalCount: number }>(
      `SELECT goals.row_json AS goalJson, total(done) AS doneCount, count(tasks.id) AS totalCount
       FROM goals LEFT JOIN tasks ON goal_id = goals.id
       WHERE NOT goals.is_deleted
       GROUP BY goals.id ORDER BY goals.row_json ->> 'createdAt' DESC`,
    )
    .map(({ goalJson, ...counts }) => ({ goal: JSON.parse(goalJson) as Goal, ...counts }));
}
