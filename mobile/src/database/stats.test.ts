import { buildSession, storeSessions } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { getLocalTime } from "../domain/dates";
import { readStats, readTodayFocus } from "./stats";

async function createDatabase(sessions) {
  const phone = await createSignedInPhone();
  storeSessions(phone, sessions);
  return phone.services.database;
}

function readPeriod(database, segment, today, { offset = 0, timeZone = "Europe/Berlin" } = {}) {
  return readStats(database, { segment, today, offset, timeZone });
}

test("minutes include abandoned sessions, and the completed count does not", async () => {
  const database = await createDatabase([
    buildSession("2027-01-11T08:00Z"),
    buildSession("2027-01-11T09:00Z", { actualMinutes: 3 }),
  ]);

  expect(readPeriod(database, "day", "2027-01-11")).toMatchObject({
    minutes: 28,
    completedCount: 1,
  });
});

test("accumulated minutes span all periods", async () => {
  const database = await createDatabase([
    buildSession("2025-06-01T08:00Z"),
    buildSession("2027-01-11T08:00Z"),
  ]);

  expect(readPeriod(database, "week", "2027-01-11").accumulatedMinutes).toBe(50);
});

test("a session across midnight belongs to the day, week and month in which it started", async () => {
  const database = await createDatabase([buildSession("2027-01-31T23:50+01:00")]);

  expect(readPeriod(database, "day", "2027-01-31").minutes).toBe(25);
  expect(readPeriod(database, "week", "2027-02-01").minutes).toBe(0);
  expect(readPeriod(database, "month", "2027-02-01").minutes).toBe(0);
});

test("a week with a clock change has seven bars and loses no minute", async () => {
  const database = await createDatabase([buildSession("2027-03-14T06:50Z")]);
  const options = { offset: -1, timeZone: "America/New_York" };

  const week = readPeriod(database, "week", "2027-03-15", options);

  expect(week.bars.map(bar => bar.minutes)).toEqual([0, 0, 0, 0, 0, 0, 25]);
  expect(readPeriod(database, "day", "2027-03-15", options).minutes).toBe(25);
});

test("after a move to another zone a session appears once, at its local time there", async () => {
  const database = await createDatabase([buildSession("2027-01-11T23:00Z")]);
  const timeZone = "America/Los_Angeles";

  const bars = readPeriod(database, "day", "2027-01-11", { timeZone }).bars;

  expect(bars.filter(bar => bar.minutes > 0).map(bar => getLocalTime(bar.start, timeZone))).toEqual(
    ["15:00"],
  );
  expect(readPeriod(database, "day", "2027-01-12", { timeZone }).minutes).toBe(0);
});

test("rest is suggested when today is far above the usual day", async () => {
  const usualDays = ["05", "06", "07"].map(day => buildSession(`2027-01-${day}T08:00Z`));
  const today = buildSession("2027-01-11T08:00Z", { plannedMinutes: 120 });
  const database = await createDatabase([...usualDays, today]);

  expect(readTodayFocus(database, "2027-01-11", "Europe/Berlin")).toEqual({
    minutes: 120,
    isRestSuggested: true,
  });
});
