import { act, screen, userEvent, waitFor, within } from "@testing-library/react-native";

import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildTask } from "../../../dev/testing/rows";
import { buildBlocks, RUN_START } from "../../../dev/testing/runs";
import { playNewRoutine, replyToReplan } from "../../../dev/testing/runSteps";
import { createSignedInPhone } from "../../../dev/testing/testPhone";
import { ALARM_TIMEOUT_MS } from "../../domain/blocks";
import { MINUTE_MS, SECOND_MS } from "../../domain/dates";
import { startAttack } from "../../store/run";

const QUESTION = "Time's up for this block";

const listBlocks = phone =>
  phone.getState().run.current.blocks.map(({ minutes, state }) => `${minutes} ${state}`);

beforeEach(() => {
  jest.useFakeTimers({ now: RUN_START });
});

async function renderAttack(minutesList = [20, 20, 20]) {
  const phone = await createSignedInPhone();
  const task = buildTask();
  phone.dispatch(startAttack({ title: task.title, task }, buildBlocks(minutesList)));
  await renderApp(phone);
  return phone;
}

/** A deliberate press, long enough after the previous one. */
async function pressControl(name) {
  await advanceClock(SECOND_MS);
  await pressByRole("button", name);
}

async function answerPrompt(title, answer) {
  const sheet = await screen.findByLabelText(title);
  await advanceClock(SECOND_MS);
  await userEvent.press(within(sheet).getByRole("button", { name: answer }));
}

async function missBlock() {
  await advanceClock(20 * MINUTE_MS);
  await answerPrompt(QUESTION, "Not yet");
}

test("“Not yet” on another tab opens the run with what changed", async () => {
  const phone = await renderAttack();
  replyToReplan(phone, [
    { label: "Finish A", minutes: 25 },
    { label: "Block C", minutes: 15 },
  ]);
  await pressByRole("tab", /^Me/);
  await missBlock();

  expect(await screen.findByText("2 blocks in 40 min. Replaced: Block B.")).toBeOnTheScreen();
  expect(screen.getByText("Was 20 min")).toBeOnTheScreen();
});

test.each([
  ["offline", "You're offline", phone => phone.services.connectivity.setOnline(false)],
  [
    "over the total",
    "Couldn't generate, try again",
    phone => replyToReplan(phone, buildBlocks([45])),
  ],
])(
  "a replan that is %s keeps the blocks, and the run goes on",
  async (_name, message, breakRequest) => {
    const phone = await renderAttack();
    await act(async () => breakRequest(phone));
    await missBlock();

    expect(await screen.findByText("Your blocks stay as they were.")).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listBlocks(phone)).toEqual(["20 missed", "20 active", "20 pending"]);
  },
);

test("a failed replan can fail again and then succeed", async () => {
  const phone = await renderAttack();
  await missBlock();
  await pressControl("Try again");
  await screen.findByText("Your blocks stay as they were.");
  replyToReplan(phone, buildBlocks([30, 10]));
  await pressControl("Try again");

  await waitFor(() => expect(listBlocks(phone)).toEqual(["20 missed", "30 active", "10 pending"]));
});

test("a slow replan can be left for the earlier plan", async () => {
  const phone = await renderAttack();
  replyToReplan(phone, null);
  await missBlock();
  await pressControl("Keep the plan I had");

  expect(listBlocks(phone)).toEqual(["20 missed", "20 active", "20 pending"]);
});

test("a replan that a kill interrupted is requested again on launch", async () => {
  const phone = await renderAttack();
  replyToReplan(phone, null);
  await missBlock();
  screen.unmount();
  replyToReplan(phone, buildBlocks([40]));
  phone.relaunchApp();
  await renderApp(phone);

  await waitFor(() => expect(listBlocks(phone)).toEqual(["20 missed", "40 active"]));
});

test("“Not yet” on the last block offers Finish", async () => {
  const phone = await renderAttack([20, 20]);
  await advanceClock(20 * MINUTE_MS);
  await answerPrompt(QUESTION, "Done");
  await missBlock();
  await answerPrompt("That's the time you planned", "Finish");

  expect(await screen.findByLabelText("Blocks done: 1 of 2")).toBeOnTheScreen();
  expect(phone.listRows("attackRuns")).toMatchObject([{ status: "finished" }]);
});

test("the summary offers to tick the task", async () => {
  const phone = await renderAttack([10, 10]);
  await pressByRole("button", "Open time-attack");
  await pressControl("Done");
  await pressControl("Finish");
  expect(phone.listRows("tasks")).toMatchObject([{ done: false }]);

  await pressByRole("checkbox", "Tick off Outline the essay");
  expect(phone.listRows("tasks")).toMatchObject([{ done: true }]);
});

test("Undo returns to a block that was ended early", async () => {
  const phone = await renderAttack();
  await pressByRole("button", "Open time-attack");
  await pressControl("Done");
  await pressControl(/^Undo/);

  expect(listBlocks(phone)).toEqual(["20 active", "20 pending", "20 pending"]);
});

test("stopping a run can be undone from its summary", async () => {
  const phone = await renderAttack();
  await pressByRole("button", "Open time-attack");
  await pressByRole("button", "Stop time-attack");
  await pressControl("Keep going");

  expect(phone.listRows("attackRuns")).toMatchObject([{ status: "running", endedAt: null }]);
});

