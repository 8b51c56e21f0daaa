import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { AppText } from "../components/common/AppText";
import { Icon } from "../components/common/Icon";
import { SpringPressable } from "../components/common/SpringPressable";
import { PendingFireDot } from "../components/reminders/PendingFireDot";
import { useTheme } from "../contexts/ThemeContext";
import { radius, spacing, springConfig } from "../theme";
import type { TabParamList } from "./routes";

interface TabButtonProps {
  routeName: keyof TabParamList;
  routeKey: string;
  isSelected: boolean;
  navigation: BottomTabBarProps["navigation"];
}

const TABS = {
  FocusTab: { label: "Focus", icon: "timer" },
  PlanTab: { label: "Plan", icon: "checkbox" },
  AlbumTab: { label: "Album", icon: "images" },
  RemindersTab: { label: "Reminders", icon: "notifications" },
  MeTab: { label: "Me", icon: "person" },
} as const;

/** The longest label just fits a bar of this width, so labels scale only into any extra width. */
const MIN_BAR_WIDTH = 325;

// The bar renders twice on every navigation, which changes at most two of its buttons.
const TabButton = memo(function TabButton({
  routeName,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  const { label, icon } = TABS[routeName];
  const color = isSelected ? "primary" : "textSecondary";
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isSelected ? 1 : 0, springConfig),
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.6, springConfig) }],
  }));

  function selectTab(): void {
    // The selected tab's stack listens for this event, and pops to its first screen.
    navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(routeName);
  }

  return (
    <SpringPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      pressedScale={0.92}
      onPress={selectTab}
      style={styles.tab}>
      <View style={styles.icon}>
        <Animated.View
          style={[styles.pill, { backgroundColor: colors.primaryContainer }, pillStyle]}
        />
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        {routeName === "RemindersTab" && <PendingFireDot />}
      </View>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.max(1, width / MIN_BAR_WIDTH)}>
        {label}
      </AppText>
    </SpringPressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const barStyle = {
    paddingBottom: Math.max(spacing.sm, insets.bottom),
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name as keyof TabParamList}
          routeKey={route.key}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 7 },
  icon: { width: 56, height: 32, alignItems: "center", justifyContent: "center" },
  pill: { position: "absolute", inset: 0, borderRadius: radius.full },
});
