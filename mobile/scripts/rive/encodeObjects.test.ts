import fc from "fast-check";

import { encodeColor, encodeObjects, encodeUint } from "./encodeObjects";

test("a file starts with the fingerprint and format version 7.0", () => {
  expect(encodeObjects([]).subarray(0, 6)).toEqual(Buffer.from("RIVE\x07\x00"));
});

test("an object is its type key, its key-value pairs and a terminator", () => {
  const headerLength = encodeObjects([]).length;

  const file = encodeObjects([{ type: "Node", name: "a", x: 1, y: undefined }]);

  expect([...file.subarray(headerLength)]).toEqual([2, 4, 1, 0x61, 13, 0, 0, 0x80, 0x3f, 0]);
});

test("encodeUint round-trips through LEB128", () => {
  fc.assert(
    fc.property(fc.nat(), value => {
      const decodedValue = encodeUint(value).reduceRight(
        (sum, byte) => sum * 0x80 + (byte & 0x7f),
        0,
      );
      expect(decodedValue).toBe(value);
    }),
    { seed: 1 },
  );
});

test.each([-1, 0.5])("encodeUint rejects %d", value => {
  expect(() => encodeUint(value)).toThrow("non-negative integer");
});

test("a color is opaque little-endian ARGB", () => {
  expect([...encodeColor("#112233")]).toEqual([0x33, 0x22, 0x11, 0xff]);
});

test("encodeColor rejects a shorthand color", () => {
  expect(() => encodeColor("#fff")).toThrow("#RRGGBB");
});
