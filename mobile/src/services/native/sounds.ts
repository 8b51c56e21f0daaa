import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import alarmSource from "../../../assets/sounds/alarm.wav";
import chimeSource from "../../../assets/sounds/chime.wav";
import type { SoundName, Sounds } from "../feedback";

const SOUNDS: Record<SoundName, { source: number; loop: boolean; mode: Partial<AudioMode> }> = {
  chime: {
    source: chimeSource,
    loop: false,
    mode: { playsInSilentMode: false, interruptionMode: "mixWithOthers" },
  },
  alarm: {
    source: alarmSource,
    loop: true,
    mode: { playsInSilentMode: true, interruptionMode: "duckOthers" },
  },
};

export function createSounds(): Sounds {
  let currentPlayer: AudioPlayer | null = null;

  function stopSound(): void {
    currentPlayer?.pause();
    currentPlayer?.release();
    currentPlayer = null;
  }

  async function startSound(name: SoundName): Promise<void> {
    const { source, loop, mode } = SOUNDS[name];
    stopSound();
    const player = createAudioPlayer(source);
    player.loop = loop;
    currentPlayer = player;

    await setAudioModeAsync(mode);
    // A player that was released during the await throws on use.
    if (currentPlayer === player) player.play();
  }

  return { playSound: name => void startSound(name), stopSound };
}
