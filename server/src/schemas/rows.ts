import { z } from "zod";
import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  instantSchema,
  timeSchema,
  timezoneSchema,
  uuidSchema,
  weekdaySchema,
  weekdaysSchema,
} from "./primitives.js";

// One schema describes a row in both directions. An absent optional field keeps its stored value.

export const MAX_TITLE_LENGTH = 120;
export const MAX_WEEK_COUNT = 12;
export const MAX_BLOCK_COUNT = 12;

const syncFields = {
  id: uuidSchema,
  updatedAt: instantSchema,
  deletedAt: z.null().optional(),
  userId: z.string().optional().meta({ description: "Ignored on input." }),
};

export const titleSchema = createTextSchema(1, MAX_TITLE_LENGTH);
const sessionMinutesSchema = createIntegerSchema(1, 120);
const sessionStatusSchema = z.enum(["completed", "abandoned"]);

export const tombstoneSchema = z
  .object({
    id: uuidSchema,
    updatedAt: instantSchema,
    deletedAt: instantSchema,
    done: z.boolean().optional().meta({ description: "Tasks only." }),
    status: sessionStatusSchema.optional().meta({ description: "Focus sessions only." }),
  })
  .meta({ id: "Tombstone", description: "A deleted row. It keeps only what the level needs." });

export const userSchema = z
  .object({
    ...syncFields,
    authSubject: z.string(),
    displayName: createTextSchema(1, 60),
    createdAt: instantSchema,
    focusMinutes: sessionMinutesSchema,
    breakMinutes: createIntegerSchema(1, 60),
    completionCount: z.int().min(0),
    level: createIntegerSchema(1, 5),
    timezone: timezoneSchema,
  })
  .meta({ id: "User" });

export const focusSessionSchema = z
  .object({
    ...syncFields,
    taskId: uuidSchema.nullish(),
    startedAt: instantSchema,
    endedAt: instantSchema,
    plannedMinutes: sessionMinutesSchema,
    actualMinutes: sessionMinutesSchema,
    status: sessionStatusSchema,
  })
  .refine(session => session.endedAt >= session.startedAt, {
    path: ["endedAt"],
    error: "Must not be before startedAt",
  })
  .refine(session => session.actualMinutes <= session.plannedMinutes, {
    path: ["actualMinutes"],
    error: "Must not exceed plannedMinutes",
  })
  .meta({ id: "FocusSession" });

export const goalSchema = z
  .object({
    ...syncFields,
    title: createTextSchema(3, MAX_TITLE_LENGTH),
    weeks: createIntegerSchema(1, MAX_WEEK_COUNT),
    createdAt: instantSchema,
  })
  .meta({ id: "Goal" });

export const taskSchema = z
  .object({
    ...syncFields,
    goalId: uuidSchema.nullish(),
    title: titleSchema,
    dueDate: dateSchema,
    scheduledTime: timeSchema.nullish(),
    weekIndex: createIntegerSchema(0, MAX_WEEK_COUNT - 1).nullish(),
    done: z.boolean(),
    doneAt: instantSchema.nullish(),
    createdAt: instantSchema.nullish(),
    estimatedMinutes: createIntegerSchema(1, 480).nullish(),
    notifyAtTime: z.boolean().nullish(),
    routineId: uuidSchema.nullish(),
    routineDate: dateSchema.nullish(),
    skipped: z.boolean().nullish(),
  })
  .meta({ id: "Task" });

const routineStepSchema = z
  .object({ label: titleSchema, minutes: createIntegerSchema(1, 120) })
  .meta({ id: "RoutineStep" });

const routineVersionSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema.meta({ description: "Exclusive." }),
    title: titleSchema,
    weekdays: weekdaysSchema.min(1),
    startTime: timeSchema.nullable(),
  })
  .meta({ id: "RoutineVersion" });

export const routineSchema = z
  .object({
    ...syncFields,
    title: titleSchema,
    weekdays: weekdaysSchema.min(1),
    startTime: timeSchema.nullish(),
    steps: z.array(routineStepSchema).max(12),
    remind: z.boolean(),
    paused: z.boolean(),
    createdAt: instantSchema,
    effectiveFrom: dateSchema,
    earlierVersions: z.array(routineVersionSchema).max(60),
  })
  .meta({ id: "Routine" });

