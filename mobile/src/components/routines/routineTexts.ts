import { sumMinutes } from "../../domain/blocks";
import { formatCount, formatDuration, formatTime, formatWeekdays } from "../../domain/format";
import { type Consistency, getFinishTime, type RoutineDraft } from "../../domain/routines";

const STEP_COUNT_COMMENTS = [
  "Let's build a routine",
  "One step is enough to begin",
  "Two steps, nice and light",
  "Three steps is a good start",
];
const LONG_ROUTINE_STEP_COUNT = 8;

export function formatSchedule(draft: RoutineDraft, uses24HourClock: boolean): string {
  return [
    draft.paused ? "Paused" : formatWeekdays(draft.weekdays),
    !draft.paused && draft.startTime && formatTime(draft.startTime, uses24HourClock),
    draft.steps.length > 0 && formatCount(draft.steps.length, "step"),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function formatConsistency({ doneCount, totalCount }: Consistency): string {
  if (doneCount === 0) return "Ready when you are";
  return totalCount === 1 ? "Done once so far" : `${doneCount} of the last ${totalCount} times`;
}

/** What Pip says in the editor. */
export function getEditorComment(
  { steps, startTime }: Pick<RoutineDraft, "steps" | "startTime">,
  uses24HourClock: boolean,
): { title: string; message: string } {
  const title =
    STEP_COUNT_COMMENTS[steps.length] ??
    (steps.length < LONG_ROUTINE_STEP_COUNT ? "That looks doable" : "That's a full routine");
  if (steps.length === 0) return { title, message: "Steps are optional." };
  if (!startTime) return { title, message: `It would take ${formatDuration(sumMinutes(steps))}.` };
  const finishTime = formatTime(getFinishTime(startTime, steps), uses24HourClock);
  return { title, message: `You'd be done by ${finishTime}.` };
}
