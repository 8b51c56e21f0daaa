import type { Routine } from "../api/generated";
import { readConsistency, readRoutines } from "../database/routines";
import { getRow } from "../database/rows";
import type { Consistency } from "../domain/routines";
import { useCalendar } from "./useCalendar";
import { useLocalQuery } from "./useLocalQuery";

export interface RoutineSummary {
  routine: Routine;
  consistency: Consistency;
}

export function useRoutineSummaries(): RoutineSummary[] {
  const { today } = useCalendar();
  return useLocalQuery(["routineSummaries", today], ["routines", "tasks"], database =>
    readRoutines(database).map(routine => ({
      routine,
      consistency: readConsistency(database, routine, today),
    })),
  );
}

export function useRoutine(id: string): Routine | null {
  return useLocalQuery(["routine", id], ["routines"], database => getRow(database, "routines", id));
}
