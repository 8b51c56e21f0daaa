import type { Color, EllipseNode, GroupNode, PathNode, SceneNode, Transform } from "./types";

export function createScale(factor: number): Transform {
  return { scaleX: factor, scaleY: factor };
}

export function createCircle(x: number, y: number, radius: number, fill: Color): EllipseNode {
  return { x, y, radiusX: radius, radiusY: radius, fill };
}

export function createLine(path: string, color: Color, width: number): PathNode {
  return { path, stroke: { color, width } };
}

/** A group that scales and rotates about (`x`, `y`), while its children keep their coordinates. */
export function createPivot(name: string, x: number, y: number, children: SceneNode[]): GroupNode {
  return { name, x, y, children: [{ x: -x, y: -y, children }] };
}
