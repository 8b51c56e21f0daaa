import { formatCountdown, formatDuration, formatTime } from "./format";

test.each([
  [0, "0 min"],
  [120, "2 h"],
  [575, "9 h 35 min"],
])("a duration of %i minutes reads %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, "00:00"],
  [1, "00:01"],
  [25 * 60_000, "25:00"],
  [240 * 60_000, "240:00"],
])("a countdown of %i ms reads %s", (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ["09:30", true, "9:30"],
  ["21:05", false, "9:05 PM"],
  ["00:00", false, "12:00 AM"],
])("%s with uses24HourClock=%s reads %s", (time, uses24HourClock, expected) => {
  expect(formatTime(time, uses24HourClock)).toBe(expected);
});
