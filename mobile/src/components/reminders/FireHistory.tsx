import type { ReactNode } from "react";

import { formatDayAndTime, formatFire } from "../../domain/reminders/labels";
import { useCalendar } from "../../hooks/useCalendar";
import { useReminderActions } from "../../hooks/useReminderActions";
import { useFireHistory } from "../../hooks/useReminders";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { SectionHeader } from "../common/SectionHeader";
import { useIsCompactWidth } from "../common/useScaledWindowWidth";

/** The latest fires of a reminder. One that got no answer can still be confirmed. */
export function FireHistory({ reminderId }: { reminderId: string }): ReactNode {
  const calendar = useCalendar();
  const fires = useFireHistory(reminderId);
  const { confirmFire } = useReminderActions();
  const isCompactWidth = useIsCompactWidth();

  if (fires.length === 0) return null;
  return (
    <>
      <SectionHeader title="History" variant="rowTitle" />
      <RowGroup>
        {fires.map(fire => {
          const firedTime = formatDayAndTime(Date.parse(fire.firedAt), calendar);
          const confirmProps = {
            label: `Mark done: asked ${firedTime}`,
            onPress: () => confirmFire(fire),
          };
          return fire.state === "confirmed" ? (
            <ListRow
              key={fire.id}
              leading={<Icon name="checkmark-circle" color="accent" />}
              title={formatFire(fire, calendar)}
              subtitle={`Asked ${firedTime}`}
            />
          ) : (
            <ListRow
              key={fire.id}
              icon="ellipse-outline"
              title="No answer"
              subtitle={`Asked ${firedTime}`}
              trailing={
                isCompactWidth ? (
                  <IconButton {...confirmProps} icon="checkmark" variant="tonal" />
                ) : (
                  <Chip
                    label="Mark done"
                    accessibilityLabel={confirmProps.label}
                    onPress={confirmProps.onPress}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
