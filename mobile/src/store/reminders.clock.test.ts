import {
  addReminder,
  buildDraft,
  closeApp,
  flushWork,
  listDeliveryTimes,
  openApp,
  PLACE_FIELDS,
  runUntil,
} from "../../dev/testing/reminders";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { putReminder } from "../api/generated";
import { toInstant } from "../domain/dates";
import { applyDraft } from "../domain/reminders/draft";

const TRUE_TIME = "2027-01-11T07:58Z";
const FAST_TIME = "2027-01-14T07:58Z";

const setTime = instant => jest.setSystemTime(new Date(instant));

beforeEach(() => jest.useFakeTimers({ now: new Date(TRUE_TIME) }));

/** Saves a reminder offline with the clock three days ahead, closes the app and corrects the clock. */
async function addReminderOnFastClock(phone, fields = {}) {
  phone.services.connectivity.setOnline(false);
  setTime(FAST_TIME);
  const reminderId = await addReminder(phone, fields);
  await closeApp(phone);
  setTime(TRUE_TIME);
  return reminderId;
}

describe.each(["android", "ios"] as const)("on %s", platform => {
  const createPhone = () => createSignedInPhone({ platform });

  test("a reminder saved on a clock that was days ahead rings once the clock is corrected", async () => {
    const phone = await createPhone();
    await addReminderOnFastClock(phone);

    await openApp(phone);
    await runUntil("2027-01-11T08:01Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T08:00Z"]);
  });

  test("such a reminder repeats when the app first opens in mid-fire", async () => {
    const phone = await createPhone();
    await addReminderOnFastClock(phone, { maxRepeats: 1 });
    await runUntil("2027-01-11T08:02Z");

    await openApp(phone);
    await runUntil("2027-01-11T08:06Z");

    expect(listDeliveryTimes(phone)).toContain("2027-01-11T08:05Z");
  });

  test("a clock that was set days ahead and back in mid-fire costs no repeat", async () => {
    const phone = await createPhone();
    await addReminder(phone, { maxRepeats: 1 });
    await runUntil("2027-01-11T08:01Z");
    for (const instant of [FAST_TIME, "2027-01-11T08:02Z"]) {
      await closeApp(phone);
      setTime(instant);
      await openApp(phone);
    }
    const earlierCount = listDeliveryTimes(phone).length;

    await runUntil("2027-01-11T08:06Z");

    expect(listDeliveryTimes(phone).slice(earlierCount)).toEqual(["2027-01-11T08:05Z"]);
  });
});

test("a place reminder saved on a fast clock keeps the fire of a closed app", async () => {
  const phone = await createSignedInPhone();
  const reminderId = await addReminderOnFastClock(phone, { ...PLACE_FIELDS, maxRepeats: 1 });
  await phone.services.geofence.simulateTransition(reminderId, "leave");
  await runUntil("2027-01-11T07:59Z");

  await openApp(phone);

  expect(phone.listRows("reminderFires")).toMatchObject([{ state: "pending" }]);
});

describe("a reminder that another phone synced with a start days ahead", () => {
  async function createPhone(fields = {}) {
    const phone = await createSignedInPhone();
    const id = phone.services.device.generateId();
    const reminder = applyDraft(id, buildDraft(fields), null, Date.parse(FAST_TIME));
    const body = { ...reminder, updatedAt: toInstant(Date.parse(FAST_TIME)) };
    await putReminder({ client: phone.runtime.api, path: { id }, body });
    return phone;
  }

  test("rings", async () => {
    const phone = await createPhone();

    await phone.runSync();
    await runUntil("2027-01-11T08:01Z");

    expect(listDeliveryTimes(phone)).toEqual(["2027-01-11T08:00Z"]);
  });

  test("fires nothing for the time before the server received it", async () => {
    const phone = await createPhone({ time: "08:55", maxRepeats: 5 });

    await phone.runSync();
    await flushWork();

    expect(phone.listRows("reminderFires")).toEqual([]);
  });

  test("stays deleted when a phone corrects its start after an unsynced deletion", async () => {
    const phone = await createPhone();
    const [{ id }] = phone.api.listRows("reminders");
    const deletedAt = toInstant(Date.now() + 1000);
    await runUntil("2027-01-11T07:59Z");
    await phone.runSync();
    await flushWork();

    const body = { id, updatedAt: deletedAt, deletedAt };
    await putReminder({ client: phone.runtime.api, path: { id }, body });
    await phone.runSync();

    expect(phone.listRows("reminders")).toEqual([]);
  });
});

test("a phone whose clock is behind the server's leaves a correct start alone", async () => {
  const phone = await createSignedInPhone();
  await addReminder(phone);
  await phone.runSync();
  phone.terminateApp();
  const date = new Date().toUTCString();
  phone.api.interceptRequests((_request, forward) => ({ ...forward(), headers: { date } }));
  setTime("2027-01-09T07:58Z");

  const slowPhone = await createSignedInPhone({ api: phone.api });
  await flushWork();

  expect(slowPhone.listRows("reminders")).toEqual(phone.listRows("reminders"));
});

test.each([
  ["an hour", "2027-01-11T07:03Z"],
  ["ten days", "2027-01-01T08:03Z"],
])("a launch on a clock that is %s behind adds no fire before a synced start", async (_, time) => {
  setTime("2027-01-11T08:02Z");
  const phone = await createSignedInPhone();
  await addReminder(phone, { maxRepeats: 3 });
  await phone.runSync();
  phone.services.connectivity.setOnline(false);
  for (const instant of [time, "2027-01-11T08:04Z"]) {
    await closeApp(phone);
    setTime(instant);
    await openApp(phone);
  }

  await runUntil("2027-01-11T08:20Z");

  expect(phone.listRows("reminderFires")).toEqual([]);
  expect(listDeliveryTimes(phone)).toEqual([]);
});
