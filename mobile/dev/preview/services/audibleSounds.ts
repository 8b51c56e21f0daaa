import { Asset } from "expo-asset";

import alarmFile from "../../../assets/sounds/alarm.wav";
import chimeFile from "../../../assets/sounds/chime.wav";
import type { Sounds } from "../../../src/services/feedback";

const SOUND_FILES = { alarm: alarmFile, chime: chimeFile };

/** Plays each sound, and passes the call on to `recorder`. */
export function createAudibleSounds(recorder: Sounds): Sounds {
  const audio = new Audio();
  return {
    playSound(name) {
      recorder.playSound(name);
      audio.src = Asset.fromModule(SOUND_FILES[name]).uri;
      audio.loop = name === "alarm";
      // A browser refuses to play before the first click on the page.
      audio.play().catch(() => undefined);
    },
    stopSound() {
      recorder.stopSound();
      audio.pause();
    },
  };
}
