import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, tones, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { SpringPressable } from "./SpringPressable";
import { useIsCompactWidth } from "./useScaledWindowWidth";

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** A link under the message, such as "Open settings". */
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Notice({
  icon,
  title,
  message,
  tone = "break",
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { content } = tones[tone];
  const isCompactWidth = useIsCompactWidth();

  return (
    <Card tone={tone} style={styles.card}>
      {!isCompactWidth && <Icon name={icon} size={24} color={content} />}
      <View style={styles.body}>
        <View accessible role={tone === "error" ? "alert" : "status"} aria-live="polite">
          <AppText variant="rowTitle">{title}</AppText>
          {!!message && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <SpringPressable
            onPress={() => action.onPress()}
            style={[styles.action, isCompactWidth && styles.compactAction]}>
            <AppText variant="rowTitle" color={content}>
              {action.label}
            </AppText>
          </SpringPressable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: { flex: 1 },
  action: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  compactAction: { marginTop: spacing.xs, marginBottom: 0 },
  dismissButton: { alignSelf: "flex-start", margin: -spacing.md },
});
