import { guardedPressAccepted } from "../store/interfaceSlice";
import { useAppStore } from "./useStore";

/** Android's double-tap timeout of 300 ms, plus the duration of the second tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a wrapper for press handlers that drops the second tap of a double tap. All guarded
 * controls share one interval, because the first tap often puts another one under the finger.
 */
export function useDoubleTapGuard(): (onPress: () => void) => () => void {
  const store = useAppStore();
  return onPress => () => {
    const now = Date.now();
    const elapsedMs = Math.abs(now - store.getState().interface.lastGuardedPressAt);
    if (elapsedMs < DOUBLE_TAP_INTERVAL_MS) return;
    store.dispatch(guardedPressAccepted(now));
    onPress();
  };
}
