import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { usePendingFires } from "../../hooks/useReminders";
import { radius } from "../../theme";

/** Marks the tab's icon while a reminder waits for an answer. */
export function PendingFireDot(): ReactNode {
  const { colors } = useTheme();
  if (usePendingFires().length === 0) return null;
  const dotColors = { backgroundColor: colors.break, borderColor: colors.surface };
  return <View testID="pending-fire-dot" style={[styles.dot, dotColors]} />;
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: 2,
    right: 13,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
