import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius } from "../../theme";
import { EmptyState } from "./EmptyState";
import { Icon, type IconName } from "./Icon";

interface ErrorStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  onRetry(): void;
}

/** Replaces content that failed to load. Beside content that remains, use a `Notice`. */
export function ErrorState({
  title,
  message,
  icon = "alert-circle-outline",
  onRetry,
}: ErrorStateProps): ReactNode {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <EmptyState
      title={title}
      message={message}
      picture={
        <View style={[styles.circle, { backgroundColor: colors.breakContainer }]}>
          <Icon name={icon} size={44} color="breakText" />
        </View>
      }
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
