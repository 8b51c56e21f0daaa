import {
  getLevelStateName,
  MASCOT_INPUTS,
  MASCOT_LEVELS,
  MASCOT_MOOD_VALUES,
  MASCOT_STATE_MACHINE,
} from "../../src/services/mascotStateMachine";
import { getInitialPose } from "../rive/getInitialPose";
import type { Layer, RiveDocument, State, Transition } from "../rive/types";
import type { Pose } from "../scene/types";
import { CELEBRATION_FRAME_COUNT, CELEBRATION_TRACKS } from "./celebration";
import { BLINKING, BREATHING } from "./loops";
import { getLevelPose, getMoodPose } from "./poses";
import { MASCOT_SCENE, SCENE_SIZE } from "./scene";

interface PoseOption {
  name: string;
  inputValue: number;
  pose: Pose;
}

/**
 * A layer that shows the option whose `inputValue` equals the input. The first value applies at
 * once, and later ones blend in over `durationMs`.
 */
function createPoseLayer(input: string, options: PoseOption[], durationMs: number): Layer {
  function createTransitions(targets: PoseOption[], blendMs: number): Transition[] {
    return targets.map(({ name, inputValue }) => ({
      targetState: name,
      condition: { type: "equals", input, value: inputValue },
      durationMs: blendMs,
    }));
  }

  return {
    name: input,
    states: [
      { name: `${input}Unset`, tracks: {}, transitions: createTransitions(options, 0) },
      ...options.map(option => ({
        name: option.name,
        tracks: option.pose,
        transitions: createTransitions(
          options.filter(target => target !== option),
          durationMs,
        ),
      })),
    ],
  };
}

const LEVEL_OPTIONS = MASCOT_LEVELS.map(level => ({
  name: getLevelStateName(level),
  inputValue: level,
  pose: getLevelPose(level),
}));

const MOOD_OPTIONS = (["idle", "focus", "break"] as const).map(mood => ({
  name: mood,
  inputValue: MASCOT_MOOD_VALUES[mood],
  pose: getMoodPose(mood),
}));

function createCelebrationTransition(targetState: string): Transition {
  return {
    targetState,
    condition: { type: "triggered", input: MASCOT_INPUTS.celebrate },
    durationMs: 100,
  };
}

function createCelebrationState(name: string, restartState: string): State {
  return {
    name,
    tracks: CELEBRATION_TRACKS,
    frameCount: CELEBRATION_FRAME_COUNT,
    transitions: [
      createCelebrationTransition(restartState),
      { targetState: "resting", condition: { type: "finished" }, durationMs: 0 },
    ],
  };
}

// A state can't transition to itself, so a trigger during a celebration restarts it in a second state.
const CELEBRATION_LAYER: Layer = {
  name: "celebration",
  states: [
    {
      name: "resting",
      tracks: getInitialPose(CELEBRATION_TRACKS),
      transitions: [createCelebrationTransition("celebrating")],
    },
    createCelebrationState("celebrating", "celebratingAgain"),
    createCelebrationState("celebratingAgain", "celebrating"),
  ],
};

export const MASCOT_RIVE_DOCUMENT: RiveDocument = {
  name: MASCOT_STATE_MACHINE,
  size: SCENE_SIZE,
  // A native view starts playing before it gets its inputs. The artboard is blank until a level
  // pose shows it, so that the wrong level never flashes.
  scene: { ...MASCOT_SCENE, opacity: 0 },
  inputs: [
    { name: MASCOT_INPUTS.level, type: "number" },
    { name: MASCOT_INPUTS.mood, type: "number" },
    { name: MASCOT_INPUTS.celebrate, type: "trigger" },
  ],
  layers: [
    createPoseLayer(MASCOT_INPUTS.level, LEVEL_OPTIONS, 600),
    createPoseLayer(MASCOT_INPUTS.mood, MOOD_OPTIONS, 200),
    { name: "breathing", states: [BREATHING] },
    { name: "blinking", states: [BLINKING] },
    CELEBRATION_LAYER,
  ],
};
