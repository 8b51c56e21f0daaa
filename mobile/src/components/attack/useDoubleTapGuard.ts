import { useAppDispatch } from "../../hooks/useStore";
import { acceptRunPress } from "../../store/run";

/**
 * Returns a wrapper for press handlers that drops the second tap of a double tap. All controls of a
 * run share one interval, because the first tap often puts another button under the finger.
 */
export function useDoubleTapGuard(): (onPress: () => void) => () => void {
  const dispatch = useAppDispatch();
  return onPress => () => {
    if (dispatch(acceptRunPress())) onPress();
  };
}
