import fc from "fast-check";

import { buildSession, storeSessions } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { addDays, getTimestamp, toInstant } from "../domain/dates";
import { calculateFindings, toLocalTime } from "../domain/insights";
import { commitChanges } from "../store/commit";
import { readSessionHistory } from "./insights";
import { putRows } from "./rows";

const TODAY = "2027-01-11";
const FIRST_SUNDAY = "2026-12-13";

function buildSlotSession({ weekday, hour }, weekIndex, timeZone, fields) {
  const date = addDays(FIRST_SUNDAY, 7 * weekIndex + weekday);
  return buildSession(toInstant(getTimestamp(date, toLocalTime(hour, 7), timeZone)), fields);
}

test("the fallback finds a planted best length, best hours and worst hour", async () => {
  const { database } = (await createSignedInPhone()).services;
  const histories = fc.record({
    timeZone: fc.constantFrom("Europe/Berlin", "Asia/Kathmandu", "America/St_Johns"),
    lengths: fc.shuffledSubarray([25, 30, 45, 50], { minLength: 2, maxLength: 2 }),
    slots: fc
      .uniqueArray(fc.nat(167), { minLength: 4, maxLength: 30, size: "max" })
      .map(hours => hours.map(hour => ({ weekday: hour % 7, hour: Math.floor(hour / 7) }))),
  });

  fc.assert(
    fc.property(histories, ({ timeZone, lengths: [bestLength, otherLength], slots }) => {
      const [worstSlot, ...otherSlots] = slots;
      const bestSlots = otherSlots.slice(0, 3);
      const buildWeeks = (slot, weekIndexes, fields) =>
        weekIndexes.map(weekIndex => buildSlotSession(slot, weekIndex, timeZone, fields));
      const sessions = [
        ...bestSlots.flatMap(slot =>
          buildWeeks(slot, [0, 1, 2, 3], { plannedMinutes: bestLength }),
        ),
        ...buildWeeks(worstSlot, [0, 1, 2], { plannedMinutes: otherLength, actualMinutes: 4 }),
        ...otherSlots
          .slice(3)
          .flatMap(slot => buildWeeks(slot, [2], { plannedMinutes: otherLength })),
      ];
      database.executeStatement("DELETE FROM focus_sessions");
      putRows(database, "focusSessions", sessions);

      expect(calculateFindings(readSessionHistory(database, TODAY, timeZone))).toEqual({
        bestSessionMinutes: bestLength,
        highSlots: expect.arrayContaining(bestSlots),
        lowSlots: [worstSlot],
      });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("the history starts at local midnight 29 days before today", async () => {
  const phone = await createSignedInPhone();
  storeSessions(phone, [
    buildSession("2026-12-12T23:59+01:00"),
    buildSession("2026-12-13T00:00+01:00"),
  ]);

  expect(readSessionHistory(phone.services.database, TODAY, "Europe/Berlin").slots).toEqual([
    { weekday: 0, hour: 0, sessionCount: 1, completedCount: 1, minutes: 25 },
  ]);
});

test("a deleted session is not in the history", async () => {
  const phone = await createSignedInPhone();
  const session = buildSession("2027-01-10T09:00Z");
  storeSessions(phone, [session]);
  phone.dispatch(commitChanges([{ collection: "focusSessions", deletedId: session.id }]));

  expect(readSessionHistory(phone.services.database, TODAY, "UTC")).toEqual({
    slots: [],
    lengths: [],
  });
});

test("the history is read through the index on the start time", async () => {
  const { database } = (await createSignedInPhone()).services;
  const selectAll = jest.spyOn(database, "selectAll");
  readSessionHistory(database, TODAY, "UTC");
  const queries = [...selectAll.mock.calls];

  expect(queries).toHaveLength(2);
  for (const [sql, parameters] of queries) {
    const [step] = database.selectAll(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    expect(step.detail).toContain("INDEX focus_sessions_by_start (started_at>?)");
  }
});
