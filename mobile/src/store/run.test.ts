import { buildBlocks, RUN_START } from "../../dev/testing/runs";
import { playNewRoutine } from "../../dev/testing/runSteps";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { reconnectPhones } from "../../dev/testing/twoPhones";
import { applyReplan, missBlock } from "../domain/attack";
import { ALARM_TIMEOUT_MS, cancelRun } from "../domain/blocks";
import { MINUTE_MS } from "../domain/dates";
import { signOut } from "./auth";
import { requestReconcile } from "./notifications";
import { endActiveBlock, startAttack, startRoutine, undoRunCancellation, updateRun } from "./run";
import { startSession } from "./timer";

const getRun = phone => phone.getState().run.current;
const listBlockRows = phone =>
  phone.listRows("attackBlocks").sort((first, second) => first.index - second.index);
const startSlides = () => startAttack({ title: "Finish the slides" }, buildBlocks([20, 20, 20]));

beforeEach(() => {
  jest.useFakeTimers({ now: RUN_START });
});

async function advanceMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS - 1000);
  await jest.advanceTimersByTimeAsync(1000);
}

async function createRunningPhone() {
  const phone = await createSignedInPhone();
  phone.dispatch(startSlides());
  return phone;
}

async function replanNextBlocks(phone, minutesList) {
  await advanceMinutes(getRun(phone).countdown.durationMs / MINUTE_MS);
  phone.dispatch(updateRun(missBlock));
  phone.dispatch(updateRun((run, now) => applyReplan(run, buildBlocks(minutesList), now)));
}

describe("the alarm", () => {
  test("sounds at the block's end and stops on an answer", async () => {
    const phone = await createRunningPhone();
    await advanceMinutes(20);
    expect(phone.services.sounds.isAlarmPlaying).toBe(true);

    phone.dispatch(endActiveBlock("done"));
    expect(phone.services.sounds.isAlarmPlaying).toBe(false);
  });

  test("stops after its timeout, with the question still open", async () => {
    const phone = await createRunningPhone();
    await advanceMinutes(20);
    await jest.advanceTimersByTimeAsync(ALARM_TIMEOUT_MS);

    expect(phone.services.sounds).toMatchObject({ playedSounds: ["alarm"], isAlarmPlaying: false });
    expect(getRun(phone).phase).toBe("asking");
  });

  test.each([
    ["the app leaves the foreground", phone => phone.services.device.setForeground(false)],
    ["the user signs out", phone => phone.dispatch(signOut())],
  ])("stops when %s", async (_name, interrupt) => {
    const phone = await createRunningPhone();
    await advanceMinutes(20);
    await interrupt(phone);

    expect(phone.services.sounds).toMatchObject({ playedSounds: ["alarm"], isAlarmPlaying: false });
  });

  test("is a notification on a locked phone, and does not repeat on opening at 09:23", async () => {
    const phone = await createRunningPhone();
    phone.services.device.setForeground(false);
    await phone.dispatch(requestReconcile());
    phone.terminateApp();
    await jest.advanceTimersByTimeAsync(23 * MINUTE_MS);
    phone.relaunchApp();
    phone.services.device.setForeground(true);

    expect(phone.services.notifications.delivered).toMatchObject([
      { kind: "alarm", fireAt: RUN_START + 20 * MINUTE_MS },
    ]);
    expect(phone.services.sounds.playedSounds).toEqual([]);
    expect(getRun(phone).phase).toBe("asking");
  });
});

