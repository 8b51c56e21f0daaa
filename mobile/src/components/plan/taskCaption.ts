import { formatCount, formatDate, formatDuration, formatTime } from "../../domain/format";
import type { TaskItem } from "../../domain/tasks";

/** The list that shows the row: one of a day or a week, of earlier days, or of one goal. */
export type TaskRowVariant = "day" | "earlier" | "goal";

/** "10:00 · 25 min", "21:30 · Routine · 3 steps" or "Learn guitar · Week 1". */
export function formatTaskCaption(
  { task, goalTitle, stepCount }: TaskItem,
  variant: TaskRowVariant,
  { uses24HourClock }: { uses24HourClock: boolean },
): string {
  const showsGoal = goalTitle !== null && variant !== "goal";
  return [
    task.skipped && "Skipped",
    variant !== "day" && formatDate(task.dueDate, "ddd D MMM"),
    task.scheduledTime && formatTime(task.scheduledTime, uses24HourClock),
    task.estimatedMinutes && formatDuration(task.estimatedMinutes),
    task.routineId && "Routine",
    stepCount && formatCount(stepCount, "step"),
    showsGoal && goalTitle,
    showsGoal && typeof task.weekIndex === "number" && `Week ${task.weekIndex + 1}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
