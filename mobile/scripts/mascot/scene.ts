import { MASCOT_LEVELS } from "../../src/services/mascotStateMachine";
import { createPivot } from "../scene/nodes";
import type { GroupNode, SceneNode } from "../scene/types";
import {
  CELEBRATION_SPARKLES,
  createSparkle,
  CROWN_SPARKLES,
  CUP,
  EAR_CUPS,
  HEADBAND,
} from "./accessories";
import { BODY, createArm, FEET, LOWERED_LEFT_ARM, LOWERED_RIGHT_ARM } from "./body";
import { CONFETTI } from "./confetti";
import { BREAK_FACE, CELEBRATION_FACE, FOCUS_MOUTH, IDLE_MOUTH, OPEN_EYES } from "./faces";
import { FOLIAGE, getFoliageName } from "./foliage";
import { COLORS } from "./palette";

/** The scene's width and height. */
export const SCENE_SIZE = 200;
export const CENTER_X = SCENE_SIZE / 2;
export const GROUND_Y = 185;

const SHADOW: SceneNode = {
  name: "shadow",
  x: CENTER_X,
  y: GROUND_Y + 1,
  children: [{ name: "jumpShadow", radiusX: 52, radiusY: 6.5, fill: COLORS.shadow, opacity: 0.09 }],
};

const ALL_FOLIAGE = MASCOT_LEVELS.map(level => ({
  name: getFoliageName(level),
  children: FOLIAGE[level],
}));

// A celebration hides the three "mood…" groups and shows the "celebration…" ones.
const TORSO: SceneNode[] = [
  {
    name: "moodBack",
    children: [
      createArm("leftArm", LOWERED_LEFT_ARM),
      createArm("rightArm", LOWERED_RIGHT_ARM),
      HEADBAND,
    ],
  },
  {
    name: "celebrationArms",
    opacity: 0,
    children: [
      createArm("raisedLeftArm", LOWERED_LEFT_ARM),
      createArm("raisedRightArm", LOWERED_RIGHT_ARM),
    ],
  },
  BODY,
  { name: "moodFace", children: [OPEN_EYES, IDLE_MOUTH, FOCUS_MOUTH, BREAK_FACE] },
  CELEBRATION_FACE,
  createPivot("foliage", CENTER_X, 68, ALL_FOLIAGE),
  { name: "moodFront", children: [EAR_CUPS, CUP] },
];

const CHARACTER: SceneNode[] = [
  FEET,
  createPivot("torso", CENTER_X, 177, TORSO),
  { name: "crownSparkles", children: CROWN_SPARKLES.map(createSparkle) },
  { name: "celebrationSparkles", opacity: 0, children: CELEBRATION_SPARKLES.map(createSparkle) },
];

/** Every part of Pip. A level pose and a mood pose select the parts that show. */
export const MASCOT_SCENE: GroupNode = {
  name: "root",
  children: [
    SHADOW,
    CONFETTI,
    createPivot("jump", CENTER_X, GROUND_Y, [createPivot("growth", CENTER_X, GROUND_Y, CHARACTER)]),
  ],
};