describe("a time-attack's rows", () => {
  test("reach a second phone, which does not take over the clock", async () => {
    const phone = await createRunningPhone();
    await phone.runSync();
    const secondPhone = await createSignedInPhone({ api: phone.api });

    expect(secondPhone.listRows("attackRuns")).toMatchObject([
      { status: "running", totalMinutes: 60 },
    ]);
    expect(listBlockRows(secondPhone)).toHaveLength(3);
    expect(getRun(secondPhone)).toBeNull();
  });

  test("follow a replan to fewer blocks and another to more", async () => {
    const phone = await createRunningPhone();
    await replanNextBlocks(phone, [10, 10, 10, 10]);
    await replanNextBlocks(phone, [15, 15]);
    await phone.runSync();
    expect(listBlockRows(phone).map(block => block.minutes)).toEqual([20, 10, 15, 15]);

    await replanNextBlocks(phone, [5, 5, 5]);
    await phone.runSync();
    const secondPhone = await createSignedInPhone({ api: phone.api });
    expect(listBlockRows(secondPhone).map(block => block.minutes)).toEqual([20, 10, 15, 5, 5, 5]);
  });

  test("name the goal that the run is for", async () => {
    const phone = await createSignedInPhone();
    const goalId = phone.services.device.generateId();
    phone.dispatch(startAttack({ title: "Learn guitar", goalId }, buildBlocks([10, 10])));

    expect(phone.listRows("attackRuns")).toMatchObject([{ goalId, taskId: null }]);
  });

  test("show no active block after a cancellation", async () => {
    const phone = await createRunningPhone();
    phone.dispatch(updateRun(cancelRun));

    expect(phone.listRows("attackRuns")).toMatchObject([{ status: "cancelled" }]);
    expect(listBlockRows(phone).map(block => block.state)).toEqual([
      "pending",
      "pending",
      "pending",
    ]);
  });

  test("are not stored when the clock cannot be", async () => {
    const phone = await createSignedInPhone();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    phone.services.database.executeStatement(
      "CREATE TRIGGER fail_write BEFORE INSERT ON local_values WHEN NEW.key = 'run' BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );

    expect(phone.dispatch(startSlides())).toBe(false);
    expect(phone.listRows("attackRuns")).toEqual([]);
    expect(getRun(phone)).toBeNull();
  });
});

describe("a run that its phone never ended", () => {
  const DAY_MINUTES = 24 * 60;

  test("is cancelled at a sign-in a day after an offline sign-out", async () => {
    const phone = await createRunningPhone();
    await phone.runSync();
    phone.services.connectivity.setOnline(false);
    await phone.dispatch(signOut());
    await advanceMinutes(DAY_MINUTES + 1);
    phone.services.connectivity.setOnline(true);
    await phone.signIn();
    await phone.runSync();

    expect(phone.api.listRows("attackRuns")).toMatchObject([{ status: "cancelled" }]);
    expect(listBlockRows(phone).map(block => block.state)).not.toContain("active");
  });

  test("is cancelled by a launch of another phone a day later", async () => {
    const phone = await createRunningPhone();
    await phone.runSync();
    phone.terminateApp();
    const secondPhone = await createSignedInPhone({ api: phone.api });
    await advanceMinutes(DAY_MINUTES + 1);
    secondPhone.relaunchApp();

    expect(secondPhone.listRows("attackRuns")).toMatchObject([{ status: "cancelled" }]);
  });

  test("stays running on its own phone", async () => {
    const phone = await createRunningPhone();
    await advanceMinutes(DAY_MINUTES + 1);
    phone.relaunchApp();

    expect(phone.listRows("attackRuns")).toMatchObject([{ status: "running" }]);
  });

  test("takes the end that its phone had yet to sync", async () => {
    const phone = await createRunningPhone();
    await phone.runSync();
    phone.services.connectivity.setOnline(false);
    await advanceMinutes(5);
    for (let index = 0; index < 3; index++) phone.dispatch(endActiveBlock("done"));
    await advanceMinutes(DAY_MINUTES);
    const secondPhone = await createSignedInPhone({ api: phone.api });
    await reconnectPhones([secondPhone, phone]);

    expect(secondPhone.listRows("attackRuns")).toMatchObject([{ status: "finished" }]);
  });
});

describe("one clock at a time", () => {
  test("a session does not start during a run", async () => {
    const phone = await createRunningPhone();
    phone.dispatch(startSession());

    expect(phone.getState().timer.current.phase).toBe("idle");
  });

  test("a run does not start during focus", async () => {
    const phone = await createSignedInPhone();
    phone.dispatch(startSession());

    expect(phone.dispatch(startSlides())).toBe(false);
    expect(phone.getState().interface.message).toMatch("One timer at a time");
  });

  test("a run ends a break", async () => {
    const phone = await createSignedInPhone();
    phone.dispatch(startSession());
    await advanceMinutes(26);

    expect(phone.dispatch(startSlides())).toBe(true);
    expect(phone.getState().timer.current.phase).toBe("idle");
  });

  test("a cancelled run does not reopen during focus", async () => {
    const phone = await createRunningPhone();
    phone.dispatch(updateRun(cancelRun));
    phone.dispatch(startSession());
    phone.dispatch(undoRunCancellation());

    expect(getRun(phone).phase).toBe("cancelled");
  });
});

describe("a routine", () => {
  async function createPlayingPhone() {
    const phone = await createSignedInPhone();
    playNewRoutine(phone, [1, 2]);
    return phone;
  }

  test("completes its day at the end, and stores no time-attack", async () => {
    const phone = await createPlayingPhone();
    phone.dispatch(endActiveBlock("done"));
    phone.dispatch(endActiveBlock("missed"));

    expect(phone.listRows("tasks")).toMatchObject([{ routineDate: "2027-01-11", done: true }]);
    expect(phone.listRows("attackRuns")).toEqual([]);
  });

  test("leaves its day open when every step is skipped", async () => {
    const phone = await createPlayingPhone();
    phone.dispatch(endActiveBlock("missed"));
    phone.dispatch(endActiveBlock("missed"));

    expect(getRun(phone).phase).toBe("finished");
    expect(phone.listRows("tasks")).toMatchObject([{ done: false }]);
  });

  test("keeps its step when its day is played again after a relaunch", async () => {
    const phone = await createPlayingPhone();
    phone.dispatch(endActiveBlock("done"));
    phone.relaunchApp();

    expect(phone.dispatch(startRoutine(phone.listRows("tasks")[0]))).toBe(true);
    expect(getRun(phone).blocks.map(block => block.state)).toEqual(["done", "active"]);
  });
});
