import {
  addReminder,
  closeApp,
  flushWork,
  listDeliveryTimes,
  openApp,
  PLACE_FIELDS,
  pressLatest,
  runUntil,
} from "../../dev/testing/reminders";
import { createSignedInPhone } from "../../dev/testing/testPhone";

const REPEATING = { repeatEveryMin: 1, maxRepeats: 2 };

const runUntilTime = time => runUntil(`2027-01-11T${time}Z`);
const listTimes = phone => listDeliveryTimes(phone).map(instant => instant.slice(11, 16));
const getFire = phone => phone.listRows("reminderFires")[0];

beforeEach(() => {
  jest.useFakeTimers();
  jest.setSystemTime(new Date("2027-01-11T07:59Z"));
});

async function createPhones() {
  const phoneA = await createSignedInPhone();
  await addReminder(phoneA, REPEATING);
  await phoneA.runSync();
  return [phoneA, await createSignedInPhone({ api: phoneA.api })];
}

test("Done on one stops the repeats on the other once it syncs", async () => {
  const [phoneA, phoneB] = await createPhones();
  await runUntilTime("08:00:30");

  await pressLatest(phoneA, "done");
  await phoneA.runSync();
  await phoneB.runSync();
  await runUntilTime("08:05");

  expect(listTimes(phoneB)).toEqual(["08:00"]);
});

test.each([
  ["done", "confirmed"],
  ["snooze", "pending"],
])("%s on one wins over an expiry on the other, offline", async (action, expectedState) => {
  const [phoneA, phoneB] = await createPhones();
  phoneB.services.connectivity.setOnline(false);
  await runUntilTime("08:00:30");
  await pressLatest(phoneA, action);
  await runUntilTime("08:05");
  expect(getFire(phoneB).state).toBe("expired");

  phoneB.services.connectivity.setOnline(true);
  await phoneB.runSync();
  await phoneA.runSync();

  expect([getFire(phoneA).state, getFire(phoneB).state]).toEqual([expectedState, expectedState]);
});

test.each(["android", "ios"] as const)(
  "a fire that expired on the one left at home still notifies the %s one in New York",
  async platform => {
    const homePhone = await createSignedInPhone();
    await addReminder(homePhone, REPEATING);
    await runUntilTime("08:04");
    await closeApp(homePhone);
    jest.setSystemTime(new Date("2027-01-11T13:59Z"));
    const options = { api: homePhone.api, platform, timeZone: "America/New_York" };
    const travelPhone = await createSignedInPhone(options);

    await runUntilTime("14:02:30");

    expect(listTimes(travelPhone)).toEqual(["14:00", "14:01", "14:02"]);
    expect(getFire(travelPhone).state).toBe("pending");
  },
);

test("Done on the one left at home silences the one in New York", async () => {
  const [homePhone] = await createPhones();
  await runUntilTime("08:00:30");
  await pressLatest(homePhone, "done");
  await closeApp(homePhone);
  const options = { api: homePhone.api, timeZone: "America/New_York" };
  const travelPhone = await createSignedInPhone(options);

  const fireTimes = travelPhone.services.notifications.scheduled.map(({ fireAt }) => fireAt);

  expect(Math.min(...fireTimes)).toBe(Date.parse("2027-01-12T14:00Z"));
});

test("a location permission that one loses leaves the reminder on for the other", async () => {
  const [phoneA, phoneB] = await createPhones();
  await addReminder(phoneA, PLACE_FIELDS);

  phoneA.services.permissions.setStatus("locationAlways", "blocked");
  await openApp(phoneA);
  await phoneB.runSync();
  await flushWork();

  expect(phoneA.services.geofence.regions).toHaveLength(0);
  expect(phoneB.services.geofence.regions).toHaveLength(1);
});
