import {
  addReminder,
  buildDraft,
  closeApp,
  flushWork,
  listDeliveryTimes,
  openApp,
  runUntil,
  stayClosedUntil,
} from "../../dev/testing/reminders";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { putReminder, saveReminder, setReminderEnabled } from "./reminders";

const setTime = instant => jest.setSystemTime(new Date(instant));
const listStates = phone => phone.listRows("reminderFires").map(fire => fire.state);

async function keepClosedUntil(phone, instant) {
  await closeApp(phone);
  await stayClosedUntil(phone, Date.parse(instant));
}

beforeEach(() => {
  jest.useFakeTimers();
  setTime("2027-01-11T07:58Z");
});

describe.each(["android", "ios"] as const)("on %s", platform => {
  const createPhone = (options = {}) => createSignedInPhone({ platform, ...options });

  test("an ignored reminder with 2 repeats notifies 3 times, then expires", async () => {
    const phone = await createPhone();
    await addReminder(phone, { repeatEveryMin: 1, maxRepeats: 2 });

    await runUntil("2027-01-11T08:02:59Z");
    expect(listStates(phone)).toEqual(["pending"]);
    await runUntil("2027-01-11T08:05Z");

    expect(listDeliveryTimes(phone)).toEqual(
      ["08:00Z", "08:01Z", "08:02Z"].map(time => `2027-01-11T${time}`),
    );
    expect(phone.listRows("reminderFires")).toMatchObject([{ state: "expired", repeatsSent: 2 }]);
  });

  test("daily 09:00 keeps its wall-clock time when summer time starts", async () => {
    setTime("2027-03-26T12:00Z");
    const phone = await createPhone();
    await addReminder(phone);

    await keepClosedUntil(phone, "2027-03-28T12:00Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-03-27T08:00Z", "2027-03-28T07:00Z"]);
  });

  test("daily 02:30 fires once on the day that skips it, and at 02:30 afterwards", async () => {
    setTime("2027-03-27T12:00Z");
    const phone = await createPhone();
    await addReminder(phone, { time: "02:30" });

    await keepClosedUntil(phone, "2027-03-29T12:00Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-03-28T01:30Z", "2027-03-29T00:30Z"]);
  });

  test("daily 02:30 fires once on the day that has it twice", async () => {
    setTime("2027-10-30T12:00Z");
    const phone = await createPhone();
    await addReminder(phone, { time: "02:30" });

    await keepClosedUntil(phone, "2027-10-31T12:00Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-10-31T00:30Z"]);
  });

  test("daily 15:00 follows the phone to New York", async () => {
    setTime("2027-01-11T18:00Z");
    const phone = await createPhone();
    await addReminder(phone, { time: "15:00" });
    await keepClosedUntil(phone, "2027-01-12T10:00Z");

    phone.services.device.setTimeZone("America/New_York");
    await openApp(phone);
    await keepClosedUntil(phone, "2027-01-13T00:00Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-01-12T20:00Z"]);
  });

  test("a day that has fired does not fire again after a flight west", async () => {
    const phone = await createPhone();
    await addReminder(phone);
    await runUntil("2027-01-11T08:01Z");

    phone.services.device.setTimeZone("America/New_York");
    await keepClosedUntil(phone, "2027-01-12T15:00Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T08:00Z", "2027-01-12T14:00Z"]);
  });

  test("a time that a flight east jumps over fires at once", async () => {
    setTime("2027-01-11T10:00Z");
    const phone = await createPhone({ timeZone: "America/New_York" });
    await addReminder(phone);

    phone.services.device.setTimeZone("Europe/Berlin");
    await keepClosedUntil(phone, "2027-01-11T20:00Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T10:00Z"]);
  });

  test("two Mondays with the app closed notify 3 times each and leave two expired fires", async () => {
    setTime("2027-01-10T12:00Z");
    const phone = await createPhone();
    await addReminder(phone, { weekdays: [1], repeatEveryMin: 10, maxRepeats: 2 });

    await keepClosedUntil(phone, "2027-01-19T12:00Z");
    await openApp(phone);

    expect(listDeliveryTimes(phone)).toEqual(
      ["11", "18"].flatMap(day => ["00", "10", "20"].map(min => `2027-01-${day}T08:${min}Z`)),
    );
    expect(listStates(phone)).toEqual(["expired", "expired"]);
  });

  test("3 daily reminders with 5 repeats still notify after 60 days with the app closed", async () => {
    const phone = await createPhone();
    for (const time of ["09:00", "13:00", "21:00"])
      await addReminder(phone, { time, maxRepeats: 5 });

    await keepClosedUntil(phone, "2027-03-12T22:00Z");

    expect(listDeliveryTimes(phone)).toEqual(
      expect.arrayContaining(["08:00Z", "12:00Z", "20:00Z"].map(time => `2027-03-12T${time}`)),
    );
  }, 240_000);

  test("a single date months away notifies with the app closed", async () => {
    const phone = await createPhone();
    await addReminder(phone, { recurrence: "date", date: "2027-06-01" });

    await keepClosedUntil(phone, "2027-06-10T00:00Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-06-01T07:00Z"]);
  });

  test("nothing fires for the time before a reminder was created", async () => {
    setTime("2027-01-11T08:01Z");
    const phone = await createPhone();

    await addReminder(phone, { maxRepeats: 5 });

    expect(phone.listRows("reminderFires")).toEqual([]);
  });

  test("nothing fires for the time in which a reminder was off", async () => {
    const phone = await createPhone();
    const reminderId = await addReminder(phone, { maxRepeats: 5 });
    phone.dispatch(setReminderEnabled(reminderId, false));
    await runUntil("2027-01-11T08:01Z");

    phone.dispatch(setReminderEnabled(reminderId, true));
    await runUntil("2027-01-11T08:07Z");

    expect(listDeliveryTimes(phone)).toEqual([]);
  });

  test("a clock that was set two days ahead and back costs no repeat", async () => {
    const phone = await createPhone();
    await addReminder(phone, { repeatEveryMin: 1, maxRepeats: 2 });
    for (const instant of ["2027-01-13T07:58Z", "2027-01-11T07:58Z"]) {
      await closeApp(phone);
      setTime(instant);
      await openApp(phone);
    }
    const earlierCount = listDeliveryTimes(phone).length;

    await runUntil("2027-01-11T08:02:30Z");

    expect(listDeliveryTimes(phone).slice(earlierCount)).toEqual(
      ["08:00Z", "08:01Z", "08:02Z"].map(time => `2027-01-11T${time}`),
    );
  });

  test("renaming a reminder in mid-fire keeps its repeats, under the new title", async () => {
    const phone = await createPhone();
    const reminderId = await addReminder(phone, { maxRepeats: 1 });
    await runUntil("2027-01-11T08:01Z");

    phone.dispatch(saveReminder(buildDraft({ title: "Vitamins", maxRepeats: 1 }), { reminderId }));
    await runUntil("2027-01-11T08:06Z");

    const titles = phone.services.notifications.delivered.map(({ title }) => title);
    expect(titles).toEqual(["Take medication", "Vitamins"]);
  });
});

