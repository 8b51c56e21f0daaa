import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { getEndsAt } from "../../domain/countdown";
import { formatTimestamp, type TimeSettings } from "../../domain/format";
import { isDoubleBreak, SESSIONS_PER_CYCLE, type Timer } from "../../domain/timer";
import { useCalendar } from "../../hooks/useCalendar";
import { radius, spacing } from "../../theme";
import { AppText } from "../common/AppText";

function getCaption(timer: Timer, timeSettings: TimeSettings): string {
  if (timer.phase === "idle") {
    const remainingCount = SESSIONS_PER_CYCLE - timer.completedInCycle;
    return `Long break after ${remainingCount} ${timer.completedInCycle > 0 ? "more" : "sessions"}`;
  }
  const endsAt = getEndsAt(timer.countdown);
  if (endsAt === null) return "No rush, Pip saved your spot";
  if (isDoubleBreak(timer)) return "Four in a row";
  return `Ends at ${formatTimestamp(endsAt, timeSettings)}`;
}

/** One dot for each session on the way to the doubled break. */
export const CycleProgress = memo(function CycleProgress({ timer }: { timer: Timer }): ReactNode {
  const { colors } = useTheme();
  const caption = getCaption(timer, useCalendar());
  const filledColor = timer.phase === "break" ? colors.break : colors.accent;

  return (
    <View
      accessible
      role="group"
      aria-label={`${timer.completedInCycle} of ${SESSIONS_PER_CYCLE} sessions in a row. ${caption}`}
      style={styles.row}>
      <View style={styles.dots}>
        {Array.from({ length: SESSIONS_PER_CYCLE }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: index < timer.completedInCycle ? filledColor : colors.divider },
            ]}
          />
        ))}
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.5}
        style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  dots: { flexDirection: "row", gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.full },
  caption: { flexShrink: 1 },
});
