import { getDropIndex } from "./dropIndex";

test.each([
  [1, 0, 1],
  [1, 49, 1],
  [1, 50, 2],
  [1, -25, 0],
  [0, 100, 2],
  [0, 9999, 3],
  [0, -9999, 0],
])("row %i dragged by %i drops at index %i", (index, offset, expectedIndex) => {
  expect(getDropIndex([50, 50, 100, 50], index, offset)).toBe(expectedIndex);
});
