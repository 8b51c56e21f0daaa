import type { ReactNode } from "react";

import { getLocalDate } from "../../domain/dates";
import { formatCount, formatDuration } from "../../domain/format";
import { isDoubleBreak, type Timer } from "../../domain/timer";
import { useCalendar } from "../../hooks/useCalendar";
import { useTodayFocus } from "../../hooks/useStats";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { dismissLastSession } from "../../store/timer";
import { Notice } from "../common/Notice";

function formatSessionResult(minutes: number): string {
  return `You focused for ${formatCount(minutes, "minute")}`;
}

/** At most one message between sessions: the break, the suggestion to rest, or the last result. */
export function TimerNotice({ timer }: { timer: Timer }): ReactNode {
  const dispatch = useAppDispatch();
  const { today, timeZone } = useCalendar();
  const todayFocus = useTodayFocus();
  const lastSession = useAppSelector(state => state.timer.lastSession);

  if (timer.phase === "focus") return null;
  if (timer.phase === "break") {
    return (
      <Notice
        icon="cafe"
        title={
          isDoubleBreak(timer)
            ? "You earned a double break"
            : formatSessionResult(timer.focusMinutes)
        }
        message="Stand up, stretch, drink some water."
      />
    );
  }
  if (todayFocus.isRestSuggested) {
    return (
      <Notice
        icon="moon"
        title="Pip thinks that's plenty for today"
        message={`${formatDuration(todayFocus.minutes)} is well above your usual day. Rest counts too.`}
      />
    );
  }
  if (!lastSession || getLocalDate(Date.parse(lastSession.endedAt), timeZone) !== today)
    return null;
  return (
    <Notice
      icon="checkmark-circle"
      tone="primary"
      title={formatSessionResult(lastSession.actualMinutes)}
      message={lastSession.status === "completed" ? "Pip is proud of you." : "Every minute counts."}
      onDismiss={() => dispatch(dismissLastSession())}
    />
  );
}
