import { type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { opacities } from "../../theme";
import { usePressSuppression } from "./usePressSuppression";

interface CellPressableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * For the controls of a list or a grid. It dims at once while pressed, which spares each cell the
 * animated view of `SpringPressable`.
 */
export function CellPressable({
  role = "button",
  style,
  ...pressableProps
}: CellPressableProps): ReactNode {
  const suppressionProps = usePressSuppression();

  return (
    <Pressable
      {...pressableProps}
      {...suppressionProps}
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
