import { readLifetimeTotals } from "../database/totals";
import { getLevelProgress, type LevelProgress } from "../domain/levels";
import { useLocalQuery } from "./useLocalQuery";

/** Derived from the rows on the phone, so it is right offline. */
export function useLevel(): LevelProgress {
  return useLocalQuery(["level"], ["tasks", "focusSessions"], database =>
    getLevelProgress(readLifetimeTotals(database).completionCount),
  );
}
