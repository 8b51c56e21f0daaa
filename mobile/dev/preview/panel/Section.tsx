import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../src/components/common/AppText";
import { Chip } from "../../../src/components/common/Chip";
import { RowGroup } from "../../../src/components/common/RowGroup";
import { SectionHeader } from "../../../src/components/common/SectionHeader";
import { spacing } from "../../../src/theme";
import type { PreviewControls } from "../controls";

export interface ControlsProps {
  controls: PreviewControls;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionHeader title={title} variant="rowTitle" />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

export function EmptyRow({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.emptyRow}>
      {text}
    </AppText>
  );
}

interface ChoiceRowProps<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.choiceRow}>
      <AppText variant="rowTitle" style={styles.choiceLabel}>
        {label}
      </AppText>
      {(Object.keys(options) as Value[]).map(option => (
        <Chip
          key={option}
          label={options[option]}
          tone="muted"
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  emptyRow: { padding: spacing.lg },
  choiceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
  },
  choiceLabel: { flexGrow: 1 },
});
