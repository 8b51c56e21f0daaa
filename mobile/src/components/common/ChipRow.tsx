import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

interface ChipRowProps {
  /** The accessible name of the choice. */
  label: string;
  children: ReactNode;
}

/** A wrapping radio group of `Chip`s that have `isSelected`. */
export function ChipRow({ label, children }: ChipRowProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.sm },
});
