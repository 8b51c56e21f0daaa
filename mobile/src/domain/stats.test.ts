import fc from "fast-check";

import { addDays, getLocalDate } from "./dates";
import { getPeriod, getTimeRange, splitIntoDays, splitIntoHours } from "./stats";

test("a Sunday belongs to the week that started on the Monday before", () => {
  expect(getPeriod("week", "2027-01-10", 0)).toEqual({
    startDate: "2027-01-04",
    endDate: "2027-01-11",
  });
});

test("the month before 31 March is February", () => {
  expect(getPeriod("month", "2027-03-31", -1)).toEqual({
    startDate: "2027-02-01",
    endDate: "2027-03-01",
  });
});

test.each([
  ["2027-03-28", 23],
  ["2027-10-31", 25],
])("%s has %i hours in Berlin", (date, expectedHourCount) => {
  const hours = splitIntoHours(getPeriod("day", date, 0), "Europe/Berlin");

  expect(hours).toHaveLength(expectedHourCount);
});

test("the days of a month cover it exactly, in any zone", () => {
  const timeZones = ["America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu", "Europe/Berlin"];
  const property = fc.property(fc.constantFrom(...timeZones), fc.nat(24), (timeZone, offset) => {
    const period = getPeriod("month", "2027-01-11", offset);
    const days = splitIntoDays(period, timeZone);

    expect(days.at(-1).end).toBe(getTimeRange(period, timeZone).end);
    days.forEach(({ start, end }, index) => {
      expect(getLocalDate(start, timeZone)).toBe(addDays(period.startDate, index));
      expect(getLocalDate(end - 1, timeZone)).toBe(addDays(period.startDate, index));
    });
  });
  fc.assert(property, { seed: 3 });
});
