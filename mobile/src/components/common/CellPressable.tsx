import { createContext, useContext, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { opacities } from "../../theme";

export interface CellPressableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** True around content that is being swiped, where the end of the swipe must not count as a press. */
export const PressSuppressionContext = createContext(false);

/**
 * For the controls of a list or a grid. It dims at once while pressed, and mounts several times
 * faster than `SpringPressable`.
 */
export function CellPressable({
  role = "button",
  style,
  ...pressableProps
}: CellPressableProps): ReactNode {
  const isPressSuppressed = useContext(PressSuppressionContext);

  return (
    <Pressable
      {...pressableProps}
      {...(isPressSuppressed && { onPress: undefined, onLongPress: undefined })}
      role={role}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
