import { useEffectEvent, useLayoutEffect } from "react";

import { getRemainingMs, type Countdown } from "../../domain/countdown";
import { SECOND_MS } from "../../domain/dates";
import { useAppSelector } from "../../hooks/useStore";

/**
 * Calls `onTick` at once, then each time the remaining time crosses a whole second. It sleeps while
 * `countdown` is paused or the app is in the background.
 */
export function useCountdownTick(
  countdown: Countdown,
  onTick: (remainingMs: number) => void,
): void {
  const isInForeground = useAppSelector(state => state.device.isInForeground);
  const notifyTick = useEffectEvent(onTick);

  useLayoutEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function handleTick(): void {
      const remainingMs = getRemainingMs(countdown, Date.now());
      notifyTick(remainingMs);
      if (countdown.isPaused || !isInForeground || remainingMs === 0) return;
      timeout = setTimeout(handleTick, remainingMs % SECOND_MS || SECOND_MS);
    }

    handleTick();
    return () => clearTimeout(timeout);
  }, [countdown, isInForeground]);
}
