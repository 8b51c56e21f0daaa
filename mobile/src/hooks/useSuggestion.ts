import { v5 as generateNameBasedId } from "uuid";

import { getLocalTime, getWeekday } from "../domain/dates";
import { type Findings, type Suggestion, suggestSession } from "../domain/insights";
import { createTask } from "../store/tasks";
import { useCalendar } from "./useCalendar";
import { useCurrentMinute } from "./useCurrentMinute";
import type { Insights } from "./useInsights";
import { useAppDispatch } from "./useStore";
import { useTask } from "./useTasks";
import { useUser } from "./useUser";

interface TodaySuggestion {
  /** Null when the day has no suitable time left. */
  suggestion: Suggestion | null;
  isAdded: boolean;
  addToToday(): void;
}

/** The AI's suggestion until its time has passed, and after that the phone's. */
export function useSuggestion(
  { history, aiInsight }: Insights,
  findings: Findings,
): TodaySuggestion {
  const dispatch = useAppDispatch();
  const user = useUser();
  const { today, timeZone } = useCalendar();
  const time = getLocalTime(useCurrentMinute(), timeZone);

  const suggestion =
    aiInsight?.isFromToday && aiInsight.todaySuggestion.start >= time
      ? aiInsight.todaySuggestion
      : suggestSession(history, findings, getWeekday(today), time);
  // The same on every tap and on every phone, so that a suggestion becomes one task.
  const taskId = user && suggestion && generateNameBasedId(`${today}T${suggestion.start}`, user.id);
  const task = useTask(taskId);

  function addToToday(): void {
    if (!suggestion || !taskId) return;
    dispatch(
      createTask({
        id: taskId,
        title: "Focus session",
        scheduledTime: suggestion.start,
        estimatedMinutes: suggestion.minutes,
        notifyAtTime: true,
      }),
    );
  }

  return { suggestion, isAdded: task !== null, addToToday };
}
