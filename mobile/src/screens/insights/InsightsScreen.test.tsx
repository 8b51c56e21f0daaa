import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildSession, storeSessions } from "../../../dev/testing/rows";
import { createSignedInPhone } from "../../../dev/testing/testPhone";
import { HOUR_MS, MINUTE_MS } from "../../domain/dates";

const INSIGHTS_ROUTE = "POST /v1/ai/insights";
const AI_ROUTINE = "Two sessions before lunch.";
const COMPLETED_SESSIONS = [
  "2026-12-21",
  "2026-12-28",
  "2027-01-04",
  "2027-01-05",
  "2027-01-06",
].map(date => buildSession(`${date}T10:00+01:00`, { plannedMinutes: 40 }));
const ABANDONED_SESSION = buildSession("2027-01-07T15:00+01:00", { actualMinutes: 3 });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

function replyWithInsight(phone, fields = {}) {
  phone.api.interceptRequests((request, forward) => {
    if (request.route !== INSIGHTS_ROUTE) return forward();
    const now = new Date().toISOString();
    const body = {
      id: phone.services.device.generateId(),
      createdAt: now,
      updatedAt: now,
      bestSessionMinutes: 40,
      highSlots: [{ weekday: 1, hour: 10 }],
      lowSlots: [],
      recommendedRoutine: AI_ROUTINE,
      todaySuggestion: { start: "09:30", minutes: 40 },
      refreshesToday: 0,
      ...fields,
    };
    return { status: 200, body };
  });
}

function listInsightRequests(phone) {
  return phone.api.requests.filter(({ route }) => route === INSIGHTS_ROUTE).map(({ body }) => body);
}

async function openInsights(phone, sessions = [...COMPLETED_SESSIONS, ABANDONED_SESSION]) {
  storeSessions(phone, sessions);
  await renderApp(phone);
  await pressByRole("button", "Stats");
  await pressByRole("button", /^Insights/);
}

async function openOfflineInsights() {
  const phone = await createSignedInPhone();
  phone.services.connectivity.setOnline(false);
  await openInsights(phone);
  await screen.findByText("You're offline");
  return phone;
}

async function openAiInsights(fields) {
  const phone = await createSignedInPhone();
  replyWithInsight(phone, fields);
  await openInsights(phone);
  await screen.findByText(AI_ROUTINE);
  return phone;
}

test("four completed sessions show the threshold and send no request", async () => {
  const phone = await createSignedInPhone();
  await openInsights(phone, [...COMPLETED_SESSIONS.slice(1), ABANDONED_SESSION]);

  expect(screen.getByText("Need at least 5 sessions for insights")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 4, max: 5 });
  expect(listInsightRequests(phone)).toEqual([]);
});

test("offline, the phone calculates all five parts with their evidence", async () => {
  await openOfflineInsights();

  expect(screen.getByText("Calculated on this phone")).toBeOnTheScreen();
  expect(screen.getByText("10:00 · 40 min")).toBeOnTheScreen();
  expect(screen.getByText("40 min · you finished 5 of 5")).toBeOnTheScreen();
  expect(screen.getByLabelText("High focus: Mon 10:00, 2 h")).toBeOnTheScreen();
  expect(screen.getByText("Thu 15:00 is hard: 1 of 1 stopped early")).toBeOnTheScreen();
  expect(screen.getByText(/^Two 40-minute sessions on Monday mornings/)).toBeOnTheScreen();
});

test("the heat map has a text summary", async () => {
  await openOfflineInsights();

  expect(
    screen.getByRole("img", { name: /Monday: 2 h, most at 10:00\..*Sunday: none/ }),
  ).toBeOnTheScreen();
});

test("“Add to today” tapped twice creates one scheduled task", async () => {
  const phone = await openOfflineInsights();
  const button = screen.getByRole("button", { name: "Add to today" });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(phone.listRows("tasks")).toMatchObject([
    { dueDate: "2027-01-11", scheduledTime: "10:00", estimatedMinutes: 40 },
  ]);
});

test("an added suggestion is not offered again five minutes later", async () => {
  jest.setSystemTime(new Date("2027-01-11T10:02+01:00"));
  await openOfflineInsights();
  await pressByRole("button", "Add to today");
  await advanceClock(5 * MINUTE_MS);

  expect(await screen.findByRole("button", { name: /^Added to today/ })).toBeOnTheScreen();
});

test("one tap makes the best length the default", async () => {
  const phone = await openOfflineInsights();
  await pressByRole("button", "Make 40 min my default");

  expect(phone.listRows("users")).toMatchObject([{ focusMinutes: 40 }]);
});

test("“Make it a routine” opens the editor filled in", async () => {
  await openOfflineInsights();
  await pressByRole("button", "Make it a routine");

  expect(await screen.findByDisplayValue("My morning focus")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("First focus session")).toBeOnTheScreen();
});

test("opening requests the day's insight once, without using a refresh", async () => {
  const phone = await openAiInsights();
  await pressByRole("button", "Back");
  await pressByRole("button", /^Insights/);

  expect(listInsightRequests(phone)).toEqual([{ refresh: false }]);
  expect(screen.getByText("3 refreshes left today")).toBeOnTheScreen();
});

test("no insight is requested while the sessions cannot be synced", async () => {
  const phone = await createSignedInPhone();
  phone.api.interceptRequests((request, forward) =>
    request.route === "POST /v1/sync" ? null : forward(),
  );
  await openInsights(phone);

  expect(await screen.findByText("Couldn't generate, try again")).toBeOnTheScreen();
  expect(listInsightRequests(phone)).toEqual([]);
});

test("an invalid refresh keeps the earlier insight", async () => {
  const phone = await openAiInsights();
  replyWithInsight(phone, { recommendedRoutine: "Other", highSlots: [{ weekday: 9, hour: 10 }] });
  await pressByRole("button", "Refresh");

  expect(await screen.findByText("Couldn't generate, try again")).toBeOnTheScreen();
  expect(screen.getByText(AI_ROUTINE)).toBeOnTheScreen();
});

test("Refresh is disabled after the third of the day", async () => {
  await openAiInsights({ refreshesToday: 3 });

  expect(screen.getByRole("button", { name: "Refresh" })).toBeDisabled();
});

test("the next day has three refreshes again", async () => {
  const phone = await openAiInsights({ refreshesToday: 3 });
  phone.api.interceptRequests(null);
  await advanceClock(24 * HOUR_MS);

  expect(await screen.findByText("3 refreshes left today")).toBeOnTheScreen();
});

test("the AI's suggestion gives way to a later one once its time has passed", async () => {
  await openAiInsights();
  expect(screen.getByText("9:30 · 40 min")).toBeOnTheScreen();

  await advanceClock(0.75 * HOUR_MS);
  expect(screen.getByText("10:00 · 40 min")).toBeOnTheScreen();
});
