import { createLine, createScale } from "../scene/nodes";
import type { Color, SceneNode } from "../scene/types";
import { createArm } from "./body";
import { COLORS } from "./palette";

export const HEADBAND: SceneNode = {
  name: "headband",
  ...createLine("M36 116 C32 38 168 38 164 116", COLORS.tealDark, 7),
};

export const EAR_CUPS: SceneNode = {
  name: "earCups",
  children: [
    createLine("M34.5 108.5 L34.5 125.5", COLORS.teal, 21),
    createLine("M165.5 108.5 L165.5 125.5", COLORS.teal, 21),
    createLine("M41.5 105.5 L41.5 128.5", COLORS.tealDark, 9),
    createLine("M158.5 105.5 L158.5 128.5", COLORS.tealDark, 9),
  ],
};

export const CUP: SceneNode = {
  name: "cup",
  children: [
    createLine("M160 148 C170.7 148 170.7 164 160 164", COLORS.teal, 4.5),
    {
      path: "M130 142 L162 142 L162 162 Q162 174 150 174 L142 174 Q130 174 130 162 Z",
      fill: COLORS.teal,
    },
    { x: 146, y: 142, radiusX: 16, radiusY: 4, fill: COLORS.tealPale },
    createArm("cupArm", { x: 128, y: 160, rotation: 70 }),
    {
      name: "steam",
      opacity: 0.85,
      children: [
        createLine("M143 133 Q139 128 143 123", COLORS.white, 2.5),
        createLine("M152 133 Q148 128 152 123", COLORS.white, 2.5),
      ],
    },
  ],
};

export interface Sparkle {
  name: string;
  x: number;
  y: number;
  scale: number;
  color: Color;
}

export const CROWN_SPARKLES: Sparkle[] = [
  { name: "crownSparkle1", x: 34, y: 62, scale: 0.9, color: COLORS.gold },
  { name: "crownSparkle2", x: 168, y: 50, scale: 0.7, color: COLORS.gold },
  { name: "crownSparkle3", x: 180, y: 80, scale: 0.45, color: COLORS.gold },
];

export const CELEBRATION_SPARKLES: Sparkle[] = [
  { name: "celebrationSparkle1", x: 22, y: 70, scale: 0.8, color: COLORS.teal },
  { name: "celebrationSparkle2", x: 178, y: 66, scale: 1, color: COLORS.gold },
  { name: "celebrationSparkle3", x: 52, y: 40, scale: 0.55, color: COLORS.coral },
  { name: "celebrationSparkle4", x: 150, y: 30, scale: 0.6, color: COLORS.violet },
];

export function createSparkle({ scale, color, ...node }: Sparkle): SceneNode {
  return {
    ...node,
    children: [
      {
        ...createScale(scale),
        path: "M0 -10 Q1.5 -1.5 10 0 Q1.5 1.5 0 10 Q-1.5 1.5 -10 0 Q-1.5 -1.5 0 -10 Z",
        fill: color,
      },
    ],
  };
}
