import { HOUR_MS, MINUTE_MS, toInstant } from "../../src/domain/dates";
import type { NotificationAction } from "../../src/domain/notifications/types";
import { createDraft, type ReminderDraft } from "../../src/domain/reminders/draft";
import { requestReconcile } from "../../src/store/notifications";
import { saveReminder } from "../../src/store/reminders";
import type { TestPhone } from "./testPhone";

export const PLACE_FIELDS = { trigger: "place", pin: { lat: 52.52, lng: 13.405 } } as const;

/** Daily at 09:00 without repeats, unless `fields` say otherwise. */
export function buildDraft(fields: Partial<ReminderDraft> = {}): ReminderDraft {
  return {
    ...createDraft(null, Date.now(), "UTC"),
    title: "Take medication",
    time: "09:00",
    maxRepeats: 0,
    ...fields,
  };
}

/** Saves a new reminder, schedules its notifications and returns its id. */
export async function addReminder(
  phone: TestPhone,
  fields: Partial<ReminderDraft> = {},
): Promise<string> {
  const reminderId = phone.services.device.generateId();
  phone.dispatch(saveReminder(buildDraft(fields), { reminderId }));
  await phone.dispatch(requestReconcile());
  return reminderId;
}

/** Requires fake timers. Waits for the work that is under way, without moving the clock. */
export async function flushWork(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export async function closeApp(phone: TestPhone): Promise<void> {
  phone.services.device.setForeground(false);
  await flushWork();
  phone.terminateApp();
}

export async function openApp(phone: TestPhone): Promise<void> {
  phone.terminateApp();
  phone.services.device.setForeground(true);
  phone.relaunchApp();
  await flushWork();
}

/** Requires fake timers. Lets a running app tick, and the system deliver, until `instant`. */
export async function runUntil(instant: string): Promise<void> {
  await jest.advanceTimersByTimeAsync(Date.parse(instant) - Date.now());
}

/**
 * Requires fake timers and a closed app. A delivery starts the app in the background on Android,
 * here at most once an hour, as under a battery saver. On iOS it never does.
 */
export async function stayClosedUntil(phone: TestPhone, endTime: number): Promise<void> {
  const { device, notifications } = phone.services;
  let earliestStart = Date.now();
  while (device.platform === "android") {
    const fireTimes = notifications.scheduled.map(({ fireAt }) => fireAt);
    const nextFireAt = Math.min(...fireTimes.filter(fireAt => fireAt >= earliestStart));
    if (nextFireAt > endTime) break;
    await jest.advanceTimersByTimeAsync(nextFireAt - Date.now());
    phone.relaunchApp();
    await flushWork();
    phone.terminateApp();
    earliestStart = nextFireAt + HOUR_MS;
  }
  await jest.advanceTimersByTimeAsync(endTime - Date.now());
}

/** Presses an action of the newest notification in the tray. */
export function pressLatest(phone: TestPhone, action: NotificationAction): Promise<void> {
  const { notifications } = phone.services;
  const notification = notifications.displayed.at(-1);
  if (!notification) throw new Error("The tray holds no notification");
  return notifications.pressAction(notification.id, action);
}

/** The minutes at which reminders were shown, such as "2027-01-11T08:00Z". */
export function listDeliveryTimes(phone: TestPhone): string[] {
  return phone.services.notifications.delivered
    .filter(({ kind }) => kind === "reminder")
    .map(({ deliveredAt }) => toInstant(deliveredAt - (deliveredAt % MINUTE_MS)))
    .map(instant => instant.replace(":00.000Z", "Z"));
}

/**
 * Makes the system go on listing its notifications as scheduled, as it does for a late inexact
 * alarm. Returns a spy on their cancellation.
 */
export function holdBackDelivery({ services: { notifications } }: TestPhone): jest.SpyInstance {
  jest.spyOn(notifications, "getScheduled").mockResolvedValue(notifications.scheduled);
  return jest.spyOn(notifications, "cancelScheduled");
}
