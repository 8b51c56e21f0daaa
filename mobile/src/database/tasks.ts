import { addDays, getWeekStart, type LocalDate } from "../domain/dates";
import { isWeekTask, type PlanTask, sortTasks, type TaskItem } from "../domain/tasks";
import type { Database } from "../services/database";
import { readUntouchedRoutineDays } from "./routines";
import { selectRows } from "./rows";

/** Counting the earlier tasks stops here. */
export const MAX_EARLIER_COUNT = 100;

/** A deleted routine leaves its completed days, and no others. */
export const IS_LISTED = `(routine_id IS NULL OR done
  OR routine_id IN (SELECT id FROM routines WHERE NOT is_deleted))`;
const IS_ACTIVE = `${IS_LISTED} AND row_json ->> 'skipped' IS NOT 1`;
/** Takes today and this week's Monday. A routine's day is never carried over. */
const IS_EARLIER = `done = 0 AND due_date < ? AND routine_id IS NULL
  AND (goal_id IS NULL OR due_date < ?)`;
const ORDER_WITHIN_DAY = "row_json ->> 'scheduledTime', row_json ->> 'createdAt', id";

export interface ChecklistLimits {
  earlierLimit: number;
  upcomingLimit: number;
}

export interface Checklist {
  todayItems: TaskItem[];
  weekItems: TaskItem[];
  earlierItems: TaskItem[];
  /** At most `MAX_EARLIER_COUNT`. */
  earlierCount: number;
  hasMoreEarlier: boolean;
  upcomingItems: TaskItem[];
  hasMoreUpcoming: boolean;
  isFirstUse: boolean;
}

export interface DayCounts {
  goalCount: number;
  openCount: number;
  /** Done tasks and past routine days, which ask for nothing more. */
  closedCount: number;
}

/**
 * The stored tasks and the routines' untouched days in [`startDate`, `endDate`), in display order.
 * Includes done and skipped ones.
 */
export function readTasksInRange(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): PlanTask[] {
  const condition = `due_date >= ? AND due_date < ? AND ${IS_LISTED}`;
  return sortTasks([
    ...selectRows(database, "tasks", condition, [startDate, endDate]),
    ...readUntouchedRoutineDays(database, startDate, endDate),
  ]);
}

export function readTaskItems(database: Database, tasks: PlanTask[]): TaskItem[] {
  const condition = "id IN (SELECT value FROM json_each(?))";
  const goalIds = JSON.stringify(tasks.flatMap(task => task.goalId ?? []));
  const routineIds = JSON.stringify(tasks.flatMap(task => task.routineId ?? []));
  const goals = selectRows(database, "goals", condition, [goalIds]);
  const routines = selectRows(database, "routines", condition, [routineIds]);
  return tasks.map(task => ({
    task,
    goalTitle: goals.find(goal => goal.id === task.goalId)?.title ?? null,
    stepCount: routines.find(routine => routine.id === task.routineId)?.steps.length ?? null,
  }));
}

export function readDayItems(database: Database, date: LocalDate): TaskItem[] {
  return readTaskItems(database, readTasksInRange(database, date, addDays(date, 1)));
}

/** Today's tasks, and the goal tasks that stay listed until this week ends. */
export function readCurrentItems(
  database: Database,
  today: LocalDate,
): Pick<Checklist, "todayItems" | "weekItems"> {
  const condition = "due_date >= ? AND due_date < ? AND goal_id IS NOT NULL";
  const tasks = [
    ...sortTasks(selectRows(database, "tasks", condition, [getWeekStart(today), today])),
    ...readTasksInRange(database, today, addDays(today, 1)).filter(task => !task.skipped),
  ];
  const items = readTaskItems(database, tasks);
  return {
    todayItems: items.filter(item => !isWeekTask(item.task, today)),
    weekItems: items.filter(item => isWeekTask(item.task, today)),
  };
}

/** The next day of each routine that has none in `listedTasks`. */
function readNextRoutineDays(
  database: Database,
  today: LocalDate,
  listedTasks: PlanTask[],
): PlanTask[] {
  const days = readUntouchedRoutineDays(database, addDays(today, 1), addDays(today, 8));
  return days
    .filter(day => !listedTasks.some(task => task.routineId === day.routineId))
    .filter(day => day === days.find(other => other.routineId === day.routineId));
}

