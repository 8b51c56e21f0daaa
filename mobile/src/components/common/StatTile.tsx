import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  onPress?(): void;
}

/** One figure, for a `ButtonRow`. */
export const StatTile = memo(function StatTile({
  label,
  value,
  unit = "",
  onPress,
}: StatTileProps): ReactNode {
  return (
    <Card
      accessibilityLabel={`${label}: ${value} ${unit}`.trim()}
      onPress={onPress}
      style={styles.tile}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant={unit ? "figure" : "heading"}>{value}</AppText>
        {!!unit && (
          <AppText variant="caption" color="textSecondary">
            {unit}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: "center", paddingVertical: 13 },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
