import type { ReactNode } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { RoutineDraft } from "../../domain/routines";
import { spacing } from "../../theme";
import { Card } from "../common/Card";
import { FieldError } from "../common/FieldError";
import { FormTextField } from "../common/FormTextField";
import { ListRow } from "../common/ListRow";
import { NotificationPermissionNotice } from "../common/NotificationPermissionNotice";
import { RowGroup } from "../common/RowGroup";
import { Switch } from "../common/Switch";
import { WeekdayPicker } from "../common/WeekdayPicker";
import { TimeRow } from "../plan/TimeRow";
import { StepList } from "./StepList";

interface RoutineFieldsProps {
  form: UseFormReturn<RoutineDraft>;
  canPause: boolean;
}

export function RoutineFields({ form, canPause }: RoutineFieldsProps): ReactNode {
  const { control } = form;
  const { field: startTime } = useController({ control, name: "startTime" });
  const { field: weekdays, fieldState: weekdaysState } = useController({
    control,
    name: "weekdays",
  });
  const { field: remind } = useController({ control, name: "remind" });
  const { field: paused } = useController({ control, name: "paused" });
  const hasStartTime = startTime.value !== null;

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Name"
        placeholder="e.g. Leaving the house"
        multiline
      />
      <Card style={styles.schedule}>
        <TimeRow label="Starts at" time={startTime.value} onChange={startTime.onChange} />
        <View style={styles.weekdays}>
          <WeekdayPicker weekdays={weekdays.value} onChange={weekdays.onChange} />
          <FieldError message={weekdaysState.error?.message} />
        </View>
      </Card>
      <StepList form={form} />
      <RowGroup>
        <ListRow
          title="Remind me to start"
          subtitle={hasStartTime ? undefined : "Pick a start time first"}
          trailing={
            <Switch
              label="Remind me to start"
              isOn={remind.value && hasStartTime}
              isDisabled={!hasStartTime}
              onChange={remind.onChange}
            />
          }
        />
        {canPause && (
          <ListRow
            title="Pause for now"
            subtitle="Paused days don't count"
            trailing={
              <Switch label="Pause for now" isOn={paused.value} onChange={paused.onChange} />
            }
          />
        )}
      </RowGroup>
      <NotificationPermissionNotice
        isNeeded={remind.value && hasStartTime}
        reason="Pip can tell you when it's time to start."
        consequence="The routine stays in your plan, but you won't be reminded."
      />
    </>
  );
}

const styles = StyleSheet.create({
  schedule: { padding: 0 },
  weekdays: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
