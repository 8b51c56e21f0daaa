import { advanceFires, getScheduleKey } from "./advanceFires";

const toTimestamp = time => Date.parse(`2027-01-11T${time}Z`);

const REMINDER = {
  id: "reminder-1",
  title: "Take medication",
  trigger: "time",
  time: "09:00",
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  repeatEveryMin: 5,
  maxRepeats: 2,
  enabled: true,
};

function advanceAt(time, { checkedAt = toTimestamp("07:00"), scheduleKeys = [], ...state } = {}) {
  return advanceFires({
    reminders: [REMINDER],
    fires: [],
    geofenceEvents: [],
    checkpoint: { checkedAt, scheduleKeys, reachedTimes: {}, timeZone: "Europe/Berlin" },
    platform: "android",
    timeZone: "Europe/Berlin",
    now: toTimestamp(time),
    ...state,
  }).changedFires;
}

test("a fire expires one interval after its last repeat", () => {
  expect(advanceAt("08:14:59")).toMatchObject([{ state: "pending" }]);
  expect(advanceAt("08:15")).toMatchObject([{ state: "expired", repeatsSent: 2 }]);
});

test("two phones write the same expired fire, whenever each notices it", () => {
  const [pendingFire] = advanceAt("08:00");

  expect(advanceAt("08:20", { fires: [pendingFire] })).toEqual(advanceAt("23:00"));
});

test("a reminder that arrives by sync in mid-fire gets its fire", () => {
  expect(advanceAt("08:02", { checkedAt: toTimestamp("08:01") })).toHaveLength(1);
});

test("a fire that the server dropped is not created again", () => {
  const checkpoint = { checkedAt: toTimestamp("08:01"), scheduleKeys: [getScheduleKey(REMINDER)] };

  expect(advanceAt("08:02", checkpoint)).toEqual([]);
});

test("a fire that is pulled before its reminder stays pending", () => {
  expect(advanceAt("08:02", { fires: advanceAt("08:00"), reminders: [] })).toEqual([]);
});

test("the fire of a deleted reminder expires in the end", () => {
  const state = { fires: advanceAt("08:00"), reminders: [] };

  expect(advanceAt("15:00", state)).toMatchObject([{ state: "expired" }]);
});

test("the history of a phone that was off for years is filled in for 90 days", () => {
  expect(advanceAt("12:00", { checkedAt: 0 })).toHaveLength(90);
});
