import { CELEBRATION_DURATION_MS } from "../../src/services/mascotStateMachine";
import { FRAMES_PER_SECOND, type KeyFrame, type NodeTracks, type Tracks } from "../rive/types";
import type { Transform } from "../scene/types";
import { CELEBRATION_SPARKLES } from "./accessories";
import { LOWERED_LEFT_ARM, LOWERED_RIGHT_ARM, RAISED_LEFT_ARM, RAISED_RIGHT_ARM } from "./body";
import { CONFETTI_ORIGIN, CONFETTI_PIECES } from "./confetti";
import { CENTER_X, GROUND_Y } from "./scene";

export const CELEBRATION_FRAME_COUNT = (CELEBRATION_DURATION_MS / 1000) * FRAMES_PER_SECOND;

// Pip crouches, jumps twice, and lowers the arms.
const CROUCH = 10;
const FIRST_APEX = 26;
const FIRST_LANDING = 40;
const SECOND_CROUCH = 46;
const SECOND_APEX = 60;
const SECOND_LANDING = 73;
const STANDING = 90;
const ARMS_LOWERED = 108;

/** Takes `activeValue` between the crouch and the lowering of the arms. */
function createToggle(restValue: number, activeValue: number): KeyFrame[] {
  return [
    [CROUCH - 5, restValue],
    [CROUCH, activeValue],
    [ARMS_LOWERED, activeValue],
    [ARMS_LOWERED + 6, restValue],
  ];
}

function createHops(
  groundValue: number,
  firstApexValue: number,
  secondApexValue: number,
): KeyFrame[] {
  return [
    [CROUCH, groundValue, "easeOut"],
    [FIRST_APEX, firstApexValue, "easeIn"],
    [FIRST_LANDING, groundValue],
    [SECOND_CROUCH, groundValue, "easeOut"],
    [SECOND_APEX, secondApexValue, "easeIn"],
    [SECOND_LANDING, groundValue],
  ];
}

/** Scales by `1 + amount` on the ground, and the opposite way on takeoff. */
function createSquash(amount: number): KeyFrame[] {
  return [
    [0, 1],
    [CROUCH, 1 + amount],
    [CROUCH + 6, 1 - amount / 6],
    [FIRST_APEX - 4, 1],
    [FIRST_LANDING, 1, "easeOut"],
    [SECOND_CROUCH, 1 + amount],
    [SECOND_CROUCH + 6, 1 - amount / 6],
    [SECOND_APEX - 2, 1],
    [SECOND_LANDING, 1, "easeOut"],
    [SECOND_LANDING + 6, 1 + amount / 2],
    [STANDING, 1],
  ];
}

type ArmPosition = Required<Pick<Transform, "x" | "y" | "rotation">>;

function createArmTracks(lowered: ArmPosition, raised: ArmPosition): NodeTracks {
  function createWave(property: keyof ArmPosition): KeyFrame[] {
    return [
      [CROUCH, lowered[property], "easeOut"],
      [FIRST_APEX - 4, raised[property]],
      [SECOND_CROUCH, (lowered[property] + raised[property]) / 2],
      [SECOND_APEX, raised[property]],
      [STANDING + 4, raised[property]],
      [ARMS_LOWERED, lowered[property]],
    ];
  }
  // The body is widest between the two positions, so the arm swings outward to stay visible.
  const outermostX = raised.x + Math.sign(raised.x - CENTER_X) * 4;
  return {
    x: [
      [CROUCH, lowered.x, "easeOut"],
      [FIRST_APEX - 4, raised.x],
      [SECOND_CROUCH, outermostX],
      [SECOND_APEX, raised.x],
      [STANDING + 4, raised.x],
      [ARMS_LOWERED, lowered.x],
    ],
    y: createWave("y"),
    rotation: createWave("rotation"),
  };
}

function createSparkleTracks(index: number): NodeTracks {
  const startFrame = CROUCH + 4 + index * 6;
  const scale: KeyFrame[] = [
    [startFrame, 0, "easeOut"],
    [startFrame + 10, 1.3],
    [startFrame + 22, 1],
    [STANDING, 1],
    [ARMS_LOWERED, 0],
  ];
  return {
    scaleX: scale,
    scaleY: scale,
    rotation: [
      [startFrame, -90, "easeOut"],
      [startFrame + 26, 0],
    ],
  };
}

function createConfettiTracks(apex: { x: number; y: number }, index: number): NodeTracks {
  const apexFrame = FIRST_APEX + 6 + index;
  const fallDistance = 60;
  return {
    x: [
      [CROUCH, CONFETTI_ORIGIN.x, "easeOut"],
      [apexFrame, apex.x],
    ],
    y: [
      [CROUCH, CONFETTI_ORIGIN.y, "easeOut"],
      [apexFrame, apex.y, "easeIn"],
      [ARMS_LOWERED, apex.y + fallDistance],
    ],
    rotation: [
      [CROUCH, index * 40, "easeOut"],
      [ARMS_LOWERED, index % 2 === 0 ? -540 : 720],
    ],
  };
}

export const CELEBRATION_TRACKS: Tracks = {
  jump: {
    // The flower of level 4 leaves 17 units free above it, of which a breath takes 4.
    y: createHops(GROUND_Y, GROUND_Y - 12, GROUND_Y - 9),
    rotation: createHops(0, -4, 4),
    scaleX: createSquash(0.09),
    scaleY: createSquash(-0.13),
  },
  jumpShadow: { scaleX: createHops(1, 0.75, 0.82) },
  moodBack: { opacity: createToggle(1, 0) },
  moodFace: { opacity: createToggle(1, 0) },
  moodFront: { opacity: createToggle(1, 0) },
  celebrationArms: { opacity: createToggle(0, 1) },
  celebrationFace: { opacity: createToggle(0, 1) },
  celebrationSparkles: { opacity: createToggle(0, 1) },
  raisedLeftArm: createArmTracks(LOWERED_LEFT_ARM, RAISED_LEFT_ARM),
  raisedRightArm: createArmTracks(LOWERED_RIGHT_ARM, RAISED_RIGHT_ARM),
  confetti: {
    opacity: [
      [CROUCH, 0],
      [CROUCH + 1, 1],
      [SECOND_LANDING, 1],
      [ARMS_LOWERED, 0],
    ],
  },
  ...Object.fromEntries(
    CELEBRATION_SPARKLES.map(({ name }, index) => [name, createSparkleTracks(index)]),
  ),
  ...Object.fromEntries(
    CONFETTI_PIECES.map(({ name, apex }, index) => [name, createConfettiTracks(apex, index)]),
  ),
};
