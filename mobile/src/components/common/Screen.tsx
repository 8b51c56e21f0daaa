import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../contexts/ThemeContext";
import { sizes, spacing } from "../../theme";
import { FAB_CLEARANCE } from "./Fab";

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. It does not scroll. */
  header?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of every screen: safe areas, page margins, card spacing and keyboard avoidance. */
export function Screen({
  header,
  footer,
  fab,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!!header && <View style={[styles.column, styles.header]}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              !!fab && styles.fabClearance,
              contentStyle,
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
        )}
        {!!footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
      {fab}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.page,
  },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.page },
  fabClearance: { paddingBottom: FAB_CLEARANCE },
  footer: { paddingVertical: spacing.md },
});
