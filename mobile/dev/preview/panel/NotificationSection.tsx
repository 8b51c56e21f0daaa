import moment from "moment-timezone";
import type { ReactNode } from "react";

import { Chip } from "../../../src/components/common/Chip";
import { IconTile } from "../../../src/components/common/IconTile";
import { ListRow } from "../../../src/components/common/ListRow";
import { getNotificationActions } from "../../fakes/notifications";
import { getNextFireTime } from "../../fakes/notificationTriggers";
import { type ControlsProps, EmptyRow, Section } from "./Section";
import { useSystemState } from "./useSystemState";

const VISIBLE_PENDING_COUNT = 4;
const ACTION_LABELS = { done: "Done", snooze: "Snooze", pause: "Pause", resume: "Resume" };

export function NotificationSection({ controls }: ControlsProps): ReactNode {
  const { notifications } = controls.fakes;
  const { displayedNotifications, pendingNotifications, timeZone } = useSystemState(controls);
  const hiddenCount = pendingNotifications.length - VISIBLE_PENDING_COUNT;

  return (
    <>
      <Section title="Delivered notifications">
        {displayedNotifications.length === 0 && <EmptyRow text="The tray is empty." />}
        {displayedNotifications.toReversed().map(notification => (
          <ListRow
            key={notification.id}
            leading={<IconTile icon="notifications" tone="break" />}
            title={notification.title}
            subtitle={notification.body}
            onPress={() => void notifications.pressNotification(notification.id)}
            trailing={getNotificationActions(notification).map(action => (
              <Chip
                key={action}
                label={ACTION_LABELS[action]}
                onPress={() => void notifications.pressAction(notification.id, action)}
              />
            ))}
          />
        ))}
      </Section>
      <Section title="Pending notifications">
        {pendingNotifications.length === 0 && <EmptyRow text="Nothing is scheduled." />}
        {pendingNotifications.slice(0, VISIBLE_PENDING_COUNT).map(entry => (
          <ListRow
            key={entry.notification.id}
            title={entry.notification.title}
            value={[
              moment.tz(getNextFireTime(entry, timeZone), timeZone).format("ddd D MMM, HH:mm"),
              entry.notification.recurrence,
              !entry.isExact && "inexact",
            ]
              .filter(Boolean)
              .join(" · ")}
          />
        ))}
        {hiddenCount > 0 && <EmptyRow text={`And ${hiddenCount} more.`} />}
      </Section>
    </>
  );
}
