// The part of Rive's runtime format, major version 7, that the writer uses. The keys are those of
// the generated headers in rive-app/rive-runtime (include/rive/generated).

export const TYPE_KEYS = {
  Artboard: 1,
  Node: 2,
  Shape: 3,
  Ellipse: 4,
  CubicDetachedVertex: 6,
  PointsPath: 16,
  RadialGradient: 17,
  SolidColor: 18,
  GradientStop: 19,
  Fill: 20,
  Backboard: 23,
  Stroke: 24,
  KeyedObject: 25,
  KeyedProperty: 26,
  CubicEaseInterpolator: 28,
  KeyFrameDouble: 30,
  LinearAnimation: 31,
  KeyFrameColor: 37,
  StateMachine: 53,
  StateMachineNumber: 56,
  StateMachineLayer: 57,
  StateMachineTrigger: 58,
  AnimationState: 61,
  AnyState: 62,
  EntryState: 63,
  ExitState: 64,
  StateTransition: 65,
  TransitionTriggerCondition: 68,
  TransitionNumberCondition: 70,
  ViewModel: 435,
  ViewModelInstance: 437,
} as const;

/** The values are the indexes that the file's table of contents stores. */
export const FIELD_TYPES = { uint: 0, string: 1, float: 2, color: 3 } as const;

export type FieldType = keyof typeof FIELD_TYPES;

export const PROPERTIES = {
  // Components
  name: { key: 4, type: "string" },
  parentId: { key: 5, type: "uint" },
  x: { key: 13, type: "float" },
  y: { key: 14, type: "float" },
  rotation: { key: 15, type: "float" },
  scaleX: { key: 16, type: "float" },
  scaleY: { key: 17, type: "float" },
  opacity: { key: 18, type: "float" },
  // Artboard and view model
  artboardWidth: { key: 7, type: "float" },
  artboardHeight: { key: 8, type: "float" },
  defaultStateMachineId: { key: 236, type: "uint" },
  artboardViewModelId: { key: 583, type: "uint" },
  viewModelName: { key: 557, type: "string" },
  instanceViewModelId: { key: 566, type: "uint" },
  // Geometry
  width: { key: 20, type: "float" },
  height: { key: 21, type: "float" },
  isClosed: { key: 32, type: "uint" },
  vertexX: { key: 24, type: "float" },
  vertexY: { key: 25, type: "float" },
  inRotation: { key: 84, type: "float" },
  inDistance: { key: 85, type: "float" },
  outRotation: { key: 86, type: "float" },
  outDistance: { key: 87, type: "float" },
  // Paint
  solidColor: { key: 37, type: "color" },
  stopColor: { key: 38, type: "color" },
  stopPosition: { key: 39, type: "float" },
  startX: { key: 42, type: "float" },
  startY: { key: 33, type: "float" },
  endX: { key: 34, type: "float" },
  endY: { key: 35, type: "float" },
  thickness: { key: 47, type: "float" },
  cap: { key: 48, type: "uint" },
  join: { key: 49, type: "uint" },
  // Animations
  animationName: { key: 55, type: "string" },
  framesPerSecond: { key: 56, type: "uint" },
  frameCount: { key: 57, type: "uint" },
  loopMode: { key: 59, type: "uint" },
  objectId: { key: 51, type: "uint" },
  propertyKey: { key: 53, type: "uint" },
  frame: { key: 67, type: "uint" },
  interpolationType: { key: 68, type: "uint" },
  interpolatorId: { key: 69, type: "uint" },
  keyFrameNumber: { key: 70, type: "float" },
  keyFrameColor: { key: 88, type: "color" },
  x1: { key: 63, type: "float" },
  y1: { key: 64, type: "float" },
  x2: { key: 65, type: "float" },
  y2: { key: 66, type: "float" },
  // State machines
  stateMachineComponentName: { key: 138, type: "string" },
  animationId: { key: 149, type: "uint" },
  targetStateId: { key: 151, type: "uint" },
  transitionFlags: { key: 152, type: "uint" },
  transitionDurationMs: { key: 158, type: "uint" },
  exitTime: { key: 160, type: "uint" },
  inputId: { key: 155, type: "uint" },
  conditionOperator: { key: 156, type: "uint" },
  conditionValue: { key: 157, type: "float" },
} as const satisfies Record<string, { key: number; type: FieldType }>;

export type PropertyName = keyof typeof PROPERTIES;

type FieldValue<Type extends FieldType> = Type extends "string" | "color" ? string : number;

export type PropertyValues = {
  [Name in PropertyName]?: FieldValue<(typeof PROPERTIES)[Name]["type"]>;
};

/** One object of the file. An absent property takes the runtime's default. */
export interface RiveObject extends PropertyValues {
  type: keyof typeof TYPE_KEYS;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
