import type { ReactNode } from "react";

import { EmptyPicture } from "../../components/common/EmptyPicture";
import { EmptyState } from "../../components/common/EmptyState";
import { Fab } from "../../components/common/Fab";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { GoalCard } from "../../components/goals/GoalCard";
import { useGoalSummaries } from "../../hooks/useGoals";
import type { PlanStackParamList, TabScreenProps } from "../../navigation/routes";

export function GoalsScreen({
  navigation,
}: TabScreenProps<PlanStackParamList, "Goals">): ReactNode {
  const summaries = useGoalSummaries();
  const action = { label: "Break down goal", onPress: () => navigation.navigate("GoalBreakdown") };

  return (
    <Screen
      header={<StackHeader title="Goals" />}
      fab={summaries.length > 0 && <Fab {...action} />}>
      {summaries.length === 0 && (
        <EmptyState
          title="Big things start small"
          message="Name a goal, and get a few small tasks for each week."
          picture={<EmptyPicture icons={["footsteps", "flag"]} tone="insight" />}
          action={action}
        />
      )}
      {summaries.map(summary => (
        <GoalCard
          key={summary.goal.id}
          {...summary}
          onPress={() => navigation.navigate("Goal", { goalId: summary.goal.id })}
        />
      ))}
    </Screen>
  );
}
