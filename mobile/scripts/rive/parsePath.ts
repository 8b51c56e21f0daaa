export interface Point {
  x: number;
  y: number;
}

/** A point of a cubic Bézier path, with the control points of the segments on either side. */
export interface Vertex {
  point: Point;
  inControl: Point;
  outControl: Point;
}

export interface ParsedPath {
  vertices: Vertex[];
  isClosed: boolean;
}

const COORDINATE_COUNTS: Record<string, number> = { M: 2, L: 2, Q: 4, C: 6, Z: 0 };

/** Parses one subpath of absolute M, L, Q, C and Z commands. */
export function parsePath(pathData: string): ParsedPath {
  const vertices: Vertex[] = [];
  for (const segment of pathData.match(/[A-Za-z][^A-Za-z]*/g) ?? []) {
    const points = parseSegment(segment);
    const point = points.pop();
    if (!point) continue;
    const vertex = { point, inControl: point, outControl: point };
    const previousVertex = vertices.at(-1);
    if (previousVertex) setControls(previousVertex, vertex, points);
    vertices.push(vertex);
  }
  const isClosed = pathData.includes("Z");
  return { vertices: isClosed ? mergeEndpoints(vertices) : vertices, isClosed };
}

function parseSegment(segment: string): Point[] {
  const coordinates = segment.match(/-?[\d.]+/g) ?? [];
  if (COORDINATE_COUNTS[segment.charAt(0)] !== coordinates.length) {
    throw new SyntaxError(`Unsupported path segment "${segment.trim()}"`);
  }
  return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: Number(coordinates[index * 2]),
    y: Number(coordinates[index * 2 + 1]),
  }));
}

function setControls(start: Vertex, end: Vertex, [firstControl, secondControl]: Point[]): void {
  if (firstControl && secondControl) {
    start.outControl = firstControl;
    end.inControl = secondControl;
  } else if (firstControl) {
    start.outControl = convertQuadraticControl(start.point, firstControl);
    end.inControl = convertQuadraticControl(end.point, firstControl);
  }
}

function convertQuadraticControl(endpoint: Point, control: Point): Point {
  return { x: (endpoint.x + 2 * control.x) / 3, y: (endpoint.y + 2 * control.y) / 3 };
}

/** Rive closes a path itself, so a last vertex on top of the first is redundant. */
function mergeEndpoints(vertices: Vertex[]): Vertex[] {
  const first = vertices.at(0);
  const last = vertices.at(-1);
  if (!first || !last || first.point.x !== last.point.x || first.point.y !== last.point.y)
    return vertices;
  return [{ ...first, inControl: last.inControl }, ...vertices.slice(1, -1)];
}
