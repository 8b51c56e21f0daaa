import { useState, type ReactNode } from "react";

import type { Countdown } from "../../domain/countdown";
import { MINUTE_MS } from "../../domain/dates";
import { formatCount, formatCountdown } from "../../domain/format";
import { typography, type ColorName } from "../../theme";
import { AppText } from "./AppText";
import { useCountdownTick } from "./useCountdownTick";

interface ClockTextProps {
  countdown: Countdown;
  /** The digits shrink to stay on one line within this width. */
  maxWidth: number;
  color?: ColorName;
}

/** The advance width of Nunito's digits and colon, in ems. */
const DIGIT_WIDTH = 0.6;
const COLON_WIDTH = 0.3;

/** The only component that re-renders each second. */
export function ClockText({ countdown, maxWidth, color }: ClockTextProps): ReactNode {
  const [remainingMs, setRemainingMs] = useState(countdown.durationMs);
  useCountdownTick(countdown, setRemainingMs);

  const text = formatCountdown(remainingMs);
  const widthInEms = (text.length - 1) * DIGIT_WIDTH + COLON_WIDTH;
  const fontSize = Math.min(typography.clock.fontSize, Math.floor(maxWidth / widthInEms));

  return (
    <AppText
      role="timer"
      // Whole minutes, so that a screen reader does not speak every second.
      aria-label={`${formatCount(Math.ceil(remainingMs / MINUTE_MS), "minute")} left`}
      variant="clock"
      color={color}
      numberOfLines={1}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}>
      {text}
    </AppText>
  );
}
