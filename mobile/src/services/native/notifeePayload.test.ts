import fc from "fast-check";

import { decodeNotification, encodeNotification } from "./notifeePayload";

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));

const NOW = Date.UTC(2027, 0, 11, 9);
const MINUTE_MS = 60_000;
const REMINDER = { id: "a", kind: "reminder", title: "Pills", body: "Now", fireAt: NOW, data: {} };
const PAUSED_COUNTDOWN = { ...REMINDER, kind: "countdown" };
const COUNTDOWN = { ...PAUSED_COUNTDOWN, countdownEndsAt: NOW + 25 * MINUTE_MS };

const getActionIds = payload => payload.android.actions.map(action => action.pressAction.id);

test("decoding restores every planned notification", () => {
  const text = fc.string({ unit: "grapheme" });
  const plannedArbitrary = fc.record(
    {
      id: fc.uuid(),
      kind: fc.constantFrom("timer", "countdown", "alarm", "reminder", "nudge"),
      title: text,
      body: text,
      fireAt: fc.integer({ min: NOW, max: 2 * NOW }),
      data: fc.dictionary(fc.constantFrom("reminderId", "fireId", "taskId"), text),
      recurrence: fc.constantFrom("daily", "weekly"),
      countdownEndsAt: fc.integer({ min: NOW, max: 2 * NOW }),
    },
    { requiredKeys: ["id", "kind", "title", "body", "fireAt", "data"] },
  );

  fc.assert(
    fc.property(plannedArbitrary, fc.constantFrom("android", "ios"), (planned, platform) => {
      expect(decodeNotification(encodeNotification(planned, platform, NOW))).toEqual(planned);
    }),
    { seed: 1 },
  );
});

test.each([undefined, { id: "0" }])("decodes the foreign notification %o as null", notification => {
  expect(decodeNotification(notification)).toBeNull();
});

describe("on Android", () => {
  test("a title is never rendered as HTML", () => {
    const payload = encodeNotification({ ...REMINDER, title: "<b>R&D</b>" }, "android", NOW);

    expect(payload.title).toBe("&lt;b&gt;R&amp;D&lt;/b&gt;");
  });

  test.each([
    ["a reminder", REMINDER, ["done", "snooze"]],
    ["a running countdown", COUNTDOWN, ["pause"]],
    ["a paused countdown", PAUSED_COUNTDOWN, ["resume"]],
    ["a nudge", { ...REMINDER, kind: "nudge" }, []],
  ])("%s has its actions", (_description, planned, expectedActionIds) => {
    expect(getActionIds(encodeNotification(planned, "android", NOW))).toEqual(expectedActionIds);
  });

  test("a countdown is ongoing and counts down to its end", () => {
    expect(encodeNotification(COUNTDOWN, "android", NOW).android).toMatchObject({
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      chronometerDirection: "down",
      timestamp: COUNTDOWN.countdownEndsAt,
    });
  });

  test.each([
    ["displayed 10 minutes in", NOW + 10 * MINUTE_MS, 15 * MINUTE_MS],
    ["scheduled in advance", NOW - 30 * MINUTE_MS, 25 * MINUTE_MS],
  ])("a countdown %s disappears at zero", (_description, now, expectedTimeoutMs) => {
    expect(encodeNotification(COUNTDOWN, "android", now).android.timeoutAfter).toBe(
      expectedTimeoutMs,
    );
  });
});

describe("on iOS", () => {
  test("a title is left as typed", () => {
    expect(encodeNotification({ ...REMINDER, title: "R&D" }, "ios", NOW).title).toBe("R&D");
  });

  test("a reminder is time-sensitive and has the category with Done and Snooze", () => {
    expect(encodeNotification(REMINDER, "ios", NOW).ios).toMatchObject({
      categoryId: "reminder",
      interruptionLevel: "timeSensitive",
    });
  });

  test.each([
    ["timer", "chime.wav", false],
    ["alarm", "alarm.wav", false],
    ["reminder", "default", true],
    ["nudge", "default", true],
  ])("a %s plays %s; in the foreground: %s", (kind, sound, playsInForeground) => {
    expect(encodeNotification({ ...REMINDER, kind }, "ios", NOW).ios).toMatchObject({
      sound,
      foregroundPresentationOptions: { sound: playsInForeground },
    });
  });
});
