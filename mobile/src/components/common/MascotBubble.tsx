import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import type { MascotImageMood } from "../mascot/mascotStills";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { UserMascot } from "./UserMascot";
import { useIsCompactWidth, useScaledWindowWidth } from "./useScaledWindowWidth";

interface MascotBubbleProps {
  title: string;
  message: string;
  mood?: MascotImageMood;
}

const MAX_MASCOT_SIZE = 96;

export function MascotBubble({ title, message, mood }: MascotBubbleProps): ReactNode {
  const mascotSize = Math.min(MAX_MASCOT_SIZE, Math.round(useScaledWindowWidth() / 4));
  const isCompactWidth = useIsCompactWidth();

  return (
    <View style={styles.row}>
      {!isCompactWidth && <UserMascot mood={mood} size={mascotSize} />}
      <Card accessibilityLabel={`${title}. ${message}`} style={styles.bubble}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bubble: { flex: 1, borderBottomLeftRadius: 6 },
});
