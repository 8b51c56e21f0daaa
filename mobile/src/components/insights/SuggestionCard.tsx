import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getWeekday } from "../../domain/dates";
import { formatDuration, formatTime } from "../../domain/format";
import type { Findings } from "../../domain/insights";
import { describeSuggestion } from "../../domain/insightTexts";
import { useCalendar } from "../../hooks/useCalendar";
import type { Insights } from "../../hooks/useInsights";
import { useSuggestion } from "../../hooks/useSuggestion";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { UserMascot } from "../common/UserMascot";
import { useScaledWindowWidth } from "../common/useScaledWindowWidth";

interface SuggestionCardProps {
  insights: Insights;
  findings: Findings;
}

/** Scaled window widths under which Pip is hidden, and under which Pip is smaller. */
const MIN_MASCOT_WIDTH = 280;
const NARROW_WIDTH = 360;

export function SuggestionCard({ insights, findings }: SuggestionCardProps): ReactNode {
  const navigation = useNavigation();
  const { today, uses24HourClock } = useCalendar();
  const scaledWidth = useScaledWindowWidth();
  const { suggestion, isAdded, addToToday } = useSuggestion(insights, findings);
  const idleMood = suggestion ? "idle" : "break";

  return (
    <Card tone="insight" style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <AppText variant="captionStrong" color="insight">
            Today&apos;s suggestion
          </AppText>
          <AppText variant="figure">
            {suggestion
              ? `${formatTime(suggestion.start, uses24HourClock)} · ${formatDuration(suggestion.minutes)}`
              : "Time to rest"}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {suggestion
              ? describeSuggestion(insights.history, suggestion, getWeekday(today))
              : "There's a new suggestion tomorrow."}
          </AppText>
        </View>
        {scaledWidth >= MIN_MASCOT_WIDTH && (
          <UserMascot
            mood={isAdded ? "celebrate" : idleMood}
            size={scaledWidth < NARROW_WIDTH ? 64 : 88}
          />
        )}
      </View>
      {suggestion && (
        <Button
          label={isAdded ? "Added to today" : "Add to today"}
          icon={isAdded ? "checkmark" : "add"}
          variant={isAdded ? "surface" : "insight"}
          isCompact
          accessibilityLabel={isAdded ? "Added to today. Open Plan" : undefined}
          onPress={isAdded ? () => navigation.navigate("Tabs", { screen: "PlanTab" }) : addToToday}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
