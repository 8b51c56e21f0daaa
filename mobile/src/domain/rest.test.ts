import { getUsualMinutes, shouldSuggestRest } from "./rest";

test("the usual day is the median of the days with focus", () => {
  expect(getUsualMinutes([0, 50, 0, 400, 75, 0])).toBe(75);
});

test("two days are too few to know the usual day", () => {
  expect(getUsualMinutes([50, 0, 75])).toBeNull();
});

test.each([
  [150, 75, true],
  [50, 25, false],
  [270, 200, false],
  [500, null, false],
])("%i minutes against a usual %s suggests rest: %s", (todayMinutes, usualMinutes, expected) => {
  expect(shouldSuggestRest(todayMinutes, usualMinutes)).toBe(expected);
});
