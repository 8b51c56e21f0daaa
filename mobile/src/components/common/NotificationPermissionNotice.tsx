import { useState, type ReactNode } from "react";

import { usePermission } from "../../hooks/usePermission";
import { Notice } from "./Notice";

interface NotificationPermissionNoticeProps {
  /** Keep the notice mounted while this is false, so that it remembers a dismissal. */
  isNeeded: boolean;
  /** False where the feature is useless without notifications. */
  isDismissible?: boolean;
  /** One sentence on why, shown before the system prompt. */
  reason: string;
  /** What does not work after a refusal. */
  consequence: string;
}

/** Asks for notifications, then for Android's exact alarms, without blocking the screen. */
export function NotificationPermissionNotice({
  isNeeded,
  isDismissible = true,
  reason,
  consequence,
}: NotificationPermissionNoticeProps): ReactNode {
  const notifications = usePermission("notifications");
  const exactAlarms = usePermission("exactAlarms");
  const [isDismissed, setIsDismissed] = useState(false);
  // Android still reports "requestable" after the first refusal.
  const [wasRefused, setWasRefused] = useState(false);

  if (!isNeeded || isDismissed || !notifications.status || !exactAlarms.status) return null;
  const dismissNotice = isDismissible ? () => setIsDismissed(true) : undefined;

  async function requestNotifications(): Promise<void> {
    setWasRefused((await notifications.request()) !== "granted");
  }

  if (notifications.status === "requestable" && !wasRefused) {
    return (
      <Notice
        icon="notifications"
        tone="primary"
        title="Want a heads-up?"
        message={reason}
        action={{ label: "Turn on notifications", onPress: () => void requestNotifications() }}
        onDismiss={dismissNotice}
      />
    );
  }
  if (notifications.status !== "granted") {
    return (
      <Notice
        icon="notifications-off"
        title="Notifications are off"
        message={consequence}
        action={{ label: "Open settings", onPress: notifications.openSettings }}
        onDismiss={dismissNotice}
      />
    );
  }
  if (exactAlarms.status !== "granted") {
    return (
      <Notice
        icon="alarm"
        title="Alerts may come late"
        message="Allow alarms and reminders to get them on the minute."
        action={{ label: "Open settings", onPress: exactAlarms.openSettings }}
        onDismiss={dismissNotice}
      />
    );
  }
  return null;
}
