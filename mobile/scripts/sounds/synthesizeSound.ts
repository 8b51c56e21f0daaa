export const SAMPLE_RATE = 22050;

// Both ramps prevent clicks, also where a looped sound restarts.
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.15;

/** One sine component of a struck note. */
export interface Overtone {
  frequencyRatio: number;
  amplitude: number;
  /** The time constant of its exponential decay. */
  decaySeconds: number;
}

export interface Note {
  startSeconds: number;
  frequencyHz: number;
}

export interface Sound {
  durationSeconds: number;
  /** 0 to 1. */
  peakAmplitude: number;
  timbre: Overtone[];
  notes: Note[];
}

export function synthesizeSound(sound: Sound): Float64Array {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE);
  const samples = Float64Array.from({ length: sampleCount }, (_, index) =>
    getSample(sound, index / SAMPLE_RATE),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map(sample => (sample / peak) * sound.peakAmplitude);
}

function getSample({ notes, timbre, durationSeconds }: Sound, seconds: number): number {
  const fadeOutGain = Math.min(1, (durationSeconds - seconds) / FADE_OUT_SECONDS);
  return fadeOutGain * notes.reduce((sum, note) => sum + getNoteSample(note, timbre, seconds), 0);
}

function getNoteSample(note: Note, timbre: Overtone[], seconds: number): number {
  const elapsedSeconds = seconds - note.startSeconds;
  if (elapsedSeconds < 0) return 0;
  let sample = 0;
  for (const { frequencyRatio, amplitude, decaySeconds } of timbre) {
    const phase = 2 * Math.PI * note.frequencyHz * frequencyRatio * elapsedSeconds;
    sample += amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  }
  return sample * Math.min(1, elapsedSeconds / ATTACK_SECONDS);
}
