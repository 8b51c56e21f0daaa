import { addDays, getLocalDate, type LocalDate, MINUTE_MS } from "../dates";
import {
  formatCount,
  formatDate,
  formatRelativeDate,
  formatTime,
  formatTimestamp,
  formatWeekdays,
  type TimeSettings,
} from "../format";
import { isSnoozed, listPrompts } from "./fires";
import { type Fire, isTimeReminder, type Reminder } from "./types";

interface LabelSettings extends TimeSettings {
  today: LocalDate;
}

/** "today at 9:30", "on Thursday at 19:00" or "on 3 February at 8:00". */
export function formatDayAndTime(timestamp: number, settings: LabelSettings): string {
  const { today, timeZone } = settings;
  const date = getLocalDate(timestamp, timeZone);
  const isWithin = (dayCount: number): boolean =>
    date >= addDays(today, -dayCount) && date <= addDays(today, dayCount);
  const day = isWithin(1)
    ? formatRelativeDate(date, today).toLowerCase()
    : `on ${formatDate(date, isWithin(6) ? "dddd" : "D MMMM")}`;
  return `${day} at ${formatTimestamp(timestamp, settings)}`;
}

/** "9:30 · Every day · 3 repeats" or "When I leave · 200 m". */
export function formatSchedule(reminder: Reminder, { uses24HourClock }: TimeSettings): string {
  const parts = isTimeReminder(reminder)
    ? [
        formatTime(reminder.time, uses24HourClock),
        reminder.date
          ? formatDate(reminder.date, "ddd D MMM")
          : formatWeekdays(reminder.weekdays ?? []),
      ]
    : [reminder.direction === "enter" ? "When I arrive" : "When I leave", `${reminder.radiusM} m`];
  if (reminder.maxRepeats > 0) parts.push(formatCount(reminder.maxRepeats, "repeat"));
  return parts.join(" · ");
}

/** "Done today at 9:32", or "No answer yesterday at 9:30". */
export function formatFire(fire: Fire, settings: LabelSettings): string {
  return fire.state === "confirmed"
    ? `Done ${formatDayAndTime(Date.parse(fire.confirmedAt ?? fire.firedAt), settings)}`
    : `No answer ${formatDayAndTime(Date.parse(fire.firedAt), settings)}`;
}

/** "9:30 · asking again in 4 min". */
export function formatPendingStatus(
  fire: Fire,
  reminder: Reminder,
  now: number,
  settings: TimeSettings,
): string {
  const firedTime = formatTimestamp(Date.parse(fire.firedAt), settings);
  const nextPrompt = listPrompts(fire, reminder).find(prompt => prompt.dueAt > now);
  if (!nextPrompt) return `${firedTime} · waiting for you`;
  if (isSnoozed(fire, now)) {
    return `${firedTime} · snoozed until ${formatTimestamp(nextPrompt.dueAt, settings)}`;
  }
  return `${firedTime} · asking again in ${Math.ceil((nextPrompt.dueAt - now) / MINUTE_MS)} min`;
}
