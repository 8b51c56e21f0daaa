import {
  closeApp,
  flushWork,
  holdBackDelivery,
  openApp,
  runUntil,
  stayClosedUntil,
} from "../../dev/testing/reminders";
import { buildTask, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { buildRoutine } from "../domain/routines";
import { commitChanges } from "./commit";
import { setTaskDone } from "./tasks";
import { setSessionPaused, startSession, stopSession } from "./timer";

const toTimestamp = time => Date.parse(`2027-01-11T${time}Z`);
const runUntilTime = time => runUntil(`2027-01-11T${time}Z`);
const listTitles = notifications => notifications.map(({ title }) => title);
const listAudible = notifications => notifications.filter(({ kind }) => kind !== "countdown");

beforeEach(() => {
  jest.useFakeTimers();
  jest.setSystemTime(toTimestamp("07:58"));
});

async function createFocusingPhone(options = {}) {
  const phone = await createSignedInPhone(options);
  phone.dispatch(startSession({ focusMinutes: 1 }));
  await flushWork();
  return { phone, notifications: phone.services.notifications };
}

describe("the timer", () => {
  test.each(["android", "ios"])(
    "announces both phase ends with the app closed on %s",
    async platform => {
      const { phone, notifications } = await createFocusingPhone({ platform });

      await closeApp(phone);
      await stayClosedUntil(phone, toTimestamp("08:10"));

      expect(listAudible(notifications.delivered)).toMatchObject([
        { title: "You focused for 1 minute", deliveredAt: toTimestamp("07:59") },
        { title: "Break's over", deliveredAt: toTimestamp("08:04") },
      ]);
    },
  );

  test("ends a phase with one sound in the foreground", async () => {
    const { phone, notifications } = await createFocusingPhone();

    await runUntilTime("07:59:10");

    expect(phone.services.sounds.playedSounds).toEqual(["chime"]);
    expect(listAudible(notifications.delivered)).toEqual([]);
  });

  test("still notifies when the app leaves the foreground a second before the end", async () => {
    const { phone, notifications } = await createFocusingPhone();
    await runUntilTime("07:58:59");

    phone.services.device.setForeground(false);
    await runUntilTime("07:59:10");

    expect(listTitles(listAudible(notifications.delivered))).toEqual(["You focused for 1 minute"]);
  });

  test("keeps a phase end in the tray until the app is opened", async () => {
    const { phone, notifications } = await createFocusingPhone();
    phone.services.device.setForeground(false);
    await runUntilTime("07:59:10");
    expect(listTitles(notifications.displayed).sort()).toEqual([
      "Break",
      "You focused for 1 minute",
    ]);

    await openApp(phone);

    expect(listTitles(notifications.displayed)).toEqual(["Break"]);
  });

  test("keeps a late phase end while the app is in the background", async () => {
    const { phone } = await createFocusingPhone();
    phone.services.device.setForeground(false);
    const cancelScheduled = holdBackDelivery(phone);

    await runUntilTime("07:59:10");

    expect(cancelScheduled).not.toHaveBeenCalledWith(expect.stringContaining("focus-end"));
  });

  test("shows no countdown on iOS", async () => {
    const { notifications } = await createFocusingPhone({ platform: "ios" });

    expect(notifications.displayed).toEqual([]);
  });

  test("pauses and resumes from Android's countdown", async () => {
    const { phone, notifications } = await createFocusingPhone();
    phone.services.device.setForeground(false);

    await notifications.pressAction(notifications.displayed[0].id, "pause");
    expect(listTitles(notifications.displayed)).toEqual(["Focus paused"]);
    await runUntilTime("08:03");
    await notifications.pressAction(notifications.displayed[0].id, "resume");

    expect(notifications.displayed).toMatchObject([{ countdownEndsAt: toTimestamp("08:04") }]);
  });

  test("sends one nudge after 10 paused minutes, and no phase end", async () => {
    const { phone, notifications } = await createFocusingPhone();
    phone.dispatch(setSessionPaused(true));

    await closeApp(phone);
    await stayClosedUntil(phone, toTimestamp("12:00"));

    expect(listAudible(notifications.delivered)).toMatchObject([
      { title: "Your timer is still paused", deliveredAt: toTimestamp("08:08") },
    ]);
  });

  test("leaves nothing after Stop", async () => {
    const { phone, notifications } = await createFocusingPhone();

    phone.dispatch(stopSession());
    await flushWork();

    expect([...notifications.scheduled, ...notifications.displayed]).toEqual([]);
  });
});

describe("tasks and routines", () => {
  const TIMED = { scheduledTime: "09:00", notifyAtTime: true };

  test("only an open task that asks for it notifies at its time", async () => {
    const phone = await createSignedInPhone();
    storeTasks(phone, [
      buildTask({ ...TIMED, title: "Open" }),
      buildTask({ ...TIMED, title: "Done", done: true }),
      buildTask({ ...TIMED, title: "Skipped", skipped: true }),
      buildTask({ ...TIMED, title: "Silent", notifyAtTime: false }),
    ]);

    await runUntilTime("08:01");

    expect(listTitles(phone.services.notifications.displayed)).toEqual(["Open"]);
  });

  test("completing a task clears its notification from the tray", async () => {
    const phone = await createSignedInPhone();
    const task = buildTask(TIMED);
    storeTasks(phone, [task]);
    await runUntilTime("08:01");

    phone.dispatch(setTaskDone(task, true));
    await flushWork();

    expect(phone.services.notifications.displayed).toEqual([]);
  });

  test("a routine notifies on each of its days", async () => {
    const phone = await createSignedInPhone();
    const draft = {
      title: "Morning",
      weekdays: [1, 3],
      startTime: "09:00",
      steps: [],
      remind: true,
      paused: false,
    };
    const row = buildRoutine(phone.services.device.generateId(), draft, "2027-01-11", Date.now());
    phone.dispatch(commitChanges([{ collection: "routines", row }]));

    await closeApp(phone);
    await stayClosedUntil(phone, Date.parse("2027-01-17T00:00Z"));

    expect(phone.services.notifications.delivered.map(({ deliveredAt }) => deliveredAt)).toEqual(
      ["2027-01-11T08:00Z", "2027-01-13T08:00Z"].map(Date.parse),
    );
  });
});
