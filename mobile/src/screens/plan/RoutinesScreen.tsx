import type { ReactNode } from "react";

import { EmptyPicture } from "../../components/common/EmptyPicture";
import { EmptyState } from "../../components/common/EmptyState";
import { Fab } from "../../components/common/Fab";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { RoutineCard } from "../../components/routines/RoutineCard";
import { TemplatePicker } from "../../components/routines/TemplatePicker";
import { useRoutineSummaries } from "../../hooks/useRoutines";
import type { PlanStackParamList, TabScreenProps } from "../../navigation/routes";

export function RoutinesScreen({
  navigation,
}: TabScreenProps<PlanStackParamList, "Routines">): ReactNode {
  const summaries = useRoutineSummaries();
  const header = <StackHeader title="Routines" />;
  const addRoutine = (): void => navigation.navigate("RoutineEditor");

  if (summaries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Same steps, less deciding"
          message="Pick one, then make it yours."
          picture={<EmptyPicture icons={["sunny", "repeat"]} />}>
          <TemplatePicker onSelect={draft => navigation.navigate("RoutineEditor", { draft })} />
          <Button label="Make my own" variant="text" onPress={addRoutine} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} fab={<Fab label="New routine" onPress={addRoutine} />}>
      {summaries.map(summary => (
        <RoutineCard
          key={summary.routine.id}
          {...summary}
          onPress={() => navigation.navigate("RoutineEditor", { routineId: summary.routine.id })}
        />
      ))}
    </Screen>
  );
}
