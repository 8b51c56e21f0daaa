import notifee, { type Event, EventType } from "@notifee/react-native";

import type { NotificationAction } from "../../domain/notifications/types";
import type { Device } from "../device";
import type { NotificationEvent, Notifications } from "../notifications";
import { BODY_PRESS_ACTION_ID, decodeNotification } from "./notifeePayload";
import { ACTION_TITLES } from "./notificationKinds";

type EventHandler = (event: NotificationEvent) => Promise<void>;

function isAction(actionId: string): actionId is NotificationAction {
  return actionId in ACTION_TITLES;
}

function getEventType({ type, detail }: Event): NotificationEvent["type"] | null {
  if (type === EventType.DELIVERED) return "delivered";
  if (type === EventType.PRESS) return "press";

  const actionId = detail.pressAction?.id ?? "";
  return type === EventType.ACTION_PRESS && isAction(actionId) ? actionId : null;
}

function convertEvent(event: Event): NotificationEvent | null {
  const type = getEventType(event);
  const planned = decodeNotification(event.detail.notification);
  if (!type || !planned) return null;
  // A handler that refreshes the countdown would otherwise be called by its own refresh.
  if (type === "delivered" && planned.kind === "countdown") return null;
  return { type, notificationId: planned.id, data: planned.data };
}

/** Starts listening at once, and holds events back until the first handler subscribes. */
export function listenToNotificationEvents(platform: Device["platform"]): Notifications["onEvent"] {
  const handlers = new Set<EventHandler>();
  let signalSubscription: () => void;
  const firstSubscription = new Promise<void>(resolve => {
    signalSubscription = resolve;
  });

  async function dispatchEvent(notifeeEvent: Event): Promise<void> {
    const event = convertEvent(notifeeEvent);
    if (!event) return;
    await firstSubscription;
    await Promise.all([...handlers].map(handler => handler(event)));
  }

  /**
   * Android drops a foreground event that precedes JavaScript; iOS queues it. Actions always reach
   * the headless task, so replaying them here would apply them twice.
   */
  async function dispatchLaunchPress(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    if (detail?.pressAction?.id === BODY_PRESS_ACTION_ID) {
      await dispatchEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onBackgroundEvent(dispatchEvent);
  notifee.onForegroundEvent(event => void dispatchEvent(event));
  if (platform === "android") void dispatchLaunchPress();

  return handler => {
    handlers.add(handler);
    signalSubscription();
    return () => void handlers.delete(handler);
  };
}
