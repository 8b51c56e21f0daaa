import type { NotificationAction, PlannedNotification } from "../domain/notifications/types";
import type { Unsubscribe } from "./subscription";

export interface NotificationEvent {
  /** "press" is a tap on the body. iOS reports "delivered" only in the foreground. */
  type: "delivered" | "press" | NotificationAction;
  notificationId: string;
  data: Record<string, string>;
}

export interface Notifications {
  /** The notifications that wait for their trigger, as they were passed to `scheduleNotification`. */
  getScheduled(): Promise<PlannedNotification[]>;
  getDisplayedIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. Rejects when `fireAt` is in the past. */
  scheduleNotification(notification: PlannedNotification): Promise<void>;
  /** Shows the notification now, replacing a displayed one with the same id. */
  displayNotification(notification: PlannedNotification): Promise<void>;
  cancelScheduled(notificationId: string): Promise<void>;
  dismissDisplayed(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Foreground and background events. A background task lives until `handler` resolves. */
  onEvent(handler: (event: NotificationEvent) => Promise<void>): Unsubscribe;
}
