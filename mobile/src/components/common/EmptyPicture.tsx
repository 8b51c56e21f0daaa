import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, sizes, tones, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { UserMascot } from "./UserMascot";

interface EmptyPictureProps {
  /** What the empty screen will hold. They float on the left and on the right of Pip. */
  icons: [IconName, IconName];
  tone?: Tone;
}

const REGULAR_SIZE = 184;
const SHORT_WINDOW_SIZE = 128;

/** The `picture` of an `EmptyState` on first use. */
export function EmptyPicture({ icons, tone = "primary" }: EmptyPictureProps): ReactNode {
  const { colors } = useTheme();
  const size = useWindowDimensions().height < sizes.shortWindow ? SHORT_WINDOW_SIZE : REGULAR_SIZE;
  const { container, content } = tones[tone];

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[container] }]}>
      {/* The artwork leaves room above Pip for the later levels. */}
      <View style={{ marginTop: -size * 0.1 }}>
        <UserMascot size={Math.round(size * 0.8)} />
      </View>
      {icons.map((icon, index) => (
        <View
          key={icon}
          style={[
            styles.badge,
            index === 0 ? styles.leftBadge : styles.rightBadge,
            { backgroundColor: colors.surface },
          ]}>
          <Icon name={icon} size={24} color={content} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
  badge: { position: "absolute", padding: 11, borderRadius: radius.field },
  leftBadge: { left: -24, bottom: "14%", transform: [{ rotate: "-10deg" }] },
  rightBadge: { right: -20, top: "6%", transform: [{ rotate: "10deg" }] },
});
