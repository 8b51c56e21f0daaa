import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { useSharedValue, withSpring, withTiming, type SharedValue } from "react-native-reanimated";

import { springConfig } from "../../theme";

interface ModalTransition {
  /** Stays true until the exit animation has ended. */
  isPresented: boolean;
  /** 0 when hidden and 1 when fully shown. */
  progress: SharedValue<number>;
}

const EXIT_DURATION_MS = 180;
const NATIVE_DISMISSAL_MS = 80;

// iOS refuses to present a modal while a sibling is on screen, so an entry waits for any exit.
let exitingModalCount = 0;

export function useModalTransition(isVisible: boolean, onDismissed?: () => void): ModalTransition {
  const [isPresented, setIsPresented] = useState(false);
  const progress = useSharedValue(0);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  const isExiting = isPresented && !isVisible;

  // A layout effect, so that it precedes the entry effect of a modal that opens in the same render.
  useLayoutEffect(() => {
    if (!isExiting) return;
    exitingModalCount += 1;
    progress.set(withTiming(0, { duration: EXIT_DURATION_MS }));
    const timeout = setTimeout(() => {
      setIsPresented(false);
      setTimeout(() => notifyDismissed(), NATIVE_DISMISSAL_MS);
    }, EXIT_DURATION_MS);
    return () => {
      exitingModalCount -= 1;
      clearTimeout(timeout);
    };
  }, [isExiting, progress]);

  useEffect(() => {
    if (!isVisible) return;
    const delayMs = exitingModalCount > 0 ? EXIT_DURATION_MS + NATIVE_DISMISSAL_MS : 0;
    const timeout = setTimeout(() => {
      setIsPresented(true);
      progress.set(withSpring(1, { ...springConfig, dampingRatio: 1 }));
    }, delayMs);
    return () => clearTimeout(timeout);
  }, [isVisible, progress]);

  return { isPresented, progress };
}
