import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";

import { useTheme } from "../../contexts/ThemeContext";
import { radius } from "../../theme";
import { Mascot } from "../mascot/Mascot";
import { MascotImage } from "../mascot/MascotImage";
import { Confetti } from "./Confetti";

const GROWTH_DELAY_MS = 450;
/** The point of the growth at which the new Pip replaces the previous one. */
const SWAP_PROGRESS = 0.3;
const GROWTH_SPRING = { duration: 700, dampingRatio: 0.55 };

/** Pip of the previous level turns into Pip of `level`. Under Reduce Motion only the end shows. */
export function LevelUpScene({ level, size }: { level: number; size: number }): ReactNode {
  const { colors, isDark } = useTheme();
  const growth = useSharedValue(0);
  const mascotSize = Math.round(0.62 * size);

  // A dark surface would look like a hole, so the dark theme gets a glow.
  const haloStyle = isDark
    ? { backgroundColor: colors.accent, opacity: 0.12 }
    : { backgroundColor: colors.surface, opacity: 0.55 };

  useEffect(() => {
    growth.set(withDelay(GROWTH_DELAY_MS, withSpring(1, GROWTH_SPRING)));
  }, [growth]);

  const haloScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.7 + 0.3 * growth.get() }],
  }));
  const previousStyle = useAnimatedStyle(() => ({ opacity: growth.get() < SWAP_PROGRESS ? 1 : 0 }));
  // While it is hidden it keeps its full size, at which the animation allocates its surface.
  const grownStyle = useAnimatedStyle(() => {
    const isShown = growth.get() >= SWAP_PROGRESS;
    return {
      opacity: isShown ? 1 : 0,
      transform: [{ scale: isShown ? 0.7 + 0.3 * growth.get() : 1 }],
    };
  });

  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, haloScaleStyle]}>
        <View style={[styles.halo, haloStyle, styles.outerHalo]} />
        <View style={[styles.halo, haloStyle, styles.innerHalo]} />
      </Animated.View>
      <Animated.View style={[styles.layer, previousStyle]}>
        <MascotImage level={level - 1} mood="idle" size={Math.round(0.75 * mascotSize)} />
      </Animated.View>
      <Animated.View style={[styles.layer, grownStyle]}>
        <Mascot level={level} mood="idle" size={mascotSize} celebratesOnMount />
      </Animated.View>
      <Confetti progress={growth} radius={0.53 * size} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute" },
  halo: { position: "absolute", borderRadius: radius.full },
  outerHalo: { inset: "5%" },
  innerHalo: { inset: "15%" },
});
