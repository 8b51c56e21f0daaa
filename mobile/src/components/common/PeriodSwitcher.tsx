import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface PeriodSwitcherProps {
  title: string;
  /** Completes the buttons' names: "Previous week", "Next week". */
  unit: string;
  /** Moves by `offset` periods. */
  onShift(offset: -1 | 1): void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export function PeriodSwitcher({
  title,
  unit,
  onShift,
  hasPrevious = true,
  hasNext = true,
}: PeriodSwitcherProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        variant="plain"
        isDisabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <AppText
        role="heading"
        accessibilityLiveRegion="polite"
        variant="rowTitle"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        variant="plain"
        isDisabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the chevrons, not their touch targets, with the content's edges.
  row: { flexDirection: "row", alignItems: "center", marginHorizontal: -14 },
  title: { flex: 1 },
});
