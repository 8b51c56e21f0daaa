import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { RoutineDraft } from "../../domain/routines";
import { spacing, tones } from "../../theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { TEMPLATE_OPTIONS } from "./templateOptions";

export function TemplatePicker({ onSelect }: { onSelect(draft: RoutineDraft): void }): ReactNode {
  return (
    <View style={styles.row}>
      {TEMPLATE_OPTIONS.map(({ label, icon, tone, draft }) => (
        <Card
          key={label}
          tone={tone}
          accessibilityLabel={`${label} template`}
          onPress={() => onSelect(draft)}
          style={styles.card}>
          <Icon name={icon} color={tones[tone].content} />
          <AppText variant="captionStrong" color={tones[tone].content} maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  card: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    minWidth: "30%",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
