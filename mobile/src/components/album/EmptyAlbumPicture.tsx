import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes, spacing } from "../../theme";
import { Icon } from "../common/Icon";

const PRINTS = [
  { icon: "sunny", color: "break", container: "breakContainer", rotate: "-10deg" },
  { icon: "camera", color: "accent", container: "primaryContainer", rotate: "8deg" },
] as const;

/** Two overlapping instant prints. */
export function EmptyAlbumPicture(): ReactNode {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < sizes.shortWindow;
  const paperStyle = {
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px -4px ${colors.shadow}`,
  };

  return (
    <View aria-hidden style={[styles.picture, isCompact && styles.compactPicture]}>
      {PRINTS.map(({ icon, color, container, rotate }) => (
        <View key={icon} style={[styles.print, paperStyle, { transform: [{ rotate }] }]}>
          <View style={[styles.photo, { backgroundColor: colors[container] }]}>
            <Icon name={icon} size={34} color={color} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: "row", paddingVertical: spacing.sm },
  // Leaves room for the sentence and its button.
  compactPicture: { marginVertical: -42, transform: [{ scale: 0.5 }] },
  print: {
    width: 98,
    height: 114,
    marginHorizontal: -20,
    padding: 7,
    paddingBottom: 22,
    borderRadius: radius.field,
  },
  photo: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 10 },
});
