import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { AppText } from "./AppText";

interface TabHeaderProps {
  title: string;
  /** Chips and icon buttons at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginLeft: "auto" },
});
