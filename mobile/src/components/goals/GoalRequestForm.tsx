import type { ReactNode } from "react";
import { Controller, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { GOAL_WEEKS_RANGE, type GoalRequest } from "../../domain/goals";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { FormTextField } from "../common/FormTextField";
import { Icon } from "../common/Icon";
import { RowGroup } from "../common/RowGroup";
import { Stepper } from "../common/Stepper";

interface GoalRequestFormProps {
  control: Control<GoalRequest>;
  onSubmit(): void;
}

export function GoalRequestForm({ control, onSubmit }: GoalRequestFormProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Goal"
        placeholder="e.g. Learn guitar"
        multiline
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      <RowGroup>
        <Controller
          control={control}
          name="weeks"
          render={({ field }) => (
            <Stepper
              label="Weeks"
              value={field.value}
              {...GOAL_WEEKS_RANGE}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <View style={styles.disclosure}>
        <Icon name="lock-closed-outline" size={16} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.disclosureText}>
          Only the goal and its weeks are sent to the AI.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  disclosure: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.xs },
  disclosureText: { flex: 1 },
});
