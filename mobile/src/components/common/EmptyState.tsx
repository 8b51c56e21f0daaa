import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { UserMascot } from "./UserMascot";

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Pip by default. */
  picture?: ReactNode;
  action?: { label: string; onPress(): void };
}

/** Centers itself in the height that its parent has left. */
export function EmptyState({
  title,
  message,
  picture = <UserMascot size={140} />,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {picture}
      <View accessible role="status" style={styles.texts}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} variant="tonal" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { alignSelf: "stretch", gap: spacing.xs },
});
