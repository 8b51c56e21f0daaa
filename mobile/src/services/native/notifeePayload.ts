import type { Notification, NotificationAndroid, NotificationIOS } from "@notifee/react-native";

import type { NotificationAction, PlannedNotification } from "../../domain/notifications/types";
import type { Device } from "../device";
import {
  ACTION_TITLES,
  getChannelId,
  IOS_REMINDER_CATEGORY,
  KIND_SETTINGS,
  REMINDER_ACTIONS,
} from "./notificationKinds";

export const BODY_PRESS_ACTION_ID = "default";

const ANDROID_ACCENT_COLOR = "#0A7671";

type PlannedContent = Omit<PlannedNotification, "id" | "fireAt" | "data">;

function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

function getActions({ kind, countdownEndsAt }: PlannedNotification): NotificationAction[] {
  if (kind === "reminder") return REMINDER_ACTIONS;
  if (kind === "countdown") return [countdownEndsAt === undefined ? "resume" : "pause"];
  return [];
}

function createCountdownOptions(planned: PlannedNotification, now: number): NotificationAndroid {
  const ongoingOptions = { ongoing: true, autoCancel: false, onlyAlertOnce: true };
  if (planned.countdownEndsAt === undefined) return ongoingOptions;

  const shownAt = Math.max(now, planned.fireAt);
  return {
    ...ongoingOptions,
    showChronometer: true,
    chronometerDirection: "down",
    timestamp: planned.countdownEndsAt,
    // The chronometer would run on below zero. A timeout of 0 means none.
    timeoutAfter: Math.max(1, planned.countdownEndsAt - shownAt),
  };
}

function createAndroidOptions(planned: PlannedNotification, now: number): NotificationAndroid {
  const { importance, category, sound } = KIND_SETTINGS[planned.kind];
  return {
    channelId: getChannelId(planned.kind),
    category,
    smallIcon: "ic_notification",
    color: ANDROID_ACCENT_COLOR,
    showTimestamp: true,
    autoCancel: true,
    pressAction: { id: BODY_PRESS_ACTION_ID, launchActivity: "default" },
    actions: getActions(planned).map(id => ({ title: ACTION_TITLES[id], pressAction: { id } })),
    // Android 7 has no channels, and reads these two from the notification.
    importance,
    ...(sound && { sound }),
    ...(planned.kind === "countdown" && createCountdownOptions(planned, now)),
  };
}

function createIosOptions({ kind }: PlannedNotification): NotificationIOS {
  const { sound, isTimeSensitive } = KIND_SETTINGS[kind];
  const isSystemSound = sound === "default";
  return {
    ...(sound && { sound: isSystemSound ? sound : `${sound}.wav` }),
    ...(kind === "reminder" && { categoryId: IOS_REMINDER_CATEGORY.id }),
    interruptionLevel: isTimeSensitive ? "timeSensitive" : "active",
    // In the foreground the app plays the chime and the alarm itself.
    foregroundPresentationOptions: { banner: true, list: true, badge: false, sound: isSystemSound },
  };
}

/**
 * The geofence module hands this payload to Notifee's native code, past the JavaScript validators,
 * so it relies on none of their defaults. The module overwrites `id` and `data.plannedFireAt`.
 */
export function encodeNotification(
  planned: PlannedNotification,
  platform: Device["platform"],
  now: number,
): Notification {
  const { id, fireAt, data, ...content } = planned;
  const payload = {
    id,
    data: { ...data, plannedContent: JSON.stringify(content), plannedFireAt: String(fireAt) },
  };

  if (platform === "ios") {
    return { ...payload, title: planned.title, body: planned.body, ios: createIosOptions(planned) };
  }
  return {
    ...payload,
    // Notifee renders both as HTML on Android.
    title: escapeHtml(planned.title),
    body: escapeHtml(planned.body),
    android: createAndroidOptions(planned, now),
  };
}

/** Returns null for a notification that `encodeNotification` did not produce. */
export function decodeNotification(
  notification: Notification | undefined,
): PlannedNotification | null {
  const { plannedContent, plannedFireAt, ...data } = notification?.data ?? {};
  if (!notification?.id || typeof plannedContent !== "string") return null;

  const content: PlannedContent = JSON.parse(plannedContent);
  return {
    ...content,
    id: notification.id,
    fireAt: Number(plannedFireAt),
    data: Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)])),
  };
}
