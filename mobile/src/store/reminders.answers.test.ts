import {
  addReminder,
  buildDraft,
  closeApp,
  flushWork,
  listDeliveryTimes,
  openApp,
  PLACE_FIELDS,
  pressLatest,
  runUntil,
  stayClosedUntil,
} from "../../dev/testing/reminders";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { signOut } from "./auth";
import { answerFire } from "./reminderFires";
import { deleteReminder, saveReminder, setReminderEnabled } from "./reminders";

const REPEATING = { repeatEveryMin: 1, maxRepeats: 2 };

const runUntilTime = time => runUntil(`2027-01-11T${time}Z`);
const listTimes = phone => listDeliveryTimes(phone).map(instant => instant.slice(11, 16));
const getFire = phone => phone.listRows("reminderFires")[0];

beforeEach(() => {
  jest.useFakeTimers();
  jest.setSystemTime(new Date("2027-01-11T07:59Z"));
});

describe.each(["android", "ios"] as const)("on %s", platform => {
  const createPhone = (options = {}) => createSignedInPhone({ platform, ...options });

  test("Done, twice, with the app terminated and offline confirms once and keeps tomorrow", async () => {
    const phone = await createPhone();
    await addReminder(phone, REPEATING);
    phone.services.connectivity.setOnline(false);
    await closeApp(phone);
    await runUntilTime("08:00:30");
    const [{ id: notificationId, data }] = phone.services.notifications.displayed;

    await pressLatest(phone, "done");
    phone.relaunchApp();
    await runUntilTime("08:00:40");
    await phone.services.notifications.emitEvent({ type: "done", notificationId, data });

    expect(phone.listRows("reminderFires")).toMatchObject([
      { state: "confirmed", confirmedAt: "2027-01-11T08:00:30.000Z" },
    ]);
    phone.terminateApp();
    await stayClosedUntil(phone, Date.parse("2027-01-12T08:00:30Z"));
    expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T08:00Z", "2027-01-12T08:00Z"]);
  });

  test("Done in the background reaches the server before the task ends", async () => {
    const phone = await createPhone();
    await addReminder(phone, REPEATING);
    phone.services.device.setForeground(false);
    await runUntilTime("08:00:30");

    await pressLatest(phone, "done");

    expect(phone.getState().outbox.entries).toEqual([]);
    expect(getFire(await createPhone({ api: phone.api })).state).toBe("confirmed");
  });

  test("Done on yesterday's notification confirms yesterday's expired fire", async () => {
    const phone = await createPhone();
    await addReminder(phone);
    await closeApp(phone);
    await stayClosedUntil(phone, Date.parse("2027-01-12T06:00Z"));

    await pressLatest(phone, "done");
    await openApp(phone);

    expect(phone.listRows("reminderFires")).toMatchObject([
      { state: "confirmed", firedAt: "2027-01-11T08:00:00.000Z" },
    ]);
  });

  test("Done after a flight west confirms the day on which it rang", async () => {
    const phone = await createPhone();
    await addReminder(phone);
    await runUntilTime("08:01");
    phone.services.device.setTimeZone("America/New_York");
    await runUntilTime("08:02");

    await pressLatest(phone, "done");

    expect(phone.listRows("reminderFires")).toMatchObject([{ state: "confirmed" }]);
  });

  test("Done in the app clears the notification from the tray", async () => {
    const phone = await createPhone();
    await addReminder(phone, REPEATING);
    await runUntilTime("08:00:30");

    phone.dispatch(answerFire(getFire(phone).id, "done"));
    await flushWork();

    expect(phone.services.notifications.displayed).toEqual([]);
  });

  test("the tray holds only a reminder's latest notification", async () => {
    const phone = await createPhone();
    await addReminder(phone, REPEATING);

    await runUntilTime("08:05");

    expect(phone.services.notifications.displayed).toMatchObject([
      { body: "Last nudge. Done yet?" },
    ]);
  });

  test("Snooze waits 10 minutes and uses no repeat", async () => {
    const phone = await createPhone();
    await addReminder(phone, REPEATING);
    await runUntilTime("08:01:30");

    await pressLatest(phone, "snooze");
    await runUntilTime("08:15");

    expect(listTimes(phone)).toEqual(["08:00", "08:01", "08:11", "08:12"]);
    expect(getFire(phone)).toMatchObject({ state: "expired", repeatsSent: 2 });
  });

  test("Snooze on an expired fire asks once more", async () => {
    const phone = await createPhone();
    await addReminder(phone, { repeatEveryMin: 1 });
    await runUntilTime("08:03");

    await pressLatest(phone, "snooze");
    await runUntilTime("08:15");

    expect(listTimes(phone)).toEqual(["08:00", "08:13"]);
  });

  test("changing the time cancels a snooze", async () => {
    const phone = await createPhone();
    const reminderId = await addReminder(phone);
    await runUntilTime("08:00");
    await pressLatest(phone, "snooze");
    await runUntilTime("08:01");

    phone.dispatch(saveReminder(buildDraft({ time: "09:05" }), { reminderId }));
    await runUntilTime("08:15");

    expect(listTimes(phone)).toEqual(["08:00", "08:05"]);
  });

  describe.each([
    ["time", {}],
    ["place", PLACE_FIELDS],
  ])("in the middle of a %s reminder's repeats", (_trigger, fields) => {
    test.each([
      ["switching it off", (phone, id) => phone.dispatch(setReminderEnabled(id, false))],
      ["deleting it", (phone, id) => phone.dispatch(deleteReminder(id))],
      ["signing out", phone => phone.dispatch(signOut())],
      [
        "deleting it on another phone",
        async (phone, id) => {
          const otherPhone = await createPhone({ api: phone.api });
          otherPhone.dispatch(deleteReminder(id));
          await otherPhone.runSync();
          await phone.runSync();
        },
      ],
    ])("%s leaves no notification or geofence", async (_name, stopReminder) => {
      const phone = await createPhone();
      const { geofence, notifications } = phone.services;
      const reminderId = await addReminder(phone, { ...REPEATING, ...fields });
      await runUntilTime("08:00");
      await geofence.simulateTransition(reminderId, "leave");
      await runUntilTime("08:01:30");
      expect(listTimes(phone)).toEqual(["08:00", "08:01"]);

      await stopReminder(phone, reminderId);
      await flushWork();

      expect([...notifications.scheduled, ...notifications.displayed, ...geofence.regions]).toEqual(
        [],
      );
    });
  });

  test("a place reminder fires for each arrival, but not for one within 10 minutes", async () => {
    const phone = await createPhone();
    const reminderId = await addReminder(phone, { ...PLACE_FIELDS, direction: "enter" });
    await closeApp(phone);

    for (const [instant, direction] of [
      ["2027-01-11T17:00Z", "enter"],
      ["2027-01-11T17:01Z", "leave"],
      ["2027-01-11T17:02Z", "enter"],
      ["2027-01-11T19:00Z", "leave"],
      ["2027-01-12T17:00Z", "enter"],
    ] as const) {
      await runUntil(instant);
      await phone.services.geofence.simulateTransition(reminderId, direction);
    }
    await openApp(phone);

    expect(
      phone
        .listRows("reminderFires")
        .map(fire => fire.firedAt)
        .sort(),
    ).toEqual(["2027-01-11T17:00:00.000Z", "2027-01-12T17:00:00.000Z"]);
    expect(await phone.services.geofence.getEvents()).toEqual([]);
  });

  test("Done on a place notification stops the repeats that the module scheduled", async () => {
    const phone = await createPhone();
    const reminderId = await addReminder(phone, { ...PLACE_FIELDS, ...REPEATING });
    await closeApp(phone);
    await phone.services.geofence.simulateTransition(reminderId, "leave");

    await pressLatest(phone, "done");
    phone.relaunchApp();
    await runUntilTime("08:05");

    expect(listTimes(phone)).toEqual(["07:59"]);
    expect(getFire(phone).state).toBe("confirmed");
  });
});
