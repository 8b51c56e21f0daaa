import { useEffect, useRef } from "react";

import { clampMascotLevel, MASCOT_INPUTS, MASCOT_MOOD_VALUES } from "./mascotStateMachine";
import type { MascotAnimationProps } from "./nativeViews";

/** The commands that a Rive runtime offers for a loaded mascot.riv. */
export interface MascotPlayer {
  play(): void;
  pause(): void;
  setNumberInput(name: string, value: number): void;
  fireTrigger(name: string): void;
}

/**
 * Applies the props to `player`, which is null until the file has loaded. The native runtimes resume
 * on any input, so inputs and a due celebration wait while the animation is paused.
 */
export function useMascotPlayer(
  player: MascotPlayer | null,
  { level, mood, celebrationCount, isPlaying }: MascotAnimationProps,
): void {
  const handledCelebrationCount = useRef(celebrationCount);

  useEffect(() => {
    if (isPlaying) player?.play();
    else player?.pause();
  }, [player, isPlaying]);

  useEffect(() => {
    if (!player || !isPlaying) return;
    // The level goes last, since it makes the artboard visible.
    player.setNumberInput(MASCOT_INPUTS.mood, MASCOT_MOOD_VALUES[mood]);
    player.setNumberInput(MASCOT_INPUTS.level, clampMascotLevel(level));
  }, [player, isPlaying, level, mood]);

  useEffect(() => {
    if (celebrationCount > handledCelebrationCount.current) {
      if (!player || !isPlaying) return;
      player.fireTrigger(MASCOT_INPUTS.celebrate);
    }
    handledCelebrationCount.current = celebrationCount;
  }, [player, isPlaying, celebrationCount]);
}