test("Android schedules inexactly without exact alarms, and exactly once they are granted", async () => {
  const phone = await createSignedInPhone({ permissionStatuses: { exactAlarms: "blocked" } });
  const listExactness = () => [
    ...new Set(phone.services.notifications.scheduled.map(n => n.isExact)),
  ];
  await addReminder(phone);
  expect(listExactness()).toEqual([false]);

  phone.services.device.setForeground(false);
  await flushWork();
  phone.services.permissions.setStatus("exactAlarms", "granted");
  phone.services.device.setForeground(true);
  await flushWork();

  expect(listExactness()).toEqual([true]);
});

test("an Android alarm that rang at the previous zone's time does not ring again", async () => {
  const phone = await createSignedInPhone();
  await addReminder(phone);
  await closeApp(phone);

  phone.services.device.setTimeZone("America/New_York");
  await stayClosedUntil(phone, Date.parse("2027-01-12T15:00Z"));

  expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T08:00Z", "2027-01-12T14:00Z"]);
});

describe("a reminder that an API client wrote without scheduleStartsAt and createdAt", () => {
  const REMINDER = {
    id: "0b0e7f0c-6a55-4d0b-9d53-3f1f0a4c2e11",
    title: "Take medication",
    trigger: "time",
    time: "09:00",
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    repeatEveryMin: 5,
    maxRepeats: 1,
    enabled: true,
  };

  test("fires nothing for the time before it was written", async () => {
    setTime("2027-01-11T08:01Z");
    const phone = await createSignedInPhone();

    phone.dispatch(putReminder(REMINDER));
    await flushWork();

    expect(phone.listRows("reminderFires")).toEqual([]);
  });

  test("keeps its repeats when it is renamed in mid-fire", async () => {
    const phone = await createSignedInPhone();
    phone.dispatch(putReminder(REMINDER));
    await runUntil("2027-01-11T08:01Z");

    const draft = buildDraft({ title: "Vitamins", maxRepeats: 1 });
    phone.dispatch(saveReminder(draft, { reminderId: REMINDER.id }));
    await runUntil("2027-01-11T08:06Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T08:00Z", "2027-01-11T08:05Z"]);
  });
});
