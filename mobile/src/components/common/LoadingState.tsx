import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { useLevel } from "../../hooks/useLevel";
import { spacing } from "../../theme";
import { Mascot } from "../mascot/Mascot";
import { EmptyState } from "./EmptyState";

interface LoadingStateProps {
  title: string;
  message?: string;
  onCancel(): void;
}

/** For a call that takes seconds. Local reads need no loading state. */
export function LoadingState({ title, message, onCancel }: LoadingStateProps): ReactNode {
  const { colors } = useTheme();
  const level = useLevel();

  return (
    <EmptyState
      title={title}
      message={message}
      picture={
        <View style={styles.picture}>
          <Mascot level={level} mood="focus" size={140} />
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        </View>
      }
      action={{ label: "Cancel", onPress: onCancel }}
    />
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: "center", gap: spacing.md },
});
