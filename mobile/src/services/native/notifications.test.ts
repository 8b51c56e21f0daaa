import { setImmediate as flushPromises } from "node:timers/promises";

// Notifee's JavaScript, with its validators, runs for real above a stub of its native module.

const NOTIFEE_EVENT = "app.notifee.notification-event";
const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, delivered: 3, triggerCreated: 7 };
const ALARM_TYPES = { inexact: 1, alarmClock: 4 };
const NOW = Date.UTC(2027, 0, 11, 9);
const REMINDER = {
  id: "fire:1:0",
  kind: "reminder",
  title: "Pills & water",
  body: "Now",
  fireAt: NOW + 60_000,
  data: { fireId: "1" },
};

function createNativeModule() {
  const triggers = new Map();
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(async () => undefined),
    setNotificationCategories: jest.fn(async () => undefined),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ android: { alarm: 1 } })),
    getTriggerNotifications: async () => [...triggers.values()],
    getDisplayedNotifications: jest.fn(async () => []),
    displayNotification: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    }),
    cancelTriggerNotification: jest.fn(),
    cancelDisplayedNotification: jest.fn(),
    cancelAllNotifications: jest.fn(),
  };
}

let nativeModule;

/** Loads Notifee anew, since it reads the platform on import. */
function launchApp(platform) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual("react-native");
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask");

  return {
    notifications: jest.requireActual("./notifications").createNotifications(platform),
    emitForegroundEvent: event => DeviceEventEmitter.emit(NOTIFEE_EVENT, event),
    runHeadlessTask: event => new Map(registerTask.mock.calls).get(NOTIFEE_EVENT)()(event),
  };
}

function createEvent(type, actionId, planned = REMINDER) {
  const { encodeNotification } = jest.requireActual("./notifeePayload");
  const notification = encodeNotification(planned, "android", NOW);
  return { type: EVENT_TYPES[type], detail: { notification, pressAction: { id: actionId } } };
}

const getLastTrigger = () => nativeModule.createTriggerNotification.mock.lastCall[1];

beforeEach(() => {
  nativeModule = createNativeModule();
  jest.spyOn(Date, "now").mockReturnValue(NOW);
});

describe.each(["android", "ios"])("on %s", platform => {
  test.each(["timer", "countdown", "alarm", "reminder", "nudge"])(
    "lists a scheduled %s as it was passed",
    async kind => {
      const { notifications } = launchApp(platform);
      const planned = { ...REMINDER, kind, countdownEndsAt: NOW + 300_123 };

      await notifications.scheduleNotification(planned);

      expect(await notifications.getScheduled()).toStrictEqual([planned]);
    },
  );

  test("rejects a time in the past", async () => {
    const { notifications } = launchApp(platform);

    const scheduling = notifications.scheduleNotification({ ...REMINDER, fireAt: NOW - 1000 });

    await expect(scheduling).rejects.toThrow("must be in the future");
  });

  test("lists only the app's own displayed notifications", async () => {
    const { notifications } = launchApp(platform);
    await notifications.displayNotification(REMINDER);
    const [notification] = nativeModule.displayNotification.mock.lastCall;
    const groupSummary = { notification: { id: "0" } };
    nativeModule.getDisplayedNotifications.mockResolvedValue([{ notification }, groupSummary]);

    expect(await notifications.getDisplayedIds()).toEqual([REMINDER.id]);
  });
});

describe("on Android", () => {
  test("creates a channel per kind, all audible but the countdown", async () => {
    await launchApp("android").notifications.getScheduled();

    const [channels] = nativeModule.createChannels.mock.lastCall;
    expect(Object.fromEntries(channels.map(({ id, sound }) => [id, sound]))).toEqual({
      "timer-v1": "chime",
      "countdown-v1": undefined,
      "alarm-v1": "alarm",
      "reminder-v1": "default",
      "nudge-v1": "default",
    });
  });

  test.each([
    ["permitted", 1, ALARM_TYPES.alarmClock],
    ["denied", 0, ALARM_TYPES.inexact],
  ])("selects the alarm type when exact alarms are %s", async (_state, alarm, expectedType) => {
    nativeModule.getNotificationSettings.mockResolvedValue({ android: { alarm } });

    await launchApp("android").notifications.scheduleNotification(REMINDER);

    expect(getLastTrigger().alarmManager).toEqual({ type: expectedType });
  });

  test("a new process sets the alarms again, although one is overdue", async () => {
    const { notifications } = launchApp("android");
    await notifications.scheduleNotification({ ...REMINDER, id: "overdue", fireAt: NOW + 1000 });
    await notifications.scheduleNotification(REMINDER);
    nativeModule.createTriggerNotification.mockClear();
    Date.now.mockReturnValue(NOW + 2000);

    await launchApp("android").notifications.getScheduled();

    const calls = nativeModule.createTriggerNotification.mock.calls;
    expect(calls.map(([notification]) => notification.id)).toEqual([REMINDER.id]);
  });
});

