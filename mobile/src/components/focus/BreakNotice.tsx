import type { ReactNode } from "react";

import { isDoubleBreak, type ActiveTimer } from "../../domain/timer";
import { Notice } from "../common/Notice";
import { formatSessionResult } from "./formatSessionResult";

export function BreakNotice({ timer }: { timer: ActiveTimer }): ReactNode {
  const title = isDoubleBreak(timer)
    ? "You earned a double break"
    : formatSessionResult(timer.focusMinutes);
  return <Notice icon="cafe" title={title} message="Stand up, stretch, drink some water." />;
}
