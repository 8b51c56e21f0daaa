import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useServices } from "../../contexts/ServicesContext";
import { clampMascotLevel } from "../../services/mascotStateMachine";
import type { MascotAnimationProps, MascotMood } from "../../services/nativeViews";
import { MascotImage } from "./MascotImage";
import { useIsCelebrating } from "./useIsCelebrating";
import { useIsOnScreen } from "./useIsOnScreen";

interface MascotProps {
  level: number;
  mood: MascotMood;
  size: number;
  /** Each increase after the first render plays the celebration once. */
  celebrationCount?: number;
  celebratesOnMount?: boolean;
}

type AnimationStatus = "loading" | "ready" | "failed";

/** A component of its own, so that a change of screen renders nothing but the animation. */
function OnScreenAnimation(props: Omit<MascotAnimationProps, "isPlaying">): ReactElement {
  const { MascotAnimation } = useServices().views;
  return <MascotAnimation {...props} isPlaying={useIsOnScreen()} />;
}

/** Pip, animated. A still image shows while the animation loads, if it fails, and under Reduce Motion. */
export function Mascot({
  level,
  mood,
  size,
  celebrationCount = 0,
  celebratesOnMount = false,
}: MascotProps): ReactElement {
  const [status, setStatus] = useState<AnimationStatus>("loading");
  const isMotionReduced = useReducedMotion();
  const isCelebrating = useIsCelebrating(celebrationCount, celebratesOnMount);

  const isAnimated = !isMotionReduced && status !== "failed";
  const mountCelebrationCount = celebratesOnMount && status === "ready" ? 1 : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={`Pip, level ${clampMascotLevel(level)}`}
      style={[styles.container, { width: size, height: size }]}>
      {status !== "ready" && (
        <MascotImage
          level={level}
          mood={isCelebrating && !isAnimated ? "celebrate" : mood}
          size={size}
        />
      )}
      {isAnimated && (
        <View style={StyleSheet.absoluteFill}>
          <OnScreenAnimation
            level={level}
            mood={mood}
            size={size}
            celebrationCount={celebrationCount + mountCelebrationCount}
            onReady={() => setStatus("ready")}
            onError={() => setStatus("failed")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The native Rive view would otherwise consume touches meant for a parent.
  container: { pointerEvents: "box-only" },
});
