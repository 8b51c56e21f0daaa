import { z } from "zod";
import { createIntegerSchema, createTextSchema } from "../schemas/primitives.js";
import type { Insight } from "../schemas/rows.js";
import { formatTime, type LocalTime } from "./localTime.js";
import type { PromptRunner } from "./prompt.js";
import type { SessionAggregates, SessionTotals, Slot } from "./sessionAggregates.js";
import { chooseSuggestedStart } from "./suggestedStart.js";

const INSTRUCTIONS = `You coach people with ADHD. The data totals one person's focus sessions of the last 30 days. Trust patterns with many sessions over those with few.

- "bestSessionMinutes": the "plannedMinutes" from "lengths" that this person finishes most reliably.
- "highSlots": the "name" of up to 3 entries of "highSlotCandidates" in which they focus best, best first.
- "lowSlots": the "name" of up to 3 entries of "lowSlotCandidates" in which they most often stop early, worst first. It may be empty.
- "recommendedRoutine": one or two warm, concrete sentences in English, under 250 characters, that say when to focus, for how long and when to rest. Use only facts from the data. Never blame, and never say "abandoned" or "failed".
- "todaySuggestion": one session later today. "startHour" (0 to 23) is after "currentTime", at an hour that works well for them. "minutes" is a "plannedMinutes" from "lengths".

Reply format: {"bestSessionMinutes":25,"highSlots":["Monday 09:00"],"lowSlots":[],"recommendedRoutine":"...","todaySuggestion":{"startHour":16,"minutes":25}}`;

const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];
const MAX_REPORTED_SLOTS = 3;
/** Keeps the prompt within the context window of a small model. */
const MAX_CANDIDATES = 20;

type NamedSlot = { name: string } & Slot & SessionTotals;

export interface InsightInput {
  currentTime: string;
  lengths: SessionAggregates["lengths"];
  highSlotCandidates: NamedSlot[];
  lowSlotCandidates: NamedSlot[];
}

export type InsightContent = Pick<
  Insight,
  "bestSessionMinutes" | "highSlots" | "lowSlots" | "recommendedRoutine" | "todaySuggestion"
>;

/**
 * The reply schema enumerates the slots and lengths in `aggregates`, so a reply that names another
 * is invalid. Requires a completed session.
 */
export async function generateInsightContent(
  runPrompt: PromptRunner,
  aggregates: SessionAggregates,
  now: LocalTime,
): Promise<InsightContent> {
  const input = buildInput(aggregates, now);
  const lengthSchema = z.literal(input.lengths.map(length => length.plannedMinutes));
  const reply = await runPrompt({
    schemaName: "insight",
    instructions: INSTRUCTIONS,
    input,
    replySchema: z.object({
      bestSessionMinutes: lengthSchema,
      highSlots: createSlotNamesSchema(input.highSlotCandidates, 1),
      lowSlots: createSlotNamesSchema(input.lowSlotCandidates, 0),
      recommendedRoutine: createTextSchema(1, 400),
      todaySuggestion: z.object({ startHour: createIntegerSchema(0, 23), minutes: lengthSchema }),
    }),
  });

  const lowSlots = findSlots(input.lowSlotCandidates, reply.lowSlots);
  return {
    bestSessionMinutes: reply.bestSessionMinutes,
    highSlots: findSlots(input.highSlotCandidates, reply.highSlots),
    lowSlots,
    recommendedRoutine: reply.recommendedRoutine,
    todaySuggestion: {
      start: chooseSuggestedStart(reply.todaySuggestion.startHour, lowSlots, now),
      minutes: reply.todaySuggestion.minutes,
    },
  };
}

function buildInput({ slots, lengths }: SessionAggregates, now: LocalTime): InsightInput {
  const namedSlots = slots.map(slot => ({
    name: `${WEEKDAY_NAMES[slot.weekday]} ${formatTime(slot.hour, 0)}`,
    ...slot,
  }));
  return {
    currentTime: `${WEEKDAY_NAMES[now.weekday]} ${formatTime(now.hour, now.minute)}`,
    lengths: lengths.filter(length => length.completedCount > 0).slice(0, MAX_CANDIDATES),
    highSlotCandidates: namedSlots
      .filter(slot => slot.completedCount > slot.abandonedCount)
      .slice(0, MAX_CANDIDATES),
    lowSlotCandidates: namedSlots
      .filter(slot => slot.abandonedCount >= slot.completedCount)
      .sort((left, right) => right.abandonedCount - left.abandonedCount)
      .slice(0, MAX_CANDIDATES),
  };
}

function createSlotNamesSchema(candidates: NamedSlot[], minCount: number): z.ZodType<string[]> {
  // JSON Schema has no empty enum.
  if (candidates.length === 0) return z.array(z.string()).max(0);
  return z
    .array(z.enum(candidates.map(candidate => candidate.name)))
    .min(minCount)
    .max(MAX_REPORTED_SLOTS);
}

function findSlots(candidates: NamedSlot[], names: string[]): Slot[] {
  return [...new Set(names)]
    .flatMap(name => candidates.filter(candidate => candidate.name === name))
    .map(({ weekday, hour }) => ({ weekday, hour }));
}
