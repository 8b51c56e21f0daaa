import fc from "fast-check";

import { formatVideoLength, getAdjacentMonth, getMonthRange } from "./album";
import { addMonths } from "./dates";

const BOUNDS = { firstMonth: "2026-10-01", lastMonth: "2027-01-01" };

test.each([
  ["2027-01-01", "month", -1, "2026-12-01"],
  ["2027-01-01", "month", 1, null],
  ["2026-10-01", "month", -1, null],
  ["2027-01-01", "year", -1, "2026-10-01"],
  ["2026-12-01", "year", 1, "2027-01-01"],
  ["2026-12-01", "year", -1, null],
])("from %s, a %s shift by %d gives %s", (month, unit, offset, expectedMonth) => {
  expect(getAdjacentMonth(month, unit, offset, BOUNDS)).toBe(expectedMonth);
});

test("a shift never leaves the bounds", () => {
  const monthArbitrary = fc.nat(60).map(monthCount => addMonths("2024-01-01", monthCount));
  const property = fc.property(
    fc.tuple(monthArbitrary, monthArbitrary, monthArbitrary).map(months => months.sort()),
    fc.constantFrom("month", "year"),
    fc.constantFrom(-1, 1),
    ([firstMonth, month, lastMonth], unit, offset) => {
      const result = getAdjacentMonth(month, unit, offset, { firstMonth, lastMonth }) ?? month;
      return result >= firstMonth && result <= lastMonth;
    },
  );
  fc.assert(property, { seed: 1 });
});

test("a month's range follows the time zone", () => {
  expect(getMonthRange("2027-03-15", "Europe/Berlin")).toEqual({
    start: Date.parse("2027-02-28T23:00Z"),
    end: Date.parse("2027-03-31T22:00Z"),
  });
});

test.each([
  [0.4, "0:01"],
  [24.9, "0:24"],
  [60.5, "1:00"],
])("a video of %d seconds is labelled %s", (durationSeconds, expectedLabel) => {
  expect(formatVideoLength(durationSeconds)).toBe(expectedLabel);
});
