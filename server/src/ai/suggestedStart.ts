import { formatTime, type LocalTime } from "./localTime.js";
import type { Slot } from "./sessionAggregates.js";

const STEP_MINUTES = 5;
const MINUTES_PER_DAY = 24 * 60;

/**
 * Returns the "HH:mm" nearest to `proposedHour` that is later today and in none of `lowSlots`.
 * When the day has no such time left, returns the current time.
 */
export function chooseSuggestedStart(
  proposedHour: number,
  lowSlots: Slot[],
  now: LocalTime,
): string {
  const lowHours = lowSlots.filter(slot => slot.weekday === now.weekday).map(slot => slot.hour);
  const currentMinuteOfDay = now.hour * 60 + now.minute;

  function getDistance(minuteOfDay: number): number {
    return Math.abs(minuteOfDay - proposedHour * 60);
  }

  // A session that starts just before a low hour would be spent in it.
  function isNearLowHour(minuteOfDay: number): boolean {
    return lowHours.some(hour => minuteOfDay > hour * 60 - 30 && minuteOfDay < (hour + 1) * 60);
  }

  const [start = currentMinuteOfDay] = Array.from(
    { length: MINUTES_PER_DAY / STEP_MINUTES },
    (_, index) => index * STEP_MINUTES,
  )
    .filter(minuteOfDay => minuteOfDay > currentMinuteOfDay && !isNearLowHour(minuteOfDay))
    .sort((left, right) => getDistance(left) - getDistance(right));
  return formatTime(Math.floor(start / 60), start % 60);
}
