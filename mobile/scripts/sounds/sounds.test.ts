import { encodeWav } from "./encodeWav";
import { SOUNDS } from "./sounds";
import { SAMPLE_RATE, synthesizeSound } from "./synthesizeSound";

describe.each(Object.keys(SOUNDS))("%s", name => {
  test("is shorter than iOS's 30-second limit for notification sounds", () => {
    expect(SOUNDS[name].durationSeconds).toBeLessThan(30);
  });

  test("has no overtone above the Nyquist frequency", () => {
    const { notes, timbre } = SOUNDS[name];
    const frequencies = notes.flatMap(note =>
      timbre.map(overtone => note.frequencyHz * overtone.frequencyRatio),
    );

    expect(Math.max(...frequencies)).toBeLessThan(SAMPLE_RATE / 2);
  });
});

describe("synthesizeSound", () => {
  const samples = synthesizeSound(SOUNDS.chime);

  test("starts and ends in silence", () => {
    expect(samples.at(0)).toBeCloseTo(0, 4);
    expect(samples.at(-1)).toBeCloseTo(0, 4);
  });

  test("normalizes to peakAmplitude", () => {
    expect(Math.max(...samples.map(Math.abs))).toBeCloseTo(SOUNDS.chime.peakAmplitude);
  });
});

test("encodeWav writes 16-bit samples after the header", () => {
  const file = encodeWav(Float64Array.of(1, -1), SAMPLE_RATE);

  expect([file.readInt16LE(44), file.readInt16LE(46)]).toEqual([32767, -32767]);
});
