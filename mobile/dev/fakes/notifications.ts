import type { NotificationAction, PlannedNotification } from "../../src/domain/notifications/types";
import type { NotificationEvent, Notifications } from "../../src/services/notifications";
import type { FakeDevice } from "./device";
import { createEmitter } from "./emitter";
import { createRecurrence, getNextFireTime, sortByNextFireTime } from "./notificationTriggers";
import type { FakePermissions } from "./permissions";
import type { DeliveredNotification, PendingNotification, SystemStore } from "./systemState";

const IOS_PENDING_LIMIT = 64;
/** `setTimeout` overflows after 24 days. */
const MAX_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export interface FakeNotifications extends Notifications {
  /** `fireAt` of a recurring notification is its first occurrence. */
  readonly scheduled: (PlannedNotification & { isExact: boolean })[];
  /** The notification tray. */
  readonly displayed: PlannedNotification[];
  /** Everything that was ever shown, oldest first. */
  readonly delivered: DeliveredNotification[];
  /** Taps the body, which brings the app to the foreground. Resolves when the app has handled it. */
  pressNotification(notificationId: string): Promise<void>;
  /** Resolves when the app has handled it. Without a handler the event waits for the next launch. */
  pressAction(notificationId: string, action: NotificationAction): Promise<void>;
  /** Sends an event without looking at the tray, such as the duplicate of an action. */
  emitEvent(event: NotificationEvent): Promise<void>;
  /** Delivers what is due by `Date.now()`. Reads do so too, which covers a jump of the clock. */
  deliverDueNotifications(): void;
  /** Recurring triggers follow the new wall clock from now on, never retroactively. */
  changeTimeZone(timeZone: string): void;
  removeHandlers(): void;
  clearTimer(): void;
}

export function getNotificationActions(notification: PlannedNotification): NotificationAction[] {
  if (notification.kind === "reminder") return ["done", "snooze"];
  if (notification.kind !== "countdown") return [];
  return notification.countdownEndsAt === undefined ? ["resume"] : ["pause"];
}

export function createFakeNotifications(
  store: SystemStore,
  device: FakeDevice,
  permissions: FakePermissions,
): FakeNotifications {
  const emitter = createEmitter<NotificationEvent>();
  const queuedEvents: NotificationEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getOtherPending(notificationId: string): PendingNotification[] {
    const { pendingNotifications } = store.getState();
    return pendingNotifications.filter(entry => entry.notification.id !== notificationId);
  }

  function getOtherDisplayed(notificationId: string): PlannedNotification[] {
    return store.getState().displayedNotifications.filter(({ id }) => id !== notificationId);
  }

  function showNotification(notification: PlannedNotification, deliveredAt: number): void {
    if (!permissions.isGranted("notifications")) return;
    const { deliveredNotifications } = store.getState();
    store.setState({
      displayedNotifications: [...getOtherDisplayed(notification.id), notification],
      deliveredNotifications: [...deliveredNotifications, { ...notification, deliveredAt }],
    });
    if (device.platform === "ios" && !device.isInForeground()) return;
    const { id: notificationId, data } = notification;
    void Promise.resolve().then(() => emitter.emit({ type: "delivered", notificationId, data }));
  }

  function deliverDueNotifications(): void {
    clearTimeout(timer);
    for (;;) {
      const { pendingNotifications, timeZone } = store.getState();
      const [next, ...others] = sortByNextFireTime(pendingNotifications, timeZone);
      if (!next) return;
      const fireTime = getNextFireTime(next, timeZone);
      const delayMs = fireTime - Date.now();
      if (delayMs > 0) {
        timer = setTimeout(deliverDueNotifications, Math.min(delayMs, MAX_TIMEOUT_MS));
        return;
      }
      if (next.recurrence) {
        others.push({ ...next, recurrence: { ...next.recurrence, lastCheckedAt: fireTime } });
      }
      store.setState({ pendingNotifications: others });
      showNotification(next.notification, fireTime);
    }
  }

  function setPending(entries: PendingNotification[]): void {
    const { platform, timeZone } = store.getState();
    const limit = platform === "ios" ? IOS_PENDING_LIMIT : Infinity;
    store.setState({ pendingNotifications: sortByNextFireTime(entries, timeZone).slice(0, limit) });
    deliverDueNotifications();
  }

  function getCurrentState(): ReturnType<SystemStore["getState"]> {
    deliverDueNotifications();
    return store.getState();
  }

  async function emitEvent(event: NotificationEvent): Promise<void> {
    if (emitter.hasHandlers()) await emitter.emit(event);
    else queuedEvents.push(event);
  }

  async function pressDisplayed(id: string, type: "press" | NotificationAction): Promise<void> {
    const notification = getCurrentState().displayedNotifications.find(shown => shown.id === id);
    if (!notification) throw new Error(`No displayed notification has notificationId "${id}"`);
    if (type !== "press" && !getNotificationActions(notification).includes(type)) {
      throw new Error(`The notification "${id}" has no action "${type}"`);
    }
    if (notification.kind !== "countdown") {
      store.setState({ displayedNotifications: getOtherDisplayed(id) });
    }
    if (type === "press" && !device.isInForeground()) device.setForeground(true);
    await emitEvent({ type, notificationId: id, data: notification.data });
  }

  deliverDueNotifications();

  return {
    get scheduled() {
      const { pendingNotifications } = getCurrentState();
      return pendingNotifications.map(({ notification, isExact }) => ({
        ...notification,
        isExact,
      }));
    },
    get displayed() {
      return getCurrentState().displayedNotifications;
    },
    get delivered() {
      return getCurrentState().deliveredNotifications;
    },
    getScheduled: async () => getCurrentState().pendingNotifications.map(e => e.notification),
    getDisplayedIds: async () => getCurrentState().displayedNotifications.map(({ id }) => id),
    async scheduleNotification(notification) {
      const { id, fireAt, recurrence } = notification;
      if (fireAt <= Date.now()) throw new Error(`fireAt ${fireAt} of "${id}" is not in the future`);
      if (recurrence && device.platform !== "ios") {
        throw new Error(`recurrence "${recurrence}" of "${id}" is supported on iOS only`);
      }
      deliverDueNotifications();
      const entry: PendingNotification = {
        notification,
        isExact: permissions.isGranted("exactAlarms"),
        recurrence: createRecurrence(notification, device.getTimeZone()),
      };
      setPending([...getOtherPending(id), entry]);
    },
    displayNotification: async notification => showNotification(notification, Date.now()),
    async cancelScheduled(notificationId) {
      deliverDueNotifications();
      setPending(getOtherPending(notificationId));
    },
    async dismissDisplayed(notificationId) {
      store.setState({ displayedNotifications: getOtherDisplayed(notificationId) });
    },
    async cancelAll() {
      clearTimeout(timer);
      store.setState({ pendingNotifications: [], displayedNotifications: [] });
    },
    onEvent(handler) {
      for (const event of queuedEvents.splice(0)) void Promise.resolve(event).then(handler);
      return emitter.subscribe(handler);
    },
    pressNotification: notificationId => pressDisplayed(notificationId, "press"),
    pressAction: pressDisplayed,
    emitEvent,
    deliverDueNotifications,
    changeTimeZone(timeZone) {
      const entries = getCurrentState().pendingNotifications.map(entry => ({
        ...entry,
        recurrence: entry.recurrence && { ...entry.recurrence, lastCheckedAt: Date.now() },
      }));
      store.setState({ timeZone, pendingNotifications: entries });
      setPending(entries);
    },
    removeHandlers: emitter.removeHandlers,
    clearTimer: () => clearTimeout(timer),
  };
}
