import { setImmediate as flushPromises } from "node:timers/promises";

import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createSounds } from "./sounds";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), release: jest.fn() })),
  setAudioModeAsync: jest.fn(async () => undefined),
}));

const getPlayer = index => createAudioPlayer.mock.results[index].value;

beforeEach(() => jest.clearAllMocks());

test.each([
  ["alarm", { loop: true, playsInSilentMode: true }],
  ["chime", { loop: false, playsInSilentMode: false }],
])("plays the %s with %o", async (name, { loop, playsInSilentMode }) => {
  createSounds().playSound(name);
  await flushPromises();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode }));
  expect(getPlayer(0).loop).toBe(loop);
  expect(getPlayer(0).play).toHaveBeenCalledTimes(1);
});

test("a sound that is stopped at once never starts", async () => {
  const sounds = createSounds();

  sounds.playSound("alarm");
  sounds.stopSound();
  await flushPromises();

  expect(getPlayer(0).play).not.toHaveBeenCalled();
});

test("a new sound releases the previous player", async () => {
  const sounds = createSounds();
  sounds.playSound("alarm");
  await flushPromises();

  sounds.playSound("chime");

  expect(getPlayer(0).release).toHaveBeenCalledTimes(1);
});
