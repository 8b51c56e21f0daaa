import { useNavigation } from "@react-navigation/native";

import { getRow } from "../database/rows";
import type { Run } from "../domain/blocks";
import type { PlanTask } from "../domain/tasks";
import type { AttackFlowParamList } from "../navigation/routes";
import { type AttackSubject, startRoutine } from "../store/run";
import { selectActiveRun } from "../store/runSlice";
import { useLocalQuery } from "./useLocalQuery";
import { useAppDispatch, useAppSelector } from "./useStore";

/** The time-attack or routine that is playing on this phone. */
export function useActiveRun(): Run | null {
  return useAppSelector(selectActiveRun);
}

/** Null when `ids` name no stored task or goal. */
export function useAttackSubject(ids: AttackFlowParamList["TimeAttack"]): AttackSubject | null {
  return useLocalQuery(["attackSubject", ids], ["tasks", "goals"], database => {
    const task = ids?.taskId && getRow(database, "tasks", ids.taskId);
    if (task) return { title: task.title, task };
    const goal = ids?.goalId && getRow(database, "goals", ids.goalId);
    return goal ? { title: goal.title, goalId: goal.id } : null;
  });
}

/** Returns a function that plays a routine's day, which must have steps, or returns to it. */
export function usePlayRoutine(): (task: PlanTask) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return task => {
    if (dispatch(startRoutine(task))) navigation.navigate("Run");
  };
}
