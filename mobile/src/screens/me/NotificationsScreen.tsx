import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "../../components/common/Button";
import { MascotBubble } from "../../components/common/MascotBubble";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { PermissionRow } from "../../components/me/PermissionRow";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { usePermission } from "../../hooks/usePermission";

function MainButton(): ReactNode {
  const { notifications } = useServices();
  const showSnackbar = useShowSnackbar();
  const { status, request, openSettings } = usePermission("notifications");
  const test = useMutation({
    mutationFn: () =>
      notifications.displayNotification({
        id: "test",
        kind: "nudge",
        title: "Hello from Pip",
        body: "Notifications work on this phone.",
        fireAt: Date.now(),
        data: {},
      }),
    onSuccess: () => showSnackbar({ text: "Sent. Nothing there? Check Do Not Disturb." }),
    onError: () => showSnackbar({ text: "Couldn't send it, try again" }),
  });

  switch (status) {
    case undefined:
      return null;
    case "requestable":
      return <Button label="Turn on notifications" onPress={() => void request()} />;
    case "blocked":
      return <Button label="Open settings" icon="open-outline" onPress={openSettings} />;
    case "granted":
      return <Button label="Send a test notification" onPress={test.mutate} />;
  }
}

export function NotificationsScreen(): ReactNode {
  const { device } = useServices();

  return (
    <Screen header={<StackHeader title="Notifications" />}>
      <MascotBubble
        title="Leave it to me"
        message="With these on, I can reach you while the app is closed."
      />
      <RowGroup>
        <PermissionRow
          name="notifications"
          icon="notifications-outline"
          title="Notifications"
          purpose="For timers and reminders"
          consequence="Timers and reminders can't alert you"
        />
        {device.platform === "android" && (
          <PermissionRow
            name="exactAlarms"
            icon="alarm-outline"
            title="Alarms and reminders"
            purpose="Alerts come on the minute"
            consequence="Alerts may come late"
          />
        )}
        <PermissionRow
          name="locationAlways"
          icon="location-outline"
          title="Location, all the time"
          purpose="For place reminders"
          consequence="Only place reminders need it"
          isOptional
        />
      </RowGroup>
      <MainButton />
    </Screen>
  );
}
