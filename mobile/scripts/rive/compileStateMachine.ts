import { findIndexByName } from "./findIndexByName";
import type { RiveObject } from "./format";
import type { Animation, Input, Layer, RiveDocument, Transition } from "./types";

/** State IDs are indexes within a layer, which starts with the any, exit and entry states. */
const FIRST_STATE_ID = 3;
const EQUAL_OPERATOR = 0;
const EXIT_TIME_ENABLED_FLAG = 4;
const EXIT_TIME_IS_PERCENTAGE_FLAG = 8;

export function compileStateMachine(
  { name, inputs, layers }: RiveDocument,
  animations: Animation[],
): RiveObject[] {
  return [
    { type: "StateMachine", animationName: name },
    ...inputs.map(compileInput),
    ...layers.flatMap(layer => compileLayer(layer, inputs, animations)),
  ];
}

function compileInput({ name, type }: Input): RiveObject {
  return {
    type: type === "number" ? "StateMachineNumber" : "StateMachineTrigger",
    stateMachineComponentName: name,
  };
}

/** A transition belongs to the state that precedes it in the file. */
function compileLayer(layer: Layer, inputs: Input[], animations: Animation[]): RiveObject[] {
  return [
    { type: "StateMachineLayer", stateMachineComponentName: layer.name },
    { type: "AnyState" },
    { type: "ExitState" },
    { type: "EntryState" },
    { type: "StateTransition", targetStateId: FIRST_STATE_ID },
    ...layer.states.flatMap(({ name, transitions = [] }): RiveObject[] => [
      { type: "AnimationState", animationId: findIndexByName(animations, name) },
      ...transitions.flatMap(transition => compileTransition(transition, layer, inputs)),
    ]),
  ];
}

function compileTransition(
  { targetState, condition, durationMs }: Transition,
  layer: Layer,
  inputs: Input[],
): RiveObject[] {
  const transition: RiveObject = {
    type: "StateTransition",
    targetStateId: FIRST_STATE_ID + findIndexByName(layer.states, targetState),
    transitionDurationMs: durationMs,
  };
  switch (condition.type) {
    case "finished":
      return [
        {
          ...transition,
          transitionFlags: EXIT_TIME_ENABLED_FLAG | EXIT_TIME_IS_PERCENTAGE_FLAG,
          exitTime: 100,
        },
      ];
    case "triggered":
      return [
        transition,
        { type: "TransitionTriggerCondition", inputId: findIndexByName(inputs, condition.input) },
      ];
    case "equals":
      return [
        transition,
        {
          type: "TransitionNumberCondition",
          inputId: findIndexByName(inputs, condition.input),
          conditionOperator: EQUAL_OPERATOR,
          conditionValue: condition.value,
        },
      ];
  }
}
