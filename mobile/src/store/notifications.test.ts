import {
  addReminder,
  closeApp,
  flushWork,
  listDeliveryTimes,
  openApp,
  PLACE_FIELDS,
  runUntil,
  stayClosedUntil,
} from "../../dev/testing/reminders";
import { buildTask, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { buildRoutine } from "../domain/routines";
import { handleTokenRefusal, signOut } from "./auth";
import { commitChanges } from "./commit";
import { requestReconcile } from "./notifications";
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

/** Makes the system list its notifications as still waiting, as it does for a late inexact alarm. */
function holdBackDelivery({ notifications }) {
  const { scheduled } = notifications;
  jest.spyOn(notifications, "getScheduled").mockResolvedValue(scheduled);
  return jest.spyOn(notifications, "cancelScheduled");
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
    const cancelScheduled = holdBackDelivery(phone.services);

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

describe("reconciling", () => {
  test("does no work while nothing is due", async () => {
    const { phone, notifications } = await createFocusingPhone();
    await addReminder(phone);
    await flushWork();
    const getScheduled = jest.spyOn(notifications, "getScheduled");

    await runUntilTime("07:58:50");

    expect(getScheduled).not.toHaveBeenCalled();
  });

  test.each(["android", "ios"])("schedules nothing again on a relaunch on %s", async platform => {
    const phone = await createSignedInPhone({ platform });
    await addReminder(phone, { maxRepeats: 5 });
    const scheduleNotification = jest.spyOn(phone.services.notifications, "scheduleNotification");

    await openApp(phone);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test("keeps a late reminder, even after its fire has expired", async () => {
    const phone = await createSignedInPhone();
    await addReminder(phone, { repeatEveryMin: 1 });
    const cancelScheduled = holdBackDelivery(phone.services);

    await runUntilTime("08:05");

    expect(cancelScheduled).not.toHaveBeenCalled();
  });

  test("schedules the others when one notification fails, and retries that one", async () => {
    const phone = await createSignedInPhone();
    const { notifications } = phone.services;
    jest.spyOn(notifications, "scheduleNotification").mockRejectedValueOnce(new Error("Refused"));

    await addReminder(phone, { recurrence: "date", date: "2027-01-11", maxRepeats: 2 });
    expect(notifications.scheduled).toHaveLength(2);
    await runUntilTime("07:58:02");

    expect(notifications.scheduled).toHaveLength(3);
  });

  test("shows a notification whose time passes while it is being scheduled", async () => {
    const phone = await createSignedInPhone();
    jest.spyOn(phone.services.notifications, "scheduleNotification").mockImplementationOnce(() => {
      jest.setSystemTime(toTimestamp("08:00"));
      return Promise.reject(new Error("fireAt is in the past"));
    });

    await addReminder(phone);

    expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T08:00Z"]);
  });

  test("leaves nothing when the user signs out in the middle of an attempt", async () => {
    const phone = await createSignedInPhone();
    const { notifications } = phone.services;
    const { scheduleNotification } = notifications;
    jest.spyOn(notifications, "scheduleNotification").mockImplementationOnce(async planned => {
      await phone.dispatch(signOut());
      await scheduleNotification(planned);
    });

    await addReminder(phone);
    await flushWork();

    expect(notifications.scheduled).toEqual([]);
  });

  test("goes on while the sign-in has expired", async () => {
    const phone = await createSignedInPhone();
    await addReminder(phone, { repeatEveryMin: 1, maxRepeats: 1 });

    await phone.dispatch(handleTokenRefusal("unauthorized"));
    await runUntilTime("08:02");

    expect(phone.getState().auth.status).toBe("expired");
    expect(listDeliveryTimes(phone)).toHaveLength(2);
  });

  test("keeps the repeats when a fire cannot be stored", async () => {
    const phone = await createSignedInPhone();
    await addReminder(phone, { repeatEveryMin: 1, maxRepeats: 1 });
    await flushWork();
    jest.spyOn(console, "warn").mockImplementation();
    jest.spyOn(phone.services.database, "runTransaction").mockImplementation(() => {
      throw new Error("database or disk is full");
    });

    await runUntilTime("08:02");

    expect(listDeliveryTimes(phone)).toHaveLength(2);
  });

  test("records a fire when notifications are denied, so that the app can ask", async () => {
    const phone = await createSignedInPhone({ permissionStatuses: { notifications: "blocked" } });
    await addReminder(phone);

    await runUntilTime("08:00:02");

    expect(phone.listRows("reminderFires")).toMatchObject([{ state: "pending" }]);
  });

  test("reports regions that the system refuses, until it accepts them", async () => {
    const phone = await createSignedInPhone();
    const setRegions = jest.spyOn(phone.services.geofence, "setRegions");
    setRegions.mockRejectedValue(new Error("GEOFENCE_NOT_AVAILABLE"));
    await addReminder(phone, PLACE_FIELDS);
    expect(phone.getState().notifications.isGeofenceRefused).toBe(true);

    setRegions.mockRestore();
    await phone.dispatch(requestReconcile());

    expect(phone.getState().notifications.isGeofenceRefused).toBe(false);
  });

  test("leaves a notification that it did not plan in the tray", async () => {
    const phone = await createSignedInPhone();
    const { notifications } = phone.services;
    const content = { title: "Test", body: "", fireAt: Date.now(), data: {} };

    await notifications.displayNotification({ id: "test", kind: "nudge", ...content });
    await flushWork();

    expect(listTitles(notifications.displayed)).toEqual(["Test"]);
  });

  test("a background event ends after 10 seconds when the server does not answer", async () => {
    const phone = await createSignedInPhone();
    phone.services.device.setForeground(false);
    phone.api.interceptRequests(() => new Promise(() => {}));
    const onEnd = jest.fn();

    const event = { type: "delivered", notificationId: "task:1", data: {} } as const;
    void phone.services.notifications.emitEvent(event).then(onEnd);
    await runUntilTime("07:58:10");

    expect(onEnd).toHaveBeenCalled();
  });
});
