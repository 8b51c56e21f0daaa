import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes, spacing, springConfig } from "../../theme";
import { AppText } from "./AppText";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";
import { useModalTransition } from "./useModalTransition";

interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called by the backdrop, a downward drag and Android back. Omit it to require an answer. */
  onClose?(): void;
  /** Called once the sheet has left the screen, when a system picker can be presented. */
  onDismissed?(): void;
  /** For a sheet that the user did not open: it waits until every other sheet has closed. */
  isDeferrable?: boolean;
  /** A 104 dp `UserMascot` that overlaps the top edge. */
  mascot?: ReactNode;
  /** Pinned under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

const CLOSE_DRAG_DISTANCE = 80;
const MASCOT_OVERHANG = 58;

/** A bottom sheet. Its children mount each time it opens, so their state starts fresh. */
export function Sheet({
  isVisible,
  title,
  message,
  onClose,
  onDismissed,
  isDeferrable,
  mascot,
  footer,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isPresented, progress } = useModalTransition(isVisible, onDismissed, isDeferrable);
  // On a small phone the mascot would leave no room for a field above the keyboard.
  const hasMascot = !useIsKeyboardVisible() && !!mascot;
  const dragOffset = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${100 * (1 - progress.get())}%` as const },
      { translateY: dragOffset.get() },
    ],
  }));

  if (!isPresented) return null;

  const dragGesture = Gesture.Pan()
    .enabled(onClose !== undefined)
    .onUpdate(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      dragOffset.set(withSpring(0, springConfig));
      if (onClose && event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose?.()}>
      <GestureHandlerRootView aria-hidden={!isVisible} style={styles.root}>
        <Animated.View style={[styles.backdrop, { backgroundColor: colors.scrim }, backdropStyle]}>
          {onClose && (
            <Pressable
              role="button"
              aria-label="Close sheet"
              onPress={() => onClose()}
              style={styles.root}
            />
          )}
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              !isVisible && styles.inert,
              hasMascot && { marginTop: MASCOT_OVERHANG },
              {
                backgroundColor: colors.surface,
                paddingBottom: Math.max(insets.bottom, spacing.lg),
              },
              slideStyle,
            ]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                {hasMascot ? (
                  <View style={styles.mascot}>{mascot}</View>
                ) : (
                  <View style={[styles.handle, onClose && { backgroundColor: colors.divider }]} />
                )}
                <AppText role="heading" variant="heading" isCentered numberOfLines={3}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {!!message && (
                <AppText variant="caption" color="textSecondary" isCentered>
                  {message}
                </AppText>
              )}
              {!!children && <View style={styles.children}>{children}</View>}
            </ScrollView>
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { position: "absolute", inset: 0 },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  inert: { pointerEvents: "none" },
  header: { alignItems: "center", paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  handle: { width: 40, height: 5, marginVertical: spacing.md, borderRadius: radius.full },
  mascot: { marginTop: -MASCOT_OVERHANG, marginBottom: spacing.xs },
  content: { paddingHorizontal: spacing.page },
  children: { gap: spacing.md, paddingTop: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.lg },
});
