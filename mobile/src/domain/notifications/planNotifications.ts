import { getWeekday, HOUR_MS, SECOND_MS } from "../dates";
import { getExpiryTime, isAnswered } from "../reminders/fires";
import { createFire, listUpcomingOccurrences, type Occurrence } from "../reminders/occurrences";
import { type Fire, isTimeReminder, type Reminder, type TimeReminder } from "../reminders/types";
import { selectWithinBudget, selectWithRefillRequest } from "./budget";
import {
  planFireNotifications,
  planRepeatingTriggers,
  type RepeatingPlan,
} from "./reminderNotifications";
import { type NotifiableTask, planTaskNotifications } from "./taskNotifications";
import type { PlannedNotification } from "./types";

/** Holds every weekday twice, whatever the clock changes. */
export const HORIZON_DAY_COUNT = 15;
const HORIZON_MS = HORIZON_DAY_COUNT * 24 * HOUR_MS;
/** Leaves 10 of the budget to the timer, tasks and repeats. */
const MAX_REPEATING_TRIGGER_COUNT = 40;
/** Two clock ticks: the time before a phase end at which the open app takes its sound over. */
const FOREGROUND_HANDOVER_MS = 2 * SECOND_MS;

export interface PlanInput {
  now: number;
  timeZone: string;
  platform: "ios" | "android";
  isInForeground: boolean;
  /** Those of the timer and of the running block. */
  clockNotifications: PlannedNotification[];
  reminders: Reminder[];
  /** The pending fires and the recent ones, advanced to `now`. */
  fires: Fire[];
  /** The recent occurrences that this phone's wall clock has reached, in any zone. */
  reachedFireIds: string[];
  /** Includes the routines' days of the next `HORIZON_DAY_COUNT` days. */
  tasks: NotifiableTask[];
}

export interface NotificationPlan {
  /** What must wait for its trigger. */
  upcoming: PlannedNotification[];
  /** What is already due and still relevant. */
  due: PlannedNotification[];
  /** When time alone next changes a fire or the plan, and the horizon at the latest. */
  validUntil: number;
}

interface Schedule {
  reminder: TimeReminder;
  occurrences: Occurrence[];
  repeating: RepeatingPlan;
}

export function isPhaseEnd({ kind }: PlannedNotification): boolean {
  return kind === "timer" || kind === "alarm";
}

function listSchedules(input: PlanInput, settledFireIds: Set<string>): Schedule[] {
  const { now, timeZone } = input;
  const timeReminders = input.reminders.filter(isTimeReminder).filter(({ enabled }) => enabled);
  const oneShotSchedules = timeReminders.map(reminder => ({
    reminder,
    occurrences: listUpcomingOccurrences(reminder, now, HORIZON_MS, timeZone),
    repeating: { triggers: [], weekdays: [] },
  }));
  if (input.platform === "android") return oneShotSchedules;

  const schedules = oneShotSchedules.map(({ reminder, occurrences }) => ({
    reminder,
    occurrences,
    repeating: planRepeatingTriggers(reminder, occurrences, settledFireIds, timeZone),
  }));
  const triggerCount = schedules.flatMap(({ repeating }) => repeating.triggers).length;
  return triggerCount <= MAX_REPEATING_TRIGGER_COUNT ? schedules : oneShotSchedules;
}

/** True when something recurs past the horizon with no repeating trigger to carry it on. */
function isLimitedByHorizon(schedules: Schedule[], tasks: NotifiableTask[]): boolean {
  return (
    tasks.some(task => task.routineId && task.notifyAtTime) ||
    schedules.some(
      ({ reminder, repeating }) => repeating.weekdays.length < (reminder.weekdays?.length ?? 0),
    )
  );
}

/** In the foreground the app plays the chime or the alarm itself, and one sound is enough. */
function planClockNotifications(input: PlanInput): {
  notifications: PlannedNotification[];
  handoverTimes: number[];
} {
  const supported = input.clockNotifications.filter(
    ({ kind }) => kind !== "countdown" || input.platform === "android",
  );
  const phaseEnds = input.isInForeground ? supported.filter(isPhaseEnd) : [];
  const handedOver = phaseEnds.filter(({ fireAt }) => fireAt - FOREGROUND_HANDOVER_MS <= input.now);
  return {
    notifications: supported.filter(notification => !handedOver.includes(notification)),
    handoverTimes: phaseEnds.map(({ fireAt }) => fireAt - FOREGROUND_HANDOVER_MS),
  };
}

/** Maps the app's state to the notifications that the system should hold. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { now, fires, tasks } = input;
  // An unanswered fire from a phone in another zone, or from a fast clock, settles nothing here.
  const answeredFireIds = fires.filter(isAnswered).map(fire => fire.id);
  const settledFireIds = new Set([...input.reachedFireIds, ...answeredFireIds]);
  const schedules = listSchedules(input, settledFireIds);
  const clock = planClockNotifications(input);

  const firsts = planTaskNotifications(tasks, input.timeZone);
  const repeats: PlannedNotification[] = [];
  const changeTimes = [...clock.handoverTimes];

  function addFire(fire: Fire, reminder: Reminder, hasRepeatingTrigger: boolean): void {
    const [first, ...others] = planFireNotifications(fire, reminder);
    if (first && !hasRepeatingTrigger) firsts.push(first);
    repeats.push(...others);
  }

  const openFireIds = new Set<string>();
  for (const { reminder, occurrences, repeating } of schedules) {
    for (const { fireId, date, dueAt } of occurrences) {
      changeTimes.push(dueAt);
      if (settledFireIds.has(fireId)) continue;
      openFireIds.add(fireId);
      const fire = createFire(fireId, reminder.id, dueAt);
      addFire(fire, reminder, repeating.weekdays.includes(getWeekday(date)));
    }
  }
  for (const fire of fires) {
    const reminder = input.reminders.find(({ id }) => id === fire.reminderId);
    if (!reminder) continue;
    if (!openFireIds.has(fire.id)) addFire(fire, reminder, false);
    if (fire.state === "pending") changeTimes.push(getExpiryTime(fire, reminder));
  }

  const isUpcoming = ({ fireAt }: PlannedNotification): boolean => fireAt > now;
  const triggers = schedules.flatMap(({ repeating }) => repeating.triggers);
  const candidates = {
    reserved: [...clock.notifications.filter(isUpcoming), ...triggers],
    firsts: firsts.filter(isUpcoming),
    repeats: repeats.filter(isUpcoming),
  };
  const plannedUntil = isLimitedByHorizon(schedules, tasks) ? now + HORIZON_MS : Infinity;

  return {
    upcoming:
      input.platform === "ios"
        ? selectWithRefillRequest(candidates, now, plannedUntil)
        : selectWithinBudget(candidates, now),
    due: [...clock.notifications, ...firsts, ...repeats].filter(({ fireAt }) => fireAt <= now),
    validUntil: Math.min(now + HORIZON_MS, ...changeTimes.filter(time => time > now)),
  };
}
