import type { Paint, SceneNode, Transform } from "../scene/types";

export type Easing = "easeInOut" | "easeIn" | "easeOut";

export const FRAMES_PER_SECOND = 60;

/** `easing` applies from this key frame to the next, and defaults to "easeInOut". */
export type KeyFrame = [frame: number, value: number, easing?: Easing];

/** A number is a constant. */
export type Track = number | KeyFrame[];

export type NodeTracks = { [Property in keyof Transform]?: Track } & { fill?: Paint };

/** Tracks by node name. A `Pose` is the special case in which all of them are constant. */
export type Tracks = Record<string, NodeTracks>;

export interface Animation {
  name: string;
  tracks: Tracks;
  frameCount?: number;
  isLooping?: boolean;
}

/** A number input starts at 0. */
export interface Input {
  name: string;
  type: "number" | "trigger";
}

export type Condition =
  | { type: "equals"; input: string; value: number }
  | { type: "triggered"; input: string }
  | { type: "finished" };

export interface Transition {
  targetState: string;
  condition: Condition;
  durationMs: number;
}

/** A state plays one animation, and has its name. */
export interface State extends Animation {
  transitions?: Transition[];
}

/**
 * Layers play at the same time, each from its first state. A property keeps its last value when a
 * state doesn't key it, so states that replace each other must key the same properties.
 */
export interface Layer {
  name: string;
  states: State[];
}

/** One artboard with one state machine; both have this `name`. */
export interface RiveDocument {
  name: string;
  size: number;
  scene: SceneNode;
  inputs: Input[];
  layers: Layer[];
}
