import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { CellPressable } from "../common/CellPressable";
import { Icon, type IconName } from "../common/Icon";

interface ValueRowProps {
  label: string;
  icon?: IconName;
  value: string | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  onPress(): void;
}

/** A form row that opens a picker. */
export function ValueRow({ label, icon, value, placeholder, onPress }: ValueRowProps): ReactNode {
  return (
    <CellPressable
      aria-label={`${label}, ${value ?? placeholder}`}
      onPress={onPress}
      style={styles.row}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      <AppText variant={value ? "button" : "body"} color={value ? "primary" : "textSecondary"}>
        {value ?? placeholder}
      </AppText>
    </CellPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1 },
});
