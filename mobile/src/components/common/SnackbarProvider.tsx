import { useCallback, useState, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import {
  ShowSnackbarContext,
  SnackbarHeightContext,
  type SnackbarMessage,
} from "../../contexts/SnackbarContext";
import { radius, sizes, spacing, typography } from "../../theme";
import { AppText } from "./AppText";

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [current, setCurrent] = useState<SnackbarMessage & { key: number }>();
  const [isVisible, setIsVisible] = useState(false);
  const [height, setHeight] = useState(0);

  const showSnackbar = useCallback((message: SnackbarMessage) => {
    // A new key remounts the snackbar, which restarts its timeout.
    setCurrent(previous => ({ ...message, key: (previous?.key ?? 0) + 1 }));
    setIsVisible(true);
    AccessibilityInfo.announceForAccessibility(message.text);
  }, []);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarHeightContext value={isVisible ? height : 0}>{children}</SnackbarHeightContext>
      {current && (
        <Snackbar
          key={current.key}
          visible={isVisible}
          duration={current.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          action={
            current.action && {
              ...current.action,
              labelStyle: typography.rowTitle,
              contentStyle: styles.action,
            }
          }
          accessibilityLiveRegion="none"
          elevation={0}
          onDismiss={() => setIsVisible(false)}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}>
          <AppText color="onInverseSurface" maxFontSizeMultiplier={1.5}>
            {current.text}
          </AppText>
        </Snackbar>
      )}
    </ShowSnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar, or a screen's pinned footer.
  wrapper: { bottom: sizes.button + spacing.lg, alignItems: "center" },
  snackbar: { width: "90%", maxWidth: sizes.maxContentWidth, borderRadius: radius.field },
  action: { minHeight: sizes.touchTarget },
});
