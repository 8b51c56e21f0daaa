import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** "close" is for flows that cover the tabs, "minimize" for one that keeps running. All go back. */
  leadingButton?: keyof typeof LEADING_BUTTONS;
  /** One `IconButton` at the end of the row. */
  action?: ReactNode;
}

/** The header does not scroll, so its text scales less and leaves the height to the content. */
const MAX_FONT_SCALE = 1.3;

const LEADING_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
  minimize: { icon: "chevron-down", label: "Minimize" },
} as const;

export function StackHeader({
  title,
  subtitle,
  leadingButton = "back",
  action,
}: StackHeaderProps): ReactNode {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="footnote"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
