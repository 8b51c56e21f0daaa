import { readActiveBlocks, readRunningRuns } from "../database/attackRuns";
import type { Change } from "../database/changes";
import { HOUR_MS } from "../domain/dates";
import { commitChanges } from "./commit";
import { appLaunched, dataChanged } from "./events";
import { selectActiveRun } from "./runSlice";
import type { AppThunk, StartListening } from "./types";

/** Three times the longest run, which leaves room for pauses. */
const ORPHAN_TIMEOUT_MS = 24 * HOUR_MS;

/**
 * Cancels the runs whose phone never reported their end, as after an offline sign-out or an
 * uninstall. The writes are backdated, so the end wins if that phone still reports one.
 */
function cancelOrphanedRuns(): AppThunk {
  return (dispatch, getState, { services: { database } }) => {
    const activeRunId = selectActiveRun(getState())?.id;
    const changes = readRunningRuns(database, Date.now() - ORPHAN_TIMEOUT_MS)
      .filter(run => run.id !== activeRunId)
      .flatMap((run): Change[] => [
        { collection: "attackRuns", row: { ...run, status: "cancelled" }, isBackdated: true },
        ...readActiveBlocks(database, run.id).map((block): Change => ({
          collection: "attackBlocks",
          row: { ...block, state: "pending" },
          isBackdated: true,
        })),
      ]);
    if (changes.length > 0) dispatch(commitChanges(changes));
  };
}

export function addOrphanedRunListeners(startListening: StartListening): void {
  startListening({
    predicate: action =>
      appLaunched.match(action) ||
      (dataChanged.match(action) && action.payload.includes("attackRuns")),
    effect: (_action, { dispatch }) => dispatch(cancelOrphanedRuns()),
  });
}
