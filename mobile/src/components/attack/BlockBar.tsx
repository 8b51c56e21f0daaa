import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import type { Block } from "../../domain/blocks";
import { type ColorName, radius, spacing } from "../../theme";

const SEGMENT_COLORS: Record<Block["state"], ColorName> = {
  done: "chartSelection",
  active: "accent",
  missed: "break",
  pending: "divider",
};

/** One segment per block, as wide as the block is long. The text around it says the same. */
export function BlockBar({ blocks }: { blocks: Block[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {blocks.map(({ minutes, state }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flex: minutes, backgroundColor: colors[SEGMENT_COLORS[state]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.xs },
  segment: { minWidth: 10, height: 10, borderRadius: radius.full },
});
