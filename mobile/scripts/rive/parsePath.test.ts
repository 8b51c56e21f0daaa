import { parsePath } from "./parsePath";

test("a cubic segment gives one control point to each end", () => {
  const [start, end] = parsePath("M0 0 C1 -2 3.5 4 5 6").vertices;

  expect([start.outControl, end.inControl]).toEqual([
    { x: 1, y: -2 },
    { x: 3.5, y: 4 },
  ]);
});

test("a quadratic segment becomes the equivalent cubic one", () => {
  const [start, end] = parsePath("M0 0 Q3 3 6 0").vertices;

  expect([start.outControl, end.inControl]).toEqual([
    { x: 2, y: 2 },
    { x: 4, y: 2 },
  ]);
});

test("a closed path that returns to its start has no duplicate vertex", () => {
  const { vertices, isClosed } = parsePath("M0 0 L9 0 C9 9 0 9 0 0 Z");

  expect(isClosed).toBe(true);
  expect(vertices.map(vertex => vertex.inControl)).toEqual([
    { x: 0, y: 9 },
    { x: 9, y: 0 },
  ]);
});

test.each(["M0 0 l1 1", "M0 0 H5", "M0 0 L1 1 2 2"])("rejects %s", pathData => {
  expect(() => parsePath(pathData)).toThrow("Unsupported path segment");
});
