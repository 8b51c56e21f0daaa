import type { SoundName } from "../../src/services/feedback";
import type { Note, Overtone, Sound } from "./synthesizeSound";

// A major pentatonic scale, in hertz, in the range where phone speakers are loudest.
const G5 = 783.99;
const A5 = 880;
const C6 = 1046.5;
const D6 = 1174.66;
const E6 = 1318.51;
const G6 = 1567.98;

const BELL: Overtone[] = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.34 },
  { frequencyRatio: 2, amplitude: 0.28, decaySeconds: 0.18 },
  { frequencyRatio: 3, amplitude: 0.1, decaySeconds: 0.09 },
];

const MARIMBA: Overtone[] = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.16 },
  { frequencyRatio: 2, amplitude: 0.2, decaySeconds: 0.08 },
  { frequencyRatio: 4, amplitude: 0.25, decaySeconds: 0.03 },
];

function createArpeggio(frequencies: number[], startSeconds: number, stepSeconds: number): Note[] {
  return frequencies.map((frequencyHz, index) => ({
    frequencyHz,
    startSeconds: startSeconds + index * stepSeconds,
  }));
}

const ALARM_BAR_SECONDS = 1.5;
const ALARM_PHRASE = [
  [G5, C6, E6, G6, E6, G6],
  [A5, C6, E6, G6, D6, C6],
];
/** iOS plays a notification sound once, so the file holds several phrases; its limit is 30 s. */
const ALARM_BARS = Array.from({ length: 4 }, () => ALARM_PHRASE).flat();

export const SOUNDS: Record<SoundName, Sound> = {
  chime: {
    durationSeconds: 1.5,
    peakAmplitude: 0.7,
    timbre: BELL,
    notes: createArpeggio([G5, C6, E6], 0, 0.13),
  },
  alarm: {
    durationSeconds: ALARM_BARS.length * ALARM_BAR_SECONDS,
    peakAmplitude: 0.95,
    timbre: MARIMBA,
    notes: ALARM_BARS.flatMap((bar, index) => createArpeggio(bar, index * ALARM_BAR_SECONDS, 0.15)),
  },
};
