import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type ColorName } from "../../theme";
import { AppText } from "./AppText";
import { CellPressable } from "./CellPressable";
import { Icon, type IconName } from "./Icon";

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Truncates the title. By default it wraps. */
  titleLineCount?: number;
  /** A caption above the title. */
  overline?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  /** A decoration before the text, such as an `IconTile`. */
  leading?: ReactNode;
  /** Part of the pressable area, such as "chevron-forward". */
  trailingIcon?: IconName;
  /** A control beside the pressable area, such as a `Switch`. */
  trailing?: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount,
  overline,
  subtitle,
  subtitleColor = "textSecondary",
  value,
  icon,
  leading,
  trailingIcon,
  trailing,
  onPress,
  accessibilityLabel = [overline, title, subtitle, value].filter(Boolean).join(", "),
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={titleColor ?? "textSecondary"} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          {!!overline && (
            <AppText variant="caption" color="textSecondary">
              {overline}
            </AppText>
          )}
          <AppText variant="rowTitle" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText variant="caption" color="textSecondary">
            {value}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <CellPressable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </CellPressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
});
