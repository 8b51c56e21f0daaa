import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildTask, storeTasks } from "../../../dev/testing/rows";
import { buildBlocks, RUN_START } from "../../../dev/testing/runs";
import { replyToReplan } from "../../../dev/testing/runSteps";
import { createSignedInPhone } from "../../../dev/testing/testPhone";
import { startSession } from "../../store/timer";

beforeEach(() => {
  jest.useFakeTimers({ now: RUN_START });
});

async function openSetup(phone) {
  await renderApp(phone);
  await pressByRole("button", "Time-attack");
}

async function splitTypedTitle(phone) {
  await openSetup(phone);
  fireEvent.changeText(screen.getByLabelText("What to get done"), "  Finish the slides ");
  await pressByRole("button", "Split into blocks");
}

test("the run starts with the AI's blocks as the user renamed them", async () => {
  const phone = await createSignedInPhone();
  replyToReplan(phone, buildBlocks([15, 45]));
  await splitTypedTitle(phone);
  fireEvent.changeText(await screen.findByDisplayValue("Block B"), "Rehearse");
  await pressByRole("button", "Start");

  expect(await screen.findByRole("button", { name: "Stop time-attack" })).toBeOnTheScreen();
  expect(phone.getState().run.current).toMatchObject({
    title: "Finish the slides",
    blocks: [
      { label: "Block A", minutes: 15 },
      { label: "Rehearse", minutes: 45 },
    ],
  });
});

test.each([
  ["You're offline", phone => phone.services.connectivity.setOnline(false)],
  ["Couldn't generate, try again", phone => replyToReplan(phone, buildBlocks([30, 31]))],
])("after “%s” equal blocks are offered", async (message, breakRequest) => {
  const phone = await createSignedInPhone();
  breakRequest(phone);
  await splitTypedTitle(phone);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getAllByText("20 min")).toHaveLength(3);
});

test("an empty title is refused before any request", async () => {
  const phone = await createSignedInPhone();
  await openSetup(phone);
  await pressByRole("button", "Split into blocks");

  expect(await screen.findByText("Say what you want to get done")).toBeOnTheScreen();
  expect(phone.api.requests.map(request => request.route)).not.toContain("POST /v1/ai/replan");
});

test("a block without a name does not start", async () => {
  const phone = await createSignedInPhone();
  await splitTypedTitle(phone);
  await screen.findByText("Couldn't generate, try again");
  fireEvent.changeText(screen.getByLabelText("Block 2"), " ");
  await pressByRole("button", "Start");

  expect(await screen.findByText("Give this block a name")).toBeOnTheScreen();
  expect(phone.getState().run.current).toBeNull();
});

test("going back asks before it drops a typed block name", async () => {
  await splitTypedTitle(await createSignedInPhone());
  await screen.findByText("Couldn't generate, try again");
  fireEvent.changeText(screen.getByLabelText("Block 2"), "Rehearse");
  await pressByRole("button", "Back");
  await pressByRole("button", "Keep them");

  expect(screen.getByDisplayValue("Rehearse")).toBeOnTheScreen();
});

test("shortening the total time lowers the block count to one per five minutes", async () => {
  await openSetup(await createSignedInPhone());
  await pressByRole("switch", "Pip picks how many blocks");
  fireEvent.changeText(screen.getByLabelText("Blocks"), "12");
  fireEvent(screen.getByLabelText("Blocks"), "blur");
  await pressByRole("radio", "15 min");

  expect(screen.getByLabelText("Blocks")).toHaveDisplayValue("3");
});

test("a run for a suggested task refers to that task", async () => {
  const phone = await createSignedInPhone();
  const task = buildTask();
  storeTasks(phone, [task]);
  await openSetup(phone);
  await pressByRole("button", `Work on ${task.title}`);
  await pressByRole("button", "Split into blocks");
  await screen.findByText("Couldn't generate, try again");
  await pressByRole("button", "Start");

  expect(phone.listRows("attackRuns")).toMatchObject([{ taskId: task.id, title: task.title }]);
});

test("a running focus session can be stopped from the setup", async () => {
  const phone = await createSignedInPhone();
  await openSetup(phone);
  await act(async () => phone.dispatch(startSession()));
  await pressByRole("button", "Stop the session");

  expect(phone.getState().timer.current.phase).toBe("idle");
});
