/** "#RRGGBB". */
export type Color = string;

export interface RadialGradient {
  centerX: number;
  centerY: number;
  radius: number;
  stops: { position: number; color: Color }[];
}

export type Paint = Color | RadialGradient;

/** Applied in the order scale, rotation, translation. */
export interface Transform {
  x?: number;
  y?: number;
  /** Degrees, clockwise. */
  rotation?: number;
  scaleX?: number;
  scaleY?: number;
  opacity?: number;
}

interface NodeBase extends Transform {
  /** Poses and animations address a node by this name, which is unique in its scene. */
  name?: string;
}

export interface GroupNode extends NodeBase {
  /** Back to front. */
  children: SceneNode[];
}

/** Caps and joins are round. */
export interface Stroke {
  color: Color;
  width: number;
}

export interface EllipseNode extends NodeBase {
  radiusX: number;
  radiusY: number;
  fill: Paint;
}

export interface PathNode extends NodeBase {
  /** SVG path data: one subpath of absolute M, L, Q, C and Z commands. */
  path: string;
  fill?: Paint;
  stroke?: Stroke;
}

export type SceneNode = GroupNode | EllipseNode | PathNode;

/** Property overrides, by node name. */
export type Pose = Record<string, Transform & { fill?: Paint }>;
