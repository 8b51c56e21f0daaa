import { useNavigation } from "@react-navigation/native";

import type { Run } from "../domain/blocks";
import type { PlanTask } from "../domain/tasks";
import { startRoutine } from "../store/run";
import { selectActiveRun } from "../store/runSlice";
import { useAppDispatch, useAppSelector } from "./useStore";

/** The time-attack or routine that is playing on this phone. */
export function useActiveRun(): Run | null {
  return useAppSelector(selectActiveRun);
}

/** Returns a function that plays a routine's day, which must have steps, or returns to it. */
export function usePlayRoutine(): (task: PlanTask) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return task => {
    if (dispatch(startRoutine(task))) navigation.navigate("Run");
  };
}
