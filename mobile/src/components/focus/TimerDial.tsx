import { memo, useMemo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { startCountdown } from "../../domain/countdown";
import type { Timer } from "../../domain/timer";
import { useLevel } from "../../hooks/useLevel";
import { useAppSelector } from "../../hooks/useStore";
import type { ColorName } from "../../theme";
import { AppText } from "../common/AppText";
import { ClockText } from "../common/ClockText";
import { ProgressRing } from "../common/ProgressRing";
import { Mascot } from "../mascot/Mascot";

interface TimerDialProps {
  timer: Timer;
  /** The length shown while `timer` is idle. */
  nextSessionMinutes: number;
}

const PHASE_LABELS: Record<Timer["phase"], { text: string; color: ColorName }> = {
  idle: { text: "Ready to focus", color: "textSecondary" },
  focus: { text: "Focus", color: "primary" },
  break: { text: "Break", color: "breakText" },
};

const MIN_SIZE = 188;
const MAX_SIZE = 300;
/** The header, tab bar, one card and the buttons, which all stay in view with the ring. */
const RESERVED_HEIGHT = 380;

/** The ring, with Pip, the remaining time and the phase inside it. */
export const TimerDial = memo(function TimerDial({
  timer,
  nextSessionMinutes,
}: TimerDialProps): ReactNode {
  const level = useLevel();
  const celebrationCount = useAppSelector(state => state.interface.celebrationCount);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const size = Math.min(MAX_SIZE, Math.max(MIN_SIZE, freeHeight));

  const isPaused = timer.phase !== "idle" && timer.countdown.isPaused;
  const countdown = useMemo(
    () =>
      timer.phase === "idle"
        ? { ...startCountdown(nextSessionMinutes, 0), isPaused: true }
        : timer.countdown,
    [timer, nextSessionMinutes],
  );
  const label = PHASE_LABELS[timer.phase];

  return (
    <View style={{ paddingTop: Math.min(40, Math.max(0, (freeHeight - size) / 2)) }}>
      <ProgressRing
        countdown={countdown}
        size={size}
        tone={timer.phase === "break" ? "break" : "focus"}>
        <View style={[styles.content, { marginTop: -size * 0.04 }]}>
          <Mascot
            level={level}
            mood={isPaused ? "idle" : timer.phase}
            size={Math.round(size * 0.46)}
            celebrationCount={celebrationCount}
          />
          <ClockText
            countdown={countdown}
            maxWidth={size * 0.54}
            color={isPaused ? "textSecondary" : "text"}
          />
          <AppText
            accessibilityLiveRegion="polite"
            variant={size < 260 ? "label" : "rowTitle"}
            color={label.color}
            maxFontSizeMultiplier={1.15}
            style={styles.label}>
            {isPaused ? `${label.text} paused` : label.text}
          </AppText>
        </View>
      </ProgressRing>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: "center" },
  label: { marginTop: -4 },
});
