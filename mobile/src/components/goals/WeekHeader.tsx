import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Chip } from "../common/Chip";

interface WeekHeaderProps {
  weekIndex: number;
  children: ReactNode;
}

export function WeekHeader({ weekIndex, children }: WeekHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View accessible role="heading">
        <Chip label={`Week ${weekIndex + 1}`} tone="insight" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
});
