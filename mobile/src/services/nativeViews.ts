import type { ComponentType } from "react";

export type MascotMood = "idle" | "focus" | "break";

export interface MascotAnimationProps {
  level: number;
  mood: MascotMood;
  /** Each increase plays the celebration once. */
  celebrationCount: number;
  isPlaying: boolean;
  size: number;
  /** The first frame is drawn, so the still image can be hidden. */
  onReady(): void;
  onError(): void;
}

export interface VideoPlayerProps {
  uri: string;
  headers?: Record<string, string>;
  /** Playback pauses when this turns false. */
  isActive: boolean;
}

/** Views that exist only as native code. */
export interface NativeViews {
  MascotAnimation: ComponentType<MascotAnimationProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
