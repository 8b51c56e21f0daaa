import type { Animation, KeyFrame } from "../rive/types";
import { CROWN_SPARKLES } from "./accessories";

// Each loop starts and ends on the pose of the still image, which the animation replaces.

const BREATH_FRAME_COUNT = 216;

/** From `restValue` to `peakValue` and back, once per breath. */
function createPulse(
  restValue: number,
  peakValue: number,
  peakFrame = BREATH_FRAME_COUNT / 2,
): KeyFrame[] {
  return [
    [0, restValue],
    [peakFrame, peakValue],
    [BREATH_FRAME_COUNT, restValue],
  ];
}

const TWINKLE_TRACKS = Object.fromEntries(
  CROWN_SPARKLES.map(({ name }, index) => {
    const scale = createPulse(1, 0.55, 60 + index * 48);
    return [name, { scaleX: scale, scaleY: scale }];
  }),
);

export const BREATHING: Animation = {
  name: "breathing",
  frameCount: BREATH_FRAME_COUNT,
  isLooping: true,
  tracks: {
    torso: { scaleX: createPulse(1, 0.99), scaleY: createPulse(1, 1.024) },
    foliage: {
      rotation: [
        [0, 0, "easeOut"],
        [54, 2.5],
        [162, -2.5, "easeIn"],
        [BREATH_FRAME_COUNT, 0],
      ],
    },
    steam: { y: createPulse(0, -4), opacity: createPulse(0.85, 0.35) },
    ...TWINKLE_TRACKS,
  },
};

function createBlink(startFrame: number): KeyFrame[] {
  return [
    [startFrame, 1],
    [startFrame + 5, 0.1],
    [startFrame + 12, 1],
  ];
}

/** A single blink and a double one, at uneven intervals. */
export const BLINKING: Animation = {
  name: "blinking",
  frameCount: 540,
  isLooping: true,
  tracks: { openEyes: { scaleY: [150, 400, 418].flatMap(createBlink) } },
};
