import fc from "fast-check";

import {
  convertMetersToDp,
  fitCamera,
  getCoordinatesAt,
  getOffsetOf,
  getTileUrl,
  listTiles,
  panCamera,
  zoomCamera,
} from "./mapCamera";

const BERLIN = { lat: 52.52, lng: 13.405 };
const VIEWPORT = { width: 350, height: 220 };
const OPTIONS = { seed: 6, numRuns: 100 };

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({
  center: fc.record({ lat: createNumberArbitrary(-70, 70), lng: createNumberArbitrary(-180, 180) }),
  zoom: createNumberArbitrary(4, 17),
});
const offsets = fc.record({
  x: createNumberArbitrary(-175, 175),
  y: createNumberArbitrary(-110, 110),
});
const closeToOffset = ({ x, y }) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });

test("Berlin's center lies on the tile 15/17604/10746", () => {
  const [tile] = listTiles({ center: BERLIN, zoom: 15 }, { width: 2, height: 2 });

  expect(getTileUrl("https://tiles.test/{z}/{x}/{y}.png", tile)).toBe(
    "https://tiles.test/15/17604/10746.png",
  );
});

test("a dp covers 4.777 m at the equator and half of that at 60 degrees, at zoom 15", () => {
  expect(convertMetersToDp(477.7, 0, 15)).toBeCloseTo(100, 1);
  expect(convertMetersToDp(477.7, 60, 15)).toBeCloseTo(200, 1);
});

test("a fitted camera draws the radius at the requested length", () => {
  expect(convertMetersToDp(1000, BERLIN.lat, fitCamera(BERLIN, 1000, 70).zoom)).toBeCloseTo(70);
});

test("a pin is drawn where it was dropped, across the date line too", () => {
  fc.assert(
    fc.property(cameras, offsets, (camera, offset) => {
      expect(getOffsetOf(camera, getCoordinatesAt(camera, offset))).toEqual(closeToOffset(offset));
    }),
    OPTIONS,
  );
});

test("zooming keeps the point between the fingers in place", () => {
  fc.assert(
    fc.property(cameras, offsets, createNumberArbitrary(-1, 1), (camera, focus, zoomChange) => {
      const point = getCoordinatesAt(camera, focus);
      expect(getOffsetOf(zoomCamera(camera, zoomChange, focus), point)).toEqual(
        closeToOffset(focus),
      );
    }),
    OPTIONS,
  );
});

test("any drag leaves the center at valid coordinates", () => {
  fc.assert(
    fc.property(
      cameras,
      createNumberArbitrary(-1e7, 1e7),
      createNumberArbitrary(-1e7, 1e7),
      (camera, x, y) => {
        const { lat, lng } = panCamera(camera, { x, y }).center;
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lng)).toBeLessThanOrEqual(180);
      },
    ),
    OPTIONS,
  );
});

test("exactly one tile covers each point of the viewport", () => {
  fc.assert(
    fc.property(cameras, fc.nat(349), fc.nat(219), (camera, x, y) => {
      const coveringTiles = listTiles(camera, VIEWPORT).filter(
        ({ frame: { left, top, width, height } }) =>
          x >= left && x < left + width && y >= top && y < top + height,
      );
      expect(coveringTiles).toHaveLength(1);
    }),
    OPTIONS,
  );
});
