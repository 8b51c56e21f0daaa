import { useState, type ReactNode } from "react";

import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { GoalWeeks } from "../../components/goals/GoalWeeks";
import { MenuSheet } from "../../components/plan/MenuSheet";
import { TitleSheet } from "../../components/plan/TitleSheet";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { goalTitleSchema, type PlanGoal } from "../../domain/goals";
import { useGoal } from "../../hooks/useGoals";
import { useAppDispatch } from "../../hooks/useStore";
import type { PlanStackParamList, TabScreenProps } from "../../navigation/routes";
import { deleteGoal, putGoal, restoreGoal } from "../../store/goals";

export function GoalScreen({
  navigation,
  route,
}: TabScreenProps<PlanStackParamList, "Goal">): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { goal, items } = useGoal(route.params.goalId);
  const [visibleSheet, setVisibleSheet] = useState<"menu" | "rename" | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  function removeGoal(removedGoal: PlanGoal): void {
    const deletedTasks = dispatch(deleteGoal(removedGoal.id));
    if (!deletedTasks) return;
    navigation.goBack();
    showSnackbar({
      text: "Goal deleted. Finished tasks stay.",
      action: { label: "Undo", onPress: () => dispatch(restoreGoal(removedGoal, deletedTasks)) },
    });
  }

  if (!goal) {
    return (
      <Screen header={<StackHeader title="Goal" />}>
        <EmptyState
          title="This goal was deleted"
          action={{ label: "Back to goals", onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label="Goal options"
      onPress={() => setVisibleSheet("menu")}
    />
  );

  return (
    <Screen isScrollable={false} header={<StackHeader title="Goal" action={menuButton} />}>
      <GoalWeeks goal={goal} items={items} />
      <MenuSheet
        isVisible={visibleSheet === "menu"}
        title={goal.title}
        onClose={closeSheet}
        options={[
          { title: "Rename", icon: "pencil-outline", onPress: () => setVisibleSheet("rename") },
          {
            title: "Delete goal",
            icon: "trash-outline",
            tone: "error",
            onPress: () => removeGoal(goal),
          },
        ]}
      />
      <TitleSheet
        isVisible={visibleSheet === "rename"}
        title="Rename goal"
        label="Goal"
        schema={goalTitleSchema}
        initialValue={goal.title}
        submitLabel="Save"
        onSubmit={title => dispatch(putGoal({ ...goal, title }))}
        onClose={closeSheet}
      />
    </Screen>
  );
}
