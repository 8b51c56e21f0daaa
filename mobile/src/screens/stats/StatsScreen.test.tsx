import { screen } from "@testing-library/react-native";

import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildSession, storeSessions } from "../../../dev/testing/rows";
import { createSignedInPhone } from "../../../dev/testing/testPhone";

const HISTORY = [
  buildSession("2026-12-30T09:00Z"),
  buildSession("2027-01-05T09:00Z"),
  buildSession("2027-01-11T09:00Z", { plannedMinutes: 60 }),
  buildSession("2027-01-13T07:00Z"),
  buildSession("2027-01-13T08:00Z", { actualMinutes: 10 }),
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-13T12:00+01:00") });
});

async function openStats(sessions) {
  const phone = await createSignedInPhone();
  storeSessions(phone, sessions);
  await renderApp(phone);
  await pressByRole("button", "Stats");
}

test("a new account sees the empty state and zero totals", async () => {
  await openStats([]);

  expect(screen.getByText("No sessions yet — start your first focus")).toBeOnTheScreen();
  expect(screen.getByLabelText("Focus time: 0 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Completed: 0 sessions")).toBeOnTheScreen();
  expect(screen.getByLabelText("Accumulated: 0 min")).toBeOnTheScreen();
});

test.each([
  ["Day", "35 min", "1 session"],
  ["Week", "1 h 35 min", "2 sessions"],
  ["Month", "2 h", "3 sessions"],
])("%s totals its own period, beside the lifetime sum", async (segment, duration, completed) => {
  await openStats(HISTORY);
  await pressByRole("radio", segment);

  expect(screen.getByLabelText(`Focus time: ${duration}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Completed: ${completed}`)).toBeOnTheScreen();
  expect(screen.getByLabelText("Accumulated: 145 min")).toBeOnTheScreen();
});

test("the chart has a text summary", async () => {
  await openStats(HISTORY);

  const name = "Focus in 2 days of this week. Most: Monday 11 January, 1 h";
  expect(screen.getByRole("img", { name })).toBeOnTheScreen();
});

test("tapping a bar shows its value in place of the tallest bar's", async () => {
  await openStats(HISTORY);
  expect(screen.getByText("60 min")).toBeOnTheScreen();

  await pressByRole("radio", "Wednesday 13 January, 35 minutes");
  expect(screen.getByText("35 min")).toBeOnTheScreen();
  expect(screen.queryByText("60 min")).not.toBeOnTheScreen();
});

test("another period starts with its tallest bar selected", async () => {
  await openStats(HISTORY);
  await pressByRole("radio", "Wednesday 13 January, 35 minutes");
  await pressByRole("button", "Previous week");

  expect(screen.getByRole("radio", { name: "Tuesday 5 January, 25 minutes" })).toBeChecked();
});

test("periods range from the first session to today", async () => {
  await openStats(HISTORY);
  expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();

  await pressByRole("button", "Previous week");
  await pressByRole("button", "Previous week");
  expect(screen.getByText("28 Dec – 3 Jan")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Previous week" })).toBeDisabled();
});

test("a period without sessions says so", async () => {
  await openStats(HISTORY);
  await pressByRole("radio", "Day");
  await pressByRole("button", "Previous day");

  expect(screen.getByText("No focus time this day")).toBeOnTheScreen();
});

test("a gain over the previous period is shown", async () => {
  await openStats(HISTORY);

  expect(screen.getByLabelText("1 h 10 min more than the week before")).toBeOnTheScreen();
});

test("a drop from the previous period is not shown", async () => {
  await openStats([HISTORY[1], HISTORY[4]]);

  expect(screen.queryByLabelText(/than the week before/)).not.toBeOnTheScreen();
});
