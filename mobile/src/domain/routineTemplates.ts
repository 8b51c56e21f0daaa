import type { RoutineDraft } from "./routines";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const EMPTY_ROUTINE: RoutineDraft = {
  title: "",
  weekdays: EVERY_DAY,
  startTime: null,
  steps: [],
  remind: false,
  paused: false,
};

export const ROUTINE_TEMPLATES = {
  morning: {
    ...EMPTY_ROUTINE,
    title: "Morning start",
    startTime: "07:30",
    remind: true,
    steps: [
      { label: "Drink a glass of water", minutes: 1 },
      { label: "Wash and get dressed", minutes: 10 },
      { label: "Eat breakfast", minutes: 15 },
      { label: "Pick one thing for today", minutes: 4 },
    ],
  },
  deepWork: {
    ...EMPTY_ROUTINE,
    title: "Deep work",
    weekdays: [1, 2, 3, 4, 5],
    startTime: "09:30",
    remind: true,
    steps: [
      { label: "Put the phone out of reach", minutes: 2 },
      { label: "Write down the first step", minutes: 3 },
      { label: "Work on one thing", minutes: 35 },
      { label: "Stand up and stretch", minutes: 5 },
    ],
  },
  windDown: {
    ...EMPTY_ROUTINE,
    title: "Evening wind-down",
    startTime: "21:30",
    remind: true,
    steps: [
      { label: "Pack tomorrow's bag", minutes: 5 },
      { label: "Brush teeth", minutes: 3 },
      { label: "Read in bed", minutes: 12 },
    ],
  },
} satisfies Record<string, RoutineDraft>;
