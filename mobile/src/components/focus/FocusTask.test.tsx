import { screen } from "@testing-library/react-native";

import { typeInto } from "../../../dev/testing/planSteps";
import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildTask, storeTasks } from "../../../dev/testing/rows";
import { createSignedInPhone } from "../../../dev/testing/testPhone";
import { MINUTE_MS } from "../../domain/dates";

const ESSAY = buildTask({ title: "Outline the essay" });
const DENTIST = buildTask({ title: "Call the dentist", scheduledTime: "09:30" });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

async function openFocus() {
  const phone = await createSignedInPhone();
  storeTasks(phone, [ESSAY, DENTIST]);
  await renderApp(phone);
  return phone;
}

test("a session is linked to the proposed task", async () => {
  const phone = await openFocus();
  await pressByRole("button", "Start");
  await advanceClock(25 * MINUTE_MS);

  expect(phone.listRows("focusSessions")).toMatchObject([{ taskId: ESSAY.id }]);
});

test("a timed task becomes the proposal at its time", async () => {
  await openFocus();
  await advanceClock(30 * MINUTE_MS);

  expect(screen.getByRole("button", { name: `Up next, ${DENTIST.title}` })).toBeOnTheScreen();
});

test.each([
  [DENTIST.title, DENTIST.id],
  ["No task, just focus", null],
])("picking %j replaces the proposal", async (option, expectedTaskId) => {
  const phone = await openFocus();
  await pressByRole("button", /^Up next/);
  await pressByRole("radio", option);
  await pressByRole("button", "Start");

  expect(phone.getState().timer.current.taskId).toBe(expectedTaskId);
});

test("a task added from the picker is up next", async () => {
  await openFocus();
  await pressByRole("button", /^Up next/);
  await pressByRole("button", "New task");
  await typeInto("Task", "Buy stamps");
  await pressByRole("button", "Add task");

  expect(await screen.findByRole("button", { name: "Up next, Buy stamps" })).toBeOnTheScreen();
});

test("the task can be ticked when its session ends", async () => {
  const phone = await openFocus();
  await pressByRole("button", "Start");
  await advanceClock(25 * MINUTE_MS);
  await pressByRole("checkbox", ESSAY.title);

  expect(phone.listRows("tasks").filter(task => task.done)).toMatchObject([{ id: ESSAY.id }]);
});

test("a parked thought becomes a task and leaves the timer untouched", async () => {
  const phone = await openFocus();
  await pressByRole("button", "Start");
  const timerBeforeParking = phone.getState().timer.current;
  await pressByRole("button", "Park a thought");
  await typeInto("Thought", "Buy stamps");
  await pressByRole("button", "Park it");

  expect(phone.listRows("tasks").map(task => task.title)).toContain("Buy stamps");
  expect(phone.getState().timer.current).toBe(timerBeforeParking);
});

test("a thought being typed outlasts the end of the session", async () => {
  await openFocus();
  await pressByRole("button", "Start");
  await pressByRole("button", "Park a thought");
  await typeInto("Thought", "Buy stamps");
  await advanceClock(25 * MINUTE_MS);

  expect(screen.getByLabelText("Thought")).toHaveDisplayValue("Buy stamps");
});
