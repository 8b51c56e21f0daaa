import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "./AppText";

interface SectionHeaderProps {
  title: string;
  /** A caption after the title, such as a date. */
  detail?: string;
  variant?: "heading" | "rowTitle";
  trailing?: ReactNode;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  detail,
  variant = "heading",
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant={variant}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingTop: spacing.xs },
  titles: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