test("the question can stop the run without an answer", async () => {
  const phone = await renderAttack();
  await advanceClock(20 * MINUTE_MS);
  await answerPrompt(QUESTION, "Stop here");

  expect(phone.listRows("attackRuns")).toMatchObject([{ status: "cancelled" }]);
  expect(phone.services.sounds.isAlarmPlaying).toBe(false);
});

test("the question waits for an open sheet to close", async () => {
  await renderAttack();
  await pressByRole("button", "Park a thought");
  await screen.findByRole("button", { name: "Close sheet" });
  await advanceClock(20 * MINUTE_MS);
  await advanceClock(2000);
  expect(screen.queryByText(QUESTION)).toBeNull();

  await pressByRole("button", "Close sheet");
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test("the screen stays awake during a run, until an alarm goes unanswered", async () => {
  const { device } = (await renderAttack()).services;
  expect(device.isScreenKeptAwake).toBe(true);

  await advanceClock(20 * MINUTE_MS + ALARM_TIMEOUT_MS);
  expect(device.isScreenKeptAwake).toBe(false);
});

describe("a double tap", () => {
  /** The second tap lands on the button that has taken the place of the first. */
  async function doubleTap(firstName, secondName = firstName) {
    await pressControl(firstName);
    await pressByRole("button", secondName);
  }

  async function openAttack(minutesList) {
    const phone = await renderAttack(minutesList);
    await pressByRole("button", "Open time-attack");
    return phone;
  }

  test("on Done completes one block", async () => {
    const phone = await openAttack();
    await doubleTap("Done");

    expect(listBlocks(phone)).toEqual(["20 done", "20 active", "20 pending"]);
  });

  test("on Pause leaves the run paused", async () => {
    const phone = await openAttack();
    await doubleTap("Pause", "Resume");

    expect(phone.getState().run.current.countdown.isPaused).toBe(true);
  });

  test("on the question's Done does not reach the Done under the sheet", async () => {
    const phone = await openAttack();
    await advanceClock(20 * MINUTE_MS);
    await answerPrompt(QUESTION, "Done");
    await pressByRole("button", "Done");

    expect(listBlocks(phone)).toEqual(["20 done", "20 active", "20 pending"]);
  });

  test("on “Not yet” does not give up the replan", async () => {
    const phone = await renderAttack();
    replyToReplan(phone, null);
    await advanceClock(20 * MINUTE_MS);
    await screen.findByText(QUESTION);
    await doubleTap("Not yet", "Keep the plan I had");

    expect(phone.getState().run.current.phase).toBe("replanning");
  });

  test("on the last block's “Not yet” adds no time", async () => {
    const phone = await openAttack([20, 20]);
    await pressControl("Done");
    await advanceClock(21 * MINUTE_MS);
    await screen.findByText(QUESTION);
    await doubleTap("Not yet", "Add 10 min");

    expect(listBlocks(phone)).toEqual(["20 done", "20 missed"]);
  });

  test("on Finish leaves the summary open", async () => {
    await openAttack([20, 20]);
    await pressControl("Done");
    await doubleTap("Finish", "All done");

    expect(screen.getByText("You beat the clock")).toBeOnTheScreen();
  });

  test("on “Stop here” does not reopen the run", async () => {
    const phone = await openAttack();
    await advanceClock(21 * MINUTE_MS);
    await answerPrompt(QUESTION, "Stop here");
    await pressByRole("button", "Keep going");

    expect(phone.getState().run.current.phase).toBe("cancelled");
  });

  test("on Start does not complete the first block", async () => {
    const phone = await openAttack();
    await pressByRole("button", "Done");

    expect(listBlocks(phone)).toEqual(["20 active", "20 pending", "20 pending"]);
  });
});

describe("the routine player", () => {
  async function openPlayer() {
    const phone = await createSignedInPhone();
    playNewRoutine(phone, [1, 10, 5]);
    await renderApp(phone);
    await pressByRole("button", "Open routine");
    return phone;
  }

  test("shows the current step and the next, and no later one", async () => {
    await openPlayer();

    expect(screen.getByRole("heading", { name: "Block A" })).toBeOnTheScreen();
    expect(screen.getByText("Block B")).toBeOnTheScreen();
    expect(screen.queryByText("Block C")).toBeNull();
  });

  test("moves the finish time on “+1 min”", async () => {
    await openPlayer();
    await pressControl("+1 min");

    expect(screen.getByText("Done by 9:17")).toBeOnTheScreen();
  });

  test("adds a minute for each quick tap on “+1 min”", async () => {
    await openPlayer();
    await pressControl("+1 min");
    await pressByRole("button", "+1 min");

    expect(screen.getByText("Done by 9:18")).toBeOnTheScreen();
  });

  test("skips one step on a double tap", async () => {
    const phone = await openPlayer();
    await pressControl("Skip");
    await pressByRole("button", "Skip");

    expect(listBlocks(phone)).toEqual(["1 missed", "10 active", "5 pending"]);
  });

  test("offers a photo at the end", async () => {
    await openPlayer();
    await pressControl("Done");
    await pressControl("Skip");
    await pressControl("Finish");

    expect(
      await screen.findByRole("button", { name: "Add photo/video: Morning" }),
    ).toBeOnTheScreen();
  });
});
