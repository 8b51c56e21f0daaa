import { fireEvent, render, screen } from "@testing-library/react-native";
import { UIManager } from "react-native";

import { RiveMascot } from "./RiveMascot";

// The library's JavaScript runs unchanged; the tests observe what it sends to the native view.
jest.mock("react-native/Libraries/Image/resolveAssetSource", () => ({
  __esModule: true,
  default: () => ({ uri: "assets_mascot_mascot" }),
}));
jest.mock("react-native/Libraries/EventEmitter/NativeEventEmitter");

const dispatchCommand = jest.spyOn(UIManager, "dispatchViewManagerCommand");

function renderMascot(overrides = {}) {
  const props = {
    level: 3,
    mood: "focus",
    celebrationCount: 0,
    isPlaying: true,
    size: 120,
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<RiveMascot {...props} />);
  return { ...props, update: changes => screen.rerender(<RiveMascot {...props} {...changes} />) };
}

function renderLoadedMascot(overrides) {
  const mascot = renderMascot(overrides);
  emitPlay();
  dispatchCommand.mockClear();
  return mascot;
}

function getNativeView() {
  return screen.UNSAFE_getByType("RiveReactNativeView");
}

function emitNativeEvent(eventName, nativeEvent) {
  fireEvent(getNativeView(), eventName, { nativeEvent });
}

function emitPlay() {
  emitNativeEvent("play", { animationName: "Pip", isStateMachine: true });
}

function emitStateChange(stateName) {
  emitNativeEvent("stateChanged", { stateMachineName: "Pip", stateName });
}

function getCommands() {
  return dispatchCommand.mock.calls.map(([, command, parameters]) => [command, ...parameters]);
}

const PLAY = ["play", "Pip", "auto", "auto", true];
const CELEBRATE = ["fireState", "Pip", "celebrate"];

beforeEach(() => dispatchCommand.mockClear());

test("autoplays the state machine of the bundled file", () => {
  renderMascot();

  expect(getNativeView().props).toMatchObject({
    resourceName: "assets_mascot_mascot",
    stateMachineName: "Pip",
    autoplay: true,
  });
});

test("sends no command before the file has loaded", () => {
  renderMascot();

  expect(getCommands()).toEqual([]);
});

test.each([
  ["play", emitPlay],
  ["state change", () => emitStateChange("levelUnset")],
])("sets the mood, then the level, after the first %s event", (_, emitEvent) => {
  renderMascot();

  emitEvent();

  expect(getCommands()).toEqual([
    PLAY,
    ["setNumberState", "Pip", "mood", 2],
    ["setNumberState", "Pip", "level", 3],
  ]);
});

test("ignores a repeated play event", () => {
  renderLoadedMascot();

  emitPlay();

  expect(getCommands()).toEqual([]);
});

test("clamps the level", () => {
  renderLoadedMascot().update({ level: 9 });

  expect(getCommands()).toContainEqual(["setNumberState", "Pip", "level", 5]);
});

test("is not ready while the artboard is blank", () => {
  const { onReady } = renderLoadedMascot();

  emitStateChange("levelUnset");

  expect(onReady).not.toHaveBeenCalled();
});

test("is ready once a level shows", () => {
  const { onReady } = renderLoadedMascot();

  emitStateChange("level3");

  expect(onReady).toHaveBeenCalled();
});

test("doesn't celebrate the initial count", () => {
  renderMascot({ celebrationCount: 7 });

  emitPlay();

  expect(getCommands()).not.toContainEqual(CELEBRATE);
});

test("celebrates an increase of the count", () => {
  renderLoadedMascot().update({ celebrationCount: 1 });

  expect(getCommands()).toEqual([CELEBRATE]);
});

test("celebrates the increase that follows a decrease, but not the decrease", () => {
  const { update } = renderLoadedMascot({ celebrationCount: 5 });

  update({ celebrationCount: 4 });
  update({ celebrationCount: 5 });

  expect(getCommands()).toEqual([CELEBRATE]);
});

test("sends no input while paused", () => {
  renderLoadedMascot().update({ isPlaying: false, mood: "break", celebrationCount: 1 });

  expect(getCommands()).toEqual([["pause"]]);
});

test("applies the changes made while paused on resuming", () => {
  const { update } = renderLoadedMascot({ isPlaying: false });

  update({ mood: "break", celebrationCount: 2 });
  update({ mood: "break", celebrationCount: 2, isPlaying: true });

  expect(getCommands()).toEqual([
    PLAY,
    ["setNumberState", "Pip", "mood", 3],
    ["setNumberState", "Pip", "level", 3],
    CELEBRATE,
  ]);
});

test("reports a file that can't be played", () => {
  const { onError } = renderMascot();

  emitNativeEvent("error", { type: "MalformedFile", message: "Malformed file" });

  expect(onError).toHaveBeenCalled();
});

test("doesn't report a data binding error", () => {
  const { onError } = renderMascot();

  emitNativeEvent("error", { type: "DataBindingError", message: "No default view model" });

  expect(onError).not.toHaveBeenCalled();
});
