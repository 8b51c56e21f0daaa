import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount } from "../../domain/format";
import { useAppSelector } from "../../hooks/useStore";
import { useUnsyncedCount } from "../../hooks/useUnsyncedCount";
import { selectSyncStatus, type SyncStatus } from "../../store/sync";
import { type ColorName, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";

interface StatusDisplay {
  icon: IconName;
  color: ColorName;
  text: string;
}

function describeStatus(status: SyncStatus, unsyncedCount: number): StatusDisplay {
  const waitingText = `${formatCount(unsyncedCount, "change")} to sync`;
  const isWaiting = unsyncedCount > 0;
  switch (status) {
    case "offline":
      return {
        icon: "cloud-offline-outline",
        color: "textSecondary",
        text: isWaiting ? `Offline · ${waitingText}` : "Offline",
      };
    case "failed":
      return {
        icon: "cloud-upload-outline",
        color: "breakText",
        text: isWaiting ? waitingText : "Not synced yet",
      };
    case "syncing":
      return { icon: "sync-outline", color: "textSecondary", text: "Syncing…" };
    case "synced":
      // Album uploads have a queue of their own, which can outlast the sync.
      return isWaiting
        ? { icon: "cloud-upload-outline", color: "textSecondary", text: waitingText }
        : { icon: "cloud-done-outline", color: "primary", text: "Everything is synced" };
  }
}

export function SyncStatusLine(): ReactNode {
  const status = useAppSelector(selectSyncStatus);
  const { icon, color, text } = describeStatus(status, useUnsyncedCount());

  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
});
