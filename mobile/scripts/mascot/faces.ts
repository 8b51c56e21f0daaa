import { createCircle, createLine, createPivot } from "../scene/nodes";
import type { PathNode, SceneNode } from "../scene/types";
import { COLORS } from "./palette";

const EYE_Y = 116;

function createFaceLine(path: string): PathNode {
  return createLine(path, COLORS.face, 3.8);
}

function createOpenEye(x: number): SceneNode {
  return {
    x,
    y: EYE_Y,
    children: [
      { radiusX: 7.5, radiusY: 9, fill: COLORS.face },
      createCircle(2.6, -3.5, 3, COLORS.white),
      { ...createCircle(-2.4, 4, 1.4, COLORS.white), opacity: 0.8 },
    ],
  };
}

export const OPEN_EYES = createPivot("openEyes", 100, EYE_Y, [
  createOpenEye(77),
  createOpenEye(123),
]);

export const IDLE_MOUTH: SceneNode = {
  name: "idleMouth",
  ...createFaceLine("M92 129 Q100 137 108 129"),
};

export const FOCUS_MOUTH: SceneNode = {
  name: "focusMouth",
  ...createFaceLine("M95 132 Q100 135 105 132"),
};

export const BREAK_FACE: SceneNode = {
  name: "breakFace",
  children: [
    createFaceLine("M69 116 Q77 124 85 116"),
    createFaceLine("M115 116 Q123 124 131 116"),
    createFaceLine("M95 130 Q100 135 105 130"),
  ],
};

export const CELEBRATION_FACE: SceneNode = {
  name: "celebrationFace",
  opacity: 0,
  children: [
    createFaceLine("M69 119 Q77 107 85 119"),
    createFaceLine("M115 119 Q123 107 131 119"),
    {
      path: "M89 127 L111 127 Q110 143 100 143 Q90 143 89 127 Z",
      fill: COLORS.face,
      stroke: { color: COLORS.face, width: 2 },
    },
    { x: 100, y: 139, radiusX: 6, radiusY: 3.8, fill: COLORS.tongue },
  ],
};
