import { getRow } from "../database/rows";
import { readSuggestedTaskId } from "../database/suggestedTask";
import { getLocalTime, getWeekday } from "../domain/dates";
import { type Findings, type Suggestion, suggestSession } from "../domain/insights";
import { addSuggestedTask } from "../store/insights";
import { useCalendar } from "./useCalendar";
import { useCurrentMinute } from "./useCurrentMinute";
import type { Insights } from "./useInsights";
import { useLocalQuery } from "./useLocalQuery";
import { useAppDispatch } from "./useStore";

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
  const { today, timeZone } = useCalendar();
  const time = getLocalTime(useCurrentMinute(), timeZone);

  const suggestion =
    aiInsight?.isFromToday && aiInsight.todaySuggestion.start >= time
      ? aiInsight.todaySuggestion
      : suggestSession(history, findings, getWeekday(today), time);
  const task = useLocalQuery(["suggestedTask", today, suggestion?.start], ["tasks"], database => {
    const taskId = suggestion && readSuggestedTaskId(database, today, suggestion.start);
    return taskId ? getRow(database, "tasks", taskId) : null;
  });

  return {
    // An added suggestion keeps the time at which it was added.
    suggestion: suggestion && { ...suggestion, start: task?.scheduledTime ?? suggestion.start },
    isAdded: task !== null,
    addToToday() {
      if (suggestion) dispatch(addSuggestedTask(suggestion));
    },
  };
}
