import type { Task } from "../../api/generated";
import { getTimestamp } from "../dates";
import type { PlannedNotification } from "./types";

/** A stored task, or a routine's day that is not stored yet. */
export type NotifiableTask = Pick<
  Task,
  "id" | "title" | "dueDate" | "scheduledTime" | "notifyAtTime" | "done" | "skipped" | "routineId"
>;

export function planTaskNotifications(
  tasks: NotifiableTask[],
  timeZone: string,
): PlannedNotification[] {
  return tasks.flatMap(task => {
    if (!task.notifyAtTime || !task.scheduledTime || task.done || task.skipped) return [];
    return {
      id: `task:${task.id}`,
      kind: "nudge",
      title: task.title,
      body: task.routineId
        ? "Time for your routine. One step at a time."
        : "It's on your plan now.",
      fireAt: getTimestamp(task.dueDate, task.scheduledTime, timeZone),
      data: {},
    };
  });
}
