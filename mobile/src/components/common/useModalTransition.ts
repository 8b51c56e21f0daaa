import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from "react";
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
// Updated before the render, so that of two entries that are due together the second sees the first.
const presentedModalIds = new Set<string>();
const presentationListeners = new Set<() => void>();

function recordPresentation(modalId: string, isPresented: boolean): void {
  if (isPresented) presentedModalIds.add(modalId);
  else presentedModalIds.delete(modalId);
  presentationListeners.forEach(notifyListener => notifyListener());
}

function subscribeToPresentations(listener: () => void): () => void {
  presentationListeners.add(listener);
  return () => presentationListeners.delete(listener);
}

function isBlockedByOtherModal(modalId: string): boolean {
  return presentedModalIds.size > 0 && !presentedModalIds.has(modalId);
}

/** With `isDeferrable`, the entry also waits for modals that are not exiting. */
export function useModalTransition(
  isVisible: boolean,
  onDismissed?: () => void,
  isDeferrable: boolean = false,
): ModalTransition {
  const modalId = useId();
  const [isPresented, setIsPresented] = useState(false);
  const progress = useSharedValue(0);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  const isExiting = isPresented && !isVisible;
  const isDeferred = useSyncExternalStore(
    subscribeToPresentations,
    () => isDeferrable && isBlockedByOtherModal(modalId),
  );

  useEffect(() => () => recordPresentation(modalId, false), [modalId]);

  // A layout effect, so that it precedes the entry effect of a modal that opens in the same render.
  useLayoutEffect(() => {
    if (!isExiting) return;
    exitingModalCount += 1;
    progress.set(withTiming(0, { duration: EXIT_DURATION_MS }));
    const timeout = setTimeout(() => {
      recordPresentation(modalId, false);
      setIsPresented(false);
      setTimeout(() => notifyDismissed(), NATIVE_DISMISSAL_MS);
    }, EXIT_DURATION_MS);
    return () => {
      exitingModalCount -= 1;
      clearTimeout(timeout);
    };
  }, [isExiting, modalId, progress]);

  useEffect(() => {
    if (!isVisible || isDeferred) return;
    const delayMs =
      exitingModalCount > 0 || isDeferrable ? EXIT_DURATION_MS + NATIVE_DISMISSAL_MS : 0;
    const timeout = setTimeout(() => {
      if (isDeferrable && isBlockedByOtherModal(modalId)) return;
      recordPresentation(modalId, true);
      setIsPresented(true);
      progress.set(withSpring(1, { ...springConfig, dampingRatio: 1 }));
    }, delayMs);
    return () => clearTimeout(timeout);
  }, [isVisible, isDeferrable, isDeferred, modalId, progress]);

  return { isPresented, progress };
}
