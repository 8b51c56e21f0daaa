export const USUAL_DAY_WINDOW_DAYS = 30;
const MIN_ACTIVE_DAY_COUNT = 3;
const MIN_RATIO = 1.5;
const MIN_EXCESS_MINUTES = 60;

/** The median of the days with any focus, or null when there are too few of them. */
export function getUsualMinutes(dailyMinutes: number[]): number | null {
  const activeDays = dailyMinutes.filter(minutes => minutes > 0).sort((a, b) => a - b);
  if (activeDays.length < MIN_ACTIVE_DAY_COUNT) return null;
  return activeDays[Math.floor(activeDays.length / 2)] ?? null;
}

export function shouldSuggestRest(todayMinutes: number, usualMinutes: number | null): boolean {
  if (usualMinutes === null) return false;
  return todayMinutes >= Math.max(usualMinutes * MIN_RATIO, usualMinutes + MIN_EXCESS_MINUTES);
}
