import { MASCOT_LEVELS, type MascotLevel } from "../../src/services/mascotStateMachine";
import type { MascotMood } from "../../src/services/nativeViews";
import { createScale } from "../scene/nodes";
import type { Pose, Transform } from "../scene/types";
import { createBodyGradient, LIMB_NAMES, RAISED_LEFT_ARM, RAISED_RIGHT_ARM } from "./body";
import { getFoliageName } from "./foliage";
import { SKIN_COLORS } from "./palette";
import { GROUND_Y } from "./scene";

const LEVEL_SCALES: Record<MascotLevel, number> = { 1: 0.9, 2: 0.93, 3: 0.96, 4: 0.98, 5: 1 };

function getVisibility(isVisible: boolean): Transform {
  return { opacity: isVisible ? 1 : 0 };
}

export function getLevelPose(level: MascotLevel): Pose {
  const skin = SKIN_COLORS[level];
  const pose: Pose = {
    root: getVisibility(true),
    growth: createScale(LEVEL_SCALES[level]),
    shadow: { scaleX: LEVEL_SCALES[level] },
    body: { fill: createBodyGradient(skin) },
    crownSparkles: getVisibility(level === 5),
  };
  for (const limbName of LIMB_NAMES) pose[limbName] = { fill: skin.limb };
  for (const foliageLevel of MASCOT_LEVELS) {
    pose[getFoliageName(foliageLevel)] = getVisibility(foliageLevel === level);
  }
  return pose;
}

export function getMoodPose(mood: MascotMood): Pose {
  return {
    openEyes: getVisibility(mood !== "break"),
    rightArm: getVisibility(mood !== "break"),
    idleMouth: getVisibility(mood === "idle"),
    focusMouth: getVisibility(mood === "focus"),
    headband: getVisibility(mood === "focus"),
    earCups: getVisibility(mood === "focus"),
    breakFace: getVisibility(mood === "break"),
    cup: getVisibility(mood === "break"),
  };
}

/** The celebration as one frame. It covers any mood. */
export const CELEBRATION_POSE: Pose = {
  moodBack: getVisibility(false),
  moodFace: getVisibility(false),
  moodFront: getVisibility(false),
  celebrationArms: getVisibility(true),
  celebrationFace: getVisibility(true),
  celebrationSparkles: getVisibility(true),
  raisedLeftArm: RAISED_LEFT_ARM,
  raisedRightArm: RAISED_RIGHT_ARM,
  jump: { y: GROUND_Y - 7 },
};
