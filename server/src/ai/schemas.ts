import { z } from "zod";
import { createIntegerSchema, createTextSchema } from "../schemas/primitives.js";
import { MIN_BLOCK_MINUTES } from "./allocateMinutes.js";

export const MAX_BLOCK_COUNT = 12;
export const MAX_RUN_MINUTES = 480;
export const MAX_TITLE_LENGTH = 120;
const MAX_WEEK_COUNT = 12;

export const titleSchema = createTextSchema(1, MAX_TITLE_LENGTH);

export const goalBreakdownRequestSchema = z
  .object({
    title: createTextSchema(3, MAX_TITLE_LENGTH),
    weeks: createIntegerSchema(1, MAX_WEEK_COUNT),
  })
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
    totalMinutes: createIntegerSchema(15, MAX_RUN_MINUTES),
    blockCount: createIntegerSchema(2, MAX_BLOCK_COUNT).nullish().meta({
      description: "Applies to the first split only. If absent, the model chooses.",
    }),
    blocks: z
      .array(
        z.object({
          label: titleSchema,
          minutes: createIntegerSchema(1, MAX_RUN_MINUTES),
          state: z.enum(["pending", "active", "done", "missed"]),
        }),
      )
      .max(MAX_BLOCK_COUNT)
      .meta({ description: "All blocks of the run, in order. Empty for the first split." }),
  })
  .meta({ id: "ReplanRequest" });

export const replanSchema = z
  .object({
    blocks: z
      .array(
        z.object({
          label: titleSchema,
          minutes: createIntegerSchema(MIN_BLOCK_MINUTES, MAX_RUN_MINUTES),
        }),
      )
      .min(1)
      .max(MAX_BLOCK_COUNT)
      .meta({ description: "These replace the pending and active blocks." }),
  })
  .meta({ id: "Replan" });

export type GoalBreakdownRequest = z.infer<typeof goalBreakdownRequestSchema>;
export type GoalBreakdown = z.infer<typeof goalBreakdownSchema>;
export type ReplanRequest = z.infer<typeof replanRequestSchema>;
export type Replan = z.infer<typeof replanSchema>;
