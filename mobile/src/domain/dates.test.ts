import fc from "fast-check";
import moment from "moment-timezone";

import {
  addDays,
  getLocalDate,
  getLocalTime,
  getTimestamp,
  getWeekday,
  getWeekStart,
} from "./dates";

const OPTIONS = { seed: 20270111, numRuns: 300 };

const dates = fc
  .date({ min: new Date("1900-01-01"), max: new Date("2999-12-31"), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));

test("addDays and getWeekday agree with moment on every date that the API accepts", () => {
  const property = fc.property(dates, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
    const expected = moment.utc(date).add(dayCount, "days");
    expect(addDays(date, dayCount)).toBe(expected.format("YYYY-MM-DD"));
    expect(getWeekday(addDays(date, dayCount))).toBe(expected.day());
  });

  fc.assert(property, OPTIONS);
});

test("getWeekStart agrees with moment's ISO week", () => {
  const property = fc.property(dates, date => {
    expect(getWeekStart(date)).toBe(moment.utc(date).startOf("isoWeek").format("YYYY-MM-DD"));
  });

  fc.assert(property, OPTIONS);
});

test("getLocalDate and getLocalTime agree with moment in every zone", () => {
  const timestamps = fc.integer({ min: Date.parse("1980-01-01"), max: Date.parse("2100-01-01") });
  const zones = fc.constantFrom(...moment.tz.names());
  const property = fc.property(timestamps, zones, (timestamp, zone) => {
    const wallClock = `${getLocalDate(timestamp, zone)} ${getLocalTime(timestamp, zone)}`;
    expect(wallClock).toBe(moment.tz(timestamp, zone).format("YYYY-MM-DD HH:mm"));
  });

  fc.assert(property, OPTIONS);
});

test("getTimestamp agrees with moment's parser in every zone", () => {
  const times = fc.constantFrom("00:00", "02:30", "23:59");
  const zones = fc.constantFrom(...moment.tz.names());
  const property = fc.property(dates, times, zones, (date, time, zone) => {
    const expected = moment.tz(`${date}T${time}`, zone).valueOf();
    expect(getTimestamp(date, time, zone)).toBeCloseTo(expected, -1);
  });

  fc.assert(property, OPTIONS);
});

test.each([
  ["skips moves forward", "2027-03-28", "2027-03-28T01:30Z"],
  ["repeats means its first occurrence", "2027-10-31", "2027-10-31T00:30Z"],
])("a time that a clock change %s", (_name, date, expected) => {
  expect(getTimestamp(date, "02:30", "Europe/Berlin")).toBe(Date.parse(expected));
});
