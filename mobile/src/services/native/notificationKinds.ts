import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  type IOSNotificationCategory,
} from "@notifee/react-native";

import type { NotificationAction, NotificationKind } from "../../domain/notifications/types";

interface KindSettings {
  /** Shown in Android's notification settings. */
  channelName: string;
  importance: AndroidImportance;
  category: AndroidCategory;
  /** A file of assets/sounds without its extension, the system's sound, or none. */
  sound: "chime" | "alarm" | "default" | null;
  /** Breaks through iOS Focus modes and the scheduled summary. */
  isTimeSensitive: boolean;
}

export const KIND_SETTINGS: Record<NotificationKind, KindSettings> = {
  timer: {
    channelName: "End of a focus or break",
    importance: AndroidImportance.HIGH,
    category: AndroidCategory.ALARM,
    sound: "chime",
    isTimeSensitive: true,
  },
  countdown: {
    channelName: "Running timer",
    importance: AndroidImportance.LOW,
    category: AndroidCategory.PROGRESS,
    sound: null,
    isTimeSensitive: false,
  },
  alarm: {
    channelName: "End of a time block",
    importance: AndroidImportance.HIGH,
    category: AndroidCategory.ALARM,
    sound: "alarm",
    isTimeSensitive: true,
  },
  reminder: {
    channelName: "Reminders",
    importance: AndroidImportance.HIGH,
    category: AndroidCategory.REMINDER,
    sound: "default",
    isTimeSensitive: true,
  },
  nudge: {
    channelName: "Tasks and nudges",
    importance: AndroidImportance.DEFAULT,
    category: AndroidCategory.REMINDER,
    sound: "default",
    isTimeSensitive: false,
  },
};

export const ACTION_TITLES: Record<NotificationAction, string> = {
  done: "Done",
  snooze: "Snooze",
  pause: "Pause",
  resume: "Resume",
};

export const REMINDER_ACTIONS: NotificationAction[] = ["done", "snooze"];

/** Android never changes the sound or importance of an existing channel: raise the version. */
export function getChannelId(kind: string): string {
  return `${kind}-v1`;
}

export const ANDROID_CHANNELS: AndroidChannel[] = Object.entries(KIND_SETTINGS).map(
  ([kind, { channelName, importance, sound }]) => ({
    id: getChannelId(kind),
    name: channelName,
    importance,
    vibration: sound !== null,
    badge: sound !== null,
    ...(sound && { sound }),
  }),
);

/** The actions run in the background, which AppDelegate.swift prepares JavaScript for. */
export const IOS_REMINDER_CATEGORY: IOSNotificationCategory = {
  id: "reminder",
  actions: REMINDER_ACTIONS.map(action => ({
    id: action,
    title: ACTION_TITLES[action],
    foreground: false,
    authenticationRequired: false,
  })),
};
