import { randomUUID } from "node:crypto";

export type TestRow = { id: string; updatedAt: string } & Record<string, unknown>;
type RowBuilder = (overrides?: object) => TestRow;

/** An instant in the past, which the server never clamps. */
export function getInstant(offsetMinutes = 0): string {
  return new Date(Date.UTC(2025, 0, 13, 9, offsetMinutes)).toISOString();
}

function createBuilder(fields: object): RowBuilder {
  return overrides => ({ id: randomUUID(), updatedAt: getInstant(), ...fields, ...overrides });
}

export const buildFocusSession = createBuilder({
  startedAt: getInstant(-25),
  endedAt: getInstant(),
  plannedMinutes: 25,
  actualMinutes: 25,
  status: "completed",
});

export const buildTask = createBuilder({ title: "Buy milk", dueDate: "2025-01-13", done: false });

const reminderFields = { repeatEveryMin: 10, maxRepeats: 2, enabled: true };

export const buildTimeReminder = createBuilder({
  ...reminderFields,
  title: "Take medication",
  trigger: "time",
  time: "09:00",
  weekdays: [1, 3],
});

export const buildPlaceReminder = createBuilder({
  ...reminderFields,
  title: "Take the keys",
  trigger: "place",
  lat: 52.520008,
  lng: 13.404954,
  radiusM: 150,
  direction: "leave",
});

export const buildReminderFire = createBuilder({
  reminderId: randomUUID(),
  firedAt: getInstant(),
  repeatsSent: 0,
  state: "pending",
});

/** A builder for each collection that a client pushes, the profile aside. */
export const rowBuilders: Record<string, RowBuilder> = {
  focusSessions: buildFocusSession,
  goals: createBuilder({ title: "Learn guitar", weeks: 2, createdAt: getInstant() }),
  tasks: buildTask,
  routines: createBuilder({
    title: "Morning start",
    weekdays: [1, 2, 3],
    startTime: "07:30",
    steps: [{ label: "Drink water", minutes: 2 }],
    remind: true,
    paused: false,
    createdAt: getInstant(),
    effectiveFrom: "2025-01-13",
    earlierVersions: [
      {
        startDate: "2025-01-06",
        endDate: "2025-01-13",
        title: "Morning",
        weekdays: [1],
        startTime: null,
      },
    ],
  }),
  attackRuns: createBuilder({ totalMinutes: 60, status: "running", startedAt: getInstant() }),
  attackBlocks: createBuilder({
    runId: randomUUID(),
    index: 0,
    label: "Outline",
    minutes: 20,
    state: "active",
  }),
  reminders: buildTimeReminder,
  reminderFires: buildReminderFire,
};

export function buildTombstone(row: TestRow, updatedAt = getInstant(60)): TestRow {
  return { id: row.id, updatedAt, deletedAt: updatedAt };
}

export function buildRows(count: number, buildRow: RowBuilder): TestRow[] {
  return Array.from({ length: count }, () => buildRow());
}

/** One new row in each collection of `rowBuilders`. */
export function buildOneRowPerCollection(): Record<string, TestRow[]> {
  return Object.fromEntries(Object.entries(rowBuilders).map(([name, build]) => [name, [build()]]));
}
