import { getLevelProgress } from "./levels";

test.each([
  [0, 1],
  [9, 1],
  [10, 2],
  [29, 2],
  [30, 3],
  [59, 3],
  [60, 4],
  [99, 4],
  [100, 5],
  [10_000, 5],
])("%i completions are level %i", (completionCount, expectedLevel) => {
  expect(getLevelProgress(completionCount).level).toBe(expectedLevel);
});

test("progress is measured within the current level", () => {
  expect(getLevelProgress(45)).toMatchObject({ completionsToNextLevel: 15, fraction: 0.5 });
});

test("the top level has no next level", () => {
  expect(getLevelProgress(100)).toMatchObject({ completionsToNextLevel: null, fraction: 1 });
});
