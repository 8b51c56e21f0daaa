import { getTimeFireId } from "../reminders/occurrences";
import { getRepeatingNotificationId, resolveFire } from "./notificationIds";

test.each([
  ["daily", "2027-01-13T08:00Z", "2027-01-13"],
  ["daily", "2027-01-13T07:59Z", "2027-01-12"],
  [1, "2027-01-13T12:00Z", "2027-01-11"],
  [3, "2027-01-13T07:59Z", "2027-01-06"],
  [0, "2027-01-17T08:00Z", "2027-01-17"],
] as const)("the 09:00 trigger for %s, answered at %s, stands for %s", (weekday, instant, date) => {
  const notificationId = getRepeatingNotificationId("reminder-1", "09:00", weekday);

  const reference = resolveFire(notificationId, Date.parse(instant), "Europe/Berlin");

  expect(reference.fireId).toBe(getTimeFireId("reminder-1", date, "09:00"));
});

test("a notification of another source stands for no fire", () => {
  expect(resolveFire("task:1", 0, "UTC")).toBeNull();
});
