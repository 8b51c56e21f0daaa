import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { AppText } from "../components/common/AppText";
import { SpringPressable } from "../components/common/SpringPressable";
import { useTheme } from "../contexts/ThemeContext";
import { radius, spacing, springConfig } from "../theme";

interface TabButtonProps {
  label: string;
  icon: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

const ICON_SIZE = 22;
/** The longest label just fits a bar of this width, so labels scale only into any extra width. */
const MIN_BAR_WIDTH = 325;

function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isSelected ? 1 : 0, springConfig),
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.6, springConfig) }],
  }));

  return (
    <SpringPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      pressedScale={0.92}
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.icon}>
        <Animated.View
          style={[styles.pill, { backgroundColor: colors.primaryContainer }, pillStyle]}
        />
        {icon}
      </View>
      <AppText
        variant="label"
        color={isSelected ? "primary" : "textSecondary"}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.max(1, width / MIN_BAR_WIDTH)}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const barStyle = {
    paddingBottom: Math.max(spacing.sm, insets.bottom),
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? colors.primary : colors.textSecondary;

        function selectTab(): void {
          // The selected tab's stack listens for this event, and pops to its first screen.
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        }

        return (
          <TabButton
            key={route.key}
            label={options?.title ?? route.name}
            icon={options?.tabBarIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 7 },
  icon: { width: 56, height: 32, alignItems: "center", justifyContent: "center" },
  pill: { position: "absolute", inset: 0, borderRadius: radius.full },
});
