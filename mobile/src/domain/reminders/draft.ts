import { z } from "zod";

import {
  getLocalDate,
  getLocalTime,
  getTimestamp,
  HOUR_MS,
  toInstant,
  WEEKDAYS_FROM_MONDAY,
} from "../dates";
import { createTitleSchema } from "../titles";
import { getScheduleStart } from "./occurrences";
import type { Reminder } from "./types";

export const REPEAT_INTERVAL_RANGE = { min: 1, max: 60 };
export const MAX_REPEATS_RANGE = { min: 0, max: 5 };
export const RADIUS_RANGE = { min: 100, max: 1000 };

/** The editor's values. It holds the fields of every trigger, so that switching loses none. */
export const reminderDraftSchema = z
  .object({
    title: createTitleSchema("Say what to remind you of"),
    trigger: z.enum(["time", "place"]),
    time: z.string(),
    recurrence: z.enum(["weekdays", "date"]),
    weekdays: z.array(z.int()),
    date: z.string(),
    pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    radiusM: z.int().min(RADIUS_RANGE.min).max(RADIUS_RANGE.max),
    direction: z.enum(["enter", "leave"]),
    repeatEveryMin: z.int().min(REPEAT_INTERVAL_RANGE.min).max(REPEAT_INTERVAL_RANGE.max),
    maxRepeats: z.int().min(MAX_REPEATS_RANGE.min).max(MAX_REPEATS_RANGE.max),
  })
  .refine(
    draft => draft.trigger !== "time" || draft.recurrence === "date" || draft.weekdays.length > 0,
    { path: ["weekdays"], error: "Pick at least one day" },
  )
  .refine(draft => draft.trigger !== "place" || draft.pin !== null, {
    path: ["pin"],
    error: "Tap the map to drop a pin, or use your location",
  });

export type ReminderDraft = z.infer<typeof reminderDraftSchema>;

type Schedule = Required<
  Pick<Reminder, "trigger" | "time" | "weekdays" | "date" | "lat" | "lng" | "radiusM" | "direction">
>;

/** The fields that `reminder` lacks default to every day at the next full hour. */
export function createDraft(
  reminder: Reminder | null,
  now: number,
  timeZone: string,
): ReminderDraft {
  const nextHour = now + HOUR_MS;
  const { lat, lng } = reminder ?? {};
  return {
    title: reminder?.title ?? "",
    trigger: reminder?.trigger ?? "time",
    time: reminder?.time ?? `${getLocalTime(nextHour, timeZone).slice(0, 2)}:00`,
    recurrence: reminder?.date ? "date" : "weekdays",
    weekdays: [...(reminder?.weekdays ?? WEEKDAYS_FROM_MONDAY)].sort(),
    date: reminder?.date ?? getLocalDate(nextHour, timeZone),
    pin: typeof lat === "number" && typeof lng === "number" ? { lat, lng } : null,
    radiusM: reminder?.radiusM ?? 200,
    direction: reminder?.direction ?? "leave",
    repeatEveryMin: reminder?.repeatEveryMin ?? 5,
    maxRepeats: reminder?.maxRepeats ?? 2,
  };
}

/** The other trigger's fields are null, since an absent field would keep the server's value. */
function getSchedule(draft: ReminderDraft): Schedule {
  const isTime = draft.trigger === "time";
  const pin = isTime ? null : draft.pin;
  return {
    trigger: draft.trigger,
    time: isTime ? draft.time : null,
    weekdays: isTime && draft.recurrence === "weekdays" ? [...draft.weekdays].sort() : null,
    date: isTime && draft.recurrence === "date" ? draft.date : null,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    radiusM: isTime ? null : draft.radiusM,
    direction: isTime ? null : draft.direction,
  };
}

function serializeSchedule(schedule: Partial<Schedule>): string {
  const { time, weekdays, date, lat, lng, radiusM, direction } = schedule;
  return [time, [...(weekdays ?? [])].sort(), date, lat, lng, radiusM, direction].join("/");
}

export function isRescheduled(draft: ReminderDraft, previous: Reminder | null): boolean {
  if (!previous) return true;
  return serializeSchedule(getSchedule(draft)) !== serializeSchedule(previous);
}

/** True for a single date whose time is not in the future. */
export function hasPassed(draft: ReminderDraft, now: number, timeZone: string): boolean {
  const { date } = getSchedule(draft);
  return date !== null && getTimestamp(date, draft.time, timeZone) <= now;
}

/** Switching on starts the schedule anew, so that nothing fires for the time it was off. */
export function setEnabled(reminder: Reminder, enabled: boolean, now: number): Reminder {
  const isSwitchedOn = enabled && !reminder.enabled;
  return { ...reminder, enabled, ...(isSwitchedOn && { scheduleStartsAt: toInstant(now) }) };
}

/** A new schedule switches the reminder on. Other edits leave its switch and its fire alone. */
export function applyDraft(
  id: string,
  draft: ReminderDraft,
  previous: Reminder | null,
  now: number,
): Reminder {
  const { title, repeatEveryMin, maxRepeats } = draft;
  const fields = { id, title, repeatEveryMin, maxRepeats, ...getSchedule(draft) };
  if (previous && !isRescheduled(draft, previous)) {
    // Written out, since a start that comes from `updatedAt` would move with this edit.
    return { ...previous, ...fields, scheduleStartsAt: toInstant(getScheduleStart(previous)) };
  }

  const instant = toInstant(now);
  const createdAt = previous?.createdAt ?? instant;
  return { ...fields, enabled: true, scheduleStartsAt: instant, createdAt };
}
