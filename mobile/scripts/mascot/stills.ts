import sharp from "sharp";

import type { MascotLevel } from "../../src/services/mascotStateMachine";
import { renderSvg } from "../scene/renderSvg";
import { CELEBRATION_POSE, getLevelPose, getMoodPose } from "./poses";
import { CENTER_X, MASCOT_SCENE, SCENE_SIZE } from "./scene";

export const STILL_MOODS = ["idle", "focus", "break", "celebrate"] as const;

/** 240 dp at a pixel ratio of 3. */
const PIXEL_SIZE = 720;
const VIEWPORT = { centerX: CENTER_X, centerY: SCENE_SIZE / 2, size: SCENE_SIZE };

export function renderStill(
  level: MascotLevel,
  mood: (typeof STILL_MOODS)[number],
): Promise<Buffer> {
  const moodPose = mood === "celebrate" ? CELEBRATION_POSE : getMoodPose(mood);
  const svg = renderSvg(MASCOT_SCENE, [getLevelPose(level), moodPose], VIEWPORT, PIXEL_SIZE);
  return sharp(Buffer.from(svg)).webp({ quality: 90, smartSubsample: true }).toBuffer();
}
