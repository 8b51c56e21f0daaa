import { z } from "zod";
import { createIntegerSchema } from "../schemas/primitives.js";
import {
  attackBlockSchema,
  attackRunSchema,
  goalSchema,
  MAX_BLOCK_COUNT,
  MAX_WEEK_COUNT,
  titleSchema,
} from "../schemas/rows.js";
import { MIN_BLOCK_MINUTES } from "./allocateMinutes.js";

const { label, minutes, state } = attackBlockSchema.shape;

export const goalBreakdownRequestSchema = goalSchema
  .pick({ title: true, weeks: true })
  .meta({ id: "GoalBreakdownRequest" });

export const goalWeekSchema = z.object({
  tasks: z
    .array(z.object({ title: titleSchema }))
    .min(1)
    .max(7),
});

export const goalBreakdownSchema = z
  .object({ weeks: z.array(goalWeekSchema).min(1).max(MAX_WEEK_COUNT) })
  .meta({ id: "GoalBreakdown" });

export const insightRequestSchema = z
  .object({
    refresh: z.boolean().default(true).meta({
      description: "If false, today's stored insight is returned when there is one.",
    }),
  })
  .meta({ id: "InsightRequest" });

export const replanRequestSchema = z
  .object({
    title: titleSchema,
    totalMinutes: attackRunSchema.shape.totalMinutes,
    blockCount: createIntegerSchema(2, MAX_BLOCK_COUNT).nullish().meta({
      description: "Applies to the first split only. If absent, the model chooses.",
    }),
    blocks: z
      .array(z.object({ label, minutes, state }))
      .max(MAX_BLOCK_COUNT)
      .meta({ description: "All blocks of the run, in order. Empty for the first split." }),
  })
  .meta({ id: "ReplanRequest" });

export const replanSchema = z
  .object({
    blocks: z
      .array(z.object({ label, minutes: minutes.min(MIN_BLOCK_MINUTES) }))
      .min(1)
      .max(MAX_BLOCK_COUNT)
      .meta({ description: "These replace the pending and active blocks." }),
  })
  .meta({ id: "Replan" });

export type GoalBreakdownRequest = z.infer<typeof goalBreakdownRequestSchema>;
export type GoalBreakdown = z.infer<typeof goalBreakdownSchema>;
export type ReplanRequest = z.infer<typeof replanRequestSchema>;
export type Replan = z.infer<typeof replanSchema>;
