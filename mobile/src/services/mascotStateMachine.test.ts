import { clampMascotLevel } from "./mascotStateMachine";

test.each([
  [1, 1],
  [3, 3],
  [5, 5],
  [0, 1],
  [6, 5],
  [2.5, 2],
  [NaN, 1],
])("clampMascotLevel(%d) is %d", (level, expectedLevel) => {
  expect(clampMascotLevel(level)).toBe(expectedLevel);
});
