import type { ReactNode } from "react";

import { EmptyPicture } from "../../components/common/EmptyPicture";
import { EmptyState } from "../../components/common/EmptyState";
import { Fab } from "../../components/common/Fab";
import { Notice } from "../../components/common/Notice";
import { NotificationPermissionNotice } from "../../components/common/NotificationPermissionNotice";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { SyncIndicator } from "../../components/common/SyncIndicator";
import { TabHeader } from "../../components/common/TabHeader";
import { PendingFireCard } from "../../components/reminders/PendingFireCard";
import { ReminderRow } from "../../components/reminders/ReminderRow";
import { useReminderToggle } from "../../components/reminders/useReminderToggle";
import type { Reminder } from "../../domain/reminders/types";
import { usePermission } from "../../hooks/usePermission";
import { usePendingFires, useReminderItems } from "../../hooks/useReminders";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { RemindersStackParamList, TabScreenProps } from "../../navigation/routes";
import { requestReconcile } from "../../store/notifications";

export function RemindersScreen({
  navigation,
}: TabScreenProps<RemindersStackParamList, "Reminders">): ReactNode {
  const dispatch = useAppDispatch();
  const items = useReminderItems();
  const pendingFires = usePendingFires();
  const isGeofenceRefused = useAppSelector(state => state.notifications.isGeofenceRefused);
  const hasReconcileFailed = useAppSelector(state => state.notifications.hasReconcileFailed);
  const notifications = usePermission("notifications");
  const { toggleReminder, accessSheet } = useReminderToggle();
  const retryAction = { label: "Try again", onPress: () => void dispatch(requestReconcile()) };

  function openEditor(): void {
    navigation.navigate("ReminderEditor", {});
  }

  function renderSection(title: string, trigger: Reminder["trigger"]): ReactNode {
    const sectionItems = items.filter(item => item.reminder.trigger === trigger);
    if (sectionItems.length === 0) return null;
    return (
      <>
        <SectionHeader title={title} variant="rowTitle" />
        <RowGroup>
          {sectionItems.map(item => (
            <ReminderRow key={item.reminder.id} item={item} onToggle={toggleReminder} />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <Screen
      header={
        <TabHeader title="Reminders">
          <SyncIndicator />
        </TabHeader>
      }
      fab={items.length > 0 && <Fab label="New reminder" onPress={openEditor} />}>
      {pendingFires.map(pendingFire => (
        <PendingFireCard key={pendingFire.fire.id} {...pendingFire} />
      ))}
      <NotificationPermissionNotice
        isNeeded={items.some(item => item.reminder.enabled)}
        isDismissible={false}
        reason="Reminders reach you as notifications, also when the app is closed."
        consequence="Reminders can't reach you until you turn them on."
      />
      {hasReconcileFailed && notifications.status === "granted" && (
        <Notice
          icon="notifications"
          title="Some reminders aren't set yet"
          message="Your phone didn't accept them. Pip keeps trying, and a restart often helps."
          action={retryAction}
        />
      )}
      {isGeofenceRefused && (
        <Notice
          icon="location"
          title="Place reminders are paused"
          message="Turn on location in your phone's settings to get them again."
          action={retryAction}
        />
      )}
      {renderSection("At a time", "time")}
      {renderSection("At a place", "place")}
      {items.length === 0 && (
        <EmptyState
          title="No reminders yet"
          message="Pills, keys, bins: Pip remembers, and asks again if you're busy."
          picture={<EmptyPicture icons={["location", "alarm"]} tone="break" />}
          action={{ label: "New reminder", onPress: openEditor }}
        />
      )}
      {accessSheet}
    </Screen>
  );
}
