import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MAX_EARLIER_COUNT } from "../../database/tasks";
import { sizes, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { CellPressable } from "../common/CellPressable";
import { Icon } from "../common/Icon";

interface EarlierToggleProps {
  count: number;
  isExpanded: boolean;
  onPress(): void;
}

export function EarlierToggle({ count, isExpanded, onPress }: EarlierToggleProps): ReactNode {
  const countText = count < MAX_EARLIER_COUNT ? String(count) : `${MAX_EARLIER_COUNT - 1}+`;

  return (
    <CellPressable aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <Icon
        name={isExpanded ? "chevron-down" : "chevron-forward"}
        size={16}
        color="textSecondary"
      />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {`${countText} from earlier days`}
      </AppText>
    </CellPressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  label: { flexShrink: 1 },
});
