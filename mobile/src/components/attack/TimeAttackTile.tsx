import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";

/** For a `ButtonRow`. */
export const TimeAttackTile = memo(function TimeAttackTile(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card
      accessibilityLabel="Time-attack"
      onPress={() => navigation.navigate("TimeAttack")}
      style={styles.tile}>
      <Icon name="flash" color="break" />
      <View style={styles.texts}>
        <AppText variant="rowTitle">Time-attack</AppText>
        <AppText variant="caption" color="textSecondary">
          Beat the clock
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 13,
  },
  texts: { flexShrink: 1 },
});
