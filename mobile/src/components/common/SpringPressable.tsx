import { type ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { opacities, springConfig } from "../../theme";
import { usePressSuppression } from "./usePressSuppression";

interface SpringPressableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPressIn" | "onPressOut"
> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of buttons, chips and cards. It dims while pressed, and shrinks if motion is allowed. */
export function SpringPressable({
  pressedScale = 0.97,
  role = "button",
  style,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const suppressionProps = usePressSuppression();
  const scaleRange = useReducedMotion() ? 0 : 1 - pressedScale;
  const restingOpacity = pressableProps.disabled ? opacities.disabled : 1;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - scaleRange * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      {...suppressionProps}
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, springConfig))}
      onPressOut={() => pressProgress.set(withSpring(0, springConfig))}
      style={[style, animatedStyle]}
    />
  );
}
