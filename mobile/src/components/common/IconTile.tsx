import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, tones, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { useIsCompactWidth } from "./useScaledWindowWidth";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

/** Decorative. With large text on a narrow phone it renders nothing, so that words still fit. */
export function IconTile({ icon, tone = "primary" }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const isCompactWidth = useIsCompactWidth();

  if (isCompactWidth) return null;
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].container] }]}>
      <Icon name={icon} color={tones[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
});
