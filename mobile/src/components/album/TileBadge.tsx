import { Ionicons } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { darkTheme, radius } from "../../theme";
import { AppText } from "../common/AppText";
import type { IconName } from "../common/Icon";

export interface TileBadgeProps {
  label: string;
  icon?: IconName;
  needsAttention?: boolean;
}

// The badge lies on a photo, so it looks the same in both themes.
const { colors } = darkTheme;

export function TileBadge({ label, icon, needsAttention = false }: TileBadgeProps): ReactNode {
  const color = needsAttention ? colors.onBreak : colors.text;
  const backgroundColor = needsAttention ? colors.break : colors.scrim;

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Ionicons aria-hidden name={icon} size={12} color={color} />}
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 3,
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
