import { useEffect, useEffectEvent, useLayoutEffect, useState, useSyncExternalStore } from "react";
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
let presentedModalCount = 0;
const countListeners = new Set<() => void>();

function addToPresentedCount(increment: number): void {
  presentedModalCount += increment;
  countListeners.forEach(notifyListener => notifyListener());
}

function subscribeToPresentedCount(listener: () => void): () => void {
  countListeners.add(listener);
  return () => countListeners.delete(listener);
}

/** With `isDeferrable`, the entry also waits for modals that are not exiting. */
export function useModalTransition(
  isVisible: boolean,
  onDismissed?: () => void,
  isDeferrable: boolean = false,
): ModalTransition {
  const [isPresented, setIsPresented] = useState(false);
  const progress = useSharedValue(0);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  const isExiting = isPresented && !isVisible;
  const isDeferred = useSyncExternalStore(
    subscribeToPresentedCount,
    () => isDeferrable && !isPresented && presentedModalCount > 0,
  );

  useEffect(() => {
    if (!isPresented) return;
    addToPresentedCount(1);
    return () => addToPresentedCount(-1);
  }, [isPresented]);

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
    if (!isVisible || isDeferred) return;
    const delayMs =
      exitingModalCount > 0 || isDeferrable ? EXIT_DURATION_MS + NATIVE_DISMISSAL_MS : 0;
    const timeout = setTimeout(() => {
      setIsPresented(true);
      progress.set(withSpring(1, { ...springConfig, dampingRatio: 1 }));
    }, delayMs);
    return () => clearTimeout(timeout);
  }, [isVisible, isDeferrable, isDeferred, progress]);

  return { isPresented, progress };
}
