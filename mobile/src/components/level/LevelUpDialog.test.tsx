import { act, screen } from "@testing-library/react-native";

import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildTask, storeTasks } from "../../../dev/testing/rows";
import { buildBlocks } from "../../../dev/testing/runs";
import { createSignedInPhone, createTestPhone } from "../../../dev/testing/testPhone";
import { MINUTE_MS } from "../../domain/dates";
import { startAttack } from "../../store/run";
import { setTaskDone } from "../../store/tasks";
import { startSession } from "../../store/timer";

const TENTH_TASK = buildTask({ dueDate: "2026-12-01" });
const PHOTO_TASK = buildTask({ title: "Water the plants", done: true });

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
  phone = await createSignedInPhone();
  const earlierTasks = Array.from({ length: 8 }, () =>
    buildTask({ dueDate: "2026-12-01", done: true }),
  );
  storeTasks(phone, [...earlierTasks, PHOTO_TASK, TENTH_TASK]);
});

const queryLevelUp = () => screen.queryByText("Level 2!");

/** One step each for a query to refresh, a modal to leave and the next one to enter. */
async function runTransitions() {
  for (let step = 0; step < 3; step += 1) await advanceClock(1000);
}

async function setTenthTaskDone(isDone) {
  act(() => void phone.dispatch(setTaskDone(TENTH_TASK, isDone)));
  await runTransitions();
}

test("the tenth completion shows level 2, offline too", async () => {
  phone.services.connectivity.setOnline(false);
  await renderApp(phone);
  await setTenthTaskDone(true);
  expect(queryLevelUp()).toBeOnTheScreen();
});

test("a completed focus session can level up", async () => {
  await renderApp(phone);
  act(() => void phone.dispatch(startSession({})));
  await advanceClock(25 * MINUTE_MS);
  await runTransitions();
  expect(queryLevelUp()).toBeOnTheScreen();
});

test("un-doing and re-doing does not replay it", async () => {
  await renderApp(phone);
  await setTenthTaskDone(true);
  await pressByRole("button", "Keep growing");
  await setTenthTaskDone(false);
  await setTenthTaskDone(true);
  expect(queryLevelUp()).toBeNull();
});

test("a relaunch does not replay it", async () => {
  await renderApp(phone);
  await setTenthTaskDone(true);
  screen.unmount();
  phone.relaunchApp();
  await renderApp(phone);
  await runTransitions();
  expect(queryLevelUp()).toBeNull();
});

test("a level reached in the background waits for the foreground", async () => {
  await renderApp(phone);
  act(() => phone.services.device.setForeground(false));
  await setTenthTaskDone(true);
  expect(queryLevelUp()).toBeNull();

  act(() => phone.services.device.setForeground(true));
  await runTransitions();
  expect(queryLevelUp()).toBeOnTheScreen();
});

test("the first sync on a new phone does not replay it", async () => {
  phone.dispatch(setTaskDone(TENTH_TASK, true));
  await phone.runSync();
  const newPhone = await createTestPhone({ api: phone.api });
  await renderApp(newPhone);
  await act(() => newPhone.signIn());
  await runTransitions();
  expect(screen.getByLabelText("Pip, level 2")).toBeOnTheScreen();
  expect(queryLevelUp()).toBeNull();
});

test("it waits for an open sheet", async () => {
  await renderApp(phone);
  await pressByRole("tab", /Plan/);
  await pressByRole("button", "Add to plan");
  await runTransitions();
  await setTenthTaskDone(true);
  expect(queryLevelUp()).toBeNull();

  await pressByRole("button", "Close sheet");
  await runTransitions();
  expect(queryLevelUp()).toBeOnTheScreen();
});

test("it waits for the system's media picker", async () => {
  jest.spyOn(phone.services.mediaPicker, "pickMedia").mockReturnValue(new Promise(() => {}));
  await renderApp(phone);
  await pressByRole("tab", /Plan/);
  await pressByRole("button", "Add photo/video: Water the plants");
  await pressByRole("button", "Take a photo");
  await setTenthTaskDone(true);
  expect(queryLevelUp()).toBeNull();
});

test("it gives way to the block alarm", async () => {
  phone.dispatch(startAttack({ title: "Slides" }, buildBlocks([20, 20])));
  await renderApp(phone);
  await setTenthTaskDone(true);
  await advanceClock(20 * MINUTE_MS);
  await runTransitions();
  expect(screen.getByText("Time's up for this block")).toBeOnTheScreen();
  expect(queryLevelUp()).toBeNull();
});
