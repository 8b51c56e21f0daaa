import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Stats } from "../../database/stats";
import type { StatsSegment } from "../../domain/stats";
import { useCalendar } from "../../hooks/useCalendar";
import { spacing } from "../../theme";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { PeriodSwitcher } from "../common/PeriodSwitcher";
import { UserMascot } from "../common/UserMascot";
import { BarChart } from "./BarChart";
import { FocusTimeTotal } from "./FocusTimeTotal";
import { formatPeriodTitle, labelBar, summarizeChart } from "./statsLabels";

interface PeriodCardProps {
  segment: StatsSegment;
  stats: Stats;
  onShift(offset: -1 | 1): void;
  onStartFocus(): void;
}

export function PeriodCard({ segment, stats, onShift, onStartFocus }: PeriodCardProps): ReactNode {
  const calendar = useCalendar();
  const bars = stats.bars.map(bar => labelBar(segment, bar, calendar));

  return (
    <Card style={styles.card}>
      <PeriodSwitcher
        title={formatPeriodTitle(segment, stats.period, calendar.today)}
        unit={segment}
        hasPrevious={stats.hasEarlierSessions}
        hasNext={stats.period.endDate <= calendar.today}
        onShift={onShift}
      />
      <FocusTimeTotal
        segment={segment}
        minutes={stats.minutes}
        previousMinutes={stats.previousMinutes}
      />
      {stats.accumulatedMinutes === 0 ? (
        <View style={styles.emptyState}>
          <EmptyState
            title="No sessions yet — start your first focus"
            picture={<UserMascot mood="focus" size={112} />}
            action={{ label: "Go to the timer", onPress: onStartFocus }}
          />
        </View>
      ) : (
        <BarChart
          periodKey={`${segment}:${stats.period.startDate}`}
          bars={bars}
          summary={summarizeChart(segment, bars)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignSelf: "center", maxWidth: 260 },
  card: { paddingTop: spacing.xs },
});
