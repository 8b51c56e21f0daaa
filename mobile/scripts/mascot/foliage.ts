import type { MascotLevel } from "../../src/services/mascotStateMachine";
import { createCircle, createLine, createScale } from "../scene/nodes";
import type { Color, SceneNode } from "../scene/types";
import { COLORS } from "./palette";

interface Leaf {
  x: number;
  y: number;
  rotation: number;
  scale: number;
  color: Color;
}

function createLeaf({ scale, color, ...transform }: Leaf): SceneNode {
  return {
    ...transform,
    ...createScale(scale),
    children: [
      { path: "M0 0 C-13 -8 -14 -27 0 -38 C14 -27 13 -8 0 0 Z", fill: color },
      { ...createLine("M0 -4 L0 -25", COLORS.white, 1.8), opacity: 0.35 },
    ],
  };
}

function createStem(tipY: number): SceneNode {
  const baseY = 68;
  return createLine(`M100 ${baseY} Q98 ${(baseY + tipY) / 2} 101 ${tipY}`, COLORS.stem, 5.5);
}

const CALYX: SceneNode = {
  path: `M100 62 C88 58 74 61 66 70 C76 73 83 73 88 71 C86 77 87 82 90 86 C96 82 99 78 100 74
    C102 79 106 83 112 85 C114 80 114 75 112 71 C118 73 126 73 134 69 C126 60 112 58 100 62 Z`,
  fill: COLORS.leafDark,
};

const FLOWER: SceneNode = {
  x: 101,
  y: 32,
  ...createScale(1.05),
  children: [
    ...[0, 72, 144, 216, 288].map(rotation => ({
      rotation,
      children: [{ y: -9, radiusX: 6.5, radiusY: 8.5, fill: COLORS.petal }],
    })),
    createCircle(0, 0, 5, COLORS.flowerCenter),
  ],
};

const CROWN: SceneNode = {
  children: [
    {
      path: "M80 62 L75 34 L89 45 L100 26 L111 45 L125 34 L120 62 Q100 68 80 62 Z",
      fill: COLORS.crown,
      stroke: { color: COLORS.crown, width: 5 },
    },
    createCircle(100, 53, 4.5, COLORS.teal),
  ],
};

/** What grows on Pip's head at each level. */
export const FOLIAGE: Record<MascotLevel, SceneNode[]> = {
  1: [
    createStem(54),
    createLeaf({ x: 101, y: 56, rotation: 42, scale: 0.66, color: COLORS.leafDark }),
  ],
  2: [
    createStem(48),
    createLeaf({ x: 101, y: 51, rotation: 54, scale: 0.86, color: COLORS.leafDark }),
    createLeaf({ x: 100, y: 53, rotation: -58, scale: 0.72, color: COLORS.leafLight }),
  ],
  3: [
    createStem(42),
    createLeaf({ x: 101, y: 45, rotation: 8, scale: 0.72, color: COLORS.leafLight }),
    createLeaf({ x: 101, y: 54, rotation: 64, scale: 0.92, color: COLORS.leafDark }),
    createLeaf({ x: 100, y: 55, rotation: -66, scale: 0.86, color: COLORS.leafMedium }),
    CALYX,
  ],
  4: [
    createStem(36),
    createLeaf({ x: 101, y: 56, rotation: 68, scale: 0.92, color: COLORS.leafDark }),
    createLeaf({ x: 100, y: 56, rotation: -68, scale: 0.88, color: COLORS.leafMedium }),
    CALYX,
    FLOWER,
  ],
  5: [
    createLeaf({ x: 88, y: 62, rotation: -72, scale: 0.92, color: COLORS.leafMedium }),
    createLeaf({ x: 112, y: 62, rotation: 72, scale: 0.92, color: COLORS.leafDark }),
    CALYX,
    CROWN,
  ],
};

export function getFoliageName(level: MascotLevel): string {
  return `foliage${level}`;
}
