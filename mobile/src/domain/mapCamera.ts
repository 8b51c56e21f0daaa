/** Web Mercator arithmetic for a map of 256 dp tiles. */

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Camera {
  center: Coordinates;
  /** May be fractional. */
  zoom: number;
}

/** In dp. On the map, it is measured from the center of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Tile {
  /** Unique within a viewport, even where the world repeats. */
  key: string;
  z: number;
  x: number;
  y: number;
  frame: Size & { left: number; top: number };
}

export const ZOOM_RANGE = { min: 1, max: 18 };

const TILE_SIZE = 256;
const MAX_LATITUDE = 85.05;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function wrapValue(value: number, period: number): number {
  return ((value % period) + period) % period;
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** To fractions of the world, from its top left corner. */
function projectCoordinates({ lat, lng }: Coordinates): Offset {
  const latitude = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

function unprojectOffset({ x, y }: Offset): Coordinates {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE), lng: wrapValue(x, 1) * 360 - 180 };
}

export function getCoordinatesAt(camera: Camera, offset: Offset): Coordinates {
  const center = projectCoordinates(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return unprojectOffset({
    x: center.x + offset.x / worldSize,
    y: center.y + offset.y / worldSize,
  });
}

/** Takes the shorter way around the globe. */
export function getOffsetOf(camera: Camera, coordinates: Coordinates): Offset {
  const center = projectCoordinates(camera.center);
  const point = projectCoordinates(coordinates);
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (wrapValue(point.x - center.x + 0.5, 1) - 0.5) * worldSize,
    y: (point.y - center.y) * worldSize,
  };
}

/** Moves the map, as a finger would, by `translation`. */
export function panCamera(camera: Camera, translation: Offset): Camera {
  return { ...camera, center: getCoordinatesAt(camera, { x: -translation.x, y: -translation.y }) };
}

/** Keeps the point at `focus` where it is. */
export function zoomCamera(camera: Camera, zoomChange: number, focus: Offset): Camera {
  const zoom = clampValue(camera.zoom + zoomChange, ZOOM_RANGE.min, ZOOM_RANGE.max);
  return panCamera({ center: getCoordinatesAt(camera, focus), zoom }, focus);
}

/** The length in dp of `meters` at the latitude `lat`. */
export function convertMetersToDp(meters: number, lat: number, zoom: number): number {
  return (meters * getWorldSize(zoom)) / (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** Centers on `center` at the zoom at which `meters` measure `lengthDp`. */
export function fitCamera(center: Coordinates, meters: number, lengthDp: number): Camera {
  const zoom = Math.log2(lengthDp / convertMetersToDp(meters, center.lat, 0));
  return { center, zoom: clampValue(zoom, ZOOM_RANGE.min, ZOOM_RANGE.max) };
}

/** The tiles that cover the viewport. Their frames are whole dp, which leaves no seams. */
export function listTiles(camera: Camera, viewport: Size): Tile[] {
  const z = Math.round(camera.zoom);
  const tileCount = 2 ** z;
  const worldSize = getWorldSize(camera.zoom);
  const tileSize = worldSize / tileCount;
  const center = projectCoordinates(camera.center);
  const originX = center.x * worldSize - viewport.width / 2;
  const originY = center.y * worldSize - viewport.height / 2;
  const getLeft = (column: number): number => Math.round(column * tileSize - originX);
  const getTop = (row: number): number => Math.round(row * tileSize - originY);

  const tiles: Tile[] = [];
  const firstRow = Math.max(0, Math.floor(originY / tileSize));
  for (let row = firstRow; row < tileCount && getTop(row) < viewport.height; row += 1) {
    for (
      let column = Math.floor(originX / tileSize);
      getLeft(column) < viewport.width;
      column += 1
    ) {
      const [left, top] = [getLeft(column), getTop(row)];
      const frame = { left, top, width: getLeft(column + 1) - left, height: getTop(row + 1) - top };
      tiles.push({
        key: `${z}/${column}/${row}`,
        z,
        x: wrapValue(column, tileCount),
        y: row,
        frame,
      });
    }
  }
  return tiles;
}

export function getTileUrl(urlTemplate: string, { z, x, y }: Tile): string {
  return urlTemplate.replace("{z}", String(z)).replace("{x}", String(x)).replace("{y}", String(y));
}
