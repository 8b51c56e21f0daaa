import { readTasksInRange } from "../../src/database/tasks";
import type { BlockDraft } from "../../src/domain/blocks";
import { saveRoutine } from "../../src/store/routines";
import { startRoutine } from "../../src/store/run";
import { buildBlocks } from "./runs";
import type { TestPhone } from "./testPhone";

/** Makes the server answer every replan with `blocks`, or never when `blocks` is null. */
export function replyToReplan(phone: TestPhone, blocks: BlockDraft[] | null): void {
  phone.api.interceptRequests((request, forward) => {
    if (request.route !== "POST /v1/ai/replan") return forward();
    return blocks ? { status: 200, body: { blocks } } : new Promise(() => undefined);
  });
}

/** Creates the routine "Morning" for Mondays, and plays its day of `RUN_START`. */
export function playNewRoutine(phone: TestPhone, minutesList: number[]): void {
  const { database, device } = phone.services;
  const draft = { title: "Morning", weekdays: [1], startTime: null, remind: false, paused: false };
  phone.dispatch(saveRoutine(device.generateId(), { ...draft, steps: buildBlocks(minutesList) }));
  const [day] = readTasksInRange(database, "2027-01-11", "2027-01-12");
  if (!day) throw new Error("playNewRoutine requires the clock to be at RUN_START");
  phone.dispatch(startRoutine(day));
}
