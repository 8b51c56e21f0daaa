import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { sizes, spacing } from "../../theme";
import { CheckCircle } from "./CheckCircle";
import { SpringPressable } from "./SpringPressable";

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  style?: StyleProp<ViewStyle>;
  /** Shown after the circle, as part of the touch target. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  style,
  children,
}: CheckboxProps): ReactNode {
  const { haptics } = useServices();

  function toggleCheckbox(): void {
    haptics.playHaptic(isChecked ? "selection" : "success");
    onChange(!isChecked);
  }

  return (
    <SpringPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleCheckbox}
      style={[styles.target, style]}>
      <CheckCircle isChecked={isChecked} />
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
