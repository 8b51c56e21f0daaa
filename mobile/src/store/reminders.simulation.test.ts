import fc from "fast-check";

import { addReminder, closeApp, openApp, stayClosedUntil } from "../../dev/testing/reminders";
import { createSignedInPhone, disposeTestPhones } from "../../dev/testing/testPhone";
import {
  addDays,
  getLocalDate,
  getTimestamp,
  getWeekday,
  HOUR_MS,
  listDates,
} from "../domain/dates";
import { resolveFire } from "../domain/notifications/notificationIds";
import { getTimeFireId } from "../domain/reminders/occurrences";

const DAY_MS = 24 * HOUR_MS;
// The 60 days hold the clock changes of New York, Berlin and Sydney.
const START_TIME = Date.parse("2027-02-20T12:00:30Z");
const END_TIME = START_TIME + 60 * DAY_MS;
const ZONES = ["Europe/Berlin", "America/New_York", "Asia/Kolkata", "Australia/Sydney"];

const schedules = fc.array(
  fc.record({
    time: fc.constantFrom("00:00", "02:30", "09:00", "15:00", "23:45"),
    weekdays: fc.constantFrom([0, 1, 2, 3, 4, 5, 6], [1, 2, 3, 4, 5], [0, 3], [1]),
    repeatEveryMin: fc.constantFrom(1, 10, 60),
    maxRepeats: fc.integer({ min: 0, max: 1 }),
  }),
  { minLength: 2, maxLength: 3 },
);

const steps = fc.array(
  fc.record({
    closedHours: fc.integer({ min: 1, max: 96 }),
    action: fc.constantFrom("open", "killAtLaunch", "done", "snooze", "travel"),
    timeZone: fc.constantFrom(...ZONES),
  }),
  { minLength: 40, maxLength: 40 },
);

async function runStep(phone, { action, timeZone }, zoneChanges) {
  const { device, notifications } = phone.services;
  if (action === "killAtLaunch") {
    phone.relaunchApp();
    phone.terminateApp();
    return;
  }
  if (action === "done" || action === "snooze") {
    const [notification] = notifications.displayed.filter(({ kind }) => kind === "reminder");
    if (notification) await notifications.pressAction(notification.id, action);
  }
  if (action === "travel") {
    // iOS tells a closed app nothing, so only a phone used on both sides knows when it moved.
    if (device.platform === "ios") await openApp(phone);
    device.setTimeZone(timeZone);
    zoneChanges.push({ changedAt: Date.now(), timeZone });
  }
  await openApp(phone);
  await closeApp(phone);
}

/** The first moment at which the phone's wall clock has reached `date` and `time`. */
function getExpectedTime(date, time, zoneChanges) {
  for (const [index, { changedAt, timeZone }] of zoneChanges.entries()) {
    const dueAt = getTimestamp(date, time, timeZone);
    if (dueAt <= (zoneChanges[index + 1]?.changedAt ?? Infinity)) return Math.max(dueAt, changedAt);
  }
}

function listExpected(reminders, zoneChanges) {
  const firstDate = addDays(getLocalDate(START_TIME, "UTC"), 2);
  return reminders.flatMap(({ id, time, weekdays }) =>
    listDates(firstDate, addDays(firstDate, 60))
      .filter(date => weekdays.includes(getWeekday(date)))
      .map(date => ({ fireId: getTimeFireId(id, date, time), date, time }))
      .map(entry => ({ ...entry, dueAt: getExpectedTime(entry.date, time, zoneChanges) }))
      .filter(({ dueAt }) => dueAt < END_TIME - HOUR_MS),
  );
}

function listFirstDeliveries(phone, zoneChanges) {
  return phone.services.notifications.delivered.flatMap(({ id, deliveredAt }) => {
    const { timeZone } = zoneChanges.findLast(({ changedAt }) => changedAt < deliveredAt);
    const reference = resolveFire(id, deliveredAt, timeZone);
    return reference?.promptKey === "0" ? { fireId: reference.fireId, deliveredAt } : [];
  });
}

beforeEach(() => jest.useFakeTimers());

test.each(["android", "ios"] as const)(
  "60 days of kills, answers, zone changes and clock changes on %s deliver each first notification once",
  async platform => {
    const property = fc.asyncProperty(schedules, steps, async (drafts, scenario) => {
      jest.setSystemTime(START_TIME);
      const phone = await createSignedInPhone({ platform });
      for (const draft of drafts) await addReminder(phone, draft);
      await closeApp(phone);

      const zoneChanges = [{ changedAt: START_TIME, timeZone: "Europe/Berlin" }];
      for (const step of scenario) {
        await stayClosedUntil(phone, Math.min(END_TIME, Date.now() + step.closedHours * HOUR_MS));
        if (Date.now() < END_TIME) await runStep(phone, step, zoneChanges);
      }
      await stayClosedUntil(phone, END_TIME);

      const deliveries = listFirstDeliveries(phone, zoneChanges);
      const expected = listExpected(phone.listRows("reminders"), zoneChanges);
      const faults = expected.flatMap(({ fireId, date, time, dueAt }) => {
        const delaysMs = deliveries
          .filter(d => d.fireId === fireId)
          .map(d => d.deliveredAt - dueAt);
        const isOnceOnTime = delaysMs.length === 1 && delaysMs[0] >= 0 && delaysMs[0] <= 5000;
        return isOnceOnTime ? [] : { date, time, delaysMs };
      });
      expect(expected.length).toBeGreaterThan(14);
      expect(faults).toEqual([]);
    });

    await fc.assert(property.afterEach(disposeTestPhones), {
      seed: 20270220,
      numRuns: 3,
      endOnFailure: true,
    });
  },
  240_000,
);
