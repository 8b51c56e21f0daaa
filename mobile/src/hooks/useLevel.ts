import type { Collection } from "../database/collections";
import { readLifetimeTotals } from "../database/totals";
import { getLevelProgress, type LevelProgress } from "../domain/levels";
import type { Database } from "../services/database";
import { useLocalQuery } from "./useLocalQuery";

const COUNTED_COLLECTIONS: Collection[] = ["tasks", "focusSessions"];

/** Derived from the rows on the phone, so it is right offline. */
function readLevelProgress(database: Database): LevelProgress {
  return getLevelProgress(readLifetimeTotals(database).completionCount);
}

export function useLevelProgress(): LevelProgress {
  return useLocalQuery(["levelProgress"], COUNTED_COLLECTIONS, readLevelProgress);
}

/** Unlike `useLevelProgress`, it does not render its caller again on every completion. */
export function useLevel(): number {
  return useLocalQuery(
    ["level"],
    COUNTED_COLLECTIONS,
    database => readLevelProgress(database).level,
  );
}
