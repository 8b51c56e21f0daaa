import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { useTheme } from "../../contexts/ThemeContext";
import { tones, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressSuppressionContext, SpringPressable } from "./SpringPressable";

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

/** Reveals `actions` on a left swipe. In a recycling list, give it the item's id as its key. */
export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactNode {
  const { colors } = useTheme();
  const [isSwiped, setIsSwiped] = useState(false);

  function renderActions(swipeable: SwipeableMethods): ReactNode {
    // Most rows are never swiped. Until then, Swipeable needs only the width, which it measures.
    if (!isSwiped) return <View style={{ width: actions.length * ACTION_WIDTH }} />;
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map(({ label, icon, tone, onPress }) => (
          <SpringPressable
            key={label}
            tabIndex={-1}
            pressedScale={1}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[tones[tone].container] }]}>
            <Icon name={icon} color={tones[tone].content} />
            <AppText variant="label" color={tones[tone].content} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}>
      <PressSuppressionContext value={isSwiped}>{children}</PressSuppressionContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  action: {
    alignItems: "center",
    justifyContent: "center",
    width: ACTION_WIDTH,
  },
});
