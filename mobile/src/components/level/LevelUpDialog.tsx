import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Keyboard, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useLevelProgress } from "../../hooks/useLevel";
import { useLevelUp } from "../../hooks/useLevelUp";
import { sizes, spacing } from "../../theme";
import { useAddMediaFlow } from "../album/AddMediaContext";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { useModalTransition } from "../common/useModalTransition";
import { LevelTrail } from "./LevelTrail";
import { LevelUpScene } from "./LevelUpScene";

const GROWTH_TEXTS: Record<number, string> = {
  2: "Pip grew a second leaf",
  3: "Pip is starting to ripen",
  4: "Pip is in bloom",
  5: "Pip is fully grown",
};

const MAX_SCENE_SIZE = 340;
const SCENE_HEIGHT_RATIO = 0.38;

/** Mounted once above all screens. It waits for any sheet, and for the system's media picker. */
export function LevelUpDialog(): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const { level, completionCount } = useLevelProgress();
  const { isDue, markShown, dismiss } = useLevelUp();
  const isAddingMedia = useAddMediaFlow().isActive;
  const { isPresented, progress } = useModalTransition(isDue && !isAddingMedia, undefined, true);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  const celebrate = useEffectEvent(() => {
    Keyboard.dismiss();
    haptics.playHaptic("success");
    markShown();
  });
  useEffect(() => {
    if (isPresented) celebrate();
  }, [isPresented, level]);

  if (!isPresented) return null;
  const sceneSize = Math.min(
    MAX_SCENE_SIZE,
    width - 2 * spacing.page,
    (SCENE_HEIGHT_RATIO * height) / Math.sqrt(fontScale),
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Level up"
      onRequestClose={dismiss}>
      <Animated.View
        onAccessibilityEscape={dismiss}
        style={[
          styles.page,
          {
            backgroundColor: colors.primaryContainer,
            paddingTop: insets.top,
            paddingBottom: Math.max(insets.bottom, spacing.lg),
          },
          fadeStyle,
        ]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <LevelUpScene key={level} level={level} size={sceneSize} />
          <View style={styles.texts}>
            <AppText role="heading" variant="display" color="primary" isCentered>
              {`Level ${level}!`}
            </AppText>
            <AppText variant="heading" isCentered>
              {GROWTH_TEXTS[level]}
            </AppText>
            <AppText color="textSecondary" isCentered maxFontSizeMultiplier={1.5}>
              {`${completionCount} things done, one at a time.`}
            </AppText>
          </View>
          <LevelTrail level={level} />
        </ScrollView>
        <View style={styles.footer}>
          <Button label="Keep growing" onPress={dismiss} />
        </View>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.page,
    padding: spacing.page,
  },
  texts: { gap: spacing.xs },
  footer: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
});
