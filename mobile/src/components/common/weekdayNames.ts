import moment from "moment-timezone";

/** "Monday" for `weekday` 1; 0 is Sunday. */
export function getWeekdayName(weekday: number): string {
  return moment.weekdays(weekday);
}
