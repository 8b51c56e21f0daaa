import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** Renders nothing without a `message`, and announces a new one to screen readers. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
