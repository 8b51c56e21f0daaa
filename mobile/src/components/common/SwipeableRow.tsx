import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useTheme } from "../../contexts/ThemeContext";
import { springConfig, tones, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { CellPressable } from "./CellPressable";
import { Icon, type IconName } from "./Icon";
import { PressSuppressionContext } from "./usePressSuppression";

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

interface SwipeableRowProps {
  /** Shortcuts, hidden from screen readers: each action also needs a visible control elsewhere. */
  actions: SwipeAction[];
  children: ReactNode;
}

const ACTION_WIDTH = 76;
const ACTIVATION_DISTANCE = 10;
/** A release is judged by where the row would be after this much more of its motion. */
const PROJECTION_SECONDS = 0.05;
const SETTLE_CONFIG = { ...springConfig, dampingRatio: 1 };

/**
 * Reveals `actions` on a left swipe. In a recycling list, give it the item's id as its key.
 * Gesture Handler's Swipeable would mount two gestures and six animated views for each row.
 */
export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactNode {
  const { colors } = useTheme();
  const [isSwiped, setIsSwiped] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const openOffset = -actions.length * ACTION_WIDTH;

  function closeRow(): void {
    "worklet";
    offset.set(
      withSpring(0, SETTLE_CONFIG, isFinished => {
        if (isFinished) scheduleOnRN(setIsSwiped, false);
      }),
    );
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiped, true))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, openOffset, 0)))
    .onEnd(({ velocityX }) => {
      if (offset.get() + velocityX * PROJECTION_SECONDS > openOffset / 2) closeRow();
      else offset.set(withSpring(openOffset, SETTLE_CONFIG));
    });

  function renderAction({ label, icon, tone, onPress }: SwipeAction): ReactNode {
    return (
      <CellPressable
        key={label}
        tabIndex={-1}
        onPress={() => {
          closeRow();
          onPress();
        }}
        style={[styles.action, { backgroundColor: colors[tones[tone].container] }]}>
        <Icon name={icon} color={tones[tone].content} />
        <AppText variant="label" color={tones[tone].content} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </CellPressable>
    );
  }

  return (
    <View style={styles.row}>
      {isSwiped && (
        <View aria-hidden style={styles.actions}>
          {actions.map(renderAction)}
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.surface }, slideStyle]}>
          <PressSuppressionContext value={isSwiped}>{children}</PressSuppressionContext>
          {isSwiped && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => closeRow()}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: "hidden" },
  actions: { position: "absolute", top: 0, right: 0, bottom: 0, flexDirection: "row" },
  action: { alignItems: "center", justifyContent: "center", width: ACTION_WIDTH },
});
