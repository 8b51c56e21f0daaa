import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { MascotImage } from "../mascot/MascotImage";

const LEVELS = [1, 2, 3, 4, 5];
const STEP_SIZE = 48;

/** Pip at each level so far. The later ones stay a surprise. */
export function LevelTrail({ level }: { level: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={`Level ${level} of ${LEVELS.length}`}
      style={styles.trail}>
      {LEVELS.map(step => (
        <View
          key={step}
          style={[
            styles.step,
            {
              backgroundColor: colors.surface,
              borderColor: step === level ? colors.accent : colors.surface,
            },
          ]}>
          {step <= level ? (
            <MascotImage level={step} mood="idle" size={STEP_SIZE - 10} />
          ) : (
            <AppText variant="rowTitle" color="textSecondary" maxFontSizeMultiplier={1.3}>
              ?
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: "row", gap: spacing.sm },
  step: {
    width: STEP_SIZE,
    height: STEP_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2.5,
    borderRadius: radius.full,
  },
});
