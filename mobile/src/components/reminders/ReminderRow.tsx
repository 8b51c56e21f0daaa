import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getLocalDate } from "../../domain/dates";
import { formatDayAndTime, formatFire, formatSchedule } from "../../domain/reminders/labels";
import { getScheduleStart } from "../../domain/reminders/occurrences";
import type { Reminder } from "../../domain/reminders/types";
import { useCalendar } from "../../hooks/useCalendar";
import { usePermission } from "../../hooks/usePermission";
import { useReminderActions } from "../../hooks/useReminderActions";
import type { ReminderItem } from "../../hooks/useReminders";
import type { Calendar } from "../../store/deviceSlice";
import { sizes, spacing, type ColorName } from "../../theme";
import { AppText } from "../common/AppText";
import { CellPressable } from "../common/CellPressable";
import { IconTile } from "../common/IconTile";
import { SwipeableRow } from "../common/SwipeableRow";
import { Switch } from "../common/Switch";

interface ReminderRowProps {
  item: ReminderItem;
  onToggle(reminder: Reminder, isOn: boolean): Promise<void>;
}

interface Status {
  text: string;
  color: ColorName;
}

const ICON_COLUMN_WIDTH = 44 + spacing.md;
/** Below this width, in dp at the user's font scale, the text needs the icon's room. */
const MIN_WIDTH_FOR_ICON = 340;

/** What happened today answers "did I do it?", so it outranks the next time. */
function getStatus(item: ReminderItem, calendar: Calendar): Status | null {
  const { reminder, latestFire, nextOccurrence } = item;
  const nextStatus: Status | null =
    reminder.enabled && nextOccurrence
      ? {
          text: `Next: ${formatDayAndTime(nextOccurrence.dueAt, calendar)}`,
          color: "textSecondary",
        }
      : null;
  if (!latestFire || latestFire.state === "pending") return nextStatus;

  const firedAt = Date.parse(latestFire.firedAt);
  const isToday = getLocalDate(firedAt, calendar.timeZone) === calendar.today;
  if (nextStatus && (!isToday || firedAt < getScheduleStart(reminder))) return nextStatus;
  const color = latestFire.state === "confirmed" ? "primary" : "breakText";
  return { text: formatFire(latestFire, calendar), color };
}

export const ReminderRow = memo(function ReminderRow({
  item,
  onToggle,
}: ReminderRowProps): ReactNode {
  const { reminder, nextOccurrence } = item;
  const navigation = useNavigation();
  const calendar = useCalendar();
  const location = usePermission("locationAlways");
  const { removeReminder } = useReminderActions();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;

  const isPlace = reminder.trigger === "place";
  const needsPermission = isPlace && !!location.status && location.status !== "granted";
  const canFire = isPlace ? !needsPermission : nextOccurrence !== null;
  const schedule = formatSchedule(reminder, calendar);
  const status: Status | null = needsPermission
    ? { text: "Location permission needed", color: "error" }
    : getStatus(item, calendar);

  return (
    <SwipeableRow
      actions={[
        {
          label: "Delete",
          icon: "trash-outline",
          tone: "error",
          onPress: () => removeReminder(reminder),
        },
      ]}>
      <View style={styles.row}>
        <CellPressable
          aria-label={[reminder.title, schedule, status?.text].filter(Boolean).join(", ")}
          onPress={() => navigation.navigate("ReminderEditor", { reminderId: reminder.id })}
          style={[styles.content, needsPermission && styles.contentAboveLink]}>
          {hasIcon && (
            <IconTile
              icon={isPlace ? "location-outline" : "alarm-outline"}
              tone={isPlace ? "insight" : "primary"}
            />
          )}
          <View style={styles.texts}>
            <AppText variant="rowTitle">{reminder.title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {schedule}
            </AppText>
            {status && (
              <AppText variant="caption" color={status.color}>
                {status.text}
              </AppText>
            )}
          </View>
        </CellPressable>
        <Switch
          label={reminder.title}
          isOn={reminder.enabled && canFire}
          onChange={isOn => void onToggle(reminder, isOn)}
        />
      </View>
      {needsPermission && (
        <CellPressable
          onPress={location.openSettings}
          style={[styles.link, hasIcon && styles.indentedLink]}>
          <AppText variant="captionStrong" color="primary">
            Open settings
          </AppText>
        </CellPressable>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  contentAboveLink: { paddingBottom: 0 },
  texts: { flex: 1 },
  // The touch target reaches up over the caption, so that the link sits close under it.
  link: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginLeft: spacing.lg,
  },
  indentedLink: { marginLeft: spacing.lg + ICON_COLUMN_WIDTH },
});
