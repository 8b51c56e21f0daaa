import { randomUUID } from "node:crypto";
import type { SyncedRow } from "../src/sync/collection.js";
import { createRandom, type SampleCalendar } from "./sampleCalendar.js";

type SampleRow = SyncedRow & Record<string, unknown>;

const HISTORY_DAYS = 130;
const ROUTINE_HISTORY_DAYS = 21;
const ROUTINE_COMPLETION_RATE = 0.75;

const ROUTINES = [
  {
    title: "Morning start",
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startTime: "07:30",
    steps: [
      { label: "Drink a glass of water", minutes: 2 },
      { label: "Stretch", minutes: 5 },
      { label: "Pick today's top three", minutes: 8 },
    ],
  },
  {
    title: "Evening wind-down",
    weekdays: [0, 1, 2, 3, 4],
    startTime: "21:30",
    steps: [
      { label: "Pack tomorrow's bag", minutes: 5 },
      { label: "Read in bed", minutes: 20 },
    ],
  },
];

/** Mornings go well and the early afternoon does not, which gives Insights something to find. */
const FOCUS_HABITS = [
  { time: "09:00", probability: 0.75, plannedMinutes: 25, completionRate: 0.95 },
  { time: "09:35", probability: 0.6, plannedMinutes: 25, completionRate: 0.9 },
  { time: "10:30", probability: 0.55, plannedMinutes: 25, completionRate: 0.9 },
  { time: "14:10", probability: 0.35, plannedMinutes: 45, completionRate: 0.3 },
  { time: "16:30", probability: 0.4, plannedMinutes: 25, completionRate: 0.8 },
  { time: "20:00", probability: 0.2, plannedMinutes: 15, completionRate: 0.75 },
];

const PAST_TASK_TITLES = [
  "Tidy the desk",
  "Go for a 20-minute walk",
  "Cook a proper dinner",
  "Water the plants",
  "Read one chapter",
  "Sort the mail pile",
  "Sketch for 15 minutes",
  "Do the laundry",
  "Pay the electricity bill",
  "Plan the week",
];

const UPCOMING_TASKS = [
  { dayOffset: -2, title: "Return the library books" },
  {
    dayOffset: 0,
    title: "Write the project outline",
    scheduledTime: "10:00",
    estimatedMinutes: 50,
  },
  { dayOffset: 0, title: "Book a dentist appointment", estimatedMinutes: 5 },
  { dayOffset: 0, title: "Go for a 20-minute walk", scheduledTime: "17:30" },
  { dayOffset: 1, title: "Buy groceries" },
  { dayOffset: 3, title: "Send the invoice", scheduledTime: "11:00" },
];

const GOAL_WEEKS = [
  ["Tune the guitar and learn the strings", "Practise the E minor and G chords"],
  ["Switch between G, C and D", "Learn one strumming pattern"],
  ["Play a verse slowly with a metronome", "Learn the chorus"],
  ["Play the whole song twice", "Record yourself playing"],
];

function createSampleRow(updatedAt: string, fields: object): SampleRow {
  return { id: randomUUID(), updatedAt, ...fields };
}

export function buildSampleSessions(calendar: SampleCalendar): SampleRow[] {
  const getRandom = createRandom(1);
  const sessions: SampleRow[] = [];
  for (let dayOffset = -HISTORY_DAYS; dayOffset <= 0; dayOffset++) {
    const isWeekend = [0, 6].includes(calendar.getWeekday(dayOffset));
    // The habit grows over the months, and rests at weekends.
    const activity = (1 + (0.7 * dayOffset) / HISTORY_DAYS) * (isWeekend ? 0.45 : 1);
    for (const { time, probability, plannedMinutes, completionRate } of FOCUS_HABITS) {
      if (getRandom() > probability * activity) continue;
      const isCompleted = getRandom() < completionRate;
      const actualMinutes = Math.ceil(plannedMinutes * (isCompleted ? 1 : 0.2 + getRandom() / 2));
      const startedAt = calendar.getInstant(dayOffset, time);
      const endedAt = calendar.getInstant(dayOffset, time, actualMinutes);
      if (endedAt > calendar.now) continue;
      const status = isCompleted ? "completed" : "abandoned";
      sessions.push(
        createSampleRow(endedAt, { startedAt, endedAt, plannedMinutes, actualMinutes, status }),
      );
    }
  }
  return sessions;
}

