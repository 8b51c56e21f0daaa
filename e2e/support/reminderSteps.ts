import type { Reminder } from "../../mobile/src/api/generated";

type ReminderSeed = Omit<Reminder, "id" | "updatedAt">;

const SHARED_FIELDS = {
  repeatEveryMin: 5,
  maxRepeats: 0,
  enabled: true,
  scheduleStartsAt: "2027-01-01T00:00:00.000Z",
};

/** Daily at 09:30 without repeats, unless `fields` say otherwise. */
export function buildTimeReminder(fields: Partial<Reminder> = {}): ReminderSeed {
  const schedule = { time: "09:30", weekdays: [0, 1, 2, 3, 4, 5, 6] };
  return { ...SHARED_FIELDS, title: "Take medication", trigger: "time", ...schedule, ...fields };
}

export function buildPlaceReminder(fields: Partial<Reminder> = {}): ReminderSeed {
  const region = { lat: 52.52, lng: 13.405, radiusM: 200, direction: "leave" } as const;
  return { ...SHARED_FIELDS, title: "Keys, wallet, badge", trigger: "place", ...region, ...fields };
}
