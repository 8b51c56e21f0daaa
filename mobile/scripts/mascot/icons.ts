import sharp, { type Sharp } from "sharp";

import type { MascotLevel } from "../../src/services/mascotStateMachine";
import { createScale } from "../scene/nodes";
import { renderSvg, type Viewport } from "../scene/renderSvg";
import type { Pose } from "../scene/types";
import { IDLE_MOUTH, OPEN_EYES } from "./faces";
import { COLORS } from "./palette";
import { getLevelPose, getMoodPose } from "./poses";
import { CENTER_X, MASCOT_SCENE } from "./scene";

const ICON_LEVEL = 5;
const ICON_PIXEL_SIZE = 1024;
const ICON_VIEWPORT: Viewport = { centerX: CENTER_X, centerY: 106, size: 216 };
/** Android guarantees only the central circle, 66/108 of the width, of an adaptive icon. */
const ADAPTIVE_VIEWPORT: Viewport = { centerX: CENTER_X, centerY: 106, size: 284 };

/** Two leaves stay legible at 24 dp, where the crown does not. */
const NOTIFICATION_LEVEL = 2;
const NOTIFICATION_PIXEL_SIZE = 96;
const NOTIFICATION_VIEWPORT: Viewport = { centerX: CENTER_X, centerY: 108, size: 168 };

const BODY_ONLY_POSE: Pose = {
  shadow: { opacity: 0 },
  crownSparkles: { opacity: 0 },
  growth: createScale(1),
};

function renderMascot(viewport: Viewport, pose: Pose = {}): Sharp {
  const poses = [getLevelPose(ICON_LEVEL), getMoodPose("idle"), pose];
  return sharp(Buffer.from(renderSvg(MASCOT_SCENE, poses, viewport, ICON_PIXEL_SIZE)));
}

/** White on transparent, with the face cut out. */
function renderSilhouette(level: MascotLevel, viewport: Viewport, pixelSize: number): Sharp {
  const poses = [getLevelPose(level), getMoodPose("idle"), BODY_ONLY_POSE];
  const mascot = renderSvg(MASCOT_SCENE, poses, viewport, pixelSize);
  const face = renderSvg({ children: [OPEN_EYES, IDLE_MOUTH] }, [], viewport, pixelSize);
  return sharp({
    create: { width: pixelSize, height: pixelSize, channels: 4, background: COLORS.white },
  }).composite([
    { input: Buffer.from(mascot), blend: "dest-in" },
    { input: Buffer.from(face), blend: "dest-out" },
  ]);
}

/** The icons, by file name. */
export function renderIcons(): Record<string, Sharp> {
  return {
    // The App Store refuses an icon with an alpha channel.
    "app-icon.png": renderMascot(ICON_VIEWPORT).flatten({ background: COLORS.tealPale }),
    "adaptive-foreground.png": renderMascot(ADAPTIVE_VIEWPORT, BODY_ONLY_POSE),
    "adaptive-monochrome.png": renderSilhouette(ICON_LEVEL, ADAPTIVE_VIEWPORT, ICON_PIXEL_SIZE),
    "splash-logo.png": renderMascot(ICON_VIEWPORT),
    "notification-icon.png": renderSilhouette(
      NOTIFICATION_LEVEL,
      NOTIFICATION_VIEWPORT,
      NOTIFICATION_PIXEL_SIZE,
    ),
  };
}
