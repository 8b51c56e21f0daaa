import level1Break from "../../../assets/mascot/level-1-break.webp";
import level1Celebrate from "../../../assets/mascot/level-1-celebrate.webp";
import level1Focus from "../../../assets/mascot/level-1-focus.webp";
import level1Idle from "../../../assets/mascot/level-1-idle.webp";
import level2Break from "../../../assets/mascot/level-2-break.webp";
import level2Celebrate from "../../../assets/mascot/level-2-celebrate.webp";
import level2Focus from "../../../assets/mascot/level-2-focus.webp";
import level2Idle from "../../../assets/mascot/level-2-idle.webp";
import level3Break from "../../../assets/mascot/level-3-break.webp";
import level3Celebrate from "../../../assets/mascot/level-3-celebrate.webp";
import level3Focus from "../../../assets/mascot/level-3-focus.webp";
import level3Idle from "../../../assets/mascot/level-3-idle.webp";
import level4Break from "../../../assets/mascot/level-4-break.webp";
import level4Celebrate from "../../../assets/mascot/level-4-celebrate.webp";
import level4Focus from "../../../assets/mascot/level-4-focus.webp";
import level4Idle from "../../../assets/mascot/level-4-idle.webp";
import level5Break from "../../../assets/mascot/level-5-break.webp";
import level5Celebrate from "../../../assets/mascot/level-5-celebrate.webp";
import level5Focus from "../../../assets/mascot/level-5-focus.webp";
import level5Idle from "../../../assets/mascot/level-5-idle.webp";
import type { MascotLevel } from "../../services/mascotStateMachine";
import type { MascotMood } from "../../services/nativeViews";

export type MascotImageMood = MascotMood | "celebrate";

export const MASCOT_STILLS: Record<MascotLevel, Record<MascotImageMood, number>> = {
  1: { idle: level1Idle, focus: level1Focus, break: level1Break, celebrate: level1Celebrate },
  2: { idle: level2Idle, focus: level2Focus, break: level2Break, celebrate: level2Celebrate },
  3: { idle: level3Idle, focus: level3Focus, break: level3Break, celebrate: level3Celebrate },
  4: { idle: level4Idle, focus: level4Focus, break: level4Break, celebrate: level4Celebrate },
  5: { idle: level5Idle, focus: level5Focus, break: level5Break, celebrate: level5Celebrate },
};