describe("on iOS", () => {
  test("Done and Snooze neither open the app nor need the phone unlocked", async () => {
    await launchApp("ios").notifications.getScheduled();

    const [[category]] = nativeModule.setNotificationCategories.mock.lastCall;
    const inBackground = { foreground: false, authenticationRequired: false };
    expect(category.actions).toMatchObject([
      { id: "done", ...inBackground },
      { id: "snooze", ...inBackground },
    ]);
  });

  test.each([
    [undefined, -1],
    ["daily", 1],
    ["weekly", 2],
  ])("recurrence %s is repeatFrequency %i", async (recurrence, expectedFrequency) => {
    await launchApp("ios").notifications.scheduleNotification({ ...REMINDER, recurrence });

    expect(getLastTrigger().repeatFrequency).toBe(expectedFrequency);
  });

  test("rounds the trigger up to a whole second", async () => {
    await launchApp("ios").notifications.scheduleNotification({ ...REMINDER, fireAt: NOW + 1001 });

    expect(getLastTrigger().timestamp).toBe(NOW + 2000);
  });

  test.each([
    ["cancelScheduled", "cancelTriggerNotification"],
    ["dismissDisplayed", "cancelDisplayedNotification"],
  ])("%s calls %s", async (method, expectedNativeMethod) => {
    await launchApp("ios").notifications[method]("a");

    expect(nativeModule[expectedNativeMethod]).toHaveBeenCalledWith("a");
  });

  test("cancelAll cancels the scheduled and the displayed", async () => {
    await launchApp("ios").notifications.cancelAll();

    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe("events", () => {
  const handler = jest.fn();

  beforeEach(() => handler.mockReset());

  test.each([
    ["delivered", undefined, "delivered"],
    ["press", "default", "press"],
    ["actionPress", "done", "done"],
    ["actionPress", "pause", "pause"],
  ])("Notifee's %s with action %s arrives as %s", async (type, actionId, expectedType) => {
    const app = launchApp("android");
    app.notifications.onEvent(handler);

    app.emitForegroundEvent(createEvent(type, actionId));
    await flushPromises();

    const expectedEvent = { type: expectedType, notificationId: REMINDER.id, data: REMINDER.data };
    expect(handler.mock.calls).toEqual([[expectedEvent]]);
  });

  test.each([
    ["dismissed", "reminder"],
    ["triggerCreated", "reminder"],
    ["delivered", "countdown"],
  ])("ignores %s of a %s", async (type, kind) => {
    const app = launchApp("android");
    app.notifications.onEvent(handler);

    await app.runHeadlessTask(createEvent(type, undefined, { ...REMINDER, kind }));

    expect(handler).not.toHaveBeenCalled();
  });

  test("an event that precedes the first handler waits for it", async () => {
    const app = launchApp("android");
    const task = app.runHeadlessTask(createEvent("actionPress", "done"));
    await flushPromises();

    app.notifications.onEvent(handler);
    await task;

    expect(handler).toHaveBeenCalledWith(expect.objectContaining({ type: "done" }));
  });

  test("the headless task lives until the handler resolves", async () => {
    const app = launchApp("android");
    const onTaskEnd = jest.fn();
    app.notifications.onEvent(() => new Promise(() => undefined));

    app.runHeadlessTask(createEvent("actionPress", "done")).then(onTaskEnd);
    await flushPromises();

    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  test.each([
    ["reports the tap", "default", 1],
    ["does not replay the action", "snooze", 0],
  ])("%s that launched the app", async (_description, actionId, expectedCallCount) => {
    nativeModule.getInitialNotification.mockImplementation(
      async () => createEvent("press", actionId).detail,
    );

    launchApp("android").notifications.onEvent(handler);
    await flushPromises();

    expect(handler).toHaveBeenCalledTimes(expectedCallCount);
  });
});
