import type { HapticName, Haptics, SoundName, Sounds } from "../../src/services/feedback";

export interface FakeSounds extends Sounds {
  readonly playedSounds: SoundName[];
  readonly isAlarmPlaying: boolean;
}

export interface FakeHaptics extends Haptics {
  readonly playedHaptics: HapticName[];
}

export function createFakeSounds(): FakeSounds {
  const playedSounds: SoundName[] = [];
  let isAlarmPlaying = false;
  return {
    playedSounds,
    get isAlarmPlaying() {
      return isAlarmPlaying;
    },
    playSound(name) {
      playedSounds.push(name);
      isAlarmPlaying ||= name === "alarm";
    },
    stopSound() {
      isAlarmPlaying = false;
    },
  };
}

export function createFakeHaptics(): FakeHaptics {
  const playedHaptics: HapticName[] = [];
  return { playedHaptics, playHaptic: name => void playedHaptics.push(name) };
}
