import type { InsightInput } from "../src/ai/insightContent.js";
import type { CompletionRequest } from "../src/ai/languageModel.js";
import type { ReplanInput } from "../src/ai/replan.js";
import { MAX_TITLE_LENGTH } from "../src/schemas/rows.js";
import type { SessionTotals } from "../src/ai/sessionAggregates.js";

const WEEKLY_TASKS = [
  ["Write down what done looks like", "Try the very first step for 10 minutes"],
  ["Pick one small skill and practice it twice", "Note what felt easy and what didn't"],
  ["Spend 20 minutes on the hardest part", "Show your progress to a friend"],
  ["Set out everything for the next session", "Finish one small piece from start to end"],
  ["Find one good example and copy it", "Repeat last week's piece, a little faster"],
  ["List three things you can do now", "Choose the next piece to tackle"],
  ["Split that piece into three steps", "Do the first of the three steps"],
  ["Do the second step with a timer", "Ask someone one question you have"],
  ["Do the third step", "Fix one thing that bothers you"],
  ["Run through everything once", "Mark the two roughest spots"],
  ["Polish the first rough spot", "Polish the second rough spot"],
  ["Do a final run-through", "Share the result and celebrate"],
];

const MIDDLE_BLOCK_LABELS = [
  "Do the main part",
  "Take the next piece",
  "Tackle the tricky bit",
  "Fill in the gaps",
  "Push one step further",
  "Check what is left",
  "Finish the open pieces",
  "Improve the weakest part",
  "Go over it once more",
  "Fix the small things",
];

/** Returns a fixed reply that fits the request's input. */
export function buildFakeReply({ schemaName, input }: CompletionRequest): object {
  switch (schemaName) {
    case "goal_breakdown":
      return buildGoalBreakdown(input as { weekCount: number });
    case "replan":
      return buildReplan(input as ReplanInput);
    case "insight":
      return buildInsight(input as InsightInput);
    default:
      throw new Error(`The fake model has no reply for schemaName "${schemaName}".`);
  }
}

function buildGoalBreakdown({ weekCount }: { weekCount: number }): object {
  const weeks = WEEKLY_TASKS.slice(0, weekCount);
  return { weeks: weeks.map(titles => ({ tasks: titles.map(title => ({ title })) })) };
}

function buildReplan(input: ReplanInput): object {
  const labels = input.blocks.length === 0 ? listFirstLabels(input) : listRemainingLabels(input);
  const minutes = Math.round(input.remainingMinutes / labels.length);
  return { blocks: labels.map(label => ({ label, minutes })) };
}

function listFirstLabels({
  remainingMinutes,
  minBlockCount,
  maxBlockCount,
}: ReplanInput): string[] {
  const preferredCount = Math.round(remainingMinutes / 20);
  const blockCount = Math.min(Math.max(preferredCount, minBlockCount), maxBlockCount);
  return [
    "Set up and start small",
    ...MIDDLE_BLOCK_LABELS.slice(0, blockCount - 2),
    "Review and wrap up",
  ];
}

function listRemainingLabels({ blocks, maxBlockCount }: ReplanInput): string[] {
  const missedLabel = blocks.findLast(block => block.state === "missed")?.label ?? "this step";
  const carriedLabel = `Finish: ${missedLabel.replace(/^Finish: /, "")}`;
  const unfinishedLabels = blocks
    .filter(block => block.state === "pending" || block.state === "active")
    .map(block => block.label);
  return [[...carriedLabel].slice(0, MAX_TITLE_LENGTH).join(""), ...unfinishedLabels].slice(
    0,
    maxBlockCount,
  );
}

/** Smoothed, so that one completed session does not outrank a long record. */
function getCompletionRate({ completedCount, abandonedCount }: SessionTotals): number {
  return (completedCount + 1) / (completedCount + abandonedCount + 4);
}

function buildInsight({ lengths, highSlotCandidates, lowSlotCandidates }: InsightInput): object {
  const { plannedMinutes } = lengths.reduce((best, next) =>
    getCompletionRate(next) > getCompletionRate(best) ? next : best,
  );
  const bestHour = highSlotCandidates[0]?.hour ?? 9;
  const partOfDay = ["night", "morning", "afternoon", "evening"][Math.floor(bestHour / 6)];
  return {
    bestSessionMinutes: plannedMinutes,
    highSlots: highSlotCandidates.slice(0, 3).map(slot => slot.name),
    lowSlots: lowSlotCandidates.slice(0, 2).map(slot => slot.name),
    recommendedRoutine: `Two ${plannedMinutes}-minute sessions in the ${partOfDay}, with a short walk between them. Keep lighter jobs for the rest of the day.`,
    todaySuggestion: { startHour: bestHour, minutes: plannedMinutes },
  };
}
