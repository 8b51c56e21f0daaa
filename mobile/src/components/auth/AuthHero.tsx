import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { radius, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { useIsKeyboardVisible } from "../common/useIsKeyboardVisible";
import { MascotImage } from "../mascot/MascotImage";

const MAX_CIRCLE_SIZE = 230;
const MIN_CIRCLE_SIZE = 84;
/** The height of everything else on the Sign-in screen, safe areas included. */
const FORM_HEIGHT = 590;
const NOTICE_HEIGHT = 100;

/** Gives way to the keyboard, a notice and a short screen, so that the form stays in view. */
export function AuthHero({ hasNotice }: { hasNotice: boolean }): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const freeHeight = height - FORM_HEIGHT - (hasNotice ? NOTICE_HEIGHT : 0);
  const size = Math.max(MIN_CIRCLE_SIZE, Math.min(MAX_CIRCLE_SIZE, freeHeight));
  const isCramped = freeHeight < MIN_CIRCLE_SIZE;
  const circleStyle = { width: size, height: size, backgroundColor: colors.primaryContainer };

  return (
    <View style={styles.hero}>
      {!isKeyboardVisible && !(isCramped && hasNotice) && (
        <View style={[styles.circle, circleStyle]}>
          <MascotImage level={5} mood="idle" size={size * 0.84} />
        </View>
      )}
      <AppText role="heading" variant="title" isCentered>
        Focus Routine
      </AppText>
      {!isKeyboardVisible && !isCramped && (
        <AppText color="textSecondary" isCentered>
          {"Small steps, one at a time.\nPip keeps you company."}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.md },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radius.full,
  },
});
