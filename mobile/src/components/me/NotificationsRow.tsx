import type { ReactNode } from "react";

import { usePermission } from "../../hooks/usePermission";
import { ListRow } from "../common/ListRow";

function useNotificationSummary(): string | undefined {
  const notifications = usePermission("notifications").status;
  const exactAlarms = usePermission("exactAlarms").status;
  if (!notifications || !exactAlarms) return undefined;
  if (notifications !== "granted") return "Off";
  return exactAlarms === "granted" ? "On" : "May be late";
}

export function NotificationsRow({ onPress }: { onPress(): void }): ReactNode {
  const summary = useNotificationSummary();
  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      value={summary}
      trailingIcon="chevron-forward"
      onPress={onPress}
    />
  );
}
