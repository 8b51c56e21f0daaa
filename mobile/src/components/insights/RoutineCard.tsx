import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";

interface RoutineCardProps {
  description: string;
  onCreate(): void;
}

export function RoutineCard({ description, onCreate }: RoutineCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="rowTitle">
          A routine to try
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Button
        label="Make it a routine"
        icon="repeat"
        variant="tonal"
        isCompact
        onPress={onCreate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: 2 },
});
