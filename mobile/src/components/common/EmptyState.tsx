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
  /** Full-width choices in place of `action`. */
  children?: ReactNode;
}

/** Centers itself in the height that its parent has left. */
export function EmptyState({
  title,
  message,
  picture = <UserMascot size={140} />,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {picture}
      <View accessible role="status" style={styles.texts}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} variant="tonal" isCompact />}
      {!!children && <View style={styles.choices}>{children}</View>}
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
  message: { alignSelf: "center", width: "100%", maxWidth: 290 },
  choices: { alignSelf: "stretch", gap: spacing.sm, paddingTop: spacing.xs },
});
