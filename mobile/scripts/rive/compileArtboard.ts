import type { EllipseNode, Paint, PathNode, SceneNode } from "../scene/types";
import { convertToRadians, type RiveObject } from "./format";
import { parsePath, type Vertex } from "./parsePath";
import type { Easing, RiveDocument } from "./types";

const ARTBOARD_ID = 0;
const ROUND_CAP = 1;
const ROUND_JOIN = 1;

export interface Artboard {
  /** A component's ID is its index. */
  components: RiveObject[];
  /** By shape name: the ID of its solid color, or those of its gradient stops. */
  fillColorIds: Map<string, number[]>;
  interpolatorIds: Record<Easing, number>;
}

export function compileArtboard({ name, size, scene }: RiveDocument): Artboard {
  const components: RiveObject[] = [
    {
      type: "Artboard",
      name,
      artboardWidth: size,
      artboardHeight: size,
      defaultStateMachineId: 0,
      artboardViewModelId: 0,
    },
  ];
  const fillColorIds = new Map<string, number[]>();

  function addComponent(component: RiveObject): number {
    return components.push(component) - 1;
  }

  function addNode(parentId: number, node: SceneNode): void {
    const id = addComponent({
      type: "children" in node ? "Node" : "Shape",
      parentId,
      name: node.name,
      x: node.x,
      y: node.y,
      rotation: node.rotation === undefined ? undefined : convertToRadians(node.rotation),
      scaleX: node.scaleX,
      scaleY: node.scaleY,
      opacity: node.opacity,
    });
    if ("children" in node) {
      // Rive draws the first child on top.
      for (const child of node.children.toReversed()) addNode(id, child);
    } else {
      addGeometry(id, node);
      addFillAndStroke(id, node);
    }
  }

  function addGeometry(parentId: number, node: EllipseNode | PathNode): void {
    if ("path" in node) {
      const { vertices, isClosed } = parsePath(node.path);
      const pathId = addComponent({ type: "PointsPath", parentId, isClosed: Number(isClosed) });
      for (const vertex of vertices) addComponent(compileVertex(pathId, vertex));
    } else {
      addComponent({
        type: "Ellipse",
        parentId,
        width: node.radiusX * 2,
        height: node.radiusY * 2,
      });
    }
  }

  function addFillAndStroke(parentId: number, node: EllipseNode | PathNode): void {
    if (node.fill) {
      const colorIds = addPaint(addComponent({ type: "Fill", parentId }), node.fill);
      if (node.name) fillColorIds.set(node.name, colorIds);
    }
    if ("stroke" in node && node.stroke) {
      const { width, color } = node.stroke;
      const strokeId = addComponent({
        type: "Stroke",
        parentId,
        thickness: width,
        cap: ROUND_CAP,
        join: ROUND_JOIN,
      });
      addPaint(strokeId, color);
    }
  }

  /** Returns the IDs of the components that hold the paint's colors. */
  function addPaint(parentId: number, paint: Paint): number[] {
    if (typeof paint === "string")
      return [addComponent({ type: "SolidColor", parentId, solidColor: paint })];
    const gradientId = addComponent({
      type: "RadialGradient",
      parentId,
      startX: paint.centerX,
      startY: paint.centerY,
      endX: paint.centerX + paint.radius,
      endY: paint.centerY,
    });
    return paint.stops.map(({ position, color }) =>
      addComponent({
        type: "GradientStop",
        parentId: gradientId,
        stopPosition: position,
        stopColor: color,
      }),
    );
  }

  function addInterpolator(x1: number, x2: number): number {
    return addComponent({ type: "CubicEaseInterpolator", x1, y1: 0, x2, y2: 1 });
  }

  addNode(ARTBOARD_ID, scene);
  const interpolatorIds = {
    easeInOut: addInterpolator(0.42, 0.58),
    easeIn: addInterpolator(0.42, 1),
    easeOut: addInterpolator(0, 0.58),
  };
  return { components, fillColorIds, interpolatorIds };
}

/** Rive stores control points in polar coordinates around their vertex. */
function compileVertex(parentId: number, { point, inControl, outControl }: Vertex): RiveObject {
  return {
    type: "CubicDetachedVertex",
    parentId,
    vertexX: point.x,
    vertexY: point.y,
    inRotation: Math.atan2(inControl.y - point.y, inControl.x - point.x),
    inDistance: Math.hypot(inControl.x - point.x, inControl.y - point.y),
    outRotation: Math.atan2(outControl.y - point.y, outControl.x - point.x),
    outDistance: Math.hypot(outControl.x - point.x, outControl.y - point.y),
  };
}
