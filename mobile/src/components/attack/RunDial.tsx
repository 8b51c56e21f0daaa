import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  getCurrentLabel,
  getRunEndsAt,
  listPendingBlocks,
  type Run,
  sumMinutes,
} from "../../domain/blocks";
import { formatDuration, formatTimestamp } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { useLevel } from "../../hooks/useLevel";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { ClockText } from "../common/ClockText";
import { ProgressRing } from "../common/ProgressRing";
import { Mascot } from "../mascot/Mascot";
import { BlockBar } from "./BlockBar";
import { formatPosition } from "./runLabels";

interface RunDialProps {
  run: Run;
  /** A smaller ring, which leaves room for the list of blocks. */
  isCompact?: boolean;
}

const MIN_SIZE = 190;
const MAX_SIZE = 300;
/** From this font scale on the ring comes first and the run's title last, to keep the time in view. */
const LARGE_FONT_SCALE = 1.5;

/** What to do now, the time left for it, and how much of the run follows. */
export function RunDial({ run, isCompact = false }: RunDialProps): ReactNode {
  const level = useLevel();
  const calendar = useCalendar();
  const { height, fontScale } = useWindowDimensions();
  const size = Math.round(
    Math.min(MAX_SIZE, Math.max(MIN_SIZE, height * (isCompact ? 0.27 : 0.34))),
  );

  const orderStyle = fontScale >= LARGE_FONT_SCALE && styles.reversed;

  const isPaused = run.phase === "running" && run.countdown.isPaused;
  // In the other phases Pip is on the sheet.
  const hasMascot = run.phase === "running";
  const pendingMinutes = sumMinutes(listPendingBlocks(run));
  const endsAt = getRunEndsAt(run);

  return (
    <View style={styles.dial}>
      <View style={[styles.dial, orderStyle]}>
        <View style={orderStyle}>
          <AppText variant="caption" color="textSecondary" isCentered>
            {run.title}
          </AppText>
          <AppText role="heading" aria-live="polite" variant="figure" isCentered>
            {getCurrentLabel(run)}
          </AppText>
        </View>
        <ProgressRing countdown={run.countdown} size={size}>
          <View style={[styles.ringContent, hasMascot && { marginTop: -size * 0.04 }]}>
            {hasMascot && (
              <Mascot
                level={level}
                mood={isPaused ? "idle" : "focus"}
                size={Math.round(size * 0.42)}
              />
            )}
            <ClockText
              countdown={run.countdown}
              maxWidth={size * 0.58}
              color={isPaused ? "textSecondary" : "text"}
            />
            <AppText
              variant={size < 220 ? "label" : "captionStrong"}
              color="primary"
              maxFontSizeMultiplier={1.15}>
              {isPaused ? "Paused" : formatPosition(run)}
            </AppText>
          </View>
        </ProgressRing>
      </View>
      <View style={styles.progress}>
        <BlockBar blocks={run.blocks} />
        <View style={styles.captions}>
          <AppText variant="caption" color="textSecondary">
            {pendingMinutes > 0 ? `${formatDuration(pendingMinutes)} after this` : "The last one"}
          </AppText>
          <AppText variant="captionStrong">
            {endsAt === null
              ? "The clock is waiting"
              : `Done by ${formatTimestamp(endsAt, calendar)}`}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { gap: spacing.lg },
  reversed: { flexDirection: "column-reverse" },
  ringContent: { alignItems: "center" },
  progress: { gap: spacing.sm },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
