import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isSnoozed } from "../../domain/reminders/fires";
import { formatPendingStatus } from "../../domain/reminders/labels";
import { useCalendar } from "../../hooks/useCalendar";
import { useNow } from "../../hooks/useNow";
import { useReminderActions } from "../../hooks/useReminderActions";
import type { PendingFire } from "../../hooks/useReminders";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";

export function PendingFireCard({ fire, reminder }: PendingFire): ReactNode {
  const now = useNow();
  const calendar = useCalendar();
  const { confirmFire, snoozeFire } = useReminderActions();
  const hasSnooze = isSnoozed(fire, now);

  return (
    <Card tone="break" style={styles.card}>
      <View accessible style={styles.summary}>
        <Icon name={hasSnooze ? "moon" : "notifications"} size={24} color="breakText" />
        <View style={styles.texts}>
          <AppText variant="heading">{reminder.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatPendingStatus(fire, reminder, now, calendar)}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        {/* Disabled and not removed, so that a double tap cannot land on Done. */}
        <Button
          label={hasSnooze ? "Snoozed" : "Snooze"}
          accessibilityLabel={`Snooze: ${reminder.title}`}
          variant="surface"
          isCompact
          isDisabled={hasSnooze}
          onPress={() => snoozeFire(fire)}
        />
        <Button
          label="Done"
          accessibilityLabel={`Done: ${reminder.title}`}
          isCompact
          onPress={() => confirmFire(fire)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
