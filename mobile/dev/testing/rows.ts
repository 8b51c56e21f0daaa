import { v4 as generateUuid } from "uuid";

import type { FocusSession, Task } from "../../src/api/generated";
import { MINUTE_MS, toInstant } from "../../src/domain/dates";
import { commitChanges } from "../../src/store/commit";
import type { TestPhone } from "./testPhone";

type NewTask = Omit<Task, "updatedAt">;
type NewSession = Omit<FocusSession, "updatedAt">;

export function buildTask(fields: Partial<Task> = {}): NewTask {
  return {
    id: generateUuid(),
    title: "Outline the essay",
    dueDate: "2027-01-11",
    done: false,
    ...fields,
  };
}

/** A completed 25-minute session, unless `fields` say otherwise. */
export function buildSession(startedAt: string, fields: Partial<FocusSession> = {}): NewSession {
  const plannedMinutes = fields.plannedMinutes ?? 25;
  const actualMinutes = fields.actualMinutes ?? plannedMinutes;
  const start = Date.parse(startedAt);
  return {
    id: generateUuid(),
    startedAt: toInstant(start),
    endedAt: toInstant(start + actualMinutes * MINUTE_MS),
    plannedMinutes,
    actualMinutes,
    status: actualMinutes === plannedMinutes ? "completed" : "abandoned",
    ...fields,
  };
}

export function storeTasks(phone: TestPhone, tasks: NewTask[]): void {
  phone.dispatch(commitChanges(tasks.map(row => ({ collection: "tasks", row }))));
}

export function storeSessions(phone: TestPhone, sessions: NewSession[]): void {
  phone.dispatch(commitChanges(sessions.map(row => ({ collection: "focusSessions", row }))));
}
