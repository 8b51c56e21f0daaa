import { createContext, useContext } from "react";
import type { PressableProps } from "react-native";

/** True around content that is being swiped, where the end of the swipe must not count as a press. */
export const PressSuppressionContext = createContext(false);

/** Spread the result after a Pressable's other props. */
export function usePressSuppression(): Pick<PressableProps, "onPress" | "onLongPress"> {
  return useContext(PressSuppressionContext) ? { onPress: undefined, onLongPress: undefined } : {};
}