export function buildSampleTasks(calendar: SampleCalendar): SampleRow[] {
  const tasks: SampleRow[] = [];
  for (let dayOffset = -1; dayOffset >= -HISTORY_DAYS; dayOffset -= 2) {
    const doneAt = calendar.getInstant(dayOffset, "18:15");
    tasks.push(
      createSampleRow(doneAt, {
        title: PAST_TASK_TITLES[tasks.length % PAST_TASK_TITLES.length],
        dueDate: calendar.getDate(dayOffset),
        createdAt: calendar.getInstant(dayOffset, "08:00"),
        done: true,
        doneAt,
      }),
    );
  }
  for (const [index, { dayOffset, ...fields }] of UPCOMING_TASKS.entries()) {
    const createdAt = calendar.getInstant(-3, "19:00", index);
    const dueDate = calendar.getDate(dayOffset);
    tasks.push(createSampleRow(createdAt, { ...fields, dueDate, createdAt, done: false }));
  }
  return tasks;
}

/** A goal in its second week. */
export function buildSampleGoal(calendar: SampleCalendar): { goal: SampleRow; tasks: SampleRow[] } {
  const firstMondayOffset = -((calendar.getWeekday(0) + 6) % 7) - 7;
  const createdAt = calendar.getInstant(firstMondayOffset, "08:30");
  const goal = createSampleRow(createdAt, {
    title: "Learn guitar",
    weeks: GOAL_WEEKS.length,
    createdAt,
  });
  const tasks = GOAL_WEEKS.flatMap((titles, weekIndex) =>
    titles.map((title, index) => {
      const doneAt =
        weekIndex === 0 ? calendar.getInstant(firstMondayOffset + 1 + 2 * index, "19:30") : null;
      return createSampleRow(doneAt ?? createdAt, {
        goalId: goal.id,
        title,
        weekIndex,
        dueDate: calendar.getDate(firstMondayOffset + 7 * weekIndex),
        createdAt: calendar.getInstant(firstMondayOffset, "08:30", index),
        done: doneAt !== null,
        doneAt,
      });
    }),
  );
  return { goal, tasks };
}

/** Routines that are three weeks old, and a done task for most of their past days. */
export function buildSampleRoutines(calendar: SampleCalendar): {
  routines: SampleRow[];
  tasks: SampleRow[];
} {
  const getRandom = createRandom(2);
  const createdAt = calendar.getInstant(-ROUTINE_HISTORY_DAYS, "07:00");
  const routines: SampleRow[] = [];
  const tasks: SampleRow[] = [];
  for (const fields of ROUTINES) {
    const routine = createSampleRow(createdAt, {
      ...fields,
      createdAt,
      effectiveFrom: calendar.getDate(-ROUTINE_HISTORY_DAYS),
      earlierVersions: [],
      remind: false,
      paused: false,
    });
    routines.push(routine);
    for (let dayOffset = -ROUTINE_HISTORY_DAYS; dayOffset < 0; dayOffset++) {
      const isScheduled = fields.weekdays.includes(calendar.getWeekday(dayOffset));
      if (!isScheduled || getRandom() > ROUTINE_COMPLETION_RATE) continue;
      const date = calendar.getDate(dayOffset);
      const doneAt = calendar.getInstant(dayOffset, fields.startTime, 25);
      tasks.push(
        createSampleRow(doneAt, {
          title: fields.title,
          routineId: routine.id,
          routineDate: date,
          dueDate: date,
          scheduledTime: fields.startTime,
          createdAt,
          done: true,
          doneAt,
        }),
      );
    }
  }
  return { routines, tasks };
}

/** Their schedules start now, so that the app derives no unanswered fires from earlier days. */
export function buildSampleReminders(calendar: SampleCalendar): SampleRow[] {
  const reminders = [
    { title: "Take medication", trigger: "time", time: "08:00", weekdays: [0, 1, 2, 3, 4, 5, 6] },
    { title: "Eat lunch", trigger: "time", time: "12:30", weekdays: [1, 2, 3, 4, 5] },
    { title: "Call the pharmacy", trigger: "time", time: "15:00", date: calendar.getDate(2) },
    {
      title: "Keys, wallet, phone",
      trigger: "place",
      lat: 52.52,
      lng: 13.405,
      radiusM: 150,
      direction: "leave",
      enabled: false,
    },
  ];
  return reminders.map((fields, index) =>
    createSampleRow(calendar.now, {
      repeatEveryMin: 10,
      maxRepeats: 2,
      enabled: true,
      scheduleStartsAt: calendar.now,
      createdAt: calendar.getInstant(-30, "12:00", index),
      ...fields,
    }),
  );
}

export function buildSampleFires(calendar: SampleCalendar, reminderId: string): SampleRow[] {
  return [2, 14, 1, 6, 3].map((delayMinutes, index) => {
    const confirmedAt = calendar.getInstant(-1 - index, "08:00", delayMinutes);
    return createSampleRow(confirmedAt, {
      reminderId,
      firedAt: calendar.getInstant(-1 - index, "08:00"),
      repeatsSent: Math.floor(delayMinutes / 10),
      state: "confirmed",
      confirmedAt,
    });
  });
}
