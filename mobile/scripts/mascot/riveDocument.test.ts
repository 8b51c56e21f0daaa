import { readFileSync } from "node:fs";
import path from "node:path";

import { compileRiveFile } from "../rive/compileRiveFile";
import { MASCOT_RIVE_DOCUMENT } from "./riveDocument";

const { layers } = MASCOT_RIVE_DOCUMENT;

function getKeyedProperties(state) {
  return Object.entries(state.tracks).flatMap(([nodeName, tracks]) =>
    Object.keys(tracks).map(property => `${nodeName}.${property}`),
  );
}

function getNodeNames(node) {
  return [node.name, ...(node.children ?? []).flatMap(getNodeNames)].filter(Boolean);
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

const keyFrameTracks = layers
  .flatMap(layer => layer.states)
  .flatMap(state =>
    Object.values(state.tracks)
      .flatMap(Object.values)
      .filter(Array.isArray)
      .map(keyFrames => ({ state, keyFrames })),
  );

test("the committed mascot.riv is current (regenerate it with `npm run assets -w mobile`)", () => {
  const committedFile = readFileSync(path.join(__dirname, "../../assets/mascot/mascot.riv"));

  expect(committedFile.equals(compileRiveFile(MASCOT_RIVE_DOCUMENT))).toBe(true);
});

test("node names are unique", () => {
  expect(findDuplicates(getNodeNames(MASCOT_RIVE_DOCUMENT.scene))).toEqual([]);
});

test.each(layers)("the states of the $name layer key the same properties", ({ states }) => {
  const propertyLists = states
    .filter(state => !state.name.endsWith("Unset"))
    .map(getKeyedProperties);

  expect(new Set(propertyLists.map(String)).size).toBe(1);
});

test("no property is keyed by two layers", () => {
  const properties = layers.flatMap(layer => [
    ...new Set(layer.states.flatMap(getKeyedProperties)),
  ]);

  expect(findDuplicates(properties)).toEqual([]);
});

test("key frames are in ascending order, which the runtime's binary search requires", () => {
  const unorderedTracks = keyFrameTracks.filter(({ keyFrames }) =>
    keyFrames.some(([frame], index) => index > 0 && frame <= keyFrames[index - 1][0]),
  );

  expect(unorderedTracks).toEqual([]);
});

test("a looping track ends on its first value", () => {
  const discontinuousTracks = keyFrameTracks.filter(
    ({ state, keyFrames }) => state.isLooping && keyFrames[0][1] !== keyFrames.at(-1)[1],
  );

  expect(discontinuousTracks).toEqual([]);
});