function readUpcomingTasks(
  database: Database,
  today: LocalDate,
  todayTasks: PlanTask[],
  limit: number,
): PlanTask[] {
  const condition = `due_date > ? AND ${IS_ACTIVE} ORDER BY due_date, ${ORDER_WITHIN_DAY} LIMIT ?`;
  const storedTasks = selectRows(database, "tasks", condition, [today, limit]);
  const routineDays = readNextRoutineDays(database, today, [...todayTasks, ...storedTasks]);
  return sortTasks([...storedTasks, ...routineDays]).slice(0, limit);
}

function readEarlierTasks(database: Database, today: LocalDate, limit: number): PlanTask[] {
  const condition = `${IS_EARLIER} ORDER BY due_date DESC, ${ORDER_WITHIN_DAY} LIMIT ?`;
  return selectRows(database, "tasks", condition, [today, getWeekStart(today), limit]);
}

function countEarlierTasks(database: Database, today: LocalDate, limit: number): number {
  const [result] = database.selectAll<{ count: number }>(
    `SELECT count(*) AS count FROM (SELECT 1 FROM tasks WHERE ${IS_EARLIER} LIMIT ?)`,
    [today, getWeekStart(today), limit],
  );
  return result?.count ?? 0;
}

function hasPlannedAnything(database: Database): boolean {
  // A range on due_date uses the index to skip the tombstones, whose date is NULL.
  const sql = `SELECT 1 FROM tasks WHERE due_date > ''
    UNION ALL SELECT 1 FROM routines WHERE NOT is_deleted LIMIT 1`;
  return database.selectAll(sql).length > 0;
}

/** Reads today, this week, and only as many other tasks as the limits allow. */
export function readChecklist(
  database: Database,
  today: LocalDate,
  { earlierLimit, upcomingLimit }: ChecklistLimits,
): Checklist {
  const { todayItems, weekItems } = readCurrentItems(database, today);
  const todayTasks = todayItems.map(item => item.task);
  const upcomingTasks = readUpcomingTasks(database, today, todayTasks, upcomingLimit + 1);
  const countLimit = Math.max(MAX_EARLIER_COUNT, earlierLimit + 1);
  const earlierCount = countEarlierTasks(database, today, countLimit);

  return {
    todayItems,
    weekItems,
    earlierItems: readTaskItems(database, readEarlierTasks(database, today, earlierLimit)),
    earlierCount: Math.min(earlierCount, MAX_EARLIER_COUNT),
    hasMoreEarlier: earlierCount > earlierLimit,
    upcomingItems: readTaskItems(database, upcomingTasks.slice(0, upcomingLimit)),
    hasMoreUpcoming: upcomingTasks.length > upcomingLimit,
    isFirstUse: !hasPlannedAnything(database),
  };
}

/** Has an entry for each date in [`startDate`, `endDate`) that has a task. */
export function readDayCounts(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
  today: LocalDate,
): Record<LocalDate, DayCounts> {
  const groups = database.selectAll<{ date: LocalDate; kind: keyof DayCounts; count: number }>(
    `SELECT due_date AS date, count(*) AS count,
       CASE WHEN done OR (routine_id IS NOT NULL AND due_date < ?) THEN 'closedCount'
            WHEN goal_id IS NOT NULL THEN 'goalCount' ELSE 'openCount' END AS kind
     FROM tasks WHERE due_date >= ? AND due_date < ? AND ${IS_ACTIVE} GROUP BY due_date, kind`,
    [today, startDate, endDate],
  );
  for (const { dueDate } of readUntouchedRoutineDays(database, startDate, endDate)) {
    groups.push({ date: dueDate, kind: dueDate < today ? "closedCount" : "openCount", count: 1 });
  }

  const countsByDate: Record<LocalDate, DayCounts> = {};
  for (const { date, kind, count } of groups) {
    countsByDate[date] ??= { goalCount: 0, openCount: 0, closedCount: 0 };
    countsByDate[date][kind] += count;
  }
  return countsByDate;
}
