import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

interface ButtonRowProps {
  /** The one button that takes the free width. By default all buttons share it. */
  growingIndex?: number;
  children: ReactNode;
}

/** Lays buttons or tiles out side by side, and stacks them when their text no longer fits. */
export function ButtonRow({ growingIndex, children }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            growingIndex === undefined && styles.equalCell,
            growingIndex === index && styles.growingCell,
          ]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, maxWidth: "100%" },
  equalCell: { minWidth: "46%" },
  growingCell: { flexGrow: 100 },
});
