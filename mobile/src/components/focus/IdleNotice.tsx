import type { ReactNode } from "react";

import { formatDuration } from "../../domain/format";
import { useLastSession } from "../../hooks/useLastSession";
import { useTodayFocus } from "../../hooks/useStats";
import { useAppDispatch } from "../../hooks/useStore";
import { dismissLastSession } from "../../store/timer";
import { Notice } from "../common/Notice";
import { formatSessionResult } from "./formatSessionResult";

/** At most one message between sessions: the suggestion to rest, or else the last result. */
export function IdleNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const todayFocus = useTodayFocus();
  const lastSession = useLastSession();

  if (todayFocus.isRestSuggested) {
    return (
      <Notice
        icon="moon"
        title="Pip thinks that's plenty for today"
        message={`${formatDuration(todayFocus.minutes)} is well above your usual day. Rest counts too.`}
      />
    );
  }
  if (!lastSession) return null;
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
