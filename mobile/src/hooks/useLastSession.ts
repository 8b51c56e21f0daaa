import { getLocalDate } from "../domain/dates";
import type { TimerState } from "../store/timerSlice";
import { useCalendar } from "./useCalendar";
import { useAppSelector } from "./useStore";

/** The session that ended last, until it is dismissed, another starts or its day ends. */
export function useLastSession(): TimerState["lastSession"] {
  const { today, timeZone } = useCalendar();
  const session = useAppSelector(state => state.timer.lastSession);
  return session && getLocalDate(Date.parse(session.endedAt), timeZone) === today ? session : null;
}