export const attackRunSchema = z
  .object({
    ...syncFields,
    taskId: uuidSchema.nullish(),
    totalMinutes: createIntegerSchema(15, 480),
    status: z.enum(["running", "finished", "cancelled"]),
    startedAt: instantSchema,
    title: titleSchema.nullish(),
    goalId: uuidSchema.nullish(),
    endedAt: instantSchema.nullish(),
  })
  .meta({ id: "AttackRun" });

export const attackBlockSchema = z
  .object({
    ...syncFields,
    runId: uuidSchema,
    index: createIntegerSchema(0, MAX_BLOCK_COUNT - 1),
    label: titleSchema,
    minutes: createIntegerSchema(1, 480),
    state: z.enum(["pending", "active", "done", "missed"]),
  })
  .meta({ id: "AttackBlock" });

export const reminderSchema = z
  .object({
    ...syncFields,
    title: titleSchema,
    trigger: z.enum(["time", "place"]),
    time: timeSchema.nullish(),
    weekdays: weekdaysSchema.nullish(),
    date: dateSchema.nullish(),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    radiusM: createIntegerSchema(100, 1000).nullish(),
    direction: z.enum(["enter", "leave"]).nullish(),
    repeatEveryMin: createIntegerSchema(1, 60),
    maxRepeats: createIntegerSchema(0, 5),
    enabled: z.boolean(),
    scheduleStartsAt: instantSchema.nullish(),
    createdAt: instantSchema.nullish(),
  })
  .refine(
    ({ trigger, time, weekdays, date }) =>
      trigger !== "time" || (time != null && Boolean(weekdays?.length) !== (date != null)),
    { path: ["trigger"], error: "A time trigger needs time, and either weekdays or date" },
  )
  .refine(
    ({ trigger, lat, lng, radiusM, direction }) =>
      trigger !== "place" || [lat, lng, radiusM, direction].every(value => value != null),
    { path: ["trigger"], error: "A place trigger needs lat, lng, radiusM and direction" },
  )
  // weekdays and date exclude each other, so the absent one must not keep its stored value.
  .overwrite(row => (row.trigger === "time" ? { weekdays: null, date: null, ...row } : row))
  .meta({ id: "Reminder" });

export const reminderFireSchema = z
  .object({
    ...syncFields,
    reminderId: uuidSchema,
    firedAt: instantSchema,
    repeatsSent: createIntegerSchema(0, 5),
    state: z.enum(["pending", "confirmed", "expired"]),
    snoozedUntil: instantSchema.nullish(),
    confirmedAt: instantSchema.nullish(),
  })
  .meta({ id: "ReminderFire" });

const slotSchema = z
  .object({ weekday: weekdaySchema, hour: createIntegerSchema(0, 23) })
  .meta({ id: "Slot" });

export const insightSchema = z
  .object({
    ...syncFields,
    createdAt: instantSchema,
    bestSessionMinutes: sessionMinutesSchema,
    highSlots: z.array(slotSchema),
    lowSlots: z.array(slotSchema),
    recommendedRoutine: z.string(),
    todaySuggestion: z.object({ start: timeSchema, minutes: sessionMinutesSchema }),
    refreshesToday: z.int().min(0),
  })
  .meta({ id: "Insight" });

export const albumItemSchema = z
  .object({
    ...syncFields,
    taskId: uuidSchema,
    mediaPath: z.string(),
    kind: z.enum(["photo", "video"]),
    takenAt: instantSchema,
    durationSeconds: z.number().min(0).nullish(),
    byteSize: z.int().min(0).nullish(),
  })
  .meta({ id: "AlbumItem" });

export type Tombstone = z.infer<typeof tombstoneSchema>;
export type User = z.infer<typeof userSchema>;
export type Insight = z.infer<typeof insightSchema>;
export type AlbumItem = z.infer<typeof albumItemSchema>;
