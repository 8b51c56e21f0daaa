/*
 * Draws an imaginary town. Every shape is a pure function of its cell in a worldwide grid, so
 * neighboring tiles, and neighboring zoom levels, draw the same shapes and join without a seam.
 */
import sharp from "sharp";

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

interface Cell {
  column: number;
  row: number;
}

interface Point {
  x: number;
  y: number;
}

const TILE_SIZE = 256;
const PIXEL_RATIO = 2;
/** Lengths are in pixels at the reference zoom level. */
const CELL_SIZE = 120;
const CELLS_PER_AVENUE = 4;
const CELLS_PER_LAKE = 5;
const COLORS = {
  land: "#E8EEE2",
  building: "#DFE6D8",
  park: "#CFE5BF",
  tree: "#BEDBAA",
  water: "#C8E0EE",
  street: "#FFFFFF",
};

export async function drawTile({ z, x, y }: TileAddress): Promise<Buffer> {
  const extent = TILE_SIZE * 2 ** (getReferenceZoom(z) - z);
  const origin = { x: x * extent, y: y * extent };
  const cells = listCells(origin, extent, CELL_SIZE);
  const lakeCells = listCells(origin, extent, CELL_SIZE * CELLS_PER_LAKE);

  const pixelSize = TILE_SIZE * PIXEL_RATIO;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="0 0 ${extent} ${extent}" stroke-linecap="round" stroke-linejoin="round">
    <rect width="${extent}" height="${extent}" fill="${COLORS.land}"/>
    ${cells.map(cell => drawCityBlock(cell, origin)).join("")}
    ${cells.map(cell => drawStreets(cell, origin)).join("")}
    ${lakeCells.map(cell => drawLake(cell, origin)).join("")}
    ${cells.map(cell => drawAvenues(cell, origin)).join("")}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Far out, the town is drawn at a larger scale, which bounds the number of cells in a tile. */
function getReferenceZoom(z: number): number {
  return z >= 13 ? 16 : z + 1;
}

/** Lists the cells that overlap the tile, and those close enough for their shapes to reach it. */
function listCells(origin: Point, extent: number, cellSize: number): Cell[] {
  const marginCells = 2;
  const cellsPerSide = Math.ceil(extent / cellSize) + 2 * marginCells + 1;
  return Array.from({ length: cellsPerSide ** 2 }, (_, index) => ({
    column: Math.floor(origin.x / cellSize) - marginCells + (index % cellsPerSide),
    row: Math.floor(origin.y / cellSize) - marginCells + Math.floor(index / cellsPerSide),
  }));
}

/** Returns a number in [0, 1) that depends only on the arguments. */
function hashCell({ column, row }: Cell, seed: number): number {
  let hash =
    Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Maps a position within a cell (0 to 1 on each axis) into the tile, bending the grid gently. */
function projectPoint(cell: Cell, offsetX: number, offsetY: number, origin: Point): Point {
  const column = cell.column + offsetX;
  const row = cell.row + offsetY;
  const bendX = 0.6 * Math.sin(row / 2.3) + 0.18 * Math.sin(column * 1.7);
  const bendY = 0.6 * Math.sin(column / 2.9) + 0.18 * Math.sin(row * 1.3);
  return { x: (column + bendX) * CELL_SIZE - origin.x, y: (row + bendY) * CELL_SIZE - origin.y };
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(3)},${y.toFixed(3)}`).join(" ");
}

function drawCityBlock(cell: Cell, origin: Point): string {
  function drawLot(left: number, top: number, size: number, color: string): string {
    const corners = [
      projectPoint(cell, left, top, origin),
      projectPoint(cell, left + size, top, origin),
      projectPoint(cell, left + size, top + size, origin),
      projectPoint(cell, left, top + size, origin),
    ];
    return `<polygon points="${formatPoints(corners)}" fill="${color}" stroke="${color}" stroke-width="8"/>`;
  }

  if (hashCell(cell, 1) < 0.16) {
    const trees = [0.3, 0.5, 0.7].map((offsetX, index) => {
      const { x, y } = projectPoint(cell, offsetX, 0.28 + 0.44 * hashCell(cell, 2 + index), origin);
      return `<circle cx="${x}" cy="${y}" r="8" fill="${COLORS.tree}"/>`;
    });
    return drawLot(0.14, 0.14, 0.72, COLORS.park) + trees.join("");
  }
  return [0, 1, 2, 3]
    .filter(index => hashCell(cell, 10 + index) < 0.6)
    .map(index => drawLot(index % 2 ? 0.57 : 0.19, index < 2 ? 0.19 : 0.57, 0.24, COLORS.building))
    .join("");
}

function drawRoad(cell: Cell, direction: "east" | "south", width: number, origin: Point): string {
  const points = [0, 0.25, 0.5, 0.75, 1].map(offset =>
    direction === "east"
      ? projectPoint(cell, offset, 0, origin)
      : projectPoint(cell, 0, offset, origin),
  );
  return `<polyline points="${formatPoints(points)}" fill="none" stroke="${COLORS.street}" stroke-width="${width}"/>`;
}

function drawStreets(cell: Cell, origin: Point): string {
  const eastStreet = hashCell(cell, 20) < 0.82 ? drawRoad(cell, "east", 6, origin) : "";
  const southStreet = hashCell(cell, 21) < 0.82 ? drawRoad(cell, "south", 6, origin) : "";
  return eastStreet + southStreet;
}

function drawAvenues(cell: Cell, origin: Point): string {
  const eastAvenue = cell.row % CELLS_PER_AVENUE === 0 ? drawRoad(cell, "east", 13, origin) : "";
  const southAvenue =
    cell.column % CELLS_PER_AVENUE === 0 ? drawRoad(cell, "south", 13, origin) : "";
  return eastAvenue + southAvenue;
}

function drawLake(cell: Cell, origin: Point): string {
  if (hashCell(cell, 30) > 0.7) return "";
  const lakeCellSize = CELL_SIZE * CELLS_PER_LAKE;
  const centerX = (cell.column + 0.25 + 0.5 * hashCell(cell, 31)) * lakeCellSize - origin.x;
  const centerY = (cell.row + 0.25 + 0.5 * hashCell(cell, 32)) * lakeCellSize - origin.y;
  const meanRadius = CELL_SIZE * (0.7 + 0.6 * hashCell(cell, 33));
  const phase = 2 * Math.PI * hashCell(cell, 34);

  const pointCount = 96;
  const shore = Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const radius =
      meanRadius * (1 + 0.22 * Math.sin(2 * angle + phase) + 0.1 * Math.sin(3 * angle - 2 * phase));
    return { x: centerX + radius * Math.cos(angle), y: centerY + radius * Math.sin(angle) };
  });
  return `<polygon points="${formatPoints(shore)}" fill="${COLORS.water}" stroke="${COLORS.park}" stroke-width="14"/>`;
}
