import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatRelativeDate, formatTimestamp } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import type { Insights } from "../../hooks/useInsights";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

/** Says whether the AI or the phone produced the findings, and when. */
export function InsightSource({ aiInsight }: Pick<Insights, "aiInsight">): ReactNode {
  const calendar = useCalendar();
  const text = aiInsight
    ? `By AI · ${formatRelativeDate(aiInsight.date, calendar.today)}, ${formatTimestamp(Date.parse(aiInsight.createdAt), calendar)}`
    : "Calculated on this phone";

  return (
    <View style={styles.row}>
      <Icon
        name={aiInsight ? "sparkles" : "phone-portrait-outline"}
        size={14}
        color="textSecondary"
      />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  text: { flexShrink: 1 },
});
