import type { EllipseNode, RadialGradient, SceneNode, Transform } from "../scene/types";
import { COLORS, SKIN_COLORS, type SkinColors } from "./palette";

// The level pose replaces these colors.
const DEFAULT_SKIN = SKIN_COLORS[1];

export const LOWERED_LEFT_ARM = { x: 35, y: 140, rotation: 32 };
export const LOWERED_RIGHT_ARM = { x: 165, y: 140, rotation: -32 };
export const RAISED_LEFT_ARM = { x: 33, y: 104, rotation: 138 };
export const RAISED_RIGHT_ARM = { x: 167, y: 104, rotation: -138 };

/** The nodes that take a level's limb color. */
export const LIMB_NAMES = [
  "leftFoot",
  "rightFoot",
  "leftArm",
  "rightArm",
  "cupArm",
  "raisedLeftArm",
  "raisedRightArm",
] as const;

type LimbName = (typeof LIMB_NAMES)[number];

export function createBodyGradient(skin: SkinColors): RadialGradient {
  return {
    centerX: 81.5,
    centerY: 93,
    radius: 104,
    stops: [
      { position: 0, color: skin.highlight },
      { position: 0.75, color: skin.body },
    ],
  };
}

export function createArm(name: LimbName, transform: Transform): EllipseNode {
  return { name, ...transform, radiusX: 8, radiusY: 13, fill: DEFAULT_SKIN.limb };
}

function createFoot(name: LimbName, x: number): EllipseNode {
  return { name, x, y: 178, radiusX: 14, radiusY: 8, fill: DEFAULT_SKIN.limb };
}

function createCheek(x: number): EllipseNode {
  return { x, y: 132, radiusX: 10, radiusY: 6.5, fill: COLORS.cheek, opacity: 0.42 };
}

export const FEET: SceneNode = {
  children: [createFoot("leftFoot", 77), createFoot("rightFoot", 123)],
};

export const BODY: SceneNode = {
  children: [
    {
      name: "body",
      path: "M100 64 C140 60 166 88 166 125 C166 160 138 177 100 177 C62 177 34 160 34 125 C34 88 60 60 100 64 Z",
      fill: createBodyGradient(DEFAULT_SKIN),
    },
    { x: 60, y: 90, rotation: -40, radiusX: 11, radiusY: 5.5, fill: COLORS.white, opacity: 0.45 },
    createCheek(61),
    createCheek(139),
  ],
};
