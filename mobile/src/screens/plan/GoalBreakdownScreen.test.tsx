import { act, screen } from "@testing-library/react-native";

import { chooseFromAddMenu, openPlan, typeInto } from "../../../dev/testing/planSteps";
import { pressByRole } from "../../../dev/testing/renderApp";

const ERROR_TEXT = "Couldn't generate, try again";

const buildReply = (...weeks) => ({
  status: 200,
  body: { weeks: weeks.map(titles => ({ tasks: titles.map(title => ({ title })) })) },
});
const VALID_REPLY = buildReply(["Learn G", "Tune it"], ["Switch chords", "Play a song"]);

const listSavedTasks = phone =>
  phone
    .listRows("tasks")
    .map(task => `${task.dueDate} ${task.title}`)
    .sort();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-13T09:00+01:00") });
});

function setAiReply(phone, reply) {
  phone.api.interceptRequests((request, forward) =>
    request.route === "POST /v1/ai/goal-breakdown" ? reply : forward(),
  );
}

async function enterGoal(title = "Learn guitar") {
  const phone = await openPlan();
  await chooseFromAddMenu("Break down goal");
  await typeInto("Goal", title);
  await typeInto("Weeks", "2");
  return phone;
}

async function requestBreakdown(reply) {
  const phone = await enterGoal();
  setAiReply(phone, reply);
  await pressByRole("button", "Break it down");
  return phone;
}

test("saves the preview as edited", async () => {
  const phone = await requestBreakdown(VALID_REPLY);
  await typeInto("Week 1, task 1", "Learn G and C");
  await pressByRole("button", "Delete Switch chords");
  await pressByRole("button", "Add a task to week 1");
  await typeInto("Week 1, task 3", "Buy picks");
  await pressByRole("button", "Save");

  expect(listSavedTasks(phone)).toEqual([
    "2027-01-11 Buy picks",
    "2027-01-11 Learn G and C",
    "2027-01-11 Tune it",
    "2027-01-18 Play a song",
  ]);
});

test("can start next week", async () => {
  const phone = await requestBreakdown(buildReply(["Learn G"], ["Play a song"]));
  await pressByRole("switch", "Start next week");
  await pressByRole("button", "Save");

  expect(listSavedTasks(phone)).toEqual(["2027-01-18 Learn G", "2027-01-25 Play a song"]);
});

test.each([
  ["a server error", { status: 502, body: { code: "ai_invalid_reply" } }],
  ["another shape", { status: 200, body: { weeks: "soon" } }],
  ["the wrong number of weeks", buildReply(["Learn G"])],
])("%s shows the error and keeps the goal", async (_name, reply) => {
  await requestBreakdown(reply);

  expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText("Goal")).toHaveDisplayValue("Learn guitar");
});

test("a failed retry keeps the edited draft", async () => {
  const phone = await requestBreakdown(VALID_REPLY);
  await typeInto("Week 1, task 1", "Learn G and C");
  setAiReply(phone, null);
  await pressByRole("button", "Try again");

  expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText("Week 1, task 1")).toHaveDisplayValue("Learn G and C");
});

test("Undo brings back the draft that a retry replaced", async () => {
  const phone = await requestBreakdown(VALID_REPLY);
  await typeInto("Week 1, task 1", "Learn G and C");
  setAiReply(phone, buildReply(["Buy strings"], ["Play a riff"]));
  await pressByRole("button", "Try again");
  await pressByRole("button", "Undo");

  expect(screen.getByLabelText("Week 1, task 1")).toHaveDisplayValue("Learn G and C");
});

test("Cancel returns to the filled form without an error", async () => {
  await requestBreakdown(new Promise(() => {}));
  await pressByRole("button", "Cancel");

  expect(await screen.findByLabelText("Goal")).toHaveDisplayValue("Learn guitar");
  expect(screen.queryByText(ERROR_TEXT)).toBeNull();
});

test("offline, the weeks can be written by hand", async () => {
  const phone = await enterGoal();
  act(() => phone.services.connectivity.setOnline(false));
  await pressByRole("button", "Break it down");
  await screen.findByText("You're offline");
  await pressByRole("button", "Write the weeks myself");
  await typeInto("Week 2, task 1", "Play a song");
  await pressByRole("button", "Save");

  expect(listSavedTasks(phone)).toEqual(["2027-01-18 Play a song"]);
});

test("a goal without tasks is not saved", async () => {
  const phone = await enterGoal();
  await pressByRole("button", "Write the weeks myself");
  await pressByRole("button", "Save");

  expect(await screen.findByText("Add at least one task")).toBeOnTheScreen();
  expect(phone.listRows("goals")).toEqual([]);
});

test("a title under 3 characters is not sent", async () => {
  const phone = await enterGoal(" Go ");
  await pressByRole("button", "Break it down");

  expect(await screen.findByText("Describe the goal in at least 3 characters")).toBeOnTheScreen();
  expect(phone.api.requests.filter(request => request.route.includes("/ai/"))).toEqual([]);
});
