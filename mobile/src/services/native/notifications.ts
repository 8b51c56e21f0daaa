import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  RepeatFrequency,
  type TimestampTrigger,
  TriggerType,
} from "@notifee/react-native";

import type { PlannedNotification } from "../../domain/notifications/types";
import type { Device } from "../device";
import type { Notifications } from "../notifications";
import { decodeNotification, encodeNotification } from "./notifeePayload";
import { listenToNotificationEvents } from "./notificationEvents";
import { ANDROID_CHANNELS, IOS_REMINDER_CATEGORY } from "./notificationKinds";

type Platform = Device["platform"];

const REPEAT_FREQUENCIES = { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };

/** Notifee resolves without scheduling when an exact alarm is requested but not permitted. */
async function selectAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_ALARM_CLOCK;
}

async function createTrigger(
  { fireAt, recurrence }: PlannedNotification,
  platform: Platform,
): Promise<TimestampTrigger> {
  // iOS drops the milliseconds, and would deliver before `fireAt`.
  const timestamp = Math.ceil(fireAt / 1000) * 1000;
  const options =
    platform === "android"
      ? { alarmManager: { type: await selectAlarmType() } }
      : recurrence && { repeatFrequency: REPEAT_FREQUENCIES[recurrence] };
  return { type: TriggerType.TIMESTAMP, timestamp, ...options };
}

async function schedulePlanned(planned: PlannedNotification, platform: Platform): Promise<void> {
  const trigger = await createTrigger(planned, platform);
  const notification = encodeNotification(planned, platform, Date.now());
  await notifee.createTriggerNotification(notification, trigger);
}

async function readScheduled(): Promise<PlannedNotification[]> {
  const entries = await notifee.getTriggerNotifications();
  return entries.flatMap(entry => decodeNotification(entry.notification) ?? []);
}

/**
 * A force stop, or revoking exact alarms, cancels Android's alarms while Notifee goes on listing
 * them as scheduled. Both end the process, so each new process sets them again.
 */
async function restoreAndroidAlarms(): Promise<void> {
  const scheduled = await readScheduled();
  // Notifee rejects the ones that are already due.
  await Promise.allSettled(scheduled.map(planned => schedulePlanned(planned, "android")));
}

async function setUpNotifee(platform: Platform): Promise<void> {
  if (platform === "ios") {
    await notifee.setNotificationCategories([IOS_REMINDER_CATEGORY]);
  } else {
    await notifee.createChannels(ANDROID_CHANNELS);
    await restoreAndroidAlarms();
  }
}

export function createNotifications(platform: Platform): Notifications {
  const setup = setUpNotifee(platform);

  return {
    getScheduled: () => setup.then(readScheduled),
    async getDisplayedIds() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.flatMap(entry => decodeNotification(entry.notification)?.id ?? []);
    },
    scheduleNotification: planned => setup.then(() => schedulePlanned(planned, platform)),
    async displayNotification(planned) {
      await setup;
      await notifee.displayNotification(encodeNotification(planned, platform, Date.now()));
    },
    cancelScheduled: id => setup.then(() => notifee.cancelTriggerNotification(id)),
    dismissDisplayed: id => notifee.cancelDisplayedNotification(id),
    cancelAll: () => setup.then(() => notifee.cancelAllNotifications()),
    onEvent: listenToNotificationEvents(platform),
  };
}
