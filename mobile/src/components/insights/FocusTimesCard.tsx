import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Slot } from "../../api/generated";
import { formatDuration } from "../../domain/format";
import {
  type Findings,
  findSlot,
  HISTORY_DAY_COUNT,
  type SessionHistory,
} from "../../domain/insights";
import { describeLowSlot, formatSlot } from "../../domain/insightTexts";
import { useCalendar } from "../../hooks/useCalendar";
import { radius, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { SectionHeader } from "../common/SectionHeader";
import { HeatMap } from "./HeatMap";

interface FocusTimesCardProps {
  history: SessionHistory;
  findings: Findings;
}

/** More warnings than this would read as blame. */
const MAX_WARNING_COUNT = 3;

/** The heat map, with the high-focus slots and the low-focus warnings under it. */
export function FocusTimesCard({ history, findings }: FocusTimesCardProps): ReactNode {
  const { uses24HourClock } = useCalendar();
  const lowSlots = findings.lowSlots.slice(0, MAX_WARNING_COUNT);

  function renderHighSlot(slot: Slot): ReactNode {
    const name = formatSlot(slot, uses24HourClock);
    const duration = formatDuration(findSlot(history.slots, slot)?.minutes ?? 0);
    return (
      <Card
        key={name}
        tone="primary"
        accessibilityLabel={`High focus: ${name}, ${duration}`}
        style={styles.highSlot}>
        <AppText variant="captionStrong" color="primary">
          {name}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {duration}
        </AppText>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title="When you focus"
        detail={`last ${HISTORY_DAY_COUNT} days`}
        variant="rowTitle"
      />
      <HeatMap slots={history.slots} lowSlots={lowSlots} />
      <View style={styles.highSlots}>{findings.highSlots.map(renderHighSlot)}</View>
      <View style={styles.warnings}>
        {lowSlots.map(slot => (
          <View key={`${slot.weekday} ${slot.hour}`} style={styles.warning}>
            <Icon name="cloud" size={18} color="breakText" />
            <AppText variant="caption" color="breakText" style={styles.warningText}>
              {describeLowSlot(history, slot, uses24HourClock)}
            </AppText>
          </View>
        ))}
        {lowSlots.length === 0 && (
          <View style={styles.warning}>
            <Icon name="sunny" size={18} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" style={styles.warningText}>
              No hour stands out as hard
            </AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  highSlots: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  highSlot: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  warnings: { gap: 6 },
  warning: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  warningText: { flex: 1 },
});
