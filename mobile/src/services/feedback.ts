export type SoundName = "chime" | "alarm";

export interface Sounds {
  /** "chime" plays once. "alarm" loops, also in silent mode, until `stopSound` is called. */
  playSound(name: SoundName): void;
  stopSound(): void;
}

export type HapticName = "selection" | "success" | "warning";

export interface Haptics {
  playHaptic(name: HapticName): void;
}
